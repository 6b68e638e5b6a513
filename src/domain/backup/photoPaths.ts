import { sql, type QueryExecutorProvider } from 'kysely';

import { PHOTOS_DIRECTORY_NAME } from '../attachments/attachment';
import { DomainError } from '../errors/domainError';

/** The paths that the attachments name, relative to the register directory. */
export async function listPhotoPaths(database: QueryExecutorProvider): Promise<string[]> {
  const { rows } = await sql<{ path: string }>`
    select filePath as path from attachments union select thumbnailPath from attachments`.execute(database);
  return rows.map(({ path }) => path);
}

/** Refuses any path that is not a plain file name directly in the photo directory. */
export function requireSafePhotoPaths(paths: string[]) {
  const safePathPattern = new RegExp(`^${PHOTOS_DIRECTORY_NAME}/[\\w-][\\w.-]{0,199}$`);
  if (!paths.every((path) => safePathPattern.test(path))) throw new DomainError('backup.errors.unsafeEntry');
}
