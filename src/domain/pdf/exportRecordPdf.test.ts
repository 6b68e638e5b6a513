import { widenPrinterFonts } from '../../../tests/support/exports/exportFixtures';
import { readExportFile, readPageTexts, readPdfText } from '../../../tests/support/exports/pdfInspection';
import { createIncomingRecord, createOutgoingRecord } from '../../../tests/support/recordBuilders';
import { insertTestRecords } from '../../../tests/support/register/bulkInserts';
import { addTestPhotos } from '../../../tests/support/register/photoFixtures';
import { createTestServices } from '../../../tests/support/testServices';
import { updateRecord } from '../records/updateRecord';
import { voidRecord } from '../records/voidRecord';
import { exportRecordPdf } from './exportRecordPdf';

test('prints every field of the record', async () => {
  const services = await createTestServices();
  const { id: recordId } = await createIncomingRecord(services, {
    externalDocNo: 'CC/41',
    letterDate: '2026-02-27',
    handler: 'J. Rivera',
    deadline: '2026-03-16',
    archiveLocation: 'Box 7',
    notes: 'By courier',
  });

  const pdf = await readExportFile(services, await exportRecordPdf(services, { recordId }));

  expect(readPdfText(pdf)).toContain(
    'IN-2026-GEN-0001 Notice of road works Details Field Value Received 2 Mar 2026 Sender City Council ' +
      'Sender’s number CC/41 Letter date 27 Feb 2026 Category General Handler J. Rivera Deadline 16 Mar 2026 ' +
      'Status Pending Archive location Box 7 Notes By courier',
  );
});

test('prints the history with old and new values', async () => {
  const services = await createTestServices();
  const { id: recordId } = await createIncomingRecord(services, { handler: 'A. Chen' });
  await updateRecord(services, { recordId, input: { handler: 'J. Rivera' } });

  const pdf = await readExportFile(services, await exportRecordPdf(services, { recordId }));

  expect(readPdfText(pdf)).toMatch(/History .* Registered.* Handler changed from “A. Chen” to “J. Rivera”/);
});

test('names the reply to an incoming record', async () => {
  const services = await createTestServices();
  const { id: recordId } = await createIncomingRecord(services);
  await createOutgoingRecord(services, { replyToRecordId: recordId });

  const pdf = await readExportFile(services, await exportRecordPdf(services, { recordId }));

  expect(readPdfText(pdf)).toContain('Replies OUT-2026-GEN-0001');
});

test('gives the reason under the title of a voided record', async () => {
  const services = await createTestServices();
  const { id: recordId } = await createIncomingRecord(services);
  await voidRecord(services, { recordId, reason: 'Registered twice' });

  const pdf = await readExportFile(services, await exportRecordPdf(services, { recordId }));

  expect(readPdfText(pdf)).toContain('Notice of road works Voided. Reason: Registered twice');
});

test.each(['预', 'a\n'])(
  'numbers every page for the longest values of %j in a font 15%% wider',
  async (text) => {
    const services = await createTestServices({ languageTag: 'en-US' });
    widenPrinterFonts(services);
    const fill = (length: number) => text.repeat(length / text.length).trim();
    const values = { title: fill(200), notes: fill(2000), manualNumber: 'W'.repeat(100) };
    const [{ id: recordId }] = await insertTestRecords(services, 1, () => values);
    await addTestPhotos(services, recordId, 2);
    await voidRecord(services, { recordId, reason: fill(200) });

    const pages = readPageTexts(
      await readExportFile(services, await exportRecordPdf(services, { recordId })),
    );

    expect(pages.map((page) => /Page \d+ of \d+/.exec(page)?.[0])).toEqual(
      pages.map((_, index) => `Page ${index + 1} of ${pages.length}`),
    );
  },
);
