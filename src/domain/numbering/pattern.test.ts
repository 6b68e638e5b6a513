import { insertToken, replaceSeparator } from './pattern';

describe('replaceSeparator', () => {
  test('rewrites the separator between tokens and keeps it in literal text', () => {
    expect(replaceSeparator('{SERIAL}-{YEAR}-QD-UBND', { from: '-', to: '/' })).toBe(
      '{SERIAL}/{YEAR}-QD-UBND',
    );
  });

  test('separates adjacent tokens when there was no separator', () => {
    expect(replaceSeparator('{YEAR}{CAT}{SERIAL}', { from: '', to: '.' })).toBe('{YEAR}.{CAT}.{SERIAL}');
  });
});

describe('insertToken', () => {
  test.each([
    ['at the end', '{SERIAL}', 8, '{SERIAL}/{YY}'],
    ['at the start', '{SERIAL}', 0, '{YY}/{SERIAL}'],
    ['after literal text', 'No. ', 4, 'No. {YY}'],
    ['between two tokens', '{CAT}/{SERIAL}', 6, '{CAT}/{YY}/{SERIAL}'],
    ['inside a token', '{CAT}/{SERIAL}', 2, '{CAT}/{YY}/{SERIAL}'],
  ])(
    'adds a separator only next to another token, with the caret %s',
    (_position, pattern, index, expected) => {
      expect(insertToken(pattern, { token: 'YY', separator: '/', index }).pattern).toBe(expected);
    },
  );
});
