import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';

import { joinPath, TEMPORARY_DIRECTORY, type StoragePath } from '../services/files';
import type { DocumentPicker } from '../services/sharing';
import { deviceFileStore } from './deviceFileStore';
import { hasErrorCode } from './hasErrorCode';
import { copyExternalFile, importFile } from './importFile';
import { rethrowWriteError } from './rethrowWriteError';
import { getStorageUri, prepareFile } from './storageUris';

/** Android's code, then iOS's. */
const CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, CANCELLATION_CODES)) return null;
    throw error;
  }
}

/** `report.csv`, then `report (2).csv`, and so on. */
function findFreeName(name: string, takenNames: string[]): string {
  let freeName = name;
  for (let copyNumber = 2; takenNames.includes(freeName); copyNumber += 1) {
    freeName = name.replace(/(\.[^.]*)?$/, ` (${copyNumber})$1`);
  }
  return freeName;
}

/** Android can copy into a picked directory only under the source's name, so another name needs a local copy. */
async function copyUnderName(path: StoragePath, directory: Directory, name: string) {
  const source = new File(getStorageUri(path));
  if (source.name === name) return source.copy(directory);
  const stagingDirectory = joinPath(TEMPORARY_DIRECTORY, randomUUID());
  try {
    const renamedCopy = prepareFile(joinPath(stagingDirectory, name));
    await source.copy(renamedCopy);
    await renamedCopy.copy(directory);
  } finally {
    await deviceFileStore.deletePath(stagingDirectory);
  }
}

/** An Android entry's `name` comes from its URI, which some providers make of an id, so only the copy finds a clash. */
async function copyUnderFreeName(path: StoragePath, directory: Directory, takenNames: string[]) {
  const name = findFreeName(new File(getStorageUri(path)).name, takenNames);
  try {
    await copyUnderName(path, directory, name);
  } catch (error) {
    if (!hasErrorCode(error, ['ERR_DESTINATION_ALREADY_EXISTS'])) throw error;
    await copyUnderFreeName(path, directory, [...takenNames, name]);
  }
}

/** A document provider assigns the new file's URI, and `copy` does not return it, so listings are compared. */
async function copyIntoDirectory(path: StoragePath, directory: Directory): Promise<File> {
  const earlierEntries = directory.list();
  const earlierUris = new Set(earlierEntries.map(({ uri }) => uri));
  const takenNames = earlierEntries.map(({ name }) => name);
  await copyUnderFreeName(path, directory, takenNames);
  const savedFile = directory.list().find((entry) => !earlierUris.has(entry.uri));
  if (savedFile instanceof File) return savedFile;
  throw new Error(`The copy of "${path}" is missing from the chosen directory`);
}

export const deviceDocumentPicker: DocumentPicker = {
  // It accepts any type, because providers report CSV and backup files under many. The caller checks the content.
  async pickFile() {
    // The module's own copy runs on the main thread, where a large backup makes Android end the app.
    const [asset] = (await getDocumentAsync({ copyToCacheDirectory: false })).assets ?? [];
    if (!asset) return null;
    const path = await importFile(asset.uri);
    // `asset.size` is absent for some Android providers.
    return { path, name: asset.name, byteCount: new File(getStorageUri(path)).size };
  },

  async saveFile({ path }) {
    const directory = await pickDirectory();
    if (!directory) return null;
    const byteCount = new File(getStorageUri(path)).size;
    const rethrowCopyError = (error: unknown) => rethrowWriteError(error, byteCount);
    const savedFile = await copyIntoDirectory(path, directory).catch(rethrowCopyError);
    return { readBack: (destination) => copyExternalFile(savedFile, destination).catch(rethrowCopyError) };
  },
};
