import { readExportFile, readPdfText } from '../../../tests/support/exports/pdfInspection';
import { insertLetters } from '../../../tests/support/register/bulkInserts';
import { createTestServices } from '../../../tests/support/testServices';
import { PDF_RECORD_LIMIT } from '../pdf/pdfLimits';
import { exportBoxListPdf } from './exportBoxListPdf';

const BOX = { archiveLocation: 'Box 1' };

test('prints the records of one location, oldest first', async () => {
  const services = await createTestServices();
  const records = [
    BOX,
    { archiveLocation: 'Box 10' },
    { ...BOX, direction: 'out', documentDate: '2026-01-05' } as const,
  ];
  await insertLetters(services, records.length, (index) => ({ ...records[index] }));

  const text = readPdfText(await readExportFile(services, await exportBoxListPdf(services, BOX)));

  expect(text.match(/Letter \d/g)).toEqual(['Letter 3', 'Letter 1']);
});

test('prints the reason under a voided record', async () => {
  const services = await createTestServices();
  await insertLetters(services, 1, () => ({ ...BOX, voidReason: 'Entered twice' }));

  const text = readPdfText(await readExportFile(services, await exportBoxListPdf(services, BOX)));

  expect(text).toContain('Voided. Reason: Entered twice');
});

test('refuses an empty location', async () => {
  const services = await createTestServices();

  await expect(exportBoxListPdf(services, BOX)).rejects.toMatchObject({ code: 'archive.boxList.empty' });
});

test('refuses a location above the record limit rather than printing part of it', async () => {
  const services = await createTestServices();
  await insertLetters(services, PDF_RECORD_LIMIT + 1, () => BOX);

  await expect(exportBoxListPdf(services, BOX)).rejects.toMatchObject({ code: 'archive.boxList.tooMany' });
});
