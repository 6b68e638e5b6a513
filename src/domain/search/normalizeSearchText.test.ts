import fc from 'fast-check';

import { normalizeSearchText } from './normalizeSearchText';

test.each([
  ['case', 'ДОГОВОР École', 'договор ecole'],
  ['stacked accents', 'Quyết Định', 'quyet dinh'],
  ['letters without a decomposition', 'Łódź Ørsted Straße Æbelø', 'lodz orsted strasse aebelo'],
  ['the Turkish dotted and dotless i', 'İZMİR Işık', 'izmir isik'],
  ['the Greek final sigma', 'ΟΔΟΣ οδός', 'οδοσ οδοσ'],
  ['full-width forms', 'ＡＢＣ－１２３', 'abc-123'],
  ['Arabic vowel points', 'مُحَمَّد', 'محمد'],
  ['typographic quotes and dashes', 'O’Brien – “A”', `o'brien - "a"`],
  ['invisible characters', 'bud\u00adget\u200b\0', 'budget'],
])('removes differences of %s', (_difference, text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test('keeps the vowel signs that distinguish Devanagari syllables', () => {
  expect(normalizeSearchText('कि')).not.toBe(normalizeSearchText('का'));
});

test('gives a text the summed length of its normalized characters', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
    expect(normalizeSearchText(text)).toHaveLength(Array.from(text, normalizeSearchText).join('').length);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
