import { sql } from 'kysely';

import { createStrictTable, requireValue, type MigrationDatabase } from '../createStrictTable';

export async function createExportTables(database: MigrationDatabase) {
  await createStrictTable(database, 'exportFiles')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('filePath', 'text', (column) => column.notNull().unique())
    .addColumn('title', 'text', requireValue)
    .addColumn('format', 'text', (column) => column.notNull().check(sql`format in ('pdf', 'xlsx', 'csv')`))
    .addColumn('recordCount', 'integer', requireValue)
    .addColumn('byteCount', 'integer', requireValue)
    .addColumn('createdAt', 'text', requireValue)
    .execute();
}
