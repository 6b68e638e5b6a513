import type { Dialect } from 'kysely';

import type { StoragePath } from './files';

export interface SqliteEngine {
  /** Opens a new connection with foreign keys on. Creates the file and its directory when missing. */
  openDialect(path: StoragePath): Promise<Dialect>;
  /** The absolute path that `VACUUM INTO` and `ATTACH` take. */
  getSystemPath(path: StoragePath): string;
}
