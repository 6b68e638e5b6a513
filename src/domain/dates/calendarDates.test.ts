import { Settings } from 'luxon';

import { addDays, addMonths, countDaysBetween, getEnclosingRange, getLocalDate } from './calendarDates';

afterEach(() => {
  Settings.defaultZone = 'system';
});

test.each([
  ['UTC+7', '2026-01-01'],
  ['UTC-8', '2025-12-31'],
])('gives the date of an instant in the zone %s', (zone, expectedDate) => {
  Settings.defaultZone = zone;

  expect(getLocalDate('2025-12-31T20:00:00Z')).toBe(expectedDate);
});

test('counts whole days across a daylight saving change', () => {
  Settings.defaultZone = 'Europe/Madrid';

  expect(countDaysBetween({ from: '2026-03-28', to: '2026-03-30' })).toBe(2);
});

test('adds days across the end of a year', () => {
  expect(addDays('2026-12-25', 14)).toBe('2027-01-08');
});

test('keeps a date within a shorter month', () => {
  expect(addMonths('2026-03-31', -1)).toBe('2026-02-28');
});

test('ends February on the 29th in a leap year', () => {
  expect(getEnclosingRange('2028-02-10', 'month')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});
