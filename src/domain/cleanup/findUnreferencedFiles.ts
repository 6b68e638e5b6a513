import { joinPath, type FileInfo, type FileStore, type StoragePath } from '../../services/files';
import { PHOTOS_DIRECTORY_NAME } from '../attachments/attachment';
import { EXPORTS_DIRECTORY_NAME } from '../exports/exportFile';
import { yieldToEventLoop } from '../jobs/jobControl';
import type { RegisterServices } from '../register/registerServices';

const ATTACHMENT_BATCH_SIZE = 500;

export interface FileAgeLimit {
  /** A file is written before its row, so a newer file may belong to an operation in progress. */
  modifiedBeforeMs: number;
}

function getFileName(relativePath: string): string {
  return relativePath.slice(relativePath.lastIndexOf('/') + 1);
}

/** Reads the rows in batches, so that a register with many photos holds neither the UI nor the connection. */
async function findUnreferencedPhotos({ database, files, registerDirectory }: RegisterServices) {
  const directory = joinPath(registerDirectory, PHOTOS_DIRECTORY_NAME);
  const names = new Set(await files.listNames(directory));
  let lastId: string | undefined = '';
  while (lastId !== undefined) {
    const batch: { id: string; filePath: string; thumbnailPath: string }[] = await database
      .selectFrom('attachments')
      .select(['id', 'filePath', 'thumbnailPath'])
      .where('id', '>', lastId)
      .orderBy('id')
      .limit(ATTACHMENT_BATCH_SIZE)
      .execute();
    for (const { filePath, thumbnailPath } of batch) {
      names.delete(getFileName(filePath));
      names.delete(getFileName(thumbnailPath));
    }
    lastId = batch.at(-1)?.id;
    await yieldToEventLoop();
  }
  return [...names].map((name) => joinPath(directory, name));
}

/** Compares normalized names, because iOS lists an accented file name in decomposed form. */
async function findUnreferencedExports({ database, files, registerDirectory }: RegisterServices) {
  const directory = joinPath(registerDirectory, EXPORTS_DIRECTORY_NAME);
  const names = await files.listNames(directory);
  const exportFiles = await database.selectFrom('exportFiles').select('filePath').execute();
  const referencedNames = new Set(exportFiles.map(({ filePath }) => getFileName(filePath).normalize()));
  return names
    .filter((name) => !referencedNames.has(name.normalize()))
    .map((name) => joinPath(directory, name));
}

export async function selectOlderFiles(
  files: FileStore,
  paths: StoragePath[],
  { modifiedBeforeMs }: FileAgeLimit,
): Promise<FileInfo[]> {
  const olderFiles: FileInfo[] = [];
  for (const path of paths) {
    const fileInfo = await files.getInfo(path);
    if (fileInfo && fileInfo.modifiedAtMs < modifiedBeforeMs) olderFiles.push(fileInfo);
    await yieldToEventLoop();
  }
  return olderFiles;
}

/** A register gets its first category when it is created. */
async function getRegisterCreationMs({ database }: RegisterServices): Promise<number> {
  const { createdAt } = await database
    .selectFrom('categories')
    .select('createdAt')
    .orderBy('createdAt')
    .executeTakeFirstOrThrow();
  return Date.parse(createdAt);
}

/**
 * The photos and exports of the live register that no row references. A file older than the database
 * is never listed: it belongs to a database that was lost, and may be all that remains of it.
 */
export async function findUnreferencedFiles(
  services: RegisterServices,
  ageLimit: FileAgeLimit,
): Promise<FileInfo[]> {
  const photoPaths = await findUnreferencedPhotos(services);
  const exportPaths = await findUnreferencedExports(services);
  const olderFiles = await selectOlderFiles(services.files, [...photoPaths, ...exportPaths], ageLimit);
  const registerCreationMs = await getRegisterCreationMs(services);
  return olderFiles.filter((file) => file.modifiedAtMs >= registerCreationMs);
}
