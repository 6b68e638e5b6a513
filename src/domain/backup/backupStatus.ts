import { sql } from 'kysely';

import type { RegisterDatabase } from '../../database/schema/registerSchema';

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
