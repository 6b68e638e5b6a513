import { createTestAppServices } from '../../../tests/support/testServices';
import { scheduleReminders } from './scheduleReminders';

test.each([
  [1, 0, '1 document is due today', 'Tap to see the list'],
  [0, 2, '2 documents are overdue', 'Tap to see the list'],
  [3, 1, '3 documents are due today', '1 document is overdue'],
])('words a morning with %i due and %i overdue', async (dueCount, overdueCount, title, body) => {
  const services = createTestAppServices();

  await scheduleReminders(services, [{ date: '2026-03-19', dueCount, overdueCount }]);

  expect(services.notifications.scheduled).toEqual([
    { date: '2026-03-19', hour: 8, title, body, url: 'docregister://due' },
  ]);
});
