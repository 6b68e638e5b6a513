import { createIncomingRecord } from '../../../tests/support/recordBuilders';
import { createTestServices } from '../../../tests/support/testServices';
import { getBackupStatus } from './backupStatus';
import { createBackup } from './createBackup';
import { confirmSharedBackup, saveBackup, shareBackup } from './saveBackup';

const NOT_BACKED_UP = { lastBackupAt: null, changeCount: 1 };
const BACKED_UP = { lastBackupAt: '2026-03-18T09:41:00.000Z', changeCount: 0, firstChangeAt: null };

async function createUnsavedBackup() {
  const services = await createTestServices();
  await createIncomingRecord(services);
  return { services, backupFile: await createBackup(services) };
}

test('a backup counts once its saved copy is verified', async () => {
  const { services, backupFile } = await createUnsavedBackup();

  await saveBackup(services, backupFile);

  expect(await getBackupStatus(services.database)).toMatchObject(BACKED_UP);
});

test('a backup does not count when the user cancels the location picker', async () => {
  const { services, backupFile } = await createUnsavedBackup();
  services.documentPicker.isSaveCancelled = true;

  await saveBackup(services, backupFile);

  expect(await getBackupStatus(services.database)).toMatchObject(NOT_BACKED_UP);
});

test('a backup does not count when its saved copy is incomplete', async () => {
  const { services, backupFile } = await createUnsavedBackup();
  const truncatedBytes = (await services.files.readBytes(backupFile.path)).slice(0, -1);
  jest.spyOn(services.documentPicker, 'saveFile').mockResolvedValue({
    readBack: (destination) => services.files.writeBytes(destination, truncatedBytes),
  });

  await expect(saveBackup(services, backupFile)).rejects.toMatchObject({
    code: 'backup.errors.copyNotVerified',
  });
  expect(await getBackupStatus(services.database)).toMatchObject(NOT_BACKED_UP);
});

test('sharing alone does not count as a backup', async () => {
  const { services, backupFile } = await createUnsavedBackup();

  await shareBackup(services, backupFile);

  expect(await getBackupStatus(services.database)).toMatchObject(NOT_BACKED_UP);
});

test('a shared backup counts once the user confirms it', async () => {
  const { services, backupFile } = await createUnsavedBackup();

  await confirmSharedBackup(services, backupFile);

  expect(await getBackupStatus(services.database)).toMatchObject(BACKED_UP);
});

test('a change made after the snapshot still counts after the save', async () => {
  const { services, backupFile } = await createUnsavedBackup();
  await createIncomingRecord(services);

  await saveBackup(services, backupFile);

  expect(await getBackupStatus(services.database)).toMatchObject({
    changeCount: 1,
    firstChangeAt: backupFile.createdAt,
  });
});
