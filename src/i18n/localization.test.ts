import { createLocalization } from './localization';

const { t } = createLocalization({ languageTags: ['en-GB'], regionCode: 'GB' });

test.each([
  [1, '1 record'],
  [0, '0 records'],
  [12_000, '12,000 records'],
])('selects and formats the plural form for %d', (count, expectedText) => {
  expect(t('common.recordCount', { count })).toBe(expectedText);
});

test.each(['<b>R&D</b>', '{{name}}', '$t(common.save)', '$& $1'])(
  'inserts the value %s as literal text',
  (name) => {
    expect(t('common.clearNamed', { name })).toBe(`Clear ${name}`);
  },
);

test('does not expand a placeholder inside an earlier value', () => {
  expect(t('settings.feedback.textWithRating', { text: '{{rating}}', rating: 4, maxRating: 5 })).toBe(
    '{{rating}}\n\nRating: 4 of 5',
  );
});

test.each([
  ['es-ES', 1, '1 asiento'],
  ['es-ES', 12_000, '12.000 asientos'],
  ['es-MX', 12_000, '12,000 asientos'],
  ['es-ES', 1_000_000, '1.000.000 asientos'],
  ['zh-Hans-CN', 1, '1 条记录'],
])('uses the plural forms and digit grouping of %s for %d', (languageTag, count, expectedText) => {
  const localization = createLocalization({ languageTags: [languageTag], regionCode: null });

  expect(localization.t('common.recordCount', { count })).toBe(expectedText);
});

test('names months in the language of the text when the first device language has no catalog', () => {
  const localization = createLocalization({ languageTags: ['ca-ES', 'es-ES'], regionCode: 'ES' });

  expect(localization.formatMonthAndYear('2026-03-18')).toBe('marzo de 2026');
});
