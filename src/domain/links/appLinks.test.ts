import { buildAppLink, parseAppLink } from './appLinks';

const RECORD_ID = '3f2b8c1e-9d4a-4b6f-8a21-5c7e0d9f1a34';

test('a record link holds the record id and nothing else', () => {
  expect(buildAppLink({ screen: 'record', recordId: RECORD_ID })).toBe(`docregister://record/${RECORD_ID}`);
});

test.each([{ screen: 'record', recordId: RECORD_ID }, { screen: 'due' }] as const)(
  'parses the $screen link that it builds',
  (link) => {
    expect(parseAppLink(buildAppLink(link))).toEqual(link);
  },
);

test('ignores the case and the surrounding whitespace of a pasted link', () => {
  const link = parseAppLink(` DOCREGISTER://RECORD/${RECORD_ID.toUpperCase()}\n`);

  expect(link).toEqual({ screen: 'record', recordId: RECORD_ID });
});

test.each([
  'water board',
  `https://record/${RECORD_ID}`,
  'docregister://',
  'docregister://record/',
  `docregister://record/${RECORD_ID}/delete`,
  `docregister://record/${RECORD_ID}?status=archived`,
  'docregister://restore',
])('does not take %j for a link', (text) => {
  expect(parseAppLink(text)).toBeNull();
});
