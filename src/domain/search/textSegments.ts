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

/** Replaces the text that is more than `contextLength` characters from a match with an ellipsis. */
export function shortenContext(segments: TextSegment[], contextLength: number): TextSegment[] {
  return segments.map((segment, index) => {
    const characters = segment.text.match(CHARACTER) ?? [];
    const headLength = index === 0 ? 0 : contextLength;
    const tailLength = index === segments.length - 1 ? 0 : contextLength;
    if (segment.isMatch || characters.length <= headLength + tailLength) return segment;
    const head = characters.slice(0, headLength).join('');
    const tail = characters.slice(characters.length - tailLength).join('');
    return { text: `${head.trimEnd()}…${tail.trimStart()}`, isMatch: false };
  });
}
