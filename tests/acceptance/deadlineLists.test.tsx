import { screen, waitFor } from '@testing-library/react-native';

import { buildAppLink } from '../../src/domain/links/appLinks';
import { listRowTitles } from '../support/app/listActions';
import { renderApp } from '../support/app/renderApp';
import { pressButton, pressControl } from '../support/app/userActions';
import { createIncomingRecord, createOutgoingRecord } from '../support/recordBuilders';
import { createTestServices, type TestServices } from '../support/testServices';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  await createIncomingRecord(services, { title: 'Late', handler: 'J. Rivera', deadline: '2026-03-10' });
  await createIncomingRecord(services, { title: 'Today', handler: 'A. Chen', deadline: '2026-03-18' });
  await createIncomingRecord(services, { title: 'Next month', deadline: '2026-04-20' });
  await createIncomingRecord(services, {
    title: 'Done',
    handler: 'J. Rivera',
    deadline: '2026-03-10',
    status: 'completed',
  });
  await createOutgoingRecord(services, { title: 'Sent', documentDate: '2026-02-10' });
});

test('the Overdue pill counts and lists the overdue records', async () => {
  await renderApp(services);

  await pressButton('Overdue 1');

  await waitFor(() => expect(listRowTitles()).toEqual(['Late']));
});

test.each([
  ['J. Rivera', ['Done', 'Late']],
  ['No handler', ['Next month']],
])('the handler filter "%s" lists its records', async (handler, expectedTitles) => {
  await renderApp(services);

  await pressButton('Handler');
  await pressControl('radio', handler);

  await waitFor(() => expect(listRowTitles()).toEqual(expectedTitles));
});

test('filters that only incoming records have do not hide outgoing ones', async () => {
  await renderApp(services);
  await pressButton('Overdue 1');

  await pressControl('radio', 'Outgoing');

  await waitFor(() => expect(listRowTitles()).toEqual(['Sent']));
});

test.each([
  ['Overdue: 1', ['Late']],
  ['Due in 7 days: 1', ['Today']],
  ['Open: 3', ['Next month', 'Today', 'Late']],
  ['J. Rivera, 1 open, 1 overdue', ['Late']],
  ['February 2026: 0 incoming, 1 outgoing', ['Sent']],
])('the overview figure "%s" opens its list', async (figure, expectedTitles) => {
  await renderApp(services);
  await pressButton('Overview');

  await pressButton(figure);

  await waitFor(() => expect(listRowTitles()).toEqual(expectedTitles));
});

test('a reminder opens the records that are due today or overdue, with their deadlines', async () => {
  services.links.initialUrl = buildAppLink({ screen: 'due' });

  await renderApp(services);

  await waitFor(() => expect(listRowTitles()).toEqual(['Today', 'Late']));
  expect(screen.getByText('Due 10 Mar 2026')).toBeOnTheScreen();
});
