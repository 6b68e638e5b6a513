import { sql, type Kysely, type QueryExecutorProvider } from 'kysely';

/** Increase it when a reader of this version could no longer verify or restore the file. */
export const BACKUP_FORMAT_VERSION = 1;

/** "DREG" in ASCII. SQLite stores it in the file header, where it survives a truncation. */
export const BACKUP_APPLICATION_ID = 0x44524547;

export const BINARY_MIME_TYPE = 'application/octet-stream';

/** The tables that a backup adds to the snapshot. docs/data-format.md describes them. */
export interface BackupFileSchema {
  backupManifest: { formatVersion: number; createdAt: string; appVersion: string };
  backupChecksum: { sha256: string };
  photoChecksums: { name: string; sha256: string };
  sqlar: { name: string; mode: number; mtime: number; sz: number; data: Uint8Array };
}

export type BackupDatabase = Kysely<BackupFileSchema>;

export const BACKUP_TABLE_NAMES = ['backupManifest', 'backupChecksum', 'photoChecksums', 'sqlar'] as const;

export async function createBackupFileTables(database: QueryExecutorProvider) {
  const statements = [
    sql`pragma application_id = ${sql.lit(BACKUP_APPLICATION_ID)}`,
    sql`create table backupManifest (
      formatVersion integer not null, createdAt text not null, appVersion text not null) strict`,
    sql`create table backupChecksum (sha256 text not null) strict`,
    sql`create table photoChecksums (name text primary key, sha256 text not null) strict`,
    // The definition in SQLite's archive format, which the `sqlite3` shell reads.
    sql`create table sqlar (name text primary key, mode int, mtime int, sz int, data blob)`,
  ];
  for (const statement of statements) await statement.execute(database);
}
