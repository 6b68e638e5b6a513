import { openFile, planFile } from '../../../tests/support/importRuns';
import { buildTextFile } from '../../../tests/support/spreadsheetFiles';
import { createTestServices } from '../../../tests/support/testServices';
import { parseZippedWorkbook } from '../spreadsheets/parseWorkbook';
import { saveRejectedRows } from './saveRejectedRows';

const FILE = buildTextFile(
  ['No,Sent,To,Subject', '001,2026-03-02,Lab,One', '002,2026-03-03,,=Two'],
  'Mail 2026.csv',
);

async function saveRowsOfFile(file = FILE) {
  const services = await createTestServices();
  const { reports } = await planFile(services, file);
  await saveRejectedRows(services, {
    ...(await openFile(services, file)),
    reports: reports.rejected,
    fileName: file.name,
  });
  return { services, savedFile: services.documentPicker.savedFiles[0]! };
}

test('the file is named after the imported one', async () => {
  expect((await saveRowsOfFile()).savedFile.name).toBe('Mail-2026-rows-to-fix.xlsx');
});

test('the file holds the rejected rows as they were, with their causes', async () => {
  const { savedFile } = await saveRowsOfFile();

  expect(parseZippedWorkbook(savedFile.bytes)[0]?.rows.map(({ cells }) => cells)).toEqual([
    ['No', 'Sent', 'To', 'Subject', 'Import problem'],
    ['002', '2026-03-03', '', '=Two', 'Row 3: It has no recipient.'],
  ]);
});

test('the file holds the value of a ditto mark, because the row above it is absent', async () => {
  const { savedFile } = await saveRowsOfFile(
    buildTextFile(['Sent,To,Subject', '2026-03-02,Lab,One', '2026-03-03,〃,']),
  );

  expect(parseZippedWorkbook(savedFile.bytes)[0]?.rows[1]?.cells[1]).toBe('Lab');
});

test('importing the file again leaves the causes out', async () => {
  const { services, savedFile } = await saveRowsOfFile();

  const { records } = await planFile(services, savedFile, { usesPlaceholderOrganization: true });

  expect(records).toMatchObject([{ values: { direction: 'out', registerNo: '002', notes: '' } }]);
});
