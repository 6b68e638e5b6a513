import { readExportFile, readPdfText } from '../../../../tests/support/exports/pdfInspection';
import { insertTestRecords } from '../../../../tests/support/register/bulkInserts';
import { createTestServices, type TestServices } from '../../../../tests/support/testServices';
import { exportNumberLogPdf } from './exportNumberLogPdf';
import { getLogOutline } from './logSections';

async function printLog(services: TestServices) {
  const outline = await getLogOutline(services.database, { direction: 'in', preferredYear: 2026 });
  const exportFile = await exportNumberLogPdf(services, {
    direction: 'in',
    year: 2026,
    sections: outline!.sections,
  });
  return readPdfText(await readExportFile(services, exportFile));
}

test('prints a row for each number and for each run of skipped serials', async () => {
  const services = await createTestServices();
  const manualNumbers = ['IN-2026-GEN-0001', 'IN-2026-GEN-0005'];
  await insertTestRecords(services, 2, (index) => ({
    title: `Letter ${index}`,
    manualNumber: manualNumbers[index],
  }));

  expect(await printLog(services)).toContain(
    '1 IN-2026-GEN-0001 In use Letter 0 18 Mar 2026 2–4 Skipped 3 numbers not assigned 5 IN-2026-GEN-0005 In use Letter 1',
  );
});

test('prints each run of numbers in use as one row when the log exceeds 2,000 lines', async () => {
  const services = await createTestServices();
  await insertTestRecords(services, 2500, (index) => ({ voidReason: index === 99 ? 'Entered twice' : null }));

  const text = await printLog(services);

  expect(text).toMatch(
    /1–99 IN-2026-GEN-0001 to .* In use 99 records 100 IN-2026-GEN-0100 .* Voided. Reason: Entered twice/,
  );
  expect(text).toMatch(/101–2500 IN-2026-GEN-0101 to .* In use 2,400 records/);
});
