import { sql, type ColumnDefinitionBuilder } from 'kysely';

import { createStrictTable, requireValue, type MigrationDatabase } from '../createStrictTable';

function requireDirection(column: ColumnDefinitionBuilder) {
  return column.notNull().check(sql`direction in ('in', 'out')`);
}

export async function createNumberingTables(database: MigrationDatabase) {
  await createStrictTable(database, 'numberFormats')
    .addColumn('direction', 'text', (column) => requireDirection(column).primaryKey())
    .addColumn('pattern', 'text', (column) => column.notNull().check(sql`instr(pattern, '{SERIAL}') > 0`))
    .addColumn('separator', 'text', requireValue)
    .addColumn('serialPadding', 'integer', (column) =>
      column.notNull().check(sql`serialPadding between 1 and 8`),
    )
    .addColumn('hasDirectionPrefix', 'integer', requireValue)
    .addColumn('sharesSequence', 'integer', requireValue)
    .execute();
  await sql`insert into numberFormats values
    ('in', '{YEAR}-{CAT}-{SERIAL}', '-', 4, 1, 0),
    ('out', '{YEAR}-{CAT}-{SERIAL}', '-', 4, 1, 0)`.execute(database);

  await createStrictTable(database, 'serialCounters')
    .addColumn('direction', 'text', requireDirection)
    .addColumn('sequenceYear', 'integer', requireValue)
    .addColumn('sequenceCategoryCode', 'text', requireValue)
    .addColumn('lastSerial', 'integer', (column) => column.notNull().check(sql`lastSerial >= 0`))
    .addColumn('earliestYear', 'integer', requireValue)
    .addColumn('latestYear', 'integer', requireValue)
    .addColumn('categoryCodes', 'text', requireValue)
    .addColumn('revision', 'integer', requireValue)
    .addPrimaryKeyConstraint('sequence', ['direction', 'sequenceYear', 'sequenceCategoryCode'])
    .execute();

  await createStrictTable(database, 'numberLog')
    .addColumn('direction', 'text', requireDirection)
    .addColumn('numberKey', 'text', requireValue)
    .addColumn('registerNo', 'text', requireValue)
    .addColumn('year', 'integer', requireValue)
    .addColumn('categoryCode', 'text', requireValue)
    .addColumn('sequenceYear', 'integer')
    .addColumn('sequenceCategoryCode', 'text')
    .addColumn('serial', 'integer', (column) => column.check(sql`serial >= 1`))
    .addColumn('recordId', 'text', requireValue)
    .addColumn('state', 'text', (column) =>
      column.notNull().check(sql`state in ('assigned', 'deleted', 'renumbered', 'lost')`),
    )
    .addColumn('replacementNo', 'text')
    .addColumn('assignedAt', 'text', requireValue)
    .addPrimaryKeyConstraint('uniqueNumber', ['direction', 'numberKey'])
    .execute();
  await database.schema.createIndex('numbersByRecord').on('numberLog').column('recordId').execute();
  await database.schema
    .createIndex('numbersBySequence')
    .on('numberLog')
    .columns(['direction', 'sequenceYear', 'sequenceCategoryCode', 'serial', 'year'])
    .execute();
}
