import { sql } from 'kysely';

import { createStrictTable, requireValue, type MigrationDatabase } from '../createStrictTable';

export async function createCategoryTables(database: MigrationDatabase) {
  await createStrictTable(database, 'categories')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('code', 'text', (column) =>
      column
        .notNull()
        .unique()
        .check(sql`length(code) between 1 and 8 and code not glob '*[^A-Z0-9]*'`),
    )
    .addColumn('name', 'text', (column) => column.notNull().check(sql`length(name) between 1 and 60`))
    .addColumn('isActive', 'integer', (column) => column.notNull().check(sql`isActive in (0, 1)`))
    .addColumn('createdAt', 'text', requireValue)
    .execute();
}
