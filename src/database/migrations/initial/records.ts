import { sql } from 'kysely';

import { createStrictTable, requireValue, type MigrationDatabase } from '../createStrictTable';

async function createRecordsTable(database: MigrationDatabase) {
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
    .addColumn('signature0', 'integer', requireValue)
    .addColumn('signature1', 'integer', requireValue)
    .addColumn('signature2', 'integer', requireValue)
    .addColumn('signature3', 'integer', requireValue)
    .addColumn('extendedSearchText', 'text', requireValue)
    .addColumn('senderReferenceKey', 'text')
    .addUniqueConstraint('recordNumber', ['direction', 'registerNo'])
    .execute();
  await database.schema
    .createIndex('recordsBySenderReference')
    .on('records')
    .column('senderReferenceKey')
    .where('senderReferenceKey', 'is not', null)
    .execute();
}

async function createHistoryTable(database: MigrationDatabase) {
  await createStrictTable(database, 'recordHistory')
    .addColumn('id', 'integer', (column) => column.primaryKey())
    .addColumn('recordId', 'text', (column) => column.notNull().references('records.id').onDelete('cascade'))
    .addColumn('occurredAt', 'text', requireValue)
    .addColumn('kind', 'text', requireValue)
    .addColumn('field', 'text')
    .addColumn('oldValue', 'text')
    .addColumn('newValue', 'text')
    .addColumn('photoPosition', 'integer')
    .execute();
  await database.schema.createIndex('historyByRecord').on('recordHistory').column('recordId').execute();

  await sql`create trigger refuseHistoryUpdate before update on recordHistory
    begin select raise(abort, 'recordHistory rows cannot be updated'); end`.execute(database);
  // The foreign key's cascade runs after the record's row is gone, so it passes.
  await sql`create trigger refuseHistoryDelete before delete on recordHistory
    when exists (select 1 from records where id = old.recordId)
    begin select raise(abort, 'recordHistory rows cannot be deleted while their record exists'); end`.execute(
    database,
  );
}

async function createLinksTable(database: MigrationDatabase) {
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

async function createSuggestionsTable(database: MigrationDatabase) {
  await createStrictTable(database, 'suggestions')
    .addColumn('field', 'text', requireValue)
    .addColumn('value', 'text', requireValue)
    .addColumn('searchKey', 'text', requireValue)
    .addColumn('recordCount', 'integer', requireValue)
    .addColumn('lastUsedAt', 'text', requireValue)
    .addPrimaryKeyConstraint('suggestion', ['field', 'searchKey', 'value'])
    .execute();
  await database.schema
    .createIndex('suggestionsByLastUse')
    .on('suggestions')
    .columns(['field', 'lastUsedAt'])
    .execute();
}

async function createDraftTable(database: MigrationDatabase) {
  await createStrictTable(database, 'draft')
    .addColumn('id', 'integer', (column) => column.primaryKey().check(sql`id = 1`))
    .addColumn('content', 'text', (column) => column.notNull().check(sql`json_valid(content)`))
    .execute();
}

export async function createRecordTables(database: MigrationDatabase) {
  await createRecordsTable(database);
  await createHistoryTable(database);
  await createLinksTable(database);
  await createSuggestionsTable(database);
  await createDraftTable(database);
}
