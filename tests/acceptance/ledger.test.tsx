import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createCategory } from '../../src/domain/categories/categories';
import { findRow, getList, listRowTitles, openRow, renderLetters } from '../support/app/listActions';
import { renderApp } from '../support/app/renderApp';
import { changeAppState, openTab, pressButton, pressControl } from '../support/app/userActions';
import { createIncomingRecord, createOutgoingRecord } from '../support/recordBuilders';
import { insertLetters } from '../support/register/bulkInserts';
import { interceptSql, rejectCall } from '../support/serviceFaults';
import { createTestServices } from '../support/testServices';

test('check 1: a first launch shows an empty Incoming list with an Add button, and the GEN category exists', async () => {
  await renderApp();

  expect(await screen.findByText('No incoming documents yet')).toBeOnTheScreen();
  await pressButton('Add');
  expect(await screen.findByText('GEN · General')).toBeOnTheScreen();
});

test('check 6: the Overdue badge shows for yesterday’s deadline, and disappears once the record is completed', async () => {
  const services = await createTestServices();
  await createIncomingRecord(services, { title: 'Late reply', deadline: '2026-03-17' });
  await renderApp(services);
  const row = await findRow('Late reply');
  expect(row).toHaveTextContent(/Overdue/);

  await openRow('Late reply');
  await pressControl('radio', /Completed/);

  await waitFor(() => expect(row).toHaveTextContent(/Completed/));
  expect(row).not.toHaveTextContent(/Overdue/);
});

test('a record becomes overdue when the app returns from the background on a later day', async () => {
  const services = await createTestServices();
  await createIncomingRecord(services, { title: 'Due today', deadline: '2026-03-18' });
  await renderApp(services);
  const row = await findRow('Due today');
  expect(row).not.toHaveTextContent(/Overdue/);

  changeAppState('background');
  services.clock.setNow('2026-03-19T08:00');
  changeAppState('active');

  await waitFor(() => expect(row).toHaveTextContent(/Overdue/));
});

test('a record becomes overdue at midnight while the Ledger is open', async () => {
  const services = await createTestServices({ now: '2026-03-18T23:59:59.900' });
  await createIncomingRecord(services, { title: 'Due today', deadline: '2026-03-18' });
  await renderApp(services);
  const row = await findRow('Due today');
  expect(row).not.toHaveTextContent(/Overdue/);

  services.clock.setNow('2026-03-19T00:00');

  await waitFor(() => expect(row).toHaveTextContent(/Overdue/));
});

test('a voided record is struck through', async () => {
  await renderLetters([{ voidReason: 'Entered twice' }]);

  expect(await screen.findByText('Letter 1')).toHaveStyle({ textDecorationLine: 'line-through' });
});

test('a voided record past its deadline is not overdue', async () => {
  await renderLetters([{ deadline: '2026-03-10', voidReason: 'Entered twice' }]);

  expect(await findRow('Letter 1')).toHaveAccessibleName(
    'Letter 1, IN-2026-GEN-0001, from City Council, 2 Mar, Voided',
  );
});

test('each month has one header, newest first', async () => {
  const services = await createTestServices();
  await insertLetters(services, 4, (index) => ({ documentDate: `${2025 + (index % 2)}-03-02` }));
  await renderApp(services);

  const headers = await screen.findAllByRole('heading', { name: /^March/ });

  expect(headers.map((header) => header.children.join(''))).toEqual(['March 2026', 'March 2025']);
});

test('the direction switch shows the other direction’s records', async () => {
  const services = await createTestServices();
  await createIncomingRecord(services, { title: 'Received' });
  await createOutgoingRecord(services, { title: 'Sent' });
  await renderApp(services);

  await pressControl('radio', 'Outgoing');

  await waitFor(() => expect(listRowTitles()).toEqual(['Sent']));
});

test('the chosen direction stays after a visit to another tab', async () => {
  await renderApp();
  await pressControl('radio', 'Outgoing');
  await openTab('Search');

  await openTab('Ledger');

  expect(await screen.findByText('No outgoing documents yet')).toBeOnTheScreen();
});

test('the status filter lists the records of every chosen status', async () => {
  await renderLetters([{ status: 'pending' }, { status: 'in_progress' }, { status: 'completed' }]);

  await pressButton('Status');
  await pressControl('checkbox', 'Pending');
  await pressControl('checkbox', 'Completed');
  await pressButton('Done');

  await waitFor(() => expect(listRowTitles()).toEqual(['Letter 3', 'Letter 1']));
});

test('one tap clears a category filter', async () => {
  const services = await createTestServices();
  const { id: categoryId } = await createCategory(services, { code: 'FIN', name: 'Finance' });
  await createIncomingRecord(services, { title: 'Invoice', categoryId });
  await createIncomingRecord(services, { title: 'Notice' });
  await renderApp(services);
  await pressButton('Category');
  await pressControl('radio', 'FIN · Finance');
  await waitFor(() => expect(listRowTitles()).toEqual(['Invoice']));

  await pressButton('Clear Finance');

  await waitFor(() => expect(listRowTitles()).toEqual(['Notice', 'Invoice']));
});

test('a filter that matches nothing offers to clear the filters', async () => {
  const services = await createTestServices();
  await insertLetters(services, 1);
  await renderApp(services);
  await pressButton('Overdue');

  await pressButton('Clear filters');

  expect(await findRow('Letter 1')).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  const services = await createTestServices();
  await insertLetters(services, 60);
  await renderApp(services);
  await findRow('Letter 60');
  expect(getList().props.data).toHaveLength(50);

  fireEvent(getList(), 'endReached');

  await waitFor(() => expect(getList().props.data).toHaveLength(60));
});

test('a first launch offers to restore a backup', async () => {
  await renderApp();

  expect(await screen.findByRole('button', { name: 'Restore a backup' })).toBeOnTheScreen();
});

test('an empty direction of a register in use offers an import, but no restore', async () => {
  const services = await createTestServices();
  await createOutgoingRecord(services);

  await renderApp(services);

  expect(await screen.findByRole('button', { name: 'Import a spreadsheet' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore a backup' })).toBeNull();
});

test('Retry loads the list after a failed read', async () => {
  const services = await createTestServices();
  await insertLetters(services, 1);
  interceptSql(services, /"photoCount"/, jest.fn().mockImplementationOnce(rejectCall));
  await renderApp(services);

  await pressButton('Retry');

  expect(await findRow('Letter 1')).toBeOnTheScreen();
});
