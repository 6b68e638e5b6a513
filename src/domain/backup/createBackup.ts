import { sql } from 'kysely';

import { runWithDatabase } from '../../database/runWithDatabase';
import type { RegisterDatabase } from '../../database/schema/registerSchema';
import { joinPath, TEMPORARY_DIRECTORY, type StoragePath } from '../../services/files';
import { PHOTOS_DIRECTORY_NAME } from '../attachments/attachment';
import { discardFiles } from '../cleanup/discardFiles';
import { getCurrentInstant, getLocalDate } from '../dates/calendarDates';
import { DomainError } from '../errors/domainError';
import { isDamagedDatabaseError, passesCheck } from '../integrity/databaseDamage';
import { requireFreeSpace } from '../jobs/freeSpace';
import type { JobControl } from '../jobs/jobControl';
import { limitProgress } from '../jobs/limitProgress';
import { getDatabasePath } from '../register/registerDirectories';
import type { RegisterServices } from '../register/registerServices';
import { writePhotoEntries } from './archiveEntries';
import { BACKUP_FORMAT_VERSION, createBackupFileTables, type BackupDatabase } from './backupFormat';
import { getChangeCounts, type SnapshotState } from './backupStatus';
import { computeContentChecksum } from './contentChecksum';
import { summarizeRegister, type RegisterSummary } from './registerSummary';
import { matchesChecksum } from './verifyBackup';

/** Holds the one backup that waits to be saved. */
export const BACKUP_DIRECTORY = joinPath(TEMPORARY_DIRECTORY, 'backup');

/** A verified backup that is still only in the app's own storage. */
export interface BackupFile extends SnapshotState {
  path: StoragePath;
  name: string;
  byteCount: number;
  contentChecksum: string;
  summary: RegisterSummary;
  /** Attachments whose photo is not on this phone, and so not in the backup. */
  missingPhotoCount: number;
}

async function requireSpaceForBackup(services: RegisterServices) {
  const { files, registerDirectory } = services;
  const databaseInfo = await files.getInfo(getDatabasePath(registerDirectory));
  const photosInfo = await files.getInfo(joinPath(registerDirectory, PHOTOS_DIRECTORY_NAME));
  const byteCount = (databaseInfo?.byteCount ?? 0) + (photosInfo?.byteCount ?? 0);
  await requireFreeSpace(services, { byteCount, errorKey: 'backup.errors.noSpaceForBackup' });
}

async function prepareSnapshot(snapshot: RegisterDatabase) {
  // A restore enforces the constraints that this checks, so such a backup would be useless.
  if (!(await passesCheck(snapshot, 'quick_check'))) throw new DomainError('backup.errors.registerDamaged');
  await snapshot.deleteFrom('exportFiles').execute();
  return { summary: await summarizeRegister(snapshot), ...(await getChangeCounts(snapshot)) };
}

async function writeArchive(
  services: RegisterServices,
  { backup, createdAt }: { backup: BackupDatabase; createdAt: string },
  control: JobControl,
) {
  await createBackupFileTables(backup);
  const manifest = {
    formatVersion: BACKUP_FORMAT_VERSION,
    createdAt,
    appVersion: services.system.appVersion,
  };
  await backup.insertInto('backupManifest').values(manifest).execute();
  await writePhotoEntries(services, backup, limitProgress(control, { from: 5, to: 45 }));
  const checksumControl = limitProgress(control, { from: 45, to: 60 });
  const contentChecksum = await computeContentChecksum(services.cryptography, backup, checksumControl);
  await backup.insertInto('backupChecksum').values({ sha256: contentChecksum }).execute();
  const { rows } = await sql<{ count: number }>`
    select count(*) as count from attachments where filePath not in (select name from photoChecksums)`.execute(
    backup,
  );
  return { contentChecksum, missingPhotoCount: rows[0]?.count ?? 0 };
}

async function writeBackup(services: RegisterServices, control: JobControl): Promise<BackupFile> {
  const { clock, database, files, sqlite } = services;
  const createdAt = getCurrentInstant(clock);
  const name = `register-backup-${getLocalDate(createdAt)}.sqlar`;
  const path = joinPath(BACKUP_DIRECTORY, name);
  await files.createDirectory(BACKUP_DIRECTORY);
  await sql`vacuum into ${sqlite.getSystemPath(path)}`.execute(database);
  const snapshot = await runWithDatabase(sqlite, path, prepareSnapshot);
  const archive = await runWithDatabase(sqlite, path, (connection: BackupDatabase) =>
    connection.transaction().execute((backup) => writeArchive(services, { backup, createdAt }, control)),
  );
  const byteCount = (await files.getInfo(path))?.byteCount ?? 0;
  return { path, name, createdAt, byteCount, ...snapshot, ...archive };
}

/** Writes and verifies a backup. It counts as the last backup only once the user has saved it. */
export async function createBackup(
  services: RegisterServices,
  control: JobControl = {},
): Promise<BackupFile> {
  await services.files.deletePath(BACKUP_DIRECTORY);
  await requireSpaceForBackup(services);
  try {
    const backupFile = await writeBackup(services, control);
    if (await matchesChecksum(services, backupFile, limitProgress(control, { from: 60, to: 100 }))) {
      return backupFile;
    }
    throw new DomainError('backup.errors.notVerified');
  } catch (error) {
    await discardFiles(services.files, [BACKUP_DIRECTORY]);
    if (isDamagedDatabaseError(error)) {
      throw new DomainError('backup.errors.registerDamaged', {}, { cause: error });
    }
    throw error;
  }
}
