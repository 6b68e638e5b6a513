import { normalizeSearchText } from './normalizeSearchText';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** A character with its combining marks, which a highlight must not separate. */
const CHARACTER = /\P{M}\p{M}*|\p{M}+/gu;

/** Flags each UTF-16 unit of `normalizedText` that lies in an occurrence of a word. */
function flagMatchedUnits(normalizedText: string, words: readonly string[]): boolean[] {
  const isMatched = new Array<boolean>(normalizedText.length).fill(false);
  for (const word of words) {
    let index = normalizedText.indexOf(word);
    while (index !== -1) {
      isMatched.fill(true, index, index + word.length);
      index = normalizedText.indexOf(word, index + 1);
    }
  }
  return isMatched;
}

/**
 * Splits `text` into runs that do and do not match one of the normalized, non-empty `words`.
 * Normalization changes lengths (ß becomes ss), so offsets are mapped back one character at a time.
 */
export function splitByMatches(text: string, words: readonly string[]): TextSegment[] {
  const isMatched = flagMatchedUnits(normalizeSearchText(text), words);
  if (!isMatched.includes(true)) return [{ text, isMatch: false }];

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const character of text.match(CHARACTER) ?? []) {
    const endOffset = offset + normalizeSearchText(character).length;
    const isMatch = isMatched.slice(offset, endOffset).includes(true);
    const lastSegment = segments.at(-1);
    const isIgnoredCharacter = endOffset === offset;
    if (lastSegment && (lastSegment.isMatch === isMatch || isIgnoredCharacter)) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
    offset = endOffset;
  }
  return segments;
}

/** Drops the start of a long text, so that its first match is within `leadLength` characters of the start. */
export function trimToFirstMatch(segments: TextSegment[], leadLength: number): TextSegment[] {
  const [lead, ...otherSegments] = segments;
  if (!lead || lead.isMatch || otherSegments.length === 0) return segments;
  const characters = lead.text.match(CHARACTER) ?? [];
  if (characters.length <= leadLength) return segments;
  return [
    { text: `…${characters.slice(-leadLength).join('').trimStart()}`, isMatch: false },
    ...otherSegments,
  ];
}
