import { screen, waitFor } from '@testing-library/react-native';

import { countRecords } from '../../src/domain/lists/selectRecords';
import { TEMPORARY_DIRECTORY } from '../../src/services/files';
import { toggleSwitch } from '../support/app/settingsActions';
import { answerDialog, goBackThroughSystem, pressButton, pressControl } from '../support/app/userActions';
import { chooseFile, continueTo, openColumns, openPreview, runImport } from '../support/importActions';
import { importFile, listRecordFields } from '../support/importRuns';
import { interceptSql } from '../support/serviceFaults';
import {
  buildTextFile,
  buildWorkbookFile,
  buildWorksheet,
  readSampleFile,
} from '../support/spreadsheetFiles';
import { createTestServices } from '../support/testServices';

// The library trusts the global TextDecoder when it finds Node's Buffer. This preset has Expo's
// UTF-8-only decoder, as a phone does, so the library loads without Buffer, as it does on a phone.
jest.mock('@exodus/bytes/encoding.js', () => {
  const nodeBuffer = globalThis.Buffer;
  Object.assign(globalThis, { Buffer: undefined });
  const library = jest.requireActual<object>('@exodus/bytes/encoding.js');
  Object.assign(globalThis, { Buffer: nodeBuffer });
  return library;
});

const CLEAN_FILE = readSampleFile('incoming-clean.csv');
const PROBLEM_FILE = readSampleFile('incoming-row-problems.csv');

test('a clean file reaches the Ledger without a change to the suggestions', async () => {
  await openPreview(readSampleFile('incoming-tab-utf16.txt'));

  await runImport();
  await pressButton('Open the Ledger');

  expect(await screen.findByRole('button', { name: /Notice of water main works/ })).toBeOnTheScreen();
});

test('the Ledger opens on the imported direction', async () => {
  await openPreview(readSampleFile('outgoing-chinese.csv'));

  await runImport();
  await pressButton('Open the Ledger');

  expect(await screen.findByRole('button', { name: /关于年度预算的通知/ })).toBeOnTheScreen();
});

test('the columns are shown with sample values', async () => {
  await openColumns(CLEAN_FILE);

  expect(screen.getByRole('button', { name: 'Document number: Sender’s number' })).toHaveTextContent(
    /WB\/26\/118 · 00417 · 3\/4/,
  );
});

test('a column can be sent to another field', async () => {
  const services = await openColumns(
    buildTextFile(['Date,From,Subject,Desk', '2026-03-02,Lab,Results,A. Chen']),
  );

  await pressButton('Desk: Add to notes');
  await pressControl('radio', 'Handler');
  await screen.findByRole('button', { name: 'Desk: Handler' });
  await continueTo('1 record is ready');
  await runImport();

  expect(await listRecordFields(services)).toMatchObject([{ handler: 'A. Chen', notes: '' }]);
});

test('the columns cannot be confirmed without a date', async () => {
  await openColumns(buildTextFile(['From,Subject', 'Lab,Results']));

  expect(screen.getByText(/Choose the column that holds “Received”/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('an unanswered question disables Continue', async () => {
  await openColumns(readSampleFile('incoming-ambiguous-dates.csv'));

  await continueTo('Only you can tell');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('the user decides the order of ambiguous dates', async () => {
  const services = await openColumns(readSampleFile('incoming-ambiguous-dates.csv'));
  await continueTo('Only you can tell');

  await pressControl('radio', '03/04/2026 is 3 Apr 2026');
  await continueTo('2 records are ready');
  await runImport();

  expect(await listRecordFields(services)).toMatchObject([
    { documentDate: '2026-04-03' },
    { documentDate: '2026-06-05' },
  ]);
});

test('the user maps a status word that the app does not know', async () => {
  const services = await openColumns(
    buildTextFile(['Date,From,Subject,Status', '2026-03-02,Lab,Results,On hold']),
  );
  await continueTo('Only you can tell');

  await pressButton(/^On hold/);
  await pressControl('radio', 'In progress');
  await continueTo('1 record is ready');
  await runImport();

  expect(await listRecordFields(services)).toMatchObject([{ status: 'in_progress' }]);
});

test('the preview lists each rejected row with its number and cause', async () => {
  await openPreview(PROBLEM_FILE);

  await pressButton('Cannot be imported, 4');

  expect(await screen.findByText('Row 7')).toBeOnTheScreen();
  expect(screen.getByText('Number 26-005 is already used by row 6.')).toBeOnTheScreen();
});

test('accepting the placeholder sender adds its row', async () => {
  await openPreview(PROBLEM_FILE);

  await toggleSwitch('Use “Unknown sender”');

  expect(await screen.findByRole('heading', { name: '3 records are ready' })).toBeOnTheScreen();
});

test('the rejected rows can be saved', async () => {
  const services = await openPreview(PROBLEM_FILE);

  await pressButton('Save the rows to fix');

  await screen.findByText('Saved. Fix the rows, then import that file.');
  expect(services.documentPicker.savedFiles).toMatchObject([
    { name: 'incoming-row-problems-rows-to-fix.xlsx' },
  ]);
});

describe('a file that is not Unicode', () => {
  const bytes = Buffer.from('Date,From,Subject\n2026-03-02,Caf\x8e Central,Invoice', 'latin1');
  const file = { name: 'mail.csv', bytes };

  test('is read in the encoding whose sample the user taps', async () => {
    await chooseFile(file);

    await pressButton('Café Central, Western (Mac)');

    expect(await screen.findByRole('heading', { name: 'mail.csv' })).toBeOnTheScreen();
    expect(screen.getByText('Café Central')).toBeOnTheScreen();
  });

  test('can be read again in another encoding on the preview', async () => {
    await chooseFile(file);
    await pressButton(/Western \(Windows\)$/);
    await continueTo('Check the columns');
    await continueTo('1 record is ready');

    await pressButton(/^Encoding/);
    await pressControl('radio', 'Western (Mac)');

    expect(await screen.findByText('Café Central')).toBeOnTheScreen();
  });

  test('is dropped by going back from the question', async () => {
    await chooseFile(file);

    goBackThroughSystem(await screen.findByText('Which line reads correctly?'));

    expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });
});

test('a file that was already imported has nothing to add', async () => {
  const services = await createTestServices();
  await importFile(services, CLEAN_FILE);

  await openPreview(CLEAN_FILE, services);

  expect(screen.getByRole('button', { name: 'Already present, 4' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
});

test('Undo on the result screen removes the import', async () => {
  const services = await openPreview(CLEAN_FILE);
  await runImport();

  await pressButton('Undo import');
  await answerDialog('Undo import');

  await screen.findByText('Import undone');
  expect(await countRecords(services.database, {})).toBe(0);
});

test('Cancel during the import adds nothing and returns to the preview', async () => {
  const services = await createTestServices();
  let resumeImport = () => {};
  const pause = new Promise<void>((resolve) => (resumeImport = resolve));
  interceptSql(services, /insert into "records"/, () => pause);
  await openPreview(CLEAN_FILE, services);
  await pressButton('Import 4 records');

  await pressButton('Cancel');
  resumeImport();

  await screen.findByRole('heading', { name: '4 records are ready' });
  expect(await countRecords(services.database, {})).toBe(0);
});

test('a failed import says so and keeps the preview', async () => {
  const services = await openPreview(CLEAN_FILE);
  services.disk.isFull = true;

  await pressButton('Import 4 records');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 4 records' })).toBeEnabled();
});

test('the next sheet of a workbook follows the first', async () => {
  const services = await openPreview(
    buildWorkbookFile({
      Incoming: buildWorksheet([
        ['Date', 'Company', 'Subject'],
        ['2026-03-02', 'Lab', 'Results'],
      ]),
      Outgoing: buildWorksheet([
        ['Date', 'Company', 'Subject'],
        ['2026-03-03', 'Lab', 'Reply'],
      ]),
    }),
  );
  await runImport();

  await pressButton('Import another sheet');
  await continueTo('Check the columns');
  await continueTo('1 record is ready');
  await runImport();

  expect(await listRecordFields(services)).toMatchObject([{ direction: 'in' }, { direction: 'out' }]);
});

test('going back returns to the previous step', async () => {
  await openPreview(CLEAN_FILE);

  goBackThroughSystem(screen.getByText('Nothing has been added yet.'));

  expect(await screen.findByRole('heading', { name: 'Check the columns' })).toBeOnTheScreen();
});

test('a file that is no spreadsheet is refused with the cause', async () => {
  await chooseFile(buildTextFile(['%PDF-1.7'], 'scan.pdf'));

  expect(await screen.findByText(/This file is not a spreadsheet/)).toBeOnTheScreen();
});

test('closing the screen deletes the copy of the picked file', async () => {
  const services = await openColumns(CLEAN_FILE);

  await pressButton('Close');

  await waitFor(async () => expect(await services.files.listNames(TEMPORARY_DIRECTORY)).toEqual([]));
});
