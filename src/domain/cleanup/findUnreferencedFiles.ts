import { joinPath, type FileInfo, type FileStore, type StoragePath } from '../../services/files';
import { PHOTOS_DIRECTORY_NAME } from '../attachments/attachment';
import { yieldToEventLoop } from '../jobs/jobControl';
import type { RegisterServices } from '../register/registerServices';

const ATTACHMENT_BATCH_SIZE = 500;

export interface FileAgeLimit {
  /** A file is written before its row, so a newer file may belong to an operation in progress. */
  modifiedBeforeMs: number;
}

/** For `exports/a/b.pdf`, returns `a`. */
function getEntryName(relativePath: string): string {
  return relativePath.split('/')[1] ?? '';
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
      names.delete(getEntryName(filePath));
      names.delete(getEntryName(thumbnailPath));
    }
    lastId = batch.at(-1)?.id;
    await yieldToEventLoop();
  }
  return [...names].map((name) => joinPath(directory, name));
}

/** Compares normalized names, because iOS lists an accented file name in decomposed form. */
async function findUnreferencedExports({ database, files, registerDirectory }: RegisterServices) {
  const directory = joinPath(registerDirectory, 'exports');
  const names = await files.listNames(directory);
  const exportFiles = await database.selectFrom('exportFiles').select('filePath').execute();
  const referencedNames = new Set(exportFiles.map(({ filePath }) => getEntryName(filePath).normalize()));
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

/** The photos and exports of the live register that no row references. */
export async function findUnreferencedFiles(
  services: RegisterServices,
  ageLimit: FileAgeLimit,
): Promise<FileInfo[]> {
  const photoPaths = await findUnreferencedPhotos(services);
  const exportPaths = await findUnreferencedExports(services);
  return selectOlderFiles(services.files, [...photoPaths, ...exportPaths], ageLimit);
}
