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

/** Part of a word at a cut. A longer run is a script without spaces, which may be cut anywhere. */
const TRAILING_FRAGMENT = /\s\S{1,12}$/u;
const LEADING_FRAGMENT = /^\S{1,12}\s/u;

function takeHead(characters: string[], length: number): string {
  const head = characters.slice(0, length).join('');
  const splitsWord = /\S/.test(characters[length] ?? '');
  return (splitsWord ? head.replace(TRAILING_FRAGMENT, '') : head).trimEnd();
}

function takeTail(characters: string[], length: number): string {
  const startIndex = characters.length - length;
  const tail = characters.slice(startIndex).join('');
  const splitsWord = /\S/.test(characters[startIndex - 1] ?? '');
  return (splitsWord ? tail.replace(LEADING_FRAGMENT, '') : tail).trimStart();
}

/** Replaces the text that is more than `contextLength` characters from a match with an ellipsis. */
export function shortenContext(segments: TextSegment[], contextLength: number): TextSegment[] {
  return segments.map((segment, index) => {
    const characters = segment.text.match(CHARACTER) ?? [];
    const headLength = index === 0 ? 0 : contextLength;
    const tailLength = index === segments.length - 1 ? 0 : contextLength;
    if (segment.isMatch || characters.length <= headLength + tailLength) return segment;
    return {
      text: `${takeHead(characters, headLength)}…${takeTail(characters, tailLength)}`,
      isMatch: false,
    };
  });
}
