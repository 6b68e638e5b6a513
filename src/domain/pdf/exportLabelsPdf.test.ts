import { widenPrinterFonts } from '../../../tests/support/exports/exportFixtures';
import {
  decodeFirstLabel,
  readExportFile,
  readPageTexts,
  readPdfText,
} from '../../../tests/support/exports/pdfInspection';
import { insertTestRecords } from '../../../tests/support/register/bulkInserts';
import { createTestServices } from '../../../tests/support/testServices';
import type { RegisterServices } from '../register/registerServices';
import { exportLabelsPdf } from './exportLabelsPdf';
import { LABEL_LIMIT } from './pdfLimits';

async function printLabels(services: RegisterServices, records: { id: string }[]) {
  const recordIds = records.map((record) => record.id);
  return readExportFile(services, await exportLabelsPdf(services, { recordIds }));
}

test('a label shows the number, date and title', async () => {
  const services = await createTestServices();
  const records = await insertTestRecords(services, 1, () => ({ title: '<b>Road works' }));

  expect(readPdfText(await printLabels(services, records))).toBe('IN-2026-GEN-0001 2 Mar 2026 <b>Road works');
});

test('the label of a voided record says so', async () => {
  const services = await createTestServices();
  const records = await insertTestRecords(services, 1, () => ({ voidReason: 'Registered twice' }));

  expect(readPdfText(await printLabels(services, records))).toContain('2 Mar 2026 · Voided');
});

test('the QR code holds only the link to the record', async () => {
  const services = await createTestServices();
  const records = await insertTestRecords(services, 1);

  expect(await decodeFirstLabel(await printLabels(services, records))).toBe(
    `docregister://record/${records[0].id}`,
  );
});

test.each(['en-GB', 'en-US'])(
  'a sheet for %s holds 14 labels with the longest values',
  async (languageTag) => {
    const services = await createTestServices({ languageTag });
    widenPrinterFonts(services);
    const records = await insertTestRecords(services, 28, (index) => ({
      title: '预'.repeat(200),
      manualNumber: index % 2 === 0 ? `${index}`.padEnd(100, 'W') : undefined,
    }));

    const pages = readPageTexts(await printLabels(services, records));

    expect(pages.map((page) => page.match(/2026(?!-)/g)?.length)).toEqual([14, 14]);
  },
);

test('a title that does not fit ends in an ellipsis', async () => {
  const services = await createTestServices();
  const records = await insertTestRecords(services, 1, () => ({ title: 'Road works '.repeat(18).trim() }));

  expect(readPdfText(await printLabels(services, records))).toMatch(/Road works.*…$/);
});

test('refuses more labels than the limit', async () => {
  const services = await createTestServices();
  const records = await insertTestRecords(services, LABEL_LIMIT + 1);

  await expect(printLabels(services, records)).rejects.toMatchObject({ code: 'pdf.errors.tooManyLabels' });
});
