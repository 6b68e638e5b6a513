import type { SQLiteDatabase } from 'expo-sqlite';
import type { SqliteDatabase } from 'kysely';
import { ExpoDialect } from 'kysely-expo';

import { openSqliteConnection } from '../../dev/standIns/betterSqlite';
import type { Disk } from '../../dev/standIns/disk';
import type { SqliteEngine } from '../../src/services/sqlite';

/** expo-sqlite returns a blob as a plain `Uint8Array`, not as a `Buffer`. */
function convertRow(row: unknown) {
  const entries = Object.entries(row as Record<string, unknown>);
  return Object.fromEntries(
    entries.map(([column, value]) => [column, Buffer.isBuffer(value) ? new Uint8Array(value) : value]),
  );
}

/** The four methods of expo-sqlite's `SQLiteDatabase` that kysely-expo calls. */
function createExpoDatabase(connection: SqliteDatabase): SQLiteDatabase {
  function executeStatement(sql: string, parameters: unknown[]) {
    try {
      const statement = connection.prepare(sql);
      if (!statement.reader) return { rows: [], ...statement.run(parameters) };
      return { rows: Array.from(statement.all(parameters), convertRow), changes: 0, lastInsertRowid: 0 };
    } catch (error) {
      // On a phone only the message identifies an SQLite error, so better-sqlite3's `code` is dropped.
      throw new Error((error as Error).message);
    }
  }

  const database = {
    // Only the driver's foreign key pragma arrives here, and better-sqlite3 enforces foreign keys already.
    execSync: () => undefined,
    getAllAsync: async (sql: string, parameters: unknown[]) => executeStatement(sql, parameters).rows,
    async runAsync(sql: string, parameters: unknown[]) {
      const { changes, lastInsertRowid } = executeStatement(sql, parameters);
      return { changes, lastInsertRowId: lastInsertRowid };
    },
    closeAsync: async () => connection.close(),
  };
  return database as unknown as SQLiteDatabase;
}

/** The phone's Kysely driver over better-sqlite3. It binds and reports differently from Kysely's own. */
export function createExpoDriverEngine(disk: Disk) {
  const connections: SqliteDatabase[] = [];
  const engine: SqliteEngine = {
    async openDialect(path) {
      const connection = openSqliteConnection(disk, path);
      connections.push(connection);
      return new ExpoDialect({ database: createExpoDatabase(connection) });
    },
    getSystemPath: disk.getSystemPath,
  };
  return {
    ...engine,
    /** Like the end of the process: open transactions roll back. */
    closeAllConnections: () => connections.splice(0).forEach((connection) => connection.close()),
  };
}
