import { sql } from 'kysely';

import { createStrictTable, type MigrationDatabase } from '../createStrictTable';

interface CountedWrite {
  tableName: string;
  event: 'insert' | 'update' | 'delete';
  condition?: string;
  countColumn?: 'changeCount' | 'counterChangeCount';
}

function describeValueChange(columnNames: string[]) {
  return columnNames.map((name) => `old.${name} is not new.${name}`).join(' or ');
}

/**
 * History, the number log and suggestions change only together with one of these. Drafts and the
 * export history are not worth a reminder.
 */
const COUNTED_WRITES: CountedWrite[] = [
  { tableName: 'records', event: 'insert' },
  {
    tableName: 'records',
    event: 'update',
    condition: describeValueChange([
      'registerNo',
      'categoryId',
      'title',
      'organization',
      'documentDate',
      'externalDocNo',
      'letterDate',
      'handler',
      'deadline',
      'signer',
      'status',
      'archiveLocation',
      'notes',
      'voidReason',
    ]),
  },
  { tableName: 'records', event: 'delete' },
  { tableName: 'recordLinks', event: 'insert' },
  { tableName: 'recordLinks', event: 'delete' },
  { tableName: 'attachments', event: 'insert', condition: 'new.recordId is not null' },
  { tableName: 'attachments', event: 'update', condition: 'new.recordId is not null' },
  { tableName: 'attachments', event: 'delete', condition: 'old.recordId is not null' },
  // The app creates the first category itself.
  { tableName: 'categories', event: 'insert', condition: '(select count(*) from categories) > 1' },
  { tableName: 'categories', event: 'update' },
  { tableName: 'categories', event: 'delete' },
  { tableName: 'numberFormats', event: 'update' },
  { tableName: 'serialCounters', event: 'insert', countColumn: 'counterChangeCount' },
  { tableName: 'serialCounters', event: 'update', countColumn: 'counterChangeCount' },
  {
    tableName: 'settings',
    event: 'update',
    condition: describeValueChange(['defaultHandler', 'officeName', 'areRemindersEnabled']),
  },
  { tableName: 'feedback', event: 'insert' },
];

function createCountTrigger(
  database: MigrationDatabase,
  { tableName, event, condition = 'true', countColumn = 'changeCount' }: CountedWrite,
) {
  return sql`create trigger ${sql.id(`count_${tableName}_${event}`)}
    after ${sql.raw(event)} on ${sql.id(tableName)} when ${sql.raw(condition)}
    begin
      update backupState
      set ${sql.id(countColumn)} = ${sql.id(countColumn)} + 1,
        firstChangeAt = coalesce(firstChangeAt, strftime('%Y-%m-%dT%H:%M:%fZ', 'now'))
      where id = 1;
    end`.execute(database);
}

/** Runs after the tables that it watches exist. */
export async function createBackupTables(database: MigrationDatabase) {
  await createStrictTable(database, 'backupState')
    .addColumn('id', 'integer', (column) => column.primaryKey().check(sql`id = 1`))
    .addColumn('lastBackupAt', 'text')
    .addColumn('changeCount', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('counterChangeCount', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('firstChangeAt', 'text')
    .addColumn('reminderDismissedAt', 'text')
    .addColumn('needsNumberConfirmation', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await sql`insert into backupState (id) values (1)`.execute(database);
  for (const countedWrite of COUNTED_WRITES) await createCountTrigger(database, countedWrite);
}
