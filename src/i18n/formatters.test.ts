import { createFormatters } from './formatters';

test.each([
  ['en-GB', '18 Mar 2026'],
  ['en-US', 'Mar 18, 2026'],
  ['zh-Hans-CN', '2026年3月18日'],
])('formats a date for the locale %s', (localeTag, expectedText) => {
  expect(createFormatters(localeTag).formatDate('2026-03-18')).toBe(expectedText);
});

test.each([
  [0, '0\u00a0KB'],
  [1, '1\u00a0KB'],
  [240_000, '240\u00a0KB'],
  [1_230_000, '1.2\u00a0MB'],
  [2_500_000_000, '2.5\u00a0GB'],
])('formats %d bytes as %s', (byteCount, expectedText) => {
  expect(createFormatters('en-GB').formatByteCount(byteCount)).toBe(expectedText);
});

test('starts a month heading with a capital letter', () => {
  expect(createFormatters('es-ES').formatMonthHeading('2026-03-18')).toBe('Marzo de 2026');
});
