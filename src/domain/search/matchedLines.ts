import type { RecordListItem } from '../lists/recordPages';
import type { RecordSearch } from '../records/recordFilter';
import { normalizeSearchText } from './normalizeSearchText';

const MAIN_FIELDS = ['formerNumbers', 'externalDocNo', 'handler', 'signer'] as const;
const EXTENDED_FIELDS = [...MAIN_FIELDS, 'archiveLocation', 'notes'] as const;

export interface MatchedLine {
  field: (typeof EXTENDED_FIELDS)[number];
  text: string;
}

function listMissingWords(text: string, words: readonly string[]): string[] {
  const normalizedText = normalizeSearchText(text);
  return words.filter((word) => !normalizedText.includes(word));
}

/** The lines that explain a result: one for each word that its number, title and organization do not contain. */
export function listMatchedLines(record: RecordListItem, search: RecordSearch): MatchedLine[] {
  const visibleText = [record.registerNo, record.title, record.organization].join('\n');
  let unexplainedWords = listMissingWords(visibleText, search.words);
  const matchedLines: MatchedLine[] = [];
  for (const field of search.isExtended ? EXTENDED_FIELDS : MAIN_FIELDS) {
    for (const text of record[field].split(/[\r\n]+/)) {
      if (unexplainedWords.length === 0) return matchedLines;
      const missingWords = listMissingWords(text, unexplainedWords);
      if (missingWords.length < unexplainedWords.length) matchedLines.push({ field, text });
      unexplainedWords = missingWords;
    }
  }
  return matchedLines;
}
