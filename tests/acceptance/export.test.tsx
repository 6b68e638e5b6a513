import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createCategory } from '../../src/domain/categories/categories';
import { addDays } from '../../src/domain/dates/calendarDates';
import { listExportFiles } from '../../src/domain/exports/exportHistory';
import { saveExportFile } from '../../src/domain/exports/saveExportFile';
import { exportLedgerPdf } from '../../src/domain/pdf/exportLedgerPdf';
import { renderApp } from '../support/app/renderApp';
import {
  answerDialog,
  findDialog,
  openTab,
  pickDate,
  pressButton,
  pressControl,
} from '../support/app/userActions';
import { listExportRemains, stubPrinter, writeTemporaryFile } from '../support/exports/exportFixtures';
import { readPdfText } from '../support/exports/pdfInspection';
import { createIncomingRecord, createOutgoingRecord } from '../support/recordBuilders';
import { insertPhotoRows, insertTestRecords } from '../support/register/bulkInserts';
import { createTestServices, type TestServices } from '../support/testServices';

const PRINT_WAIT_OPTIONS = { timeout: 60_000 };

async function openExportTab(services: TestServices) {
  await renderApp(services);
  await openTab('Export');
}

function getCreateButton() {
  return screen.getByRole('button', { name: 'Create PDF' });
}

describe('creating a file', () => {
  // Any use of a network API fails the test: see setUpEveryTest.ts.
  test('check 10: the PDF of March lists 5 rows with all fields, is in the history and is shared', async () => {
    const services = await createTestServices();
    const days = [1, 2, 3, 4, 5];
    for (const day of days) {
      await createIncomingRecord(services, {
        documentDate: `2026-03-0${day}`,
        externalDocNo: `CC/${day}`,
        letterDate: '2026-02-20',
        handler: 'J. Rivera',
        deadline: '2026-04-01',
        archiveLocation: 'Box 7',
        notes: 'By courier',
      });
    }
    await createIncomingRecord(services, { documentDate: '2026-02-28' });
    await createOutgoingRecord(services);
    await openExportTab(services);

    await pressButton('Create PDF');
    await screen.findByText('Your file is ready', {}, PRINT_WAIT_OPTIONS);
    await pressButton('Done');
    await pressButton('Share Incoming, March 2026');

    await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
    const [sharedFile] = services.shareSheet.sharedFiles;
    const rows = days.map(
      (day) =>
        `IN-2026-GEN-000${day} ${day} Mar 2026 City Council CC/${day} 20 Feb 2026 Notice of road works General ` +
        'J. Rivera 1 Apr 2026 Pending Box 7 By courier',
    );
    expect(sharedFile).toMatchObject({ name: 'Incoming-March-2026.pdf', mimeType: 'application/pdf' });
    expect(readPdfText(sharedFile.bytes)).toContain(`Notes ${rows.join(' ')} Prepared by`);
  });

  test('the result sheet opens the new file', async () => {
    const services = await createTestServices();
    stubPrinter(services);
    await createIncomingRecord(services);
    await openExportTab(services);

    await pressButton('Create PDF');
    await pressButton('Open');

    await waitFor(() =>
      expect(services.fileViewer.openedFiles).toMatchObject([{ name: 'Incoming-March-2026.pdf' }]),
    );
  });

  test.each(['XLSX', 'CSV'])('creates %s when that format is chosen', async (format) => {
    const services = await createTestServices();
    await createIncomingRecord(services);
    await openExportTab(services);

    await pressButton('Format, PDF');
    await pressControl('radio', format);
    await pressButton(`Create ${format}`);
    await pressButton('Share');

    const name = `Incoming-March-2026.${format.toLowerCase()}`;
    await waitFor(() => expect(services.shareSheet.sharedFiles).toMatchObject([{ name }]));
  });

  test('Retry after a failed render creates one file', async () => {
    const services = await createTestServices();
    stubPrinter(services).mockRejectedValueOnce(new Error('Render failed'));
    await createIncomingRecord(services);
    await openExportTab(services);

    await pressButton('Create PDF');
    await pressButton('Retry');

    await screen.findByText('Your file is ready');
    expect(await listExportFiles(services.database)).toHaveLength(1);
  });

  test('Cancel leaves no row and no file', async () => {
    const services = await createTestServices();
    let finishPrinting;
    const printToFile = stubPrinter(services).mockReturnValueOnce(
      new Promise((resolve) => (finishPrinting = resolve)),
    );
    await createIncomingRecord(services);
    await openExportTab(services);

    await pressButton('Create PDF');
    await waitFor(() => expect(printToFile).toHaveBeenCalled());
    await pressButton('Cancel');
    finishPrinting(await writeTemporaryFile(services));

    await waitFor(async () => expect(await listExportRemains(services)).toEqual([]));
  });
});

describe('the record count', () => {
  test('disables the button and says why when no record matches', async () => {
    await openExportTab(await createTestServices());

    await screen.findByText('No records match. Change the dates or the filters.');
    expect(getCreateButton()).toBeDisabled();
  });

  test.each([
    { choice: 'both directions', choose: () => pressControl('radio', 'Both'), recordCount: 4 },
    { choice: 'last month', choose: () => pressButton('Last month'), recordCount: 1 },
    { choice: 'all dates', choose: () => pressButton('All dates'), recordCount: 5 },
    { choice: 'a first date', choose: () => pickDate('First date', '2026-02-01'), recordCount: 4 },
    {
      choice: 'a last date before the first',
      choose: () => pickDate('Last date', '2019-06-01'),
      recordCount: 1,
    },
    {
      choice: 'a status',
      choose: async () => {
        await pressButton('Statuses, All');
        await pressControl('checkbox', 'Completed');
        await pressButton('Done');
      },
      recordCount: 2,
    },
    {
      choice: 'a category',
      choose: async () => {
        await pressButton('Category, All');
        await pressControl('radio', 'FIN · Finance');
      },
      recordCount: 1,
    },
  ])('follows the choice of $choice', async ({ choose, recordCount }) => {
    const services = await createTestServices();
    const category = await createCategory(services, { code: 'FIN', name: 'Finance' });
    const records = [
      { categoryId: category.id },
      { status: 'completed' },
      { status: 'completed' },
      { direction: 'out' },
      { documentDate: '2026-02-10' },
      { documentDate: '2019-06-01' },
    ] as const;
    await insertTestRecords(services, records.length, (index) => records[index]);
    await openExportTab(services);
    await screen.findByText('3 records');

    await choose();

    expect(await screen.findByText(new RegExp(`^${recordCount} records?$`))).toBeOnTheScreen();
  });

  test('includes the photos while the appendix is on', async () => {
    const services = await createTestServices();
    const record = await createIncomingRecord(services);
    await insertPhotoRows(services, [record.id, record.id]);
    await openExportTab(services);

    fireEvent(await screen.findByRole('switch', { name: 'Photo appendix' }), 'valueChange', true);

    expect(await screen.findByText('1 record · 2 photos')).toBeOnTheScreen();
  });

  async function openExportTabAboveLimit() {
    const services = await createTestServices();
    await insertTestRecords(services, 2100, (index) => ({
      documentDate: addDays('2026-03-01', Math.floor(index / 300)),
    }));
    await openExportTab(services);
    await screen.findByText(/2,100 records match.*Narrow the date range/);
  }

  test('above 2,000 disables the button', async () => {
    await openExportTabAboveLimit();

    expect(getCreateButton()).toBeDisabled();
  });

  test('above 2,000 offers a range that fits', async () => {
    await openExportTabAboveLimit();

    await pressButton('Use 1 Mar 2026 – 6 Mar 2026');

    await screen.findByText('1,800 records');
    expect(getCreateButton()).toBeEnabled();
  });
});

describe('the history', () => {
  async function openFileActions() {
    const services = await createTestServices();
    stubPrinter(services);
    await createIncomingRecord(services);
    await exportLedgerPdf(services, { filter: {}, includesPhotos: false });
    await openExportTab(services);
    await pressButton(/^Incoming and outgoing, all dates, PDF · 1 record/);
    return services;
  }

  test('deletes a file after confirmation', async () => {
    const services = await openFileActions();

    await pressButton('Delete');
    await answerDialog('Delete');

    await screen.findByText('No exports yet');
    expect(await listExportRemains(services)).toEqual([]);
  });

  test('shows older files on request', async () => {
    const services = await createTestServices();
    for (let index = 0; index < 16; index += 1) {
      const temporaryPath = await writeTemporaryFile(services);
      await saveExportFile(services, {
        temporaryPath,
        title: `File ${index}`,
        format: 'csv',
        recordCount: 1,
      });
    }
    await openExportTab(services);

    await pressButton('Show older files');

    expect(await screen.findByText('File 0')).toBeOnTheScreen();
  });

  test('suggests sharing when no app opens the file', async () => {
    const services = await openFileActions();
    services.fileViewer.isViewerInstalled = false;

    await pressButton('Open');

    expect(await findDialog()).toHaveTextContent(
      /No app on this phone opens PDF files. Share the file instead./,
    );
  });
});
