import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAppLink } from '../../src/domain/links/appLinks';
import { deleteRecord } from '../../src/domain/records/deleteRecord';
import { updateRecord } from '../../src/domain/records/updateRecord';
import { findRow, listRowTitles, searchFor } from '../support/app/listActions';
import { renderApp } from '../support/app/renderApp';
import { fillField, pressButton, pressControl } from '../support/app/userActions';
import { createIncomingRecord, createOutgoingRecord } from '../support/recordBuilders';
import { interceptSql } from '../support/serviceFaults';
import { createTestServices, type TestServices } from '../support/testServices';

const SEARCH_SQL = /searchText glob/;

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  await createIncomingRecord(services, { title: 'Meter reading', organization: 'Water Board' });
  await createIncomingRecord(services, {
    title: 'Lease renewal',
    handler: 'J. Rivera',
    notes: 'Signed.\nKeys returned.',
  });
});

function waitForRows(expectedTitles: string[]) {
  return waitFor(() => expect(listRowTitles()).toEqual(expectedTitles));
}

test('check 9: "water" and "rivera" each return the matching record only', async () => {
  await renderApp(services);

  await searchFor('water');
  await waitForRows(['Meter reading']);

  await searchFor('rivera');
  await waitForRows(['Lease renewal']);
});

test('a query of one character shows the recent records', async () => {
  await renderApp(services);
  await searchFor('water');
  await waitForRows(['Meter reading']);

  await searchFor('w');

  await waitForRows(['Lease renewal', 'Meter reading']);
  expect(screen.getByText('Recent records')).toBeOnTheScreen();
});

test('a query that matches nothing shows "No matches"', async () => {
  await renderApp(services);

  await searchFor('zeppelin');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('the scope limits the results to one direction', async () => {
  await createOutgoingRecord(services, { title: 'Meter access', organization: 'Water Board' });
  await renderApp(services);
  await searchFor('water');
  await screen.findByText('2 matches');

  await pressControl('radio', 'Outgoing');

  await waitForRows(['Meter access']);
});

test('the matched letters are highlighted as the record spells them', async () => {
  await createIncomingRecord(services, { title: 'Quyết định số 5' });
  await renderApp(services);

  await searchFor('dinh');

  expect(await screen.findByText('định')).toHaveStyle({ backgroundColor: '#FCF0D3' });
});

test('the chip includes notes, and the result shows the line that matched', async () => {
  await renderApp(services);
  await searchFor('keys');
  await screen.findByText('No matches');

  await pressButton('Include notes and locations');

  expect(await screen.findByText('Notes: Keys returned.')).toBeOnTheScreen();
});

test('a former number finds its record, and the result shows that number', async () => {
  const { id: recordId, registerNo } = await createIncomingRecord(services);
  await updateRecord(services, { recordId, input: {}, numberChange: { kind: 'renumber' } });
  await renderApp(services);

  await searchFor(registerNo);

  expect(await screen.findByText(`Former number: ${registerNo}`)).toBeOnTheScreen();
});

test('the number of a deleted record is explained', async () => {
  const { id: recordId, registerNo } = await createOutgoingRecord(services);
  await deleteRecord(services, recordId);
  await renderApp(services);

  await searchFor(registerNo.toLowerCase());

  expect(await screen.findByText(/^OUT-2026-GEN-0001 belonged to a deleted record/)).toBeOnTheScreen();
});

test('a pasted label link finds its record', async () => {
  const { id: recordId } = await createOutgoingRecord(services, { title: 'Labelled' });
  await renderApp(services);

  await searchFor(buildAppLink({ screen: 'record', recordId }));

  await waitForRows(['Labelled']);
});

test('a pasted link to an unknown record says so', async () => {
  await renderApp(services);

  await searchFor(buildAppLink({ screen: 'record', recordId: services.cryptography.createId() }));

  expect(await screen.findByText('No record for this label')).toBeOnTheScreen();
});

test('a slow earlier query never replaces a newer result', async () => {
  let finishSlowQuery = () => {};
  const onSearch = jest.fn().mockReturnValueOnce(new Promise<void>((resolve) => (finishSlowQuery = resolve)));
  interceptSql(services, SEARCH_SQL, onSearch);
  await renderApp(services);
  await searchFor('water');
  await waitFor(() => expect(onSearch).toHaveBeenCalled());
  await fillField('Search records', 'rivera');
  fireEvent(await screen.findByDisplayValue('rivera'), 'submitEditing');

  finishSlowQuery();

  await screen.findByText('1 match');
  expect(listRowTitles()).toEqual(['Lease renewal']);
  expect(await findRow('Lease renewal')).toHaveTextContent(/Handler: J. Rivera/);
});
