import type { Generated } from 'kysely';

/** A single row, whose id is 1. Triggers maintain the two counts and `firstChangeAt`. */
export interface BackupStateTable {
  id: number;
  /** When the snapshot of the last saved backup was taken. */
  lastBackupAt: string | null;
  /** Changes since that snapshot, other than those to `serialCounters`. */
  changeCount: Generated<number>;
  /** Counted apart, because saving a record also moves its counter and is still one change. */
  counterChangeCount: Generated<number>;
  /** The time of the oldest change that no backup holds. */
  firstChangeAt: string | null;
  reminderDismissedAt: string | null;
  /** Set by a restore, until the user confirms the next numbers. */
  needsNumberConfirmation: Generated<0 | 1>;
}

export interface BackupTables {
  backupState: BackupStateTable;
}
