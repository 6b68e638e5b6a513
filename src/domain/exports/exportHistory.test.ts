import { cpSync } from 'node:fs';

import { listExportRemains, writeTemporaryFile } from '../../../tests/support/exports/exportFixtures';
import {
  createTestAppServices,
  createTestServices,
  restartTestServices,
} from '../../../tests/support/testServices';
import { joinPath } from '../../services/files';
import { deleteExportFile, listExportFiles, openExportFile, shareExportFile } from './exportHistory';
import { saveExportFile } from './saveExportFile';

async function saveFile(services, title = 'Ledger') {
  const temporaryPath = await writeTemporaryFile(services);
  return saveExportFile(services, { temporaryPath, title, format: 'pdf', recordCount: 1 });
}

test('lists the newest file first', async () => {
  const services = await createTestServices();
  await saveFile(services, 'First');
  await saveFile(services, 'Second');

  expect(await listExportFiles(services.database)).toMatchObject([{ title: 'Second' }, { title: 'First' }]);
});

test('an export still opens after the document directory has moved', async () => {
  const oldServices = await createTestServices();
  await saveFile(oldServices);
  const newDevice = createTestAppServices();
  const directory = oldServices.registerDirectory;
  cpSync(oldServices.disk.getSystemPath(directory), newDevice.disk.getSystemPath(directory), {
    recursive: true,
  });
  await oldServices.files.deletePath(directory);
  const services = await restartTestServices(newDevice);

  const [exportFile] = await listExportFiles(services.database);
  await openExportFile(services, exportFile);

  expect(services.fileViewer.openedFiles).toMatchObject([
    { name: 'Ledger.pdf', mimeType: 'application/pdf' },
  ]);
});

test.each([openExportFile, shareExportFile])('%p says that a missing file is gone', async (useFile) => {
  const services = await createTestServices();
  const exportFile = await saveFile(services);
  await services.files.deletePath(joinPath(services.registerDirectory, exportFile.filePath));

  await expect(useFile(services, exportFile)).rejects.toMatchObject({ code: 'exporting.errors.fileMissing' });
});

test('deleting removes the row and the file', async () => {
  const services = await createTestServices();

  await deleteExportFile(services, await saveFile(services));

  expect(await listExportRemains(services)).toEqual([]);
});
