import { sql } from 'kysely';

import { migrateDatabase, MIGRATIONS } from '../../database/migrateDatabase';
import type { RegisterDatabase, RegisterTransaction } from '../../database/schema/registerSchema';
import { joinIdentifiers, listTableBatches, listTables, type TableLayout } from '../backup/tableBatches';
import { DomainError } from '../errors/domainError';
import { reportProgress, type JobControl } from '../jobs/jobControl';

const BACKUP_SCHEMA_NAME = 'backup';

/** For each of the app's tables, the backup's table of the same name and columns. */
async function listSourceTables(transaction: RegisterTransaction): Promise<TableLayout[]> {
  const backupTables = await listTables(transaction, BACKUP_SCHEMA_NAME);
  return (await listTables(transaction)).map(({ name, columnNames }) => {
    const sourceTable = backupTables.find((table) => table.name === name);
    if (sourceTable?.columnNames.join() !== columnNames.join()) {
      throw new DomainError('backup.errors.altered');
    }
    return sourceTable;
  });
}

async function copyRows(transaction: RegisterTransaction, control: JobControl) {
  const tables = await listSourceTables(transaction);
  // Migrations seed some tables.
  for (const { name } of tables) await sql`delete from ${sql.id('main', name)}`.execute(transaction);
  const batches = await listTableBatches(transaction, tables);
  for (const [index, { table, rows }] of batches.entries()) {
    const target = sql.id('main', table.name);
    await sql`insert into ${target} (${joinIdentifiers(table.columnNames)}) ${rows}`.execute(transaction);
    await reportProgress(control, { completedCount: index + 1, totalCount: batches.length });
  }
}

/** The rows already hold what the triggers wrote when they were first saved. */
async function copyRowsWithoutTriggers(transaction: RegisterTransaction, control: JobControl) {
  const { rows: triggers } = await sql<{ name: string; definition: string }>`
    select name, sql as definition from main.sqlite_schema where type = 'trigger'`.execute(transaction);
  for (const { name } of triggers) await sql`drop trigger ${sql.id('main', name)}`.execute(transaction);
  await copyRows(transaction, control);
  for (const { definition } of triggers) await sql.raw(definition).execute(transaction);
}

/**
 * Fills the empty database `target` from a verified backup. The schema comes from the app's own
 * migrations and only rows come from the file, so none of its triggers, views or indexes survive,
 * and every row passes the app's constraints.
 */
export async function copyBackupTables(
  target: RegisterDatabase,
  backup: { systemPath: string; schemaVersion: number },
  control: JobControl,
) {
  await migrateDatabase(target, MIGRATIONS.slice(0, backup.schemaVersion));
  await sql`pragma trusted_schema = off`.execute(target);
  // Tables are copied in name order, not in the order of their references.
  await sql`pragma foreign_keys = off`.execute(target);
  await sql`attach ${backup.systemPath} as ${sql.id(BACKUP_SCHEMA_NAME)}`.execute(target);
  try {
    await target.transaction().execute((transaction) => copyRowsWithoutTriggers(transaction, control));
  } catch (error) {
    if (!/constraint failed|cannot store|datatype mismatch/i.test(String(error))) throw error;
    throw new DomainError('backup.errors.altered', {}, { cause: error });
  }
  await sql`detach ${sql.id(BACKUP_SCHEMA_NAME)}`.execute(target);
  await sql`pragma foreign_keys = on`.execute(target);
}
