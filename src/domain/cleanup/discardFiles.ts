import type { FileStore, StoragePath } from '../../services/files';

/**
 * Deletes files that no row references. It never rejects: a failure here must not replace the result
 * of the operation that it follows, and the next start-up cleanup deletes what remains.
 */
export async function discardFiles(files: FileStore, paths: StoragePath[]) {
  await Promise.allSettled(paths.map((path) => files.deletePath(path)));
}
