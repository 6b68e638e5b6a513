import { normalizeSearchText } from '../search/normalizeSearchText';

const FILLER_WORDS = new Set(['of', 'the', 'on', 'de', 'del', 'la', 'el', 'en']);

const CANONICAL_WORDS = new Map([
  ...['no', 'nr', 'nro', 'num', 'n', 'numero', '#'].map((word) => [word, 'number'] as const),
  ...['reference', 'referencia'].map((word) => [word, 'ref'] as const),
  ...['doc', 'documento'].map((word) => [word, 'document'] as const),
  ['f', 'fecha'],
  ['organisation', 'organization'],
  ['senders', 'sender'],
]);

/** The words of `text` in canonical form. Chinese text is one word, without the spaces that align it. */
export function listWords(text: string): string[] {
  const words =
    normalizeSearchText(text.replace(/([a-z])([A-Z][a-zA-Z])/g, '$1 $2'))
      .replace(/'s\b|'(?=d\b)/g, '')
      .replace(/\bn\.o\b/g, 'no')
      .replace(/([\u4e00-\u9fff])\s+(?=[\u4e00-\u9fff])/g, '$1')
      .match(/[\u4e00-\u9fff]+|[a-z\d]+|#|[^\s\p{P}\p{S}]+/gu) ?? [];
  const significantWords = words.length > 1 ? words.filter((word) => !FILLER_WORDS.has(word)) : words;
  return significantWords.map((word) => CANONICAL_WORDS.get(word) ?? word);
}

/** Equal for texts that differ only in case, accents, punctuation, word order or abbreviations. */
export function getWordingKey(text: string): string {
  // A symbol such as a check mark has no words.
  return listWords(text).sort().join(' ') || text.trim();
}

/** Maps the key of each wording to its meaning. Of two equal keys, the later one wins. */
export function indexWordings<Meaning extends string>(
  wordingTables: Partial<Record<Meaning, string>>[],
): Map<string, Meaning> {
  const entries = wordingTables.flatMap((table) => Object.entries(table) as [Meaning, string][]);
  return new Map(
    entries.flatMap(([meaning, wordings]) =>
      wordings.split(',').map((wording) => [getWordingKey(wording), meaning] as const),
    ),
  );
}
