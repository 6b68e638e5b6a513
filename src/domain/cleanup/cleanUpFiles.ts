import { joinPath, TEMPORARY_DIRECTORY, type FileInfo, type FileStore } from '../../services/files';
import { passesCheck } from '../integrity/databaseDamage';
import { yieldToEventLoop } from '../jobs/jobControl';
import { deleteUnfinishedRegisters } from '../register/registerDirectories';
import type { RegisterServices } from '../register/registerServices';
import { discardFiles } from './discardFiles';
import { findUnreferencedFiles, selectOlderFiles, type FileAgeLimit } from './findUnreferencedFiles';

async function discardFilesInTurn(files: FileStore, fileInfos: FileInfo[]) {
  for (const { path } of fileInfos) {
    await discardFiles(files, [path]);
    await yieldToEventLoop();
  }
}

async function discardStaleTemporaryFiles({ files }: RegisterServices, ageLimit: FileAgeLimit) {
  const names = await files.listNames(TEMPORARY_DIRECTORY);
  const paths = names.map((name) => joinPath(TEMPORARY_DIRECTORY, name));
  await discardFilesInTurn(files, await selectOlderFiles(files, paths, ageLimit));
}

async function discardUnreferencedFiles(services: RegisterServices, ageLimit: FileAgeLimit) {
  const unreferencedFiles = await findUnreferencedFiles(services, ageLimit);
  if (unreferencedFiles.length === 0) return;
  // A damaged table or index can omit rows without an error, and their photos then look unreferenced.
  if (!(await passesCheck(services.database, 'integrity_check', 'attachments'))) return;
  await discardFilesInTurn(services.files, unreferencedFiles);
}

/** Deletes what an interrupted operation of an earlier launch left behind. */
export async function cleanUpFiles(services: RegisterServices, ageLimit: FileAgeLimit) {
  // The slow step comes last, so that the others end before the user can start a backup or a restore,
  // or pick a file, whose copy can carry the modification time of its original.
  await deleteUnfinishedRegisters(services.files);
  await discardStaleTemporaryFiles(services, ageLimit);
  await discardUnreferencedFiles(services, ageLimit);
}
