import { joinPath, TEMPORARY_DIRECTORY } from '../../services/files';
import { yieldToEventLoop } from '../jobs/jobControl';
import { deleteUnfinishedRegisters } from '../register/registerDirectories';
import type { RegisterServices } from '../register/registerServices';
import { discardFiles } from './discardFiles';
import { findUnreferencedFiles, selectOlderFiles, type FileAgeLimit } from './findUnreferencedFiles';

async function findStaleTemporaryFiles({ files }: RegisterServices, ageLimit: FileAgeLimit) {
  const names = await files.listNames(TEMPORARY_DIRECTORY);
  const paths = names.map((name) => joinPath(TEMPORARY_DIRECTORY, name));
  return selectOlderFiles(files, paths, ageLimit);
}

/** Deletes what an interrupted operation of an earlier launch left behind. */
export async function cleanUpFiles(services: RegisterServices, ageLimit: FileAgeLimit) {
  // These two steps precede the slow one, so that they end before the user can start a restore or pick
  // a file, whose copy can carry the modification time of its original.
  await deleteUnfinishedRegisters(services.files);
  const temporaryFiles = await findStaleTemporaryFiles(services, ageLimit);
  const unreferencedFiles = await findUnreferencedFiles(services, ageLimit);
  for (const { path } of [...temporaryFiles, ...unreferencedFiles]) {
    await discardFiles(services.files, [path]);
    await yieldToEventLoop();
  }
}
