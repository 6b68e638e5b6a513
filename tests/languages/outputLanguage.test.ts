import { exportLedgerPdf } from '../../src/domain/pdf/exportLedgerPdf';
import { voidRecord } from '../../src/domain/records/voidRecord';
import { scheduleReminders } from '../../src/domain/reminders/scheduleReminders';
import { exportSpreadsheet } from '../../src/domain/spreadsheets/exportSpreadsheet';
import { readExportFile, readPdfText } from '../support/exports/pdfInspection';
import { importFile, listRecordFields } from '../support/importRuns';
import { createIncomingRecord, createOutgoingRecord } from '../support/recordBuilders';
import { createTestServices, type TestServices } from '../support/testServices';

/** Both directions, every status, every optional field and a voided record. */
async function createFilledServices(languageTag: string) {
  const services = await createTestServices({ languageTag });
  await createIncomingRecord(services, {
    externalDocNo: 'CC/17',
    letterDate: '2026-02-27',
    handler: 'J. Rivera',
    deadline: '2026-12-28',
    status: 'in_progress',
    notes: 'Two copies',
  });
  await createIncomingRecord(services, { status: 'completed' });
  await createOutgoingRecord(services, { signer: 'A. Chen', status: 'archived', archiveLocation: 'Box 4' });
  const duplicateRecord = await createOutgoingRecord(services);
  await voidRecord(services, { recordId: duplicateRecord.id, reason: 'Entered twice' });
  return services;
}

async function exportCsv(services: TestServices, direction?: 'in' | 'out') {
  const exportFile = await exportSpreadsheet(services, {
    filter: { direction },
    format: 'csv',
    title: 'Mail',
  });
  return readExportFile(services, exportFile);
}

test.each([
  ['es-ES', /Libro de registro de entrada.*28 dic 2026.*En trámite/],
  ['zh-Hans-CN', /收文登记簿.*2026年12月28日.*办理中/],
])('a PDF has the heading, dates and statuses of %s', async (languageTag, expectedPattern) => {
  const services = await createFilledServices(languageTag);

  const exportFile = await exportLedgerPdf(services, { filter: { direction: 'in' }, includesPhotos: false });

  expect(readPdfText(await readExportFile(services, exportFile))).toMatch(expectedPattern);
});

test.each([
  ['es-ES', /Remitente.*En trámite/s],
  ['zh-Hans-CN', /来文单位.*办理中/s],
])('a spreadsheet has the headers and statuses of %s', async (languageTag, expectedPattern) => {
  const bytes = await exportCsv(await createFilledServices(languageTag), 'in');

  expect(Buffer.from(bytes).toString()).toMatch(expectedPattern);
});

describe.each(['es-ES', 'zh-Hans-CN'])('a spreadsheet in %s', (languageTag) => {
  test.each(['in', 'out', undefined] as const)(
    'of the direction %s imports in English',
    async (direction) => {
      const services = await createFilledServices(languageTag);
      const englishServices = await createTestServices();

      await importFile(englishServices, { name: 'Mail.csv', bytes: await exportCsv(services, direction) });

      const expectedFields = (await listRecordFields(services))
        .filter((fields) => !direction || fields.direction === direction)
        .map((fields) => ({ ...fields, categoryName: 'General' }));
      expect(await listRecordFields(englishServices)).toEqual(expectedFields);
    },
  );
});

test.each([
  ['es-ES', '3 documentos vencen hoy', '1 documento está vencido'],
  ['zh-Hans-CN', '3 份公文今天到期', '1 份公文已逾期'],
])('a reminder is in %s', async (languageTag, title, body) => {
  const services = await createTestServices({ languageTag });

  await scheduleReminders(services, [{ date: '2026-03-19', dueCount: 3, overdueCount: 1 }]);

  expect(services.notifications.scheduled).toMatchObject([{ title, body }]);
});
