import { joinPath } from '../../services/files';
import { discardFiles } from '../cleanup/discardFiles';
import { DomainError } from '../errors/domainError';
import { requireFreeSpace } from '../jobs/freeSpace';
import type { JobControl } from '../jobs/jobControl';
import type { AppServices, RegisterServices } from '../register/registerServices';
import { BINARY_MIME_TYPE } from './backupFormat';
import { recordBackup } from './backupStatus';
import { BACKUP_DIRECTORY, type BackupFile } from './createBackup';
import { matchesChecksum } from './verifyBackup';

export function discardBackupFile({ files }: AppServices) {
  return discardFiles(files, [BACKUP_DIRECTORY]);
}

/** Copies the backup to a location that the user chooses, reads the copy back, and only then counts it. */
export async function saveBackup(
  services: RegisterServices,
  backupFile: BackupFile,
  control: JobControl = {},
): Promise<'saved' | 'cancelled'> {
  const { path, byteCount, contentChecksum } = backupFile;
  await requireFreeSpace(services, { byteCount, errorKey: 'backup.errors.noSpaceForCheck' });
  const savedFile = await services.documentPicker.saveFile({ path, mimeType: BINARY_MIME_TYPE });
  if (!savedFile) return 'cancelled';

  const copyPath = joinPath(BACKUP_DIRECTORY, services.cryptography.createId());
  try {
    await savedFile.readBack(copyPath);
    if (!(await matchesChecksum(services, { path: copyPath, contentChecksum }, control))) {
      throw new DomainError('backup.errors.copyNotVerified');
    }
  } finally {
    await discardFiles(services.files, [copyPath]);
  }
  await recordBackup(services.database, backupFile);
  await discardBackupFile(services);
  return 'saved';
}

/** Does not count the backup: the share sheet also resolves when the user cancels. */
export function shareBackup({ shareSheet }: AppServices, { path }: BackupFile) {
  return shareSheet.shareFile({ path, mimeType: BINARY_MIME_TYPE });
}

/** Leaves the file to the start-up cleanup, because the receiving app may still be reading it. */
export function confirmSharedBackup({ database }: RegisterServices, backupFile: BackupFile) {
  return recordBackup(database, backupFile);
}
