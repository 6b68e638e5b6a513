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

test('uses English when it has none of the device languages', () => {
  expect(createLocalization({ languageTags: ['de-DE', 'fr-FR'], regionCode: 'DE' }).language).toBe('en');
});
