import { sql } from 'kysely';

import { getSchemaVersion } from '../../database/migrateDatabase';
import type { Cryptography } from '../../services/system';
import { reportProgress, type JobControl } from '../jobs/jobControl';
import type { BackupDatabase } from './backupFormat';
import { listTableBatches, listTables, type TableLayout } from './tableBatches';

/** `photoChecksums` stands for `sqlar`, and the checksum cannot cover itself. */
const EXCLUDED_TABLE_NAMES = ['sqlar', 'backupChecksum'];

const SCHEMA_TABLE: TableLayout = {
  schemaName: 'main',
  name: 'sqlite_schema',
  columnNames: ['type', 'name', 'sql'],
  keyNames: ['rowid'],
};

/** Blob literals are exact and, unlike JSON or quoted text, the same in every SQLite version. */
function encodeRow(columnNames: string[]) {
  const cells = columnNames.map((name) => sql`quote(cast(${sql.id(name)} as blob))`);
  return sql`concat_ws(',', ${sql.join(cells)})`;
}

/**
 * The SHA-256 of the schema, its version and every row. Existing backups store this value, so any
 * change to the computation needs a new BACKUP_FORMAT_VERSION.
 */
export async function computeContentChecksum(
  cryptography: Cryptography,
  backup: BackupDatabase,
  control: JobControl,
): Promise<string> {
  const tables = (await listTables(backup)).filter(({ name }) => !EXCLUDED_TABLE_NAMES.includes(name));
  const batches = await listTableBatches(backup, [SCHEMA_TABLE, ...tables]);
  const lines = [`user_version ${await getSchemaVersion(backup)}`];
  for (const [index, { table, rows }] of batches.entries()) {
    const result = await sql<{ bytes: Uint8Array }>`
      select cast(group_concat(${encodeRow(table.columnNames)}, char(10)) as blob) as bytes
      from (${rows})`.execute(backup);
    const sha256 = await cryptography.computeSha256(result.rows[0]?.bytes ?? new Uint8Array());
    lines.push(`${table.name} ${sha256}`);
    await reportProgress(control, { completedCount: index + 1, totalCount: batches.length });
  }
  return cryptography.computeSha256(new TextEncoder().encode(lines.join('\n')));
}
