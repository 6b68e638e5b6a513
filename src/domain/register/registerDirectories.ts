import { joinPath, type FileStore, type StoragePath } from '../../services/files';

/**
 * Holds one numbered directory for each generation of the data. The highest number is the live
 * register, so a restore commits by renaming a finished directory to the next number.
 */
export const REGISTERS_DIRECTORY = 'documents/registers' satisfies StoragePath;

/** Where a restore builds the next generation. */
export const STAGING_DIRECTORY = joinPath(REGISTERS_DIRECTORY, 'staging');

const DISCARDED_NAME = 'discarded';
const DISCARDED_DIRECTORY = joinPath(REGISTERS_DIRECTORY, DISCARDED_NAME);
const FIRST_GENERATION = 1;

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
  const [liveGeneration = FIRST_GENERATION] = await listGenerations(files);
  return getRegisterDirectory(liveGeneration);
}

/** Deletes what an interrupted restore or discard left behind. Must not run during a restore. */
export async function deleteUnfinishedRegisters(files: FileStore) {
  await files.deletePath(STAGING_DIRECTORY);
  await files.deletePath(DISCARDED_DIRECTORY);
}

/** Makes the staging directory the live register. */
export async function promoteStagingDirectory(files: FileStore) {
  const [liveGeneration = FIRST_GENERATION] = await listGenerations(files);
  await files.renameDirectory(STAGING_DIRECTORY, String(liveGeneration + 1));
}

/** Renames first, so that an interruption never leaves a generation with some of its files. */
export async function deleteGeneration(files: FileStore, generation: number) {
  await files.deletePath(DISCARDED_DIRECTORY);
  await files.renameDirectory(getRegisterDirectory(generation), DISCARDED_NAME);
  await files.deletePath(DISCARDED_DIRECTORY);
}
