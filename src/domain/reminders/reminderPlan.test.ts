import { createIncomingRecord } from '../../../tests/support/recordBuilders';
import { createTestServices } from '../../../tests/support/testServices';
import { voidRecord } from '../records/voidRecord';
import { getReminderPlan, setRemindersEnabled } from './reminderPlan';

async function createServicesWithReminders(now = '2026-03-18T09:41') {
  const services = await createTestServices({ now });
  await setRemindersEnabled(services, { isEnabled: true });
  return services;
}

test('plans nothing until the user opts in', async () => {
  const services = await createTestServices();
  services.notifications.isPermissionGranted = true;
  await createIncomingRecord(services, { deadline: '2026-03-19' });

  expect(await getReminderPlan(services)).toEqual({ state: 'off', reminders: [] });
});

test('is blocked when the permission is refused', async () => {
  const services = await createTestServices();
  services.notifications.isPromptAccepted = false;
  await createIncomingRecord(services, { deadline: '2026-03-19' });

  await setRemindersEnabled(services, { isEnabled: true });

  expect(await getReminderPlan(services)).toEqual({ state: 'blocked', reminders: [] });
});

test('counts a record as due on its deadline and as overdue afterwards', async () => {
  const services = await createServicesWithReminders();
  await createIncomingRecord(services, { deadline: '2026-03-25' });
  await createIncomingRecord(services, { deadline: '2026-03-25' });
  await createIncomingRecord(services, { deadline: '2026-03-26' });

  const { reminders } = await getReminderPlan(services);

  expect(reminders.slice(0, 3)).toEqual([
    { date: '2026-03-25', dueCount: 2, overdueCount: 0 },
    { date: '2026-03-26', dueCount: 1, overdueCount: 2 },
    { date: '2026-03-27', dueCount: 0, overdueCount: 3 },
  ]);
});

test.each([
  ['2026-03-18T07:59', '2026-03-18', '2026-04-16'],
  ['2026-03-18T08:00', '2026-03-19', '2026-04-17'],
])('at %s, covers the 30 mornings from %s to %s', async (now, firstDate, lastDate) => {
  const services = await createServicesWithReminders(now);
  await createIncomingRecord(services, { deadline: '2026-03-10' });

  const dates = (await getReminderPlan(services)).reminders.map(({ date }) => date);

  expect([dates.length, dates[0], dates.at(-1)]).toEqual([30, firstDate, lastDate]);
});

test('ignores a deadline after the last morning', async () => {
  const services = await createServicesWithReminders();
  await createIncomingRecord(services, { deadline: '2026-04-18' });

  expect((await getReminderPlan(services)).reminders).toEqual([]);
});

test.each(['completed', 'archived'] as const)('ignores a record that is %s', async (status) => {
  const services = await createServicesWithReminders();
  await createIncomingRecord(services, { deadline: '2026-03-20', status });

  expect((await getReminderPlan(services)).reminders).toEqual([]);
});

test('ignores a voided record', async () => {
  const services = await createServicesWithReminders();
  const record = await createIncomingRecord(services, { deadline: '2026-03-10' });
  await voidRecord(services, { recordId: record.id, reason: 'Entered twice' });

  expect((await getReminderPlan(services)).reminders).toEqual([]);
});
