import { sql } from 'kysely';

import { createStrictTable, requireValue, type MigrationDatabase } from '../createStrictTable';

export async function createNumberingTables(database: MigrationDatabase) {
  await createStrictTable(database, 'numberFormats')
    .addColumn('direction', 'text', (column) => column.primaryKey())
    .addColumn('pattern', 'text', requireValue)
    .addColumn('separator', 'text', requireValue)
    .addColumn('serialPadding', 'integer', requireValue)
    .addColumn('hasDirectionPrefix', 'integer', requireValue)
    .addColumn('sharesSequence', 'integer', requireValue)
    .execute();
  await sql`insert into numberFormats values
    ('in', '{YEAR}-{CAT}-{SERIAL}', '-', 4, 1, 0),
    ('out', '{YEAR}-{CAT}-{SERIAL}', '-', 4, 1, 0)`.execute(database);

  await createStrictTable(database, 'serialCounters')
    .addColumn('direction', 'text', requireValue)
    .addColumn('sequenceYear', 'integer', requireValue)
    .addColumn('sequenceCategoryCode', 'text', requireValue)
    .addColumn('lastSerial', 'integer', (column) => column.notNull().check(sql`lastSerial >= 0`))
    .addPrimaryKeyConstraint('sequence', ['direction', 'sequenceYear', 'sequenceCategoryCode'])
    .execute();

  await createStrictTable(database, 'numberLog')
    .addColumn('direction', 'text', requireValue)
    .addColumn('numberKey', 'text', requireValue)
    .addColumn('registerNo', 'text', requireValue)
    .addColumn('year', 'integer', requireValue)
    .addColumn('categoryCode', 'text', requireValue)
    .addColumn('sequenceYear', 'integer')
    .addColumn('sequenceCategoryCode', 'text')
    .addColumn('serial', 'integer')
    .addColumn('recordId', 'text', requireValue)
    .addColumn('state', 'text', requireValue)
    .addColumn('replacementNo', 'text')
    .addColumn('assignedAt', 'text', requireValue)
    .addPrimaryKeyConstraint('uniqueNumber', ['direction', 'numberKey'])
    .execute();
  await database.schema.createIndex('numbersByRecord').on('numberLog').column('recordId').execute();
}
