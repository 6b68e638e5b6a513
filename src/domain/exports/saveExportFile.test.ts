import { listExportRemains, writeTemporaryFile } from '../../../tests/support/exports/exportFixtures';
import { createTestServices } from '../../../tests/support/testServices';
import { joinPath } from '../../services/files';
import { saveExportFile } from './saveExportFile';

async function saveFile(services, overrides = {}) {
  const temporaryPath = await writeTemporaryFile(services);
  return saveExportFile(services, {
    temporaryPath,
    title: 'Ledger',
    format: 'pdf',
    recordCount: 5,
    ...overrides,
  });
}

test('records the selection and the size', async () => {
  const services = await createTestServices();
  const filter = { dateRange: { from: '2026-03-01', to: '2026-03-31' } };

  await saveFile(services, { filter, includesPhotos: true });

  expect(await services.database.selectFrom('exportFiles').selectAll().execute()).toMatchObject([
    {
      direction: 'both',
      dateFrom: '2026-03-01',
      dateTo: '2026-03-31',
      recordCount: 5,
      includesPhotos: 1,
      byteCount: 7,
    },
  ]);
});

test.each([
  ['Incoming, March 2026', 'Incoming-March-2026.pdf'],
  ['Record 15/2026/QĐ-UBND', 'Record-15-2026-QĐ-UBND.pdf'],
  ['国办发〔2026〕7号', '国办发-2026-7号.pdf'],
  ['../../register.db?#%00', 'register-db-00.pdf'],
  ['🎉', 'export.pdf'],
  ['𠀀'.repeat(200), `${'𠀀'.repeat(56)}.pdf`],
])('names the file for the title %s', async (title, fileName) => {
  const services = await createTestServices();

  expect((await saveFile(services, { title })).filePath).toBe(`exports/${fileName}`);
});

test('gives a second file of the same title its own name', async () => {
  const services = await createTestServices();
  await saveFile(services);

  expect((await saveFile(services, { title: 'LEDGER' })).filePath).toBe('exports/LEDGER_2.pdf');
});

test('does not take the name of a row whose file is missing', async () => {
  const services = await createTestServices();
  const { filePath } = await saveFile(services);
  await services.files.deletePath(joinPath(services.registerDirectory, filePath));

  expect((await saveFile(services)).filePath).toBe('exports/Ledger_2.pdf');
});

test('a failed move leaves no row and no file', async () => {
  const services = await createTestServices();
  jest.spyOn(services.files, 'moveFile').mockRejectedValueOnce(new Error('Move failed'));

  await expect(saveFile(services)).rejects.toThrow('Move failed');

  expect(await listExportRemains(services)).toEqual([]);
});

test('a failed insert leaves no file', async () => {
  const services = await createTestServices();

  await expect(saveFile(services, { format: 'doc' })).rejects.toThrow('CHECK constraint failed');

  expect(await listExportRemains(services)).toEqual([]);
});

test('an empty file is not saved', async () => {
  const services = await createTestServices();
  const temporaryPath = await writeTemporaryFile(services, '');

  await expect(
    saveExportFile(services, { temporaryPath, title: 'Ledger', format: 'pdf', recordCount: 5 }),
  ).rejects.toThrow('empty');

  expect(await listExportRemains(services)).toEqual([]);
});
