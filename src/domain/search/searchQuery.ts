import { countCodePoints } from '../../i18n/countCodePoints';
import { normalizeSearchText } from './normalizeSearchText';

/** In UTF-16 units. It fits the longest title, and bounds the number of conditions in the SQL. */
export const MAX_QUERY_LENGTH = 400;

const MIN_QUERY_CODE_POINTS = 2;

/** The distinct normalized words of `query`. Empty when `query` is too short to search for. */
export function parseSearchWords(query: string): string[] {
  if (countCodePoints(query.normalize('NFC').trim()) < MIN_QUERY_CODE_POINTS) return [];
  const words = normalizeSearchText(query).split(/\s+/);
  return [...new Set(words)].filter((word) => word !== '');
}
