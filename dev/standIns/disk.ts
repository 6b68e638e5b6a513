import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { dirname, resolve, sep } from 'node:path';

import { joinPath, TEMPORARY_DIRECTORY, type StoragePath } from '../../src/services/files';

/** A real directory in the role of the app's storage container. */
export interface Disk {
  /** Holds `documents/` and `cache/`. */
  readonly rootDirectory: string;
  /** While true, every file write and SQL write fails. */
  isFull: boolean;
  /** What the system reports as free. It does not limit writes. */
  availableByteCount: number | null;
  getSystemPath(path: StoragePath): string;
  /** Like `getSystemPath`, but creates the parent directories and throws when the disk is full. */
  prepareWrite(path: StoragePath): string;
}

export function createDisk(rootDirectory: string): Disk {
  const disk: Disk = {
    rootDirectory,
    isFull: false,
    availableByteCount: 64e9,
    getSystemPath(path) {
      const systemPath = resolve(rootDirectory, path);
      if (!systemPath.startsWith(resolve(rootDirectory) + sep)) {
        throw new Error(`Path "${path}" is outside the storage root`);
      }
      return systemPath;
    },
    prepareWrite(path) {
      if (disk.isFull) throw new Error(`Write to "${path}" failed: ENOSPC (No space left on device)`);
      const systemPath = disk.getSystemPath(path);
      mkdirSync(dirname(systemPath), { recursive: true });
      return systemPath;
    },
  };
  return disk;
}

export function createTemporaryPath(extension: string): StoragePath {
  return joinPath(TEMPORARY_DIRECTORY, `${randomUUID()}.${extension}`);
}
