import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

import BetterSqlite from 'better-sqlite3';
import { SqliteDialect, type SqliteDatabase } from 'kysely';

import type { StoragePath } from '../../src/services/files';
import type { SqliteEngine } from '../../src/services/sqlite';
import type { Disk } from './disk';

/** SQLite's default, which expo-sqlite keeps. better-sqlite3 is compiled with eight times as much. */
const CACHE_SIZE_KIB = 2000;

/** Opens a connection whose writes fail while `disk.isFull`. Closing it twice is harmless. */
export function openSqliteConnection(disk: Disk, path: StoragePath): SqliteDatabase {
  const systemPath = disk.getSystemPath(path);
  mkdirSync(dirname(systemPath), { recursive: true });
  const connection = new BetterSqlite(systemPath);
  let isConfigured = false;
  return {
    close: () => connection.close(),
    prepare(sql) {
      // Deferred, because the pragma reads the file, and a corrupt file must fail at its first query.
      if (!isConfigured) connection.pragma(`cache_size = -${CACHE_SIZE_KIB}`);
      isConfigured = true;
      const statement = connection.prepare(sql);
      if (disk.isFull && !statement.readonly) {
        // SQLITE_FULL ends the transaction.
        if (connection.inTransaction) connection.exec('rollback');
        throw new Error('database or disk is full');
      }
      return statement;
    },
  };
}

/** Uses Kysely's own dialect, because kysely-expo imports expo-sqlite, which plain Node cannot load. */
export function createBetterSqliteEngine(disk: Disk): SqliteEngine {
  return {
    openDialect: async (path) => new SqliteDialect({ database: openSqliteConnection(disk, path) }),
    getSystemPath: disk.getSystemPath,
  };
}
