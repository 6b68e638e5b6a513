import { selectLocale } from './selectLocale';

test.each([
  ['en-US', 'en'],
  ['es', 'es'],
  ['es-419', 'es'],
  ['zh-CN', 'zh'],
  ['zh-Hans-HK', 'zh'],
])('the first device language %s selects %s', (languageTag, expectedLanguage) => {
  expect(selectLocale({ languageTags: [languageTag, 'en-GB'], regionCode: 'GB' })).toEqual({
    language: expectedLanguage,
    localeTag: languageTag,
  });
});

test('skips a device language that has no catalog', () => {
  expect(selectLocale({ languageTags: ['eu-ES', 'es-ES', 'en-GB'], regionCode: 'ES' })).toEqual({
    language: 'es',
    localeTag: 'es-ES',
  });
});

test.each([
  ['DE', 'en-DE'],
  [null, 'en'],
])('falls back to English in the formats of the region %s', (regionCode, expectedLocaleTag) => {
  expect(selectLocale({ languageTags: ['de', 'fr'], regionCode })).toEqual({
    language: 'en',
    localeTag: expectedLocaleTag,
  });
});

test.each(['zh-Hant-TW', 'zh-TW', 'zh-HK'])('prefers a later supported language to %s', (languageTag) => {
  expect(selectLocale({ languageTags: [languageTag, 'en-GB'], regionCode: 'TW' }).language).toBe('en');
});

test('serves Traditional Chinese with the Simplified catalog when no other language has one', () => {
  expect(selectLocale({ languageTags: ['zh-Hant-TW', 'ja-JP'], regionCode: 'TW' }).language).toBe('zh');
});
