import { Kysely, type Dialect, type Driver } from 'kysely';

import type { StoragePath } from '../services/files';
import type { SqliteEngine } from '../services/sqlite';

/**
 * After a full disk or an I/O error, SQLite has already rolled the transaction back. Kysely's own
 * rollback then fails, and that failure would replace the error that names the cause.
 */
function createDriverKeepingOriginalError(dialect: Dialect): Driver {
  const driver = dialect.createDriver();
  const rollbackTransaction = driver.rollbackTransaction.bind(driver);
  driver.rollbackTransaction = async (connection) => {
    try {
      await rollbackTransaction(connection);
    } catch (error) {
      if (!String(error).includes('no transaction is active')) throw error;
    }
  };
  return driver;
}

/** Opens one connection. Inside a transaction use only the transaction: the outer object deadlocks. */
export async function openDatabase<Schema>(sqlite: SqliteEngine, path: StoragePath): Promise<Kysely<Schema>> {
  const dialect = await sqlite.openDialect(path);
  return new Kysely<Schema>({
    dialect: {
      createAdapter: () => dialect.createAdapter(),
      createDriver: () => createDriverKeepingOriginalError(dialect),
      createIntrospector: (database) => dialect.createIntrospector(database),
      createQueryCompiler: () => dialect.createQueryCompiler(),
    },
  });
}

/** Holds the connection while it closes, because closing under a running query crashes expo-sqlite. */
export async function closeDatabase<Schema>(database: Kysely<Schema>) {
  await database.connection().execute(() => database.destroy());
}
