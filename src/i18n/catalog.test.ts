import { CATALOGS } from './localization';

function listMessages(messages: object, keyPrefix = ''): [key: string, text: string][] {
  return Object.entries(messages).flatMap(([name, value]: [string, string | object]) =>
    typeof value === 'string' ? [[keyPrefix + name, value]] : listMessages(value, `${keyPrefix}${name}.`),
  );
}

/** Each with its format, as in `{{count, number}}`. */
function listPlaceholders(text = ''): string[] {
  return [...new Set(text.match(/\{\{.*?\}\}/g))].sort();
}

const englishTextByKey = new Map(listMessages(CATALOGS.en));

const translations = Object.entries(CATALOGS).filter(([language]) => language !== 'en');

test.each(translations)('each %s message has the placeholders of its English message', (_, catalog) => {
  const messages = listMessages(catalog);

  expect(messages.map(([key, text]) => [key, listPlaceholders(text)])).toEqual(
    messages.map(([key]) => [key, listPlaceholders(englishTextByKey.get(key))]),
  );
});

test.each(translations)('no %s sentence is left in English', (_, catalog) => {
  const untranslatedMessages = listMessages(catalog).filter(
    ([key, text]) => text === englishTextByKey.get(key) && /[a-z]+ [a-z]+/.test(text),
  );

  expect(untranslatedMessages).toEqual([]);
});
