import { sql } from 'kysely';

import { joinPath, type FileStore, type StoragePath } from '../../services/files';
import { PHOTOS_DIRECTORY_NAME } from '../attachments/attachment';
import type { RegisterSummary } from '../backup/registerSummary';
import { DomainError } from '../errors/domainError';
import { EXPORTS_DIRECTORY_NAME } from '../exports/exportFile';
import { isDamagedDatabaseError, passesCheck } from '../integrity/databaseDamage';
import { requireFreeSpace } from '../jobs/freeSpace';
import type { JobControl } from '../jobs/jobControl';
import { processFiles } from '../jobs/processFiles';
import {
  deleteGeneration,
  getDatabasePath,
  getRegisterDirectory,
  listGenerations,
  STAGING_DIRECTORY,
} from '../register/registerDirectories';
import type { AppServices } from '../register/registerServices';
import { findRegisterSummary, readRegister } from './readRegister';
import { runWithStagedDatabase, stageRestore, type StagedRestore } from './stagedRestore';

/** A generation that a restore replaced. */
export interface ReplacedData {
  generation: number;
  /** The last write to its database. */
  savedAt: string;
  byteCount: number;
  /** Null when its database cannot be read. */
  summary: RegisterSummary | null;
}

async function describeGeneration(services: AppServices, generation: number): Promise<ReplacedData> {
  const directory = getRegisterDirectory(generation);
  const directoryInfo = await services.files.getInfo(directory);
  const databaseInfo = await services.files.getInfo(getDatabasePath(directory));
  return {
    generation,
    savedAt: new Date((databaseInfo ?? directoryInfo)?.modifiedAtMs ?? 0).toISOString(),
    byteCount: directoryInfo?.byteCount ?? 0,
    summary: await findRegisterSummary(services, directory),
  };
}

/** Most recently replaced first. */
export async function listReplacedData(services: AppServices): Promise<ReplacedData[]> {
  const [, ...replacedGenerations] = await listGenerations(services.files);
  return Promise.all(replacedGenerations.map((generation) => describeGeneration(services, generation)));
}

export async function discardReplacedData({ files }: AppServices, { generation }: ReplacedData) {
  const [, ...replacedGenerations] = await listGenerations(files);
  if (replacedGenerations.includes(generation)) await deleteGeneration(files, generation);
}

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
