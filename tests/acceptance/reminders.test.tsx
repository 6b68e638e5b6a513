import { screen, waitFor } from '@testing-library/react-native';

import { setRemindersEnabled } from '../../src/domain/reminders/reminderPlan';
import { renderApp } from '../support/app/renderApp';
import { toggleSwitch } from '../support/app/settingsActions';
import { changeAppState, findDialog, openTab, pressButton } from '../support/app/userActions';
import { createIncomingRecord } from '../support/recordBuilders';
import { createTestServices, type TestServices } from '../support/testServices';

async function createServicesWithDeadline() {
  const services = await createTestServices();
  await createIncomingRecord(services, {
    title: 'Audit request',
    deadline: '2026-03-20',
    status: 'in_progress',
  });
  return services;
}

async function renderWithRemindersOn() {
  const services = await createServicesWithDeadline();
  await setRemindersEnabled(services, { isEnabled: true });
  await renderApp(services);
  await waitForFirstReminder(services, '2026-03-20');
  return services;
}

function waitForFirstReminder({ notifications }: TestServices, date: string | undefined) {
  return waitFor(() => expect(notifications.scheduled[0]?.date).toBe(date));
}

async function toggleReminders() {
  await openTab('Settings');
  await pressButton(/^Deadline reminders/);
  await toggleSwitch('Deadline reminders');
}

test('turning reminders on schedules them and shows the next one', async () => {
  const services = await renderApp(await createServicesWithDeadline());

  await toggleReminders();

  expect(await screen.findByText('Next reminder: 20 Mar')).toBeOnTheScreen();
  await waitForFirstReminder(services, '2026-03-20');
});

test('the app asks for no permission before the user opts in', async () => {
  const services = await createServicesWithDeadline();
  const requestPermission = jest.spyOn(services.notifications, 'requestPermission');
  const replaceSchedule = jest.spyOn(services.notifications, 'replaceSchedule');

  await renderApp(services);

  await waitFor(() => expect(replaceSchedule).toHaveBeenCalled());
  expect(requestPermission).not.toHaveBeenCalled();
});

test('turning reminders off cancels them', async () => {
  const services = await renderWithRemindersOn();

  await toggleReminders();

  await waitForFirstReminder(services, undefined);
});

test('completing the record cancels its reminders', async () => {
  const services = await renderWithRemindersOn();

  await pressButton(/Audit request/);
  await pressButton('Mark completed');

  await waitForFirstReminder(services, undefined);
});

test('returning to the app on a later day schedules from that day', async () => {
  const services = await renderWithRemindersOn();

  services.clock.setNow('2026-05-01T12:00');
  changeAppState('active');

  await waitForFirstReminder(services, '2026-05-02');
});

test('a tapped reminder opens the due records', async () => {
  const services = await renderWithRemindersOn();
  services.clock.setNow('2026-03-20T08:00');

  services.links.openUrl(services.notifications.scheduled[0]?.url ?? '');

  expect(await screen.findByText('1 record')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Audit request/ })).toBeOnTheScreen();
});

test('a denied permission is explained, with a button to the system settings', async () => {
  const services = await createServicesWithDeadline();
  services.notifications.isPromptAccepted = false;
  await renderApp(services);

  await toggleReminders();
  await pressButton('Open Settings');

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(services.system.appSettingsOpenCount).toBe(1);
});

test('granting the permission in the system settings starts the reminders', async () => {
  const services = await createServicesWithDeadline();
  services.notifications.isPromptAccepted = false;
  await renderApp(services);
  await toggleReminders();
  await screen.findByText('Notifications are off');

  services.notifications.isPermissionGranted = true;
  changeAppState('active');

  await waitForFirstReminder(services, '2026-03-20');
});

test('a failed scheduling can be retried', async () => {
  const services = await createServicesWithDeadline();
  const replaceSchedule = jest
    .spyOn(services.notifications, 'replaceSchedule')
    .mockRejectedValue(new Error('Failed'));
  await renderApp(services);
  await toggleReminders();
  await screen.findByText(/could not be planned/);
  replaceSchedule.mockRestore();

  await pressButton('Retry');

  await waitForFirstReminder(services, '2026-03-20');
  expect(await screen.findByText('Next reminder: 20 Mar')).toBeOnTheScreen();
});

test('a choice that cannot be saved is reported', async () => {
  const services = await renderApp();
  services.disk.isFull = true;

  await toggleReminders();

  expect(await findDialog()).toHaveTextContent(/out of storage/);
});
