import type { Kysely } from 'kysely';

import type { StoragePath } from '../services/files';
import type { SqliteEngine } from '../services/sqlite';
import { closeDatabase, openDatabase } from './openDatabase';
import type { RegisterSchema } from './schema/registerSchema';

/** Opens a connection for the duration of `operation`. Creates the file when it is missing. */
export async function runWithDatabase<Result, Schema = RegisterSchema>(
  sqlite: SqliteEngine,
  path: StoragePath,
  operation: (database: Kysely<Schema>) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase<Schema>(sqlite, path);
  try {
    return await operation(database);
  } finally {
    await closeDatabase(database);
  }
}
