import { sql } from 'kysely';

import { createStrictTable, requireValue, type MigrationDatabase } from '../createStrictTable';

export async function createRecordTables(database: MigrationDatabase) {
  await createStrictTable(database, 'records')
    .addColumn('registrationOrder', 'integer', (column) => column.primaryKey())
    .addColumn('id', 'text', (column) => column.notNull().unique())
    .addColumn('direction', 'text', (column) => column.notNull().check(sql`direction in ('in', 'out')`))
    .addColumn('registerNo', 'text', requireValue)
    .addColumn('categoryId', 'text', (column) => column.notNull().references('categories.id'))
    .addColumn('title', 'text', requireValue)
    .addColumn('organization', 'text', requireValue)
    .addColumn('documentDate', 'text', (column) =>
      column.notNull().check(sql`documentDate is date(documentDate)`),
    )
    .addColumn('externalDocNo', 'text', requireValue)
    .addColumn('letterDate', 'text', (column) => column.check(sql`letterDate is date(letterDate)`))
    .addColumn('handler', 'text', requireValue)
    .addColumn('deadline', 'text', (column) =>
      column.check(sql`deadline is date(deadline) and deadline >= documentDate`),
    )
    .addColumn('signer', 'text', requireValue)
    .addColumn('status', 'text', (column) =>
      column.notNull().check(sql`status in ('pending', 'in_progress', 'completed', 'archived')`),
    )
    .addColumn('archiveLocation', 'text', requireValue)
    .addColumn('notes', 'text', requireValue)
    .addColumn('voidReason', 'text')
    .addColumn('createdAt', 'text', requireValue)
    .addColumn('updatedAt', 'text', requireValue)
    .addColumn('statusChangedAt', 'text', requireValue)
    .addColumn('searchText', 'text', requireValue)
    .addColumn('extendedSearchText', 'text', requireValue)
    .addUniqueConstraint('recordNumber', ['direction', 'registerNo'])
    .execute();

  await createStrictTable(database, 'recordHistory')
    .addColumn('id', 'integer', (column) => column.primaryKey())
    .addColumn('recordId', 'text', (column) => column.notNull().references('records.id').onDelete('cascade'))
    .addColumn('occurredAt', 'text', requireValue)
    .addColumn('kind', 'text', requireValue)
    .addColumn('field', 'text')
    .addColumn('oldValue', 'text')
    .addColumn('newValue', 'text')
    .execute();
  await database.schema.createIndex('historyByRecord').on('recordHistory').column('recordId').execute();

  await createStrictTable(database, 'recordLinks')
    .addColumn('incomingRecordId', 'text', (column) =>
      column.notNull().references('records.id').onDelete('cascade'),
    )
    .addColumn('outgoingRecordId', 'text', (column) =>
      column.notNull().references('records.id').onDelete('cascade'),
    )
    .addPrimaryKeyConstraint('recordLink', ['incomingRecordId', 'outgoingRecordId'])
    .execute();
  await database.schema
    .createIndex('linksByOutgoingRecord')
    .on('recordLinks')
    .column('outgoingRecordId')
    .execute();
}
