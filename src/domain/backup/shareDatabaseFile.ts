import { joinPath, TEMPORARY_DIRECTORY } from '../../services/files';
import { DomainError } from '../errors/domainError';
import { findLiveRegisterDirectory, getDatabasePath } from '../register/registerDirectories';
import type { AppServices } from '../register/registerServices';
import { BINARY_MIME_TYPE } from './backupFormat';
import { writeTarArchive } from './tarArchive';

const COPY_DIRECTORY = joinPath(TEMPORARY_DIRECTORY, 'database-copy');

/**
 * Shares a copy of the live database without opening it. A journal is part of the database's state,
 * and the share sheet takes one file, so the two then travel in a tar archive.
 */
export async function shareDatabaseFile({ files, shareSheet }: AppServices) {
  const databasePath = getDatabasePath(await findLiveRegisterDirectory(files));
  const databaseInfo = await files.getInfo(databasePath);
  if (!databaseInfo) throw new DomainError('backup.errors.noDatabaseFile');
  const journalInfo = await files.getInfo(`${databasePath}-journal`);

  await files.deletePath(COPY_DIRECTORY);
  if (journalInfo) {
    const path = joinPath(COPY_DIRECTORY, 'register.tar');
    await writeTarArchive(files, path, [databaseInfo, journalInfo]);
    await shareSheet.shareFile({ path, mimeType: 'application/x-tar' });
  } else {
    const path = joinPath(COPY_DIRECTORY, databaseInfo.name);
    await files.copyFile(databasePath, path);
    await shareSheet.shareFile({ path, mimeType: BINARY_MIME_TYPE });
  }
}
