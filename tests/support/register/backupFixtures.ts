import type { Updateable } from 'kysely';

import { createTemporaryPath } from '../../../dev/standIns/disk';
import type { NodeServices } from '../../../dev/standIns/nodeServices';
import { runWithDatabase } from '../../../src/database/runWithDatabase';
import type { BackupStateTable } from '../../../src/database/schema/backup';
import type { BackupDatabase } from '../../../src/domain/backup/backupFormat';
import { computeContentChecksum } from '../../../src/domain/backup/contentChecksum';
import { createBackup } from '../../../src/domain/backup/createBackup';
import type { AppServices, RegisterServices } from '../../../src/domain/register/registerServices';
import { commitRestore } from '../../../src/domain/restore/commitRestore';
import type { RestoreServices } from '../../../src/domain/restore/readRegister';
import { stageBackup } from '../../../src/domain/restore/stageBackup';
import { createIncomingRecord } from '../recordBuilders';
import { executeScript } from './databaseDamage';
import { addTestPhotos } from './photoFixtures';

/** Three incoming records, the first with two photos. */
export async function seedSmallRegister(services: RegisterServices) {
  const record = await createIncomingRecord(services, { title: 'Fire safety inspection' });
  await createIncomingRecord(services, { title: 'Water main works' });
  await createIncomingRecord(services, { title: 'Lease renewal' });
  return { record, attachments: await addTestPhotos(services, record.id, 2) };
}

export async function createBackupBytes(services: RegisterServices): Promise<Uint8Array> {
  return services.files.readBytes((await createBackup(services)).path);
}

export async function stageBackupBytes(services: AppServices, bytes: Uint8Array) {
  const path = createTemporaryPath('picked');
  await services.files.writeBytes(path, bytes);
  return stageBackup(services, { path, byteCount: bytes.length });
}

/** The caller reopens the register afterwards. */
export async function restoreBackupBytes(services: RestoreServices, bytes: Uint8Array) {
  await stageBackupBytes(services, bytes);
  await commitRestore(services);
}

/** A backup edited by `script`. With `updatesChecksum`, the edit passes the content checksum. */
export async function createEditedBackup(
  services: RegisterServices & Pick<NodeServices, 'disk'>,
  script: string,
  { updatesChecksum = false } = {},
): Promise<Uint8Array> {
  const { path } = await createBackup(services);
  executeScript(services, path, script);
  if (updatesChecksum) {
    await runWithDatabase(services.sqlite, path, async (backup: BackupDatabase) => {
      const sha256 = await computeContentChecksum(services.cryptography, backup, {});
      await backup.updateTable('backupChecksum').set({ sha256 }).execute();
    });
  }
  return services.files.readBytes(path);
}

export const SMALL_REGISTER_TITLES = ['Fire safety inspection', 'Water main works', 'Lease renewal'];

/** Counts every file as older than the launch. */
export const ANY_AGE = { modifiedBeforeMs: Infinity };

/** The triggers take `firstChangeAt` from the system clock, so a test of elapsed days sets it here. */
export async function setBackupState({ database }: RegisterServices, state: Updateable<BackupStateTable>) {
  await database
    .updateTable('backupState')
    .set({ counterChangeCount: 0, ...state })
    .execute();
}
