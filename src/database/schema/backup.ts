/** A single row, whose id is 1. */
export interface BackupStateTable {
  id: number;
  lastBackupAt: string | null;
}

export interface BackupTables {
  backupState: BackupStateTable;
}
