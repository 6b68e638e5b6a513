import type { BackupStatus } from '../backup/backupStatus';
import { countDaysBetween, getCurrentInstant, getLocalDate, type CalendarDate } from '../dates/calendarDates';
import type { RegisterServices } from '../register/registerServices';

const REMINDER_DAY_COUNT = 14;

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
