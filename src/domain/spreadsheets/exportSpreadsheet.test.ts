import { read } from '@e965/xlsx';
import { strFromU8 } from 'fflate';

import { listExportRemains } from '../../../tests/support/exports/exportFixtures';
import { readExportFile } from '../../../tests/support/exports/pdfInspection';
import { importFile, listRecordFields } from '../../../tests/support/importRuns';
import { createIncomingRecord, createOutgoingRecord } from '../../../tests/support/recordBuilders';
import { insertTestRecords } from '../../../tests/support/register/bulkInserts';
import { createTestServices, type TestServices } from '../../../tests/support/testServices';
import { listExportFiles } from '../exports/exportHistory';
import { JobCancelledError } from '../jobs/jobControl';
import type { RecordFilter } from '../records/recordFilter';
import { voidRecord } from '../records/voidRecord';
import { exportSpreadsheet } from './exportSpreadsheet';
import type { SpreadsheetFormat } from './spreadsheetFormats';

const FORMULAS = ['=SUM(A1:A9) <b>rent</b>', '+1', '-1', '@cmd'];

async function exportBytes(
  services: TestServices,
  format: SpreadsheetFormat,
  filter: RecordFilter = { direction: 'in' },
) {
  return readExportFile(services, await exportSpreadsheet(services, { filter, format, title: 'Mail' }));
}

async function exportCsvLines(services: TestServices, filter?: RecordFilter) {
  return strFromU8(await exportBytes(services, 'csv', filter))
    .trim()
    .split('\r\n');
}

async function exportWorksheet(services: TestServices) {
  return read(await exportBytes(services, 'xlsx'), { cellNF: true, cellStyles: true }).Sheets.Incoming!;
}

test('a CSV file has a column for every field, the letter date and voiding included', async () => {
  const services = await createTestServices();
  const { id } = await createIncomingRecord(services, { letterDate: '2026-02-27', handler: 'J. Rivera' });
  await voidRecord(services, { recordId: id, reason: 'Entered twice' });

  expect(await exportCsvLines(services)).toEqual([
    'Register number,Received,Sender,Title,Sender’s number,Letter date,Handler,Deadline,Category,Category name,Status,Archive location,Notes,Voided,Void reason',
    'IN-2026-GEN-0001,2026-03-02,City Council,Notice of road works,,2026-02-27,J. Rivera,,GEN,General,Pending,,,Yes,Entered twice',
  ]);
});

test('exports only the records that match the filter', async () => {
  const services = await createTestServices();
  await createIncomingRecord(services);
  await createOutgoingRecord(services);

  const [, ...lines] = await exportCsvLines(services, { direction: 'out' });

  expect(lines).toEqual([expect.stringMatching(/^OUT-2026-GEN-0001,/)]);
});

test('exports every page of records once', async () => {
  const services = await createTestServices();
  await insertTestRecords(services, 2000);

  expect(new Set(await exportCsvLines(services)).size).toBe(2001);
});

test('a CSV file starts with a UTF-8 byte order mark', async () => {
  const services = await createTestServices();
  await createIncomingRecord(services, { organization: 'Sở Tài chính' });

  expect([...(await exportBytes(services, 'csv')).slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test.each([
  ['Vietnamese text', 'Sở Tài chính'],
  ['a ditto mark', '同上'],
  ['a no-break space', 'Water\u00a0Board'],
])('%s in a CSV file imports back unchanged', async (_, organization) => {
  const [services, newServices] = [await createTestServices(), await createTestServices()];
  await createIncomingRecord(services, { organization });

  await importFile(newServices, { name: 'Mail.csv', bytes: await exportBytes(services, 'csv') });

  expect(await listRecordFields(newServices)).toMatchObject([{ organization }]);
});

test.each(FORMULAS)('CSV puts an apostrophe before %s', async (title) => {
  const services = await createTestServices();
  await createIncomingRecord(services, { title });

  expect((await exportCsvLines(services))[1]).toContain(`,'${title},`);
});

test.each(FORMULAS)('XLSX stores %s as text', async (title) => {
  const services = await createTestServices();
  await createIncomingRecord(services, { title });

  const { t, v, f } = (await exportWorksheet(services)).D2;

  expect({ t, v, f }).toEqual({ t: 's', v: title, f: undefined });
});

test('XLSX has real dates', async () => {
  const services = await createTestServices();
  await createIncomingRecord(services);

  expect((await exportWorksheet(services)).B2).toMatchObject({ t: 'n', v: 46083, z: 'yyyy-mm-dd' });
});

test('XLSX has a filter row', async () => {
  const services = await createTestServices();
  await createIncomingRecord(services);

  expect((await exportWorksheet(services))['!autofilter']).toEqual({ ref: 'A1:O2' });
});

test('XLSX has column widths', async () => {
  const services = await createTestServices();
  await createIncomingRecord(services);

  expect((await exportWorksheet(services))['!cols']?.[3]?.wch).toBe(52);
});

test('the file enters the export history', async () => {
  const services = await createTestServices();
  await createIncomingRecord(services);

  await exportBytes(services, 'xlsx');

  expect(await listExportFiles(services.database)).toMatchObject([
    { filePath: 'exports/Mail.xlsx', format: 'xlsx', recordCount: 1 },
  ]);
});

test('refuses a filter that matches nothing', async () => {
  await expect(exportBytes(await createTestServices(), 'csv')).rejects.toThrow('exporting.errors.noRecords');
});

test('refuses XLSX past 20,000 records', async () => {
  const services = await createTestServices();
  await insertTestRecords(services, 20_001);

  await expect(exportBytes(services, 'xlsx')).rejects.toThrow('spreadsheets.errors.tooManyRecords');
});

test('a cancelled export leaves no file and no history row', async () => {
  const services = await createTestServices();
  await createIncomingRecord(services);

  const exporting = exportSpreadsheet(
    services,
    { filter: {}, format: 'csv', title: 'Mail' },
    { signal: AbortSignal.abort() },
  );

  await expect(exporting).rejects.toThrow(JobCancelledError);
  expect(await listExportRemains(services)).toEqual([]);
});
