import fc from 'fast-check';

import { computeSearchSignature, SIGNATURE_COLUMNS } from './searchSignature';

function hasEveryBit(text: string, word: string): boolean {
  const textSignature = computeSearchSignature(text);
  const wordSignature = computeSearchSignature(word);
  return SIGNATURE_COLUMNS.every(
    (name) => (textSignature[name] & wordSignature[name]) === wordSignature[name],
  );
}

test('a text has every bit of its substrings', () => {
  const textArbitrary = fc.string({ unit: 'grapheme' });
  const property = fc.property(textArbitrary, textArbitrary, textArbitrary, (prefix, word, suffix) =>
    hasEveryBit(prefix + word + suffix, word),
  );

  fc.assert(property, { seed: 1 });
});

test('a text lacks a bit of an absent word', () => {
  expect(hasEveryBit('notice of water main works', 'elephant')).toBe(false);
});

test('the signature of a text never changes, because records store it', () => {
  expect(computeSearchSignature('water 预算')).toEqual({
    signature0: 0,
    signature1: 134217728,
    signature2: 536871172,
    signature3: 134218048,
  });
});
