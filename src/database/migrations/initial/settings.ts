import { sql } from 'kysely';

import { createStrictTable, requireValue, type MigrationDatabase } from '../createStrictTable';

export async function createSettingsTables(database: MigrationDatabase) {
  await createStrictTable(database, 'settings')
    .addColumn('id', 'integer', (column) => column.primaryKey().check(sql`id = 1`))
    .addColumn('defaultHandler', 'text', (column) => column.notNull().defaultTo(''))
    .addColumn('officeName', 'text', (column) => column.notNull().defaultTo(''))
    .addColumn('lastCategoryId', 'text', (column) => column.references('categories.id').onDelete('set null'))
    .addColumn('areRemindersEnabled', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await sql`insert into settings (id) values (1)`.execute(database);

  await createStrictTable(database, 'feedback')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('text', 'text', requireValue)
    .addColumn('rating', 'integer', (column) => column.check(sql`rating between 1 and 5`))
    .addColumn('createdAt', 'text', requireValue)
    .execute();
}
