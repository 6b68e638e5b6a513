import { joinPath, type FileStore, type StoragePath } from '../../services/files';

/**
 * Holds one numbered directory for each generation of the data. The highest number is the live
 * register, so a restore commits by renaming a finished directory to the next number.
 */
export const REGISTERS_DIRECTORY = 'documents/registers' satisfies StoragePath;

export function getDatabasePath(registerDirectory: StoragePath): StoragePath {
  return joinPath(registerDirectory, 'register.db');
}

export function getRegisterDirectory(generation: number): StoragePath {
  return joinPath(REGISTERS_DIRECTORY, String(generation));
}

/** Newest first. */
export async function listGenerations(files: FileStore): Promise<number[]> {
  const names = await files.listNames(REGISTERS_DIRECTORY);
  return names
    .filter((name) => /^\d+$/.test(name))
    .map(Number)
    .sort((left, right) => right - left);
}

export async function findLiveRegisterDirectory(files: FileStore): Promise<StoragePath> {
  const [liveGeneration = 1] = await listGenerations(files);
  return getRegisterDirectory(liveGeneration);
}
