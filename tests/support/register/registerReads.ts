import { createHash } from 'node:crypto';

import { sql } from 'kysely';

import { listRecordPage } from '../../../src/domain/lists/recordPages';
import type { RecordFilter } from '../../../src/domain/records/recordFilter';
import { listRecordHistory } from '../../../src/domain/records/recordHistory';
import type { RegisterServices } from '../../../src/domain/register/registerServices';
import { joinPath } from '../../../src/services/files';

/** In registration order. */
export function listStoredRecords({ database }: RegisterServices) {
  return database.selectFrom('records').selectAll().orderBy('registrationOrder').execute();
}

/** The rows of every table that the database has, in storage order, by table name. */
export async function readAllTables({ database }: RegisterServices): Promise<Record<string, unknown[]>> {
  const tables = await sql<{ name: string }>`select name from sqlite_schema where type = 'table'`.execute(
    database,
  );
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { name } of tables.rows) {
    rowsByTable[name] = (await sql`select * from ${sql.table(name)} not indexed`.execute(database)).rows;
  }
  return rowsByTable;
}

/** The SHA-256 of each file in a directory of the register, by name. */
export async function hashFiles(
  { files, registerDirectory }: RegisterServices,
  directoryName: 'photos' | 'exports',
) {
  const directory = joinPath(registerDirectory, directoryName);
  const hashByName: Record<string, string> = {};
  for (const name of await files.listNames(directory)) {
    const bytes = await files.readBytes(joinPath(directory, name));
    hashByName[name] = createHash('sha256').update(bytes).digest('hex');
  }
  return hashByName;
}

export async function listRecordTitles({ database }: RegisterServices): Promise<string[]> {
  const records = await database.selectFrom('records').select('title').orderBy('registrationOrder').execute();
  return records.map(({ title }) => title);
}

/** Follows the cursor through every page. */
export async function listAllPages({ database }: RegisterServices, filter: RecordFilter, pageSize?: number) {
  let page = await listRecordPage(database, { filter, pageSize });
  const records = [...page.records];
  while (page.nextCursor) {
    page = await listRecordPage(database, { filter, pageSize, after: page.nextCursor });
    records.push(...page.records);
  }
  return records;
}

export async function listTitles(services: RegisterServices, filter: RecordFilter): Promise<string[]> {
  return (await listAllPages(services, filter)).map((record) => record.title);
}

/** A record's history without its first entry, which is its creation. */
export async function listChangesSinceCreation({ database }: RegisterServices, record: { id: string }) {
  return (await listRecordHistory(database, record.id)).slice(1);
}
