import { sql, type Kysely } from 'kysely';

import type { MigrationDatabase } from './migrations/createStrictTable';
import { createInitialSchema } from './migrations/initial/createInitialSchema';

type Migration = (database: MigrationDatabase) => Promise<void>;

/** Append only. A database's `user_version` is the number of migrations applied to it. */
export const MIGRATIONS: readonly Migration[] = [createInitialSchema];

export const LATEST_SCHEMA_VERSION = MIGRATIONS.length;

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`Database user_version ${schemaVersion} exceeds the supported version ${supportedVersion}`);
  }
}

export async function getSchemaVersion<Schema>(database: Kysely<Schema>): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database);
  return rows[0]?.user_version ?? 0;
}

/**
 * Applies each pending migration and its version number in one transaction.
 * Kysely's `Migrator` does not compile for Hermes and is not transactional on SQLite.
 */
export async function migrateDatabase<Schema>(database: Kysely<Schema>, migrations = MIGRATIONS) {
  const schemaVersion = await getSchemaVersion(database);
  if (schemaVersion > migrations.length) {
    throw new NewerSchemaError(schemaVersion, migrations.length);
  }
  for (const [index, migration] of migrations.slice(schemaVersion).entries()) {
    await database.transaction().execute(async (transaction) => {
      await migration(transaction);
      await sql`pragma user_version = ${sql.lit(schemaVersion + index + 1)}`.execute(transaction);
    });
  }
}
