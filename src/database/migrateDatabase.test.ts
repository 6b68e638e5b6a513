import { sql } from 'kysely';

import { createTestAppServices } from '../../tests/support/testServices';
import {
  getSchemaVersion,
  LATEST_SCHEMA_VERSION,
  migrateDatabase,
  NewerSchemaError,
} from './migrateDatabase';
import { openDatabase } from './openDatabase';

function openEmptyDatabase() {
  return openDatabase(createTestAppServices().sqlite, 'documents/test.db');
}

function createTableMigration(tableName) {
  return (database) => database.schema.createTable(tableName).addColumn('id', 'integer').execute();
}

async function listTableNames(database) {
  const { rows } = await sql`select name from sqlite_schema where type = 'table' order by name`.execute(
    database,
  );
  return rows.map((row) => row.name);
}

test('brings a new database to the latest version', async () => {
  const database = await openEmptyDatabase();

  await migrateDatabase(database);

  expect(await getSchemaVersion(database)).toBe(LATEST_SCHEMA_VERSION);
});

test('applies only the migrations that a database lacks', async () => {
  const database = await openEmptyDatabase();
  await migrateDatabase(database, [createTableMigration('first')]);

  await migrateDatabase(database, [createTableMigration('first'), createTableMigration('second')]);

  expect(await listTableNames(database)).toEqual(['first', 'second']);
  expect(await getSchemaVersion(database)).toBe(2);
});

test('rolls back a failed migration together with its version', async () => {
  const database = await openEmptyDatabase();
  async function failAfterOneStep(transaction) {
    await createTableMigration('second')(transaction);
    throw new Error('Injected failure');
  }

  await expect(migrateDatabase(database, [createTableMigration('first'), failAfterOneStep])).rejects.toThrow(
    'Injected failure',
  );

  expect(await listTableNames(database)).toEqual(['first']);
  expect(await getSchemaVersion(database)).toBe(1);
});

test('refuses a database that is newer than the app', async () => {
  const database = await openEmptyDatabase();
  await sql`pragma user_version = ${sql.lit(LATEST_SCHEMA_VERSION + 1)}`.execute(database);

  await expect(migrateDatabase(database)).rejects.toThrow(NewerSchemaError);
});
