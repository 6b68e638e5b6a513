import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
// Only the legacy module lists, measures and deletes off the JavaScript thread, which matters
// for a directory with tens of thousands of photos.
import {
  deleteAsync,
  getFreeDiskStorageAsync,
  getInfoAsync,
  moveAsync,
  readDirectoryAsync,
} from 'expo-file-system/legacy';

import type { FileStore, StoragePath } from '../services/files';
import { rethrowWriteError } from './rethrowWriteError';
import { createDirectoryAt, getStorageUri, prepareFile } from './storageUris';

function getFile(path: StoragePath): File {
  return new File(getStorageUri(path));
}

function runWithHandle<Result>(handle: FileHandle, operation: (handle: FileHandle) => Result): Result {
  try {
    return operation(handle);
  } finally {
    handle.close();
  }
}

/**
 * On a full disk, `File.write` can truncate silently on Android, and raises an uncatchable exception
 * when appending on iOS. A handle throws on both.
 */
function writeThroughHandle(path: StoragePath, bytes: Uint8Array, mode: FileMode) {
  try {
    const file = prepareFile(path);
    if (!file.exists) file.create();
    runWithHandle(file.open(mode), (handle) => handle.writeBytes(bytes));
  } catch (error) {
    rethrowWriteError(error, bytes.length);
  }
}

export const deviceFileStore: FileStore = {
  getUri: getStorageUri,

  async getInfo(path) {
    const info = await getInfoAsync(getStorageUri(path));
    if (!info.exists) return null;
    return {
      path,
      name: path.slice(path.lastIndexOf('/') + 1),
      isDirectory: info.isDirectory,
      byteCount: info.size,
      modifiedAtMs: info.modificationTime * 1000,
    };
  },

  async listNames(directory) {
    const uri = getStorageUri(directory);
    return new Directory(uri).exists ? readDirectoryAsync(uri) : [];
  },

  readBytes: async (path) => getFile(path).bytes(),

  readByteRange: async (path, { offset, byteCount }) =>
    runWithHandle(getFile(path).open(FileMode.ReadOnly), (handle) => {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    }),

  readBase64: async (path) => getFile(path).base64(),
  writeBytes: async (path, bytes) => writeThroughHandle(path, bytes, FileMode.Truncate),
  appendBytes: async (path, bytes) => writeThroughHandle(path, bytes, FileMode.Append),
  createDirectory: async (path) => createDirectoryAt(getStorageUri(path)),

  async copyFile(source, destination) {
    const file = getFile(source);
    await file.copy(prepareFile(destination)).catch((error) => rethrowWriteError(error, file.size));
  },

  moveFile: async (source, destination) => getFile(source).move(prepareFile(destination)),

  /** `Directory.rename` drops the contents on Android 7, and `Directory.move` can fall back to a copy. */
  async renameDirectory(path, newName) {
    const from = getStorageUri(path);
    const to = from.slice(0, from.lastIndexOf('/') + 1) + encodeURIComponent(newName);
    // On iOS, `moveAsync` deletes an existing destination.
    if (Paths.info(to).exists) throw new Error(`Cannot rename "${path}": "${newName}" already exists`);
    await moveAsync({ from, to });
  },

  deletePath: async (path) => deleteAsync(getStorageUri(path), { idempotent: true }),

  /** `Paths.availableDiskSpace` omits what iOS purges on demand, and counts blocks that Android reserves. */
  getAvailableByteCount: () => getFreeDiskStorageAsync().catch(() => null),
};
