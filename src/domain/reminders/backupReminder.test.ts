import type { BackupStatus } from '../backup/backupStatus';
import { isReminderVisible } from './backupReminder';

const status: BackupStatus = {
  lastBackupAt: '2025-01-01T09:00:00.000Z',
  changeCount: 3,
  firstChangeAt: '2026-03-01T09:00:00.000Z',
  reminderDismissedAt: null,
};

test.each([
  ['2026-03-14', false],
  ['2026-03-15', true],
])('appears 14 days after the first unsaved change: on %s it is %s', (today, expected) => {
  expect(isReminderVisible(status, today)).toBe(expected);
});

test('never appears without changes, however old the backup', () => {
  expect(isReminderVisible({ ...status, changeCount: 0, firstChangeAt: null }, '2030-01-01')).toBe(false);
});

test.each([
  ['2026-03-29', false],
  ['2026-03-30', true],
])('returns 14 days after a dismissal: on %s it is %s', (today, expected) => {
  expect(isReminderVisible({ ...status, reminderDismissedAt: '2026-03-16T09:00:00.000Z' }, today)).toBe(
    expected,
  );
});
