import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';

import { joinPath, TEMPORARY_DIRECTORY, type StoragePath } from '../services/files';
import { deviceFileStore } from './deviceFileStore';
import { prepareFile } from './storageUris';

/** Copies a file from outside the app's storage. A failure leaves nothing at `destination`. */
export async function copyExternalFile(source: File, destination: StoragePath) {
  try {
    const copy = prepareFile(destination);
    await source.copy(copy);
    // Android's `copy` reads nothing from a provider that streams through a pipe. The legacy function does.
    if (copy.size === 0) await copyAsync({ from: source.uri, to: copy.uri });
  } catch (error) {
    await deviceFileStore.deletePath(destination);
    throw error;
  }
}

/**
 * Brings a native module's result into the temporary directory, which the start-up cleanup visits.
 * A `file:` URI names a file that the app owns, and is moved. A content URI names the user's original.
 */
export async function importFile(uri: string): Promise<StoragePath> {
  const source = new File(uri);
  const isOwnedByApp = uri.startsWith('file:');
  const path = joinPath(TEMPORARY_DIRECTORY, randomUUID() + (isOwnedByApp ? source.extension : ''));
  if (isOwnedByApp) await source.move(prepareFile(path));
  else await copyExternalFile(source, path);
  return path;
}
