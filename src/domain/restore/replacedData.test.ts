import { addTestExport } from '../../../tests/support/exports/exportFixtures';
import { createIncomingRecord } from '../../../tests/support/recordBuilders';
import {
  createBackupBytes,
  restoreBackupBytes,
  seedSmallRegister,
  SMALL_REGISTER_TITLES,
} from '../../../tests/support/register/backupFixtures';
import { damageRootPage } from '../../../tests/support/register/databaseDamage';
import { hashFiles, listRecordTitles } from '../../../tests/support/register/registerReads';
import {
  createTestServices,
  restartTestServices,
  type TestServices,
} from '../../../tests/support/testServices';
import { getDatabasePath, REGISTERS_DIRECTORY } from '../register/registerDirectories';
import { commitRestore } from './commitRestore';
import { needsNumberConfirmation } from './numberConfirmation';
import { discardReplacedData, listReplacedData } from './replacedData';
import { stageReplacedData } from './stageReplacedData';

/** An empty backup has replaced three records, two photos and an export. */
async function restoreWrongBackup() {
  const original = await createTestServices();
  const bytes = await createBackupBytes(original);
  await seedSmallRegister(original);
  await addTestExport(original);
  await restoreBackupBytes(original, bytes);
  return { original, services: await restartTestServices(original) };
}

async function undoRestore(services: TestServices) {
  const [replacedData] = await listReplacedData(services);
  await stageReplacedData(services, replacedData);
  await commitRestore(services);
  return restartTestServices(services);
}

test('lists the replaced data with its counts', async () => {
  const { services } = await restoreWrongBackup();

  expect(await listReplacedData(services)).toMatchObject([{ summary: { incomingCount: 3, photoCount: 2 } }]);
});

test('undo brings back the records, photos and exports', async () => {
  const { original, services } = await restoreWrongBackup();

  const undone = await undoRestore(services);

  expect(await listRecordTitles(undone)).toEqual(SMALL_REGISTER_TITLES);
  expect(await hashFiles(undone, 'photos')).toEqual(await hashFiles(original, 'photos'));
  expect(await hashFiles(undone, 'exports')).toEqual(await hashFiles(original, 'exports'));
});

test('undo keeps a number issued after the restore taken', async () => {
  const { services } = await restoreWrongBackup();
  await createIncomingRecord(services);

  const record = await createIncomingRecord(await undoRestore(services));

  expect(record.registerNo).toBe('IN-2026-GEN-0005');
});

test('undo asks for the next numbers, like any restore', async () => {
  const { services } = await restoreWrongBackup();

  expect(await needsNumberConfirmation((await undoRestore(services)).database)).toBe(true);
});

test('an undo can be undone', async () => {
  const { services } = await restoreWrongBackup();
  await createIncomingRecord(services, { title: 'After the restore' });

  const redone = await undoRestore(await undoRestore(services));

  expect(await listRecordTitles(redone)).toEqual(['After the restore']);
});

test('undo refuses damaged data', async () => {
  const { original, services } = await restoreWrongBackup();
  damageRootPage(services, getDatabasePath(original.registerDirectory), 'recordHistory');

  await expect(undoRestore(services)).rejects.toMatchObject({ code: 'backup.errors.replacedDataDamaged' });
});

test('discarding leaves only the live register', async () => {
  const { services } = await restoreWrongBackup();
  const [replacedData] = await listReplacedData(services);

  await discardReplacedData(services, replacedData);

  expect(await services.files.listNames(REGISTERS_DIRECTORY)).toEqual(['2']);
});

test('discarding never deletes the live register', async () => {
  const { services } = await restoreWrongBackup();
  const [replacedData] = await listReplacedData(services);

  await discardReplacedData(services, { ...replacedData, generation: 2 });

  expect(await services.files.listNames(REGISTERS_DIRECTORY)).toEqual(['1', '2']);
});
