import { openDatabaseAsync } from 'expo-sqlite';
import { ExpoDialect } from 'kysely-expo';

import type { SqliteEngine } from '../services/sqlite';
import { getStorageUri } from './storageUris';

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
    return new ExpoDialect({ database });
  },
  getSystemPath: (path) => decodeURIComponent(getStorageUri(path).replace(/^file:\/\//, '')),
};
