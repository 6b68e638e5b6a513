import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { findRow, getList, longPressRow, openRow, searchFor, toggleRow } from '../support/app/listActions';
import { renderApp } from '../support/app/renderApp';
import { fillField, pressControl } from '../support/app/userActions';
import { insertLetters } from '../support/register/bulkInserts';
import { interceptSql } from '../support/serviceFaults';
import { holdUntilCleanup } from '../support/testCleanup';
import { createTestServices, type TestServices } from '../support/testServices';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  await insertLetters(services, 160);
});

/** React gives a host element a new props object each time that it renders. */
async function watchRenders(title: string) {
  const row = await findRow(title);
  const initialProps = row.props;
  return { hasRendered: () => row.props !== initialProps };
}

/** A held statement blocks every later one, so any mutation that follows it stays pending too. */
function holdSqlUntilCleanup(pattern: RegExp) {
  const hold = holdUntilCleanup();
  interceptSql(services, pattern, () => hold);
}

async function loadNextPage(expectedRecordCount: number) {
  fireEvent(getList(), 'endReached');
  await waitFor(() => expect(getList().props.data).toHaveLength(expectedRecordCount));
}

async function completeRecord(title: string) {
  const row = await findRow(title);
  await openRow(title);
  await pressControl('radio', /Completed/);
  await waitFor(() => expect(row).toHaveTextContent(/Completed/));
}

test('the Ledger shows its rows while a count is still running', async () => {
  holdSqlUntilCleanup(/as "recordCount"/);

  await renderApp(services);

  expect(await findRow('Letter 160')).toBeOnTheScreen();
});

test('a search shows its rows while their count is still running', async () => {
  holdSqlUntilCleanup(/as "recordCount".*searchText glob/s);
  await renderApp(services);

  await searchFor('letter');

  expect(await screen.findByText('Matches')).toBeOnTheScreen();
  expect(await findRow('Letter 160')).toBeOnTheScreen();
});

test('a search counts the matches beyond its first page', async () => {
  await renderApp(services);

  await searchFor('letter');

  expect(await screen.findByText('160 matches')).toBeOnTheScreen();
});

test('a status change reads one row, not the three loaded pages', async () => {
  const onListRead = jest.fn();
  interceptSql(services, /"photoCount"/, onListRead);
  await renderApp(services);
  await findRow('Letter 160');
  await loadNextPage(100);
  await loadNextPage(150);
  onListRead.mockClear();

  await completeRecord('Letter 160');

  expect(onListRead).toHaveBeenCalledTimes(1);
});

test('a status change shows on its record before the lists beneath it are read again', async () => {
  const hold = holdUntilCleanup();
  const onListRead = jest.fn();
  interceptSql(services, /"photoCount"|as "recordCount"/, onListRead);
  await renderApp(services);
  await openRow('Letter 160');
  await screen.findByRole('radio', { name: 'Pending', checked: true });
  onListRead.mockReturnValue(hold);

  await pressControl('radio', 'Completed');

  expect(await screen.findByRole('radio', { name: 'Completed', checked: true })).toBeOnTheScreen();
});

test('a status change renders no other row', async () => {
  await renderApp(services);
  const otherRow = await watchRenders('Letter 159');

  await completeRecord('Letter 160');

  expect(otherRow.hasRendered()).toBe(false);
});

test('loading a page renders no row that is already shown', async () => {
  await renderApp(services);
  const shownRow = await watchRenders('Letter 160');

  await loadNextPage(100);

  expect(shownRow.hasRendered()).toBe(false);
});

test('selecting a further record renders that row only', async () => {
  await renderApp(services);
  await longPressRow('Letter 160');
  const toggledRow = await watchRenders('Letter 159');
  const otherRow = await watchRenders('Letter 158');

  await toggleRow('Letter 159');

  await screen.findByText('2 selected');
  expect([toggledRow.hasRendered(), otherRow.hasRendered()]).toEqual([true, false]);
});

test('a keystroke renders no row', async () => {
  await renderApp(services);
  await searchFor('letter');
  await screen.findByText('160 matches');
  const resultRow = await watchRenders('Letter 160');

  await fillField('Search records', 'letter ');

  await screen.findByDisplayValue('letter ');
  expect(resultRow.hasRendered()).toBe(false);
});
