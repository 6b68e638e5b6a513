import { Directory, File, Paths } from 'expo-file-system';

import type { StoragePath } from '../services/files';

/** Encodes each segment itself: `Paths.join` leaves `[`, `]` and `^`, which Android's URI parser rejects. */
export function getStorageUri(path: StoragePath): string {
  const [rootName, ...segments] = path.split('/');
  if (segments.includes('..')) throw new Error(`Path "${path}" is outside the storage root`);
  const root = rootName === 'documents' ? Paths.document : Paths.cache;
  return root.uri + segments.map(encodeURIComponent).join('/');
}

export function createDirectoryAt(uri: string) {
  new Directory(uri).create({ intermediates: true, idempotent: true });
}

/** Creates the parent directories of `path`, and returns the file, which may not exist yet. */
export function prepareFile(path: StoragePath): File {
  const uri = getStorageUri(path);
  createDirectoryAt(uri.slice(0, uri.lastIndexOf('/')));
  return new File(uri);
}
