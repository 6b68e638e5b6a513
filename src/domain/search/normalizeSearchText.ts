/**
 * Accents, Hebrew and Arabic vowel points, variation selectors, invisible formatting characters, and NUL,
 * where SQLite ends a text.
 * Other combining marks stay: in Devanagari, Thai and kana they distinguish one letter from another.
 */
const IGNORED_CHARACTERS =
  /[\0\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\u0670\ufe00-\ufe0f\p{Cf}]/gu;

/** Lowercase letters without a Unicode decomposition, and the punctuation that keyboards substitute. */
const REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ŋ: 'n',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ŧ: 't',
  þ: 'th',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
};

const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/**
 * Removes differences of case, accents and character width, since SQLite folds ASCII only.
 * The length of each character's result is independent of its neighbours; highlighting relies on that.
 * Records store the result, so a change here needs a migration that rebuilds their search text.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character);
}
