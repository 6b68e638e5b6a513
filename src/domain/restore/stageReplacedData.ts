import { sql } from 'kysely';

import { joinPath, type FileStore, type StoragePath } from '../../services/files';
import { PHOTOS_DIRECTORY_NAME } from '../attachments/attachment';
import { DomainError } from '../errors/domainError';
import { EXPORTS_DIRECTORY_NAME } from '../exports/exportFile';
import { isDamagedDatabaseError, passesCheck } from '../integrity/databaseDamage';
import { requireFreeSpace } from '../jobs/freeSpace';
import type { JobControl } from '../jobs/jobControl';
import { processFiles } from '../jobs/processFiles';
import { getDatabasePath, getRegisterDirectory, STAGING_DIRECTORY } from '../register/registerDirectories';
import type { AppServices } from '../register/registerServices';
import { readRegister } from './readRegister';
import type { ReplacedData } from './replacedData';
import { runWithStagedDatabase, stageRestore, type StagedRestore } from './stagedRestore';

async function copyDatabase(services: AppServices, directory: StoragePath) {
  const systemPath = services.sqlite.getSystemPath(getDatabasePath(STAGING_DIRECTORY));
  try {
    const result = await readRegister(services, directory, (source) =>
      sql`vacuum into ${systemPath}`.execute(source),
    );
    const isIntact =
      result !== null &&
      (await runWithStagedDatabase(services, (staged) => passesCheck(staged, 'quick_check')));
    if (isIntact) return;
  } catch (error) {
    if (!isDamagedDatabaseError(error)) throw error;
  }
  throw new DomainError('backup.errors.replacedDataDamaged');
}

async function copyFiles(files: FileStore, directory: StoragePath, control: JobControl) {
  async function listFilePaths(directoryName: string) {
    const names = await files.listNames(joinPath(directory, directoryName));
    return names.map((name) => `${directoryName}/${name}`);
  }
  await processFiles(
    [...(await listFilePaths(PHOTOS_DIRECTORY_NAME)), ...(await listFilePaths(EXPORTS_DIRECTORY_NAME))],
    (path) => files.copyFile(joinPath(directory, path), joinPath(STAGING_DIRECTORY, path)),
    control,
  );
}

/** The first half of an undo. `commitRestore` follows, as for a backup. */
export function stageReplacedData(
  services: AppServices,
  { generation, savedAt, byteCount }: ReplacedData,
  control: JobControl = {},
): Promise<StagedRestore> {
  const directory = getRegisterDirectory(generation);
  return stageRestore(services, async () => {
    await requireFreeSpace(services, { byteCount, errorKey: 'backup.errors.noSpaceForRestore' });
    await copyDatabase(services, directory);
    await copyFiles(services.files, directory, control);
    return { savedAt };
  });
}
