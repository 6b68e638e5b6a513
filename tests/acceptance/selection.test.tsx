import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
  findRow,
  listRowTitles,
  longPressRow,
  queryRow,
  renderLetters,
  toggleRow,
} from '../support/app/listActions';
import { answerDialog, fillField, findDialog, pressButton, pressControl } from '../support/app/userActions';
import { stubPrinter } from '../support/exports/exportFixtures';
import { listTitles } from '../support/register/registerReads';

async function selectAllLetters(recordCount: number) {
  await longPressRow(`Letter ${recordCount}`);
  await pressButton('Select all');
  await screen.findByText(`${recordCount} selected`);
}

async function setStatus(status: string) {
  await pressButton('Set status');
  await pressControl('radio', status);
}

async function setLocation(archiveLocation: string) {
  await pressButton('Set location');
  await fillField('Archive location', archiveLocation);
  await pressButton('Save');
}

test('selecting 20 records and filing them into a box takes at most 5 taps', async () => {
  const marchLetters = Array.from({ length: 20 }, () => ({ status: 'completed' as const }));
  const services = await renderLetters([{ documentDate: '2026-02-10' }, ...marchLetters]);
  const taps = [
    () => longPressRow('Letter 21'),
    () => pressButton('Select March 2026').then(() => screen.findByText('20 selected')),
    () => pressButton('Set status'),
    () => pressControl('radio', 'Archived'),
    () => fillField('Archive location', 'Box 7').then(() => pressButton('Save')),
  ];

  for (const tap of taps) await tap();

  expect(await screen.findByText('20 records updated')).toBeOnTheScreen();
  expect(await listTitles(services, { statuses: ['archived'], archiveLocation: 'Box 7' })).toHaveLength(20);
});

test('a location is set on the selected records only', async () => {
  const services = await renderLetters([{}, {}, {}]);
  await longPressRow('Letter 3');
  await toggleRow('Letter 1');

  await setLocation('Box 7');

  await screen.findByText('2 records updated');
  expect(await listTitles(services, { archiveLocation: 'Box 7' })).toEqual(['Letter 3', 'Letter 1']);
});

test('a record keeps its location unless the user confirms replacing it', async () => {
  const services = await renderLetters([{ archiveLocation: 'Box 1' }, {}]);
  await selectAllLetters(2);
  await setLocation('Box 7');
  expect(await findDialog()).toHaveTextContent(/Replace the location of 1 record\?/);

  await answerDialog('Cancel');

  expect(await listTitles(services, { archiveLocation: 'Box 1' })).toEqual(['Letter 1']);
});

test('archiving records that all have a location asks for none', async () => {
  await renderLetters([{ archiveLocation: 'Box 1' }]);
  await longPressRow('Letter 1');

  await setStatus('Archived');

  expect(await screen.findByText('1 record updated')).toBeOnTheScreen();
});

test('moving selected records back a step asks first', async () => {
  await renderLetters([{ status: 'completed' }]);
  await longPressRow('Letter 1');
  await setStatus('In progress');

  await answerDialog('Move back');

  await waitFor(async () => expect(await findRow('Letter 1')).toHaveTextContent(/In progress/));
});

test('each skipped record is reported with its cause', async () => {
  await renderLetters([{ voidReason: 'Duplicate' }, { status: 'archived' }, {}]);
  await selectAllLetters(3);

  await setStatus('In progress');

  expect(await screen.findByText('2 records skipped')).toBeOnTheScreen();
  expect(screen.getByText('It is voided, so it cannot be changed.')).toBeOnTheScreen();
  expect(screen.getByText('Its status can only move back one step at a time.')).toBeOnTheScreen();
});

test('a failed bulk change says why and keeps the selection', async () => {
  const services = await renderLetters([{}, {}]);
  await selectAllLetters(2);
  services.disk.isFull = true;

  await setStatus('Completed');

  expect(await findDialog()).toHaveTextContent(/out of storage/);
  await answerDialog('Close');
  expect(await screen.findByText('2 selected')).toBeOnTheScreen();
});

test('a filtered list shows the next records after every loaded one has left it', async () => {
  const letters = Array.from({ length: 51 }, (_, index) => ({
    documentDate: index === 0 ? '2026-02-10' : '2026-03-02',
    deadline: '2026-03-10',
  }));
  await renderLetters([...letters, { title: 'Not overdue' }]);
  await findRow('Not overdue');
  await pressButton('Overdue 51');
  // The unfiltered rows stay until the filtered ones are read, and that replacement ends a selection.
  await waitFor(() => expect(queryRow('Not overdue')).not.toBeOnTheScreen());
  await longPressRow('Letter 51');
  await pressButton('Select March 2026');
  await screen.findByText('50 selected');

  await setStatus('Completed');

  await waitFor(() => expect(listRowTitles()).toEqual(['Letter 1']));
});

test('the back button ends the selection and stays on the screen', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderLetters([{}]);
  await longPressRow('Letter 1');
  const [, pressBack] = addListener.mock.calls.at(-1) ?? [];

  const isHandled = await act(async () => pressBack?.({ type: 'hardwareBackPress', timeStamp: 0 } as never));

  expect(isHandled).toBe(true);
  expect(screen.queryByText('1 selected')).toBeNull();
});

test('changing the direction ends the selection, so no hidden record stays selected', async () => {
  await renderLetters([{}, { direction: 'out' }]);
  await longPressRow('Letter 1');

  await pressControl('radio', 'Outgoing');

  await findRow('Letter 2');
  expect(screen.queryByText('1 selected')).toBeNull();
});

test('labels are printed for the selected records only', async () => {
  const printToFile = stubPrinter(await renderLetters([{}, {}, {}]));
  await longPressRow('Letter 3');
  await toggleRow('Letter 1');

  await pressButton('Print labels');

  await screen.findByText('Your file is ready');
  expect(printToFile.mock.calls[0]?.[0].html.match(/Letter \d/g)).toEqual(['Letter 1', 'Letter 3']);
});
