/** The four 32-bit parts of a record's signature. */
export const SIGNATURE_COLUMNS = ['signature0', 'signature1', 'signature2', 'signature3'] as const;

export type SearchSignature = Record<(typeof SIGNATURE_COLUMNS)[number], number>;

/** Knuth's multiplier for hashing a 32-bit integer. */
const HASH_MULTIPLIER = 2_654_435_761;

/**
 * A 128-bit Bloom filter of the pairs of adjacent UTF-16 units in `text`. A text has every bit of each of its
 * substrings, so a search rules out most records without reading their text.
 * Records store the result, so a change here needs a migration that rebuilds their signatures.
 */
export function computeSearchSignature(text: string): SearchSignature {
  const parts: [number, number, number, number] = [0, 0, 0, 0];
  for (let index = 1; index < text.length; index += 1) {
    const pair = (text.charCodeAt(index - 1) << 16) | text.charCodeAt(index);
    const bitIndex = Math.imul(pair, HASH_MULTIPLIER) >>> 25;
    parts[(bitIndex >> 5) as 0 | 1 | 2 | 3] |= 1 << (bitIndex % 32);
  }
  const [signature0, signature1, signature2, signature3] = parts;
  return { signature0, signature1, signature2, signature3 };
}
