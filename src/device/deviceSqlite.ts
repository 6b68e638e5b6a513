import { openDatabaseAsync } from 'expo-sqlite';
import { ExpoDialect } from 'kysely-expo';

import type { SqliteEngine } from '../services/sqlite';
import { getStorageUri } from './storageUris';

/**
 * expo-sqlite sets none. When Android recreates the activity, the new connection opens while the
 * old one may still be finishing a write.
 */
const BUSY_TIMEOUT_MS = 5000;

export const deviceSqlite: SqliteEngine = {
  async openDialect(path) {
    const uri = getStorageUri(path);
    const separatorIndex = uri.lastIndexOf('/');
    // By default, expo-sqlite shares one connection for each path, and with it any open transaction.
    const options = { useNewConnection: true };
    // It takes the directory as a URI, and creates it when missing.
    const database = await openDatabaseAsync(
      uri.slice(separatorIndex + 1),
      options,
      uri.slice(0, separatorIndex),
    );
    await database.execAsync(`pragma busy_timeout = ${BUSY_TIMEOUT_MS}`);
    return new ExpoDialect({ database });
  },
  getSystemPath: (path) => decodeURIComponent(getStorageUri(path).replace(/^file:\/\//, '')),
};
