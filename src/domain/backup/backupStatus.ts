import { sql } from 'kysely';

import type { RegisterDatabase } from '../../database/schema/registerSchema';
import { countDaysBetween, getCurrentInstant, getLocalDate, type CalendarDate } from '../dates/calendarDates';
import type { RegisterServices } from '../register/registerServices';

const REMINDER_DAY_COUNT = 14;

export interface BackupStatus {
  lastBackupAt: string | null;
  /** Since the last backup. */
  changeCount: number;
  firstChangeAt: string | null;
  reminderDismissedAt: string | null;
}

/** When a snapshot was taken, and the changes that it holds. */
export interface SnapshotState {
  createdAt: string;
  changeCount: number;
  counterChangeCount: number;
}

export function getChangeCounts(database: RegisterDatabase) {
  return database
    .selectFrom('backupState')
    .select(['changeCount', 'counterChangeCount'])
    .executeTakeFirstOrThrow();
}

export function getBackupStatus(database: RegisterDatabase): Promise<BackupStatus> {
  return database
    .selectFrom('backupState')
    .select(['lastBackupAt', 'firstChangeAt', 'reminderDismissedAt'])
    .select(sql<number>`max(changeCount, counterChangeCount)`.as('changeCount'))
    .executeTakeFirstOrThrow();
}

export function countDaysSince(instant: string, today: CalendarDate): number {
  return Math.max(0, countDaysBetween({ from: getLocalDate(instant), to: today }));
}

export function isBackupDue({ firstChangeAt }: BackupStatus, today: CalendarDate): boolean {
  return firstChangeAt !== null && countDaysSince(firstChangeAt, today) >= REMINDER_DAY_COUNT;
}

/** A dismissed reminder returns after another period without a backup. */
export function isReminderVisible(status: BackupStatus, today: CalendarDate): boolean {
  const { reminderDismissedAt } = status;
  const isDismissed =
    reminderDismissedAt !== null && countDaysSince(reminderDismissedAt, today) < REMINDER_DAY_COUNT;
  return isBackupDue(status, today) && !isDismissed;
}

export async function dismissBackupReminder({ database, clock }: RegisterServices) {
  await database
    .updateTable('backupState')
    .set({ reminderDismissedAt: getCurrentInstant(clock) })
    .execute();
}

/** Makes `snapshot` the last backup. Changes made after it was taken still count. */
export async function recordBackup(database: RegisterDatabase, snapshot: SnapshotState) {
  const changeCount = sql<number>`max(0, changeCount - ${snapshot.changeCount})`;
  const counterChangeCount = sql<number>`max(0, counterChangeCount - ${snapshot.counterChangeCount})`;
  await database
    .updateTable('backupState')
    .set({
      lastBackupAt: snapshot.createdAt,
      changeCount,
      counterChangeCount,
      firstChangeAt: sql`iif(${changeCount} + ${counterChangeCount} > 0, ${snapshot.createdAt}, null)`,
      reminderDismissedAt: null,
    })
    .execute();
}
