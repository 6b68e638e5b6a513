/**
 * A path below one of the app's two storage roots, such as `documents/registers/1/register.db`.
 * It never holds the root's absolute location, which changes between iOS updates.
 */
export type StoragePath = `documents/${string}` | `cache/${string}`;

/** Holds picked, converted and printed files until a use case moves or deletes them. */
export const TEMPORARY_DIRECTORY = 'cache/temporary' satisfies StoragePath;

export function joinPath(directory: StoragePath, relativePath: string): StoragePath {
  return `${directory}/${relativePath}`;
}

export interface FileInfo {
  path: StoragePath;
  name: string;
  isDirectory: boolean;
  /** For a directory, the total of all files below it. */
  byteCount: number;
  modifiedAtMs: number;
}

/** Every operation that creates a file also creates its missing parent directories. */
export interface FileStore {
  /** A URI that `Image` can load. */
  getUri(path: StoragePath): string;
  /** Resolves to null when nothing exists at `path`. */
  getInfo(path: StoragePath): Promise<FileInfo | null>;
  /** The names of the direct children. A missing directory has none. */
  listNames(directory: StoragePath): Promise<string[]>;
  readBytes(path: StoragePath): Promise<Uint8Array>;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readByteRange(path: StoragePath, range: { offset: number; byteCount: number }): Promise<Uint8Array>;
  readBase64(path: StoragePath): Promise<string>;
  /** Replaces an existing file. */
  writeBytes(path: StoragePath, bytes: Uint8Array): Promise<void>;
  appendBytes(path: StoragePath, bytes: Uint8Array): Promise<void>;
  createDirectory(path: StoragePath): Promise<void>;
  /** Rejects when `destination` exists. */
  copyFile(source: StoragePath, destination: StoragePath): Promise<void>;
  /** Rejects when `destination` exists. */
  moveFile(source: StoragePath, destination: StoragePath): Promise<void>;
  /** Atomically renames a directory within its parent. Rejects when `newName` exists. */
  renameDirectory(path: StoragePath, newName: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  deletePath(path: StoragePath): Promise<void>;
  /** Resolves to null when the system does not report free space. */
  getAvailableByteCount(): Promise<number | null>;
}
