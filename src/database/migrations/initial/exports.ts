import { sql } from 'kysely';

import { createStrictTable, requireValue, type MigrationDatabase } from '../createStrictTable';

export async function createExportTables(database: MigrationDatabase) {
  await createStrictTable(database, 'exportFiles')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('filePath', 'text', (column) => column.notNull().unique())
    .addColumn('title', 'text', requireValue)
    .addColumn('format', 'text', (column) => column.notNull().check(sql`format in ('pdf', 'xlsx', 'csv')`))
    .addColumn('direction', 'text', (column) => column.check(sql`direction in ('in', 'out', 'both')`))
    .addColumn('dateFrom', 'text')
    .addColumn('dateTo', 'text')
    .addColumn('recordCount', 'integer', requireValue)
    .addColumn('includesPhotos', 'integer', requireValue)
    .addColumn('byteCount', 'integer', requireValue)
    .addColumn('createdAt', 'text', requireValue)
    .execute();
}
