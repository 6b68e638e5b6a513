import { printLedger, stubPrinter } from '../../../tests/support/exports/exportFixtures';
import { readPageSize, readPageTexts, readPdfText } from '../../../tests/support/exports/pdfInspection';
import { createIncomingRecord, createOutgoingRecord } from '../../../tests/support/recordBuilders';
import { insertTestRecords } from '../../../tests/support/register/bulkInserts';
import { createTestServices } from '../../../tests/support/testServices';
import { createCategory } from '../categories/categories';
import { getNumberFormats } from '../numbering/numberFormats';
import { saveNumberFormats } from '../numbering/saveNumberFormats';
import { voidRecord } from '../records/voidRecord';
import { updateSettings } from '../settings/settings';
import { exportLedgerPdf } from './exportLedgerPdf';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };

describe('content', () => {
  test('prints every field of an outgoing record', async () => {
    const services = await createTestServices();
    await createOutgoingRecord(services, {
      signer: 'M. Okafor',
      status: 'archived',
      archiveLocation: 'Box 7',
      notes: 'By courier',
    });

    expect(readPdfText(await printLedger(services))).toContain(
      'OUT-2026-GEN-0001 2 Mar 2026 City Council Request for a permit General M. Okafor Archived Box 7 By courier',
    );
  });

  test('has a section for each direction, incoming first', async () => {
    const services = await createTestServices();
    await createOutgoingRecord(services);
    await createIncomingRecord(services);

    expect(readPdfText(await printLedger(services))).toMatch(
      /Incoming Register number .* IN-2026-GEN-0001 .* Outgoing Issue number .* OUT-2026-GEN-0001/,
    );
  });

  test('states the office, period, filters, record count and creation time', async () => {
    const services = await createTestServices();
    await updateSettings(services.database, { officeName: 'Town Hall' });
    const { id: categoryId } = await createCategory(services, { code: 'FIN', name: 'Finance' });
    await createIncomingRecord(services, { categoryId });
    await createIncomingRecord(services);
    const filter = { dateRange: MARCH, statuses: ['pending', 'completed'] as const, categoryId };

    expect(readPdfText(await printLedger(services, { filter }))).toMatch(
      /^Town Hall .* Period 1 Mar 2026 – 31 Mar 2026 Statuses Pending, Completed Category Finance Records 1 .* Created 18 Mar 2026/,
    );
  });

  test('gives a long office name the header width that the title leaves', async () => {
    const services = await createTestServices();
    const printToFile = stubPrinter(services);
    const officeName =
      'Ayuntamiento de San Sebastián de los Reyes, Concejalía de Urbanismo y Medio Ambiente, Registro General';
    await updateSettings(services.database, { officeName });
    await createIncomingRecord(services);

    await printLedger(services);

    expect(printToFile.mock.calls[0][0].html).toContain(officeName);
  });

  test('keeps the lines to sign on a page with the last record', async () => {
    const services = await createTestServices();
    // This many rows fill the first page.
    const records = await insertTestRecords(services, 22);

    const lastPage = readPageTexts(await printLedger(services)).at(-1);

    expect(lastPage).toMatch(
      new RegExp(`${records.at(-1)?.registerNo} .* Prepared by Checked by .* Page 2 of 2`),
    );
  });

  test.each([31, 34, 37])('keeps the lines to sign with the end of a note of %i lines', async (lineCount) => {
    const services = await createTestServices();
    const printToFile = stubPrinter(services);
    await insertTestRecords(services, 1, () => ({ notes: `${'Item\n'.repeat(lineCount - 1)}Last item` }));

    await printLedger(services);

    expect(printToFile.mock.calls[0][0].html.split('<section>').at(-1)).toMatch(/Last item.*Prepared by/s);
  });

  test('strikes a voided record through and gives the reason', async () => {
    const services = await createTestServices();
    const printToFile = stubPrinter(services);
    const record = await createIncomingRecord(services);
    await voidRecord(services, { recordId: record.id, reason: 'Registered twice' });

    await printLedger(services);

    expect(printToFile.mock.calls[0][0].html).toMatch(
      /<tr class="struck[^>]*><td[^>]*>IN-2026-GEN-0001<.*<tr class="remark"><td[^>]*>Voided. Reason: Registered twice</s,
    );
  });

  test('leaves the long notes of a voided record legible', async () => {
    const services = await createTestServices();
    const printToFile = stubPrinter(services);
    await insertTestRecords(services, 1, () => ({ notes: 'First\nSecond', voidReason: 'Registered twice' }));

    await printLedger(services);

    expect(printToFile.mock.calls[0][0].html).toMatch(/<tr class="muted joined"><td[^>]*>First/);
  });

  test('runs oldest first, and 9, 10, 11 within one date', async () => {
    const services = await createTestServices();
    const formats = await getNumberFormats(services.database);
    await saveNumberFormats(services, [{ ...formats.in, serialPadding: 1 }]);
    await insertTestRecords(services, 12, (index) => ({
      documentDate: index < 11 ? '2026-03-02' : '2026-03-01',
    }));

    const serials = readPdfText(await printLedger(services)).match(/(?<=IN-2026-GEN-)\d+/g);

    expect(serials?.map(Number)).toEqual([12, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
  });

  test.each([
    { languageTag: 'en-GB', size: { width: 842, height: 595 } },
    { languageTag: 'en-US', size: { width: 792, height: 612 } },
  ])('is landscape, on the paper of $languageTag', async ({ languageTag, size }) => {
    const services = await createTestServices({ languageTag });
    await createIncomingRecord(services);

    expect(readPageSize(await printLedger(services))).toEqual(size);
  });
});

describe('text', () => {
  test.each([
    { kind: 'Chinese', title: '关于年度预算的通知' },
    { kind: 'emoji', title: 'Party 🎉' },
    { kind: 'markup', title: '<img src=x onerror=alert(1)>' },
  ])('prints $kind as text', async ({ title }) => {
    const services = await createTestServices();
    await createOutgoingRecord(services, { title });

    expect(readPdfText(await printLedger(services))).toContain(title);
  });

  test('prints message syntax in a value as text', async () => {
    const services = await createTestServices();
    const voidReason = '{{reason}} $t(common.add) $& &amp;';
    await insertTestRecords(services, 1, () => ({ voidReason }));

    expect(readPdfText(await printLedger(services))).toContain(`Voided. Reason: ${voidReason}`);
  });

  test('prints Arabic as text', async () => {
    const services = await createTestServices();
    await createOutgoingRecord(services, { title: 'طلب تجديد' });

    const letters = readPdfText(await printLedger(services))
      .normalize('NFKC')
      .match(/\p{Script=Arabic}/gu);

    // The drawing order of right-to-left text differs from its reading order.
    expect(letters?.sort()).toEqual(Array.from('طلبتجديد').sort());
  });

  test('escapes markup in every value', async () => {
    const services = await createTestServices();
    const printToFile = stubPrinter(services);
    const markup = '<b>';
    await updateSettings(services.database, { officeName: markup });
    const category = await createCategory(services, { code: 'X', name: markup });
    const names = [
      'title',
      'organization',
      'externalDocNo',
      'handler',
      'archiveLocation',
      'voidReason',
      'manualNumber',
    ];
    const values = Object.fromEntries(names.map((name) => [name, markup]));
    await insertTestRecords(services, 1, () => ({
      ...values,
      notes: `${markup}\n${markup}`,
      categoryId: category.id,
    }));

    await printLedger(services, { filter: { categoryId: category.id } });

    expect(printToFile.mock.calls[0][0].html).not.toContain(markup);
  });

  test('forbids scripts and remote content in the printed page', async () => {
    const services = await createTestServices();
    const printToFile = stubPrinter(services);
    await createIncomingRecord(services);

    await printLedger(services);

    expect(printToFile.mock.calls[0][0].html).toContain(`content="default-src 'none';`);
  });
});

describe('limits', () => {
  test.each([
    { recordCount: 1, filter: { direction: 'out' }, notes: '', code: 'exporting.errors.noRecords' },
    { recordCount: 2001, filter: {}, notes: '', code: 'pdf.errors.tooManyRecords' },
    { recordCount: 50, filter: {}, notes: 'a\n'.repeat(999), code: 'pdf.errors.tooManyPages' },
  ] as const)('refuses with $code before printing', async ({ recordCount, filter, notes, code }) => {
    const services = await createTestServices();
    const printToFile = stubPrinter(services);
    await insertTestRecords(services, recordCount, () => ({ notes }));

    await expect(exportLedgerPdf(services, { filter, includesPhotos: false })).rejects.toMatchObject({
      code,
    });
    expect(printToFile).not.toHaveBeenCalled();
  });
});
