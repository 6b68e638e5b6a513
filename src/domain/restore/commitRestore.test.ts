import { createIncomingRecord } from '../../../tests/support/recordBuilders';
import {
  restoreBackupBytes,
  SMALL_REGISTER_TITLES,
  stageBackupBytes,
} from '../../../tests/support/register/backupFixtures';
import { createOutdatedBackup } from '../../../tests/support/register/backupScenarios';
import { damageRootPage } from '../../../tests/support/register/databaseDamage';
import { hashFiles, listRecordTitles } from '../../../tests/support/register/registerReads';
import {
  createTestAppServices,
  createTestServices,
  restartTestServices,
  type TestServices,
} from '../../../tests/support/testServices';
import { getBackupStatus } from '../backup/backupStatus';
import { createCategory } from '../categories/categories';
import { getDatabasePath } from '../register/registerDirectories';
import { commitRestore } from './commitRestore';
import { needsNumberConfirmation } from './numberConfirmation';

async function restoreAndRestart(services: TestServices, bytes: Uint8Array) {
  await restoreBackupBytes(services, bytes);
  return restartTestServices(services);
}

/** As on the start-up error screen. */
async function restoreWithoutOpenRegister(services: TestServices, bytes: Uint8Array) {
  services.sqlite.closeAllConnections();
  await restoreBackupBytes({ ...services, database: undefined, registerDirectory: undefined }, bytes);
  return restartTestServices(services);
}

async function issueNumber(services: TestServices) {
  return (await createIncomingRecord(services)).registerNo;
}

test('a new install gets identical photos', async () => {
  const { services, bytes } = await createOutdatedBackup();

  const restored = await restoreAndRestart(await createTestServices(), bytes);

  expect(await hashFiles(restored, 'photos')).toEqual(await hashFiles(services, 'photos'));
});

test('a new install continues with the next serial', async () => {
  const { bytes } = await createOutdatedBackup();

  const restored = await restoreAndRestart(await createTestServices(), bytes);

  expect(await issueNumber(restored)).toBe('IN-2026-GEN-0004');
});

test('the backup becomes the last backup of the restored register', async () => {
  const { bytes } = await createOutdatedBackup();

  const { database } = await restoreAndRestart(await createTestServices({ now: '2026-05-01T10:00' }), bytes);

  expect(await getBackupStatus(database)).toMatchObject({
    lastBackupAt: '2026-03-18T09:41:00.000Z',
    changeCount: 0,
  });
});

test('the next numbers still need confirming after a restart', async () => {
  const { services, bytes } = await createOutdatedBackup();

  const { database } = await restoreAndRestart(services, bytes);

  expect(await needsNumberConfirmation(database)).toBe(true);
});

test('an older backup does not issue a later number again', async () => {
  const { services, bytes } = await createOutdatedBackup();

  expect(await issueNumber(await restoreAndRestart(services, bytes))).toBe('IN-2026-GEN-0005');
});

test('an override cannot take a number that the restore lost', async () => {
  const { services, bytes } = await createOutdatedBackup();
  const restored = await restoreAndRestart(services, bytes);

  await expect(createIncomingRecord(restored, { manualNumber: 'IN-2026-GEN-0004' })).rejects.toMatchObject({
    code: 'numbering.errors.taken.lost',
  });
});

test('a category created again under its code continues after its lost numbers', async () => {
  const { services, bytes } = await createOutdatedBackup();
  const lostCategory = await createCategory(services, { code: 'FIN', name: 'Finance' });
  await createIncomingRecord(services, { categoryId: lostCategory.id });
  const restored = await restoreAndRestart(services, bytes);
  const category = await createCategory(restored, { code: 'FIN', name: 'Finance' });

  const record = await createIncomingRecord(restored, { categoryId: category.id });

  expect(record.registerNo).toBe('IN-2026-FIN-0002');
});

test('a number issued between the check and the commit is merged too', async () => {
  const { services, bytes } = await createOutdatedBackup();
  await stageBackupBytes(services, bytes);
  await createIncomingRecord(services);

  await commitRestore(services);

  expect(await issueNumber(await restartTestServices(services))).toBe('IN-2026-GEN-0006');
});

test('the replaced register refuses writes', async () => {
  const { services, bytes } = await createOutdatedBackup();

  await restoreBackupBytes(services, bytes);

  await expect(createIncomingRecord(services)).rejects.toThrow(/readonly/);
});

test('the register accepts writes again after a failed commit', async () => {
  const { services, bytes } = await createOutdatedBackup();
  jest.spyOn(services.files, 'renameDirectory').mockRejectedValueOnce(new Error('Injected failure'));

  await expect(restoreBackupBytes(services, bytes)).rejects.toThrow('Injected failure');

  expect(await issueNumber(services)).toBe('IN-2026-GEN-0005');
});

describe('without an open register', () => {
  test('restores when there is no database', async () => {
    const { bytes } = await createOutdatedBackup();
    const services = createTestAppServices();

    await restoreBackupBytes(services, bytes);

    expect(await listRecordTitles(await restartTestServices(services))).toEqual(SMALL_REGISTER_TITLES);
  });

  test('restores over a file that is not a database', async () => {
    const { services, bytes } = await createOutdatedBackup();
    await services.files.writeBytes(
      getDatabasePath(services.registerDirectory),
      new Uint8Array(5000).fill(7),
    );

    expect(await listRecordTitles(await restoreWithoutOpenRegister(services, bytes))).toEqual(
      SMALL_REGISTER_TITLES,
    );
  });

  test.each(['records', 'numberLog', 'serialCounters'])(
    'keeps issued numbers taken when only the table %s is damaged',
    async (tableName) => {
      const { services, bytes } = await createOutdatedBackup();
      damageRootPage(services, getDatabasePath(services.registerDirectory), tableName);

      expect(await issueNumber(await restoreWithoutOpenRegister(services, bytes))).toBe('IN-2026-GEN-0005');
    },
  );

  test('merges an older generation when the live one is unreadable', async () => {
    const { services, bytes } = await createOutdatedBackup();
    const restored = await restoreAndRestart(services, bytes);
    await restored.files.writeBytes(
      getDatabasePath(restored.registerDirectory),
      new Uint8Array(5000).fill(7),
    );

    expect(await issueNumber(await restoreWithoutOpenRegister(restored, bytes))).toBe('IN-2026-GEN-0005');
  });
});
