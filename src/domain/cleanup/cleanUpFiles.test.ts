import { createIncomingRecord } from '../../../tests/support/recordBuilders';
import { emptyRootPage } from '../../../tests/support/register/databaseDamage';
import {
  addTestPhoto,
  listPhotoFileNames,
  listTemporaryFileNames,
  writeTestPhoto,
} from '../../../tests/support/register/photoFixtures';
import {
  createTestServices,
  restartTestServices,
  type TestServices,
} from '../../../tests/support/testServices';
import { insertJsonRows } from '../../database/jsonRows';
import { joinPath } from '../../services/files';
import { createBackup } from '../backup/createBackup';
import { saveExportFile } from '../exports/saveExportFile';
import { getDatabasePath } from '../register/registerDirectories';
import { cleanUpFiles } from './cleanUpFiles';

const LAUNCH_AFTER_EVERY_FILE = { modifiedBeforeMs: Number.MAX_SAFE_INTEGER };
const LAUNCH_BEFORE_EVERY_FILE = { modifiedBeforeMs: 0 };

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

function writeRegisterFile(relativePath: string) {
  return services.files.writeBytes(joinPath(services.registerDirectory, relativePath), new Uint8Array([1]));
}

function listExportFileNames() {
  return services.files.listNames(joinPath(services.registerDirectory, 'exports'));
}

async function saveTestExport(title: string) {
  const temporaryPath = await writeTestPhoto(services);
  return saveExportFile(services, { temporaryPath, title, format: 'pdf', recordCount: 1 });
}

test('deletes a photo without a row', async () => {
  await writeRegisterFile('photos/unreferenced.jpg');

  await cleanUpFiles(services, LAUNCH_AFTER_EVERY_FILE);

  expect(await listPhotoFileNames(services)).toEqual([]);
});

test('deletes an export without a row', async () => {
  await writeRegisterFile('exports/unreferenced.pdf');

  await cleanUpFiles(services, LAUNCH_AFTER_EVERY_FILE);

  expect(await listExportFileNames()).toEqual([]);
});

test('deletes the temporary files of an earlier launch', async () => {
  await writeTestPhoto(services);

  await cleanUpFiles(services, LAUNCH_AFTER_EVERY_FILE);

  expect(await listTemporaryFileNames(services)).toEqual([]);
});

test('keeps files written since this launch', async () => {
  await writeRegisterFile('photos/in-progress.jpg');
  await writeTestPhoto(services);

  await cleanUpFiles(services, LAUNCH_BEFORE_EVERY_FILE);

  expect(await listPhotoFileNames(services)).toHaveLength(1);
  expect(await listTemporaryFileNames(services)).toHaveLength(1);
});

test('keeps the photos of records and of the draft, with their thumbnails', async () => {
  await addTestPhoto(services, (await createIncomingRecord(services)).id);
  await addTestPhoto(services, null);

  await cleanUpFiles(services, LAUNCH_AFTER_EVERY_FILE);

  expect(await listPhotoFileNames(services)).toHaveLength(4);
});

test('keeps referenced photos past the first batch of rows', async () => {
  const template = await addTestPhoto(services, null);
  const rows = Array.from({ length: 1200 }, (_, index) => ({
    ...template,
    id: `copy-${index}`,
    filePath: `photos/copy-${index}.jpg`,
  }));
  await insertJsonRows(services.database, 'attachments', rows);
  await Promise.all(rows.map((row) => writeRegisterFile(row.filePath)));

  await cleanUpFiles(services, LAUNCH_AFTER_EVERY_FILE);

  expect(await listPhotoFileNames(services)).toHaveLength(1202);
});

test('keeps an export whose name the file system lists in decomposed form', async () => {
  const { filePath } = await saveTestExport('Quyết định');
  const path = joinPath(services.registerDirectory, filePath);
  await services.files.moveFile(path, joinPath(services.registerDirectory, filePath.normalize('NFD')));

  await cleanUpFiles(services, LAUNCH_AFTER_EVERY_FILE);

  expect(await listExportFileNames()).toHaveLength(1);
});

test('keeps the photos of the register that a restore replaced', async () => {
  const replacedPhotoPath = 'documents/registers/0/photos/replaced.jpg';
  await services.files.writeBytes(replacedPhotoPath, new Uint8Array([1]));

  await cleanUpFiles(services, LAUNCH_AFTER_EVERY_FILE);

  expect(await services.files.getInfo(replacedPhotoPath)).not.toBeNull();
});

test('keeps the photos of a database that was lost', async () => {
  await addTestPhoto(services, (await createIncomingRecord(services)).id);
  services.sqlite.closeAllConnections();
  await services.files.deletePath(getDatabasePath(services.registerDirectory));
  services.clock.setNow(new Date(Date.now() + 60_000).toISOString());
  services = await restartTestServices(services);
  await createIncomingRecord(services);

  await cleanUpFiles(services, LAUNCH_AFTER_EVERY_FILE);

  expect(await listPhotoFileNames(services)).toHaveLength(2);
});

test('deletes no photo when the rows cannot be read', async () => {
  await addTestPhoto(services, null);
  services.sqlite.closeAllConnections();

  await expect(cleanUpFiles(services, LAUNCH_AFTER_EVERY_FILE)).rejects.toThrow();

  expect(await listPhotoFileNames(services)).toHaveLength(2);
});

test('deletes no photo when a damaged index hides its row', async () => {
  await addTestPhoto(services, (await createIncomingRecord(services)).id);
  emptyRootPage(services, getDatabasePath(services.registerDirectory), 'sqlite_autoindex_attachments_1');
  services = await restartTestServices(services);

  await cleanUpFiles(services, LAUNCH_AFTER_EVERY_FILE);

  expect(await listPhotoFileNames(services)).toHaveLength(2);
});

test('keeps a backup that the user creates while the photos are being compared', async () => {
  const { path } = await createBackup(services);
  const { listNames } = services.files;
  jest.spyOn(services.files, 'listNames').mockImplementation(async (directory) => {
    if (directory.endsWith('/photos')) await createBackup(services);
    return listNames(directory);
  });

  await cleanUpFiles(services, LAUNCH_AFTER_EVERY_FILE);

  expect(await services.files.getInfo(path)).not.toBeNull();
});
