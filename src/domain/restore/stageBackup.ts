import { migrateDatabase } from '../../database/migrateDatabase';
import { joinPath } from '../../services/files';
import type { PickedFile } from '../../services/sharing';
import { verifyBackupHeader } from '../backup/backupHeader';
import { getChangeCounts, recordBackup } from '../backup/backupStatus';
import { listPhotoPaths, requireSafePhotoPaths } from '../backup/photoPaths';
import { verifyBackup } from '../backup/verifyBackup';
import { discardFiles } from '../cleanup/discardFiles';
import { requireFreeSpace } from '../jobs/freeSpace';
import type { JobControl } from '../jobs/jobControl';
import { limitProgress } from '../jobs/limitProgress';
import { STAGING_DIRECTORY } from '../register/registerDirectories';
import type { AppServices } from '../register/registerServices';
import { copyBackupTables } from './copyBackupTables';
import { runWithStagedDatabase, stageRestore, type StagedRestore } from './stagedRestore';

type BackupSource = Pick<PickedFile, 'path' | 'byteCount'>;

async function extractBackup(services: AppServices, { path, byteCount }: BackupSource, control: JobControl) {
  const { files, sqlite } = services;
  // A large file that is no backup gets that message, not one about space.
  await verifyBackupHeader(files, path);
  await requireFreeSpace(services, { byteCount, errorKey: 'backup.errors.noSpaceForRestore' });
  const { createdAt, schemaVersion } = await verifyBackup(
    services,
    { path, onPhoto: (name, bytes) => files.writeBytes(joinPath(STAGING_DIRECTORY, name), bytes) },
    limitProgress(control, { from: 0, to: 70 }),
  );
  await runWithStagedDatabase(services, async (staged) => {
    const backup = { systemPath: sqlite.getSystemPath(path), schemaVersion };
    await copyBackupTables(staged, backup, limitProgress(control, { from: 70, to: 100 }));
    await migrateDatabase(staged);
    // The app later reads and deletes the files that these two tables name.
    requireSafePhotoPaths(await listPhotoPaths(staged));
    await staged.deleteFrom('exportFiles').execute();
    await recordBackup(staged, { createdAt, ...(await getChangeCounts(staged)) });
  });
  return { savedAt: createdAt };
}

/** Verifies and unpacks a picked backup, then deletes the picked copy whatever the outcome. */
export async function stageBackup(
  services: AppServices,
  source: BackupSource,
  control: JobControl = {},
): Promise<StagedRestore> {
  try {
    return await stageRestore(services, () => extractBackup(services, source, control));
  } finally {
    await discardFiles(services.files, [source.path]);
  }
}
