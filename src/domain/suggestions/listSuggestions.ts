import type { SuggestionField } from '../../database/schema/records';
import type { RegisterDatabase } from '../../database/schema/registerSchema';
import { normalizeSearchText } from '../search/normalizeSearchText';

export type { SuggestionField };

export interface SuggestionQuery {
  field: SuggestionField;
  /** What the user has typed. When it is empty, the values last used are suggested. */
  text: string;
}

const SUGGESTION_LIMIT = 5;

/** Bounds the work for a keystroke, whatever the size of the register. */
const RECENT_VALUE_LIMIT = 200;

/** Sorts after every character, so it ends the index range of a prefix. */
const LAST_CODE_POINT = '\u{10FFFF}';

function listRecentValuesContaining(database: RegisterDatabase, field: SuggestionField, searchKey: string) {
  const recentValues = database
    .selectFrom('suggestions')
    .selectAll()
    .where('field', '=', field)
    .orderBy('lastUsedAt', 'desc')
    .limit(RECENT_VALUE_LIMIT);
  return database
    .selectFrom(recentValues.as('recentValues'))
    .select(['value', 'searchKey'])
    .where((builder) => builder(builder.fn('instr', ['searchKey', builder.val(searchKey)]), '>', 0))
    .orderBy('lastUsedAt', 'desc')
    .limit(SUGGESTION_LIMIT)
    .execute();
}

function listValuesStartingWith(database: RegisterDatabase, field: SuggestionField, searchKey: string) {
  return database
    .selectFrom('suggestions')
    .select('value')
    .where('field', '=', field)
    .where('searchKey', '>=', searchKey)
    .where('searchKey', '<', searchKey + LAST_CODE_POINT)
    .orderBy('searchKey')
    .limit(SUGGESTION_LIMIT)
    .execute();
}

/** Values that start with the text, the recently used first; then recent values that contain it. */
export async function listSuggestions(
  database: RegisterDatabase,
  { field, text }: SuggestionQuery,
): Promise<string[]> {
  const searchKey = normalizeSearchText(text.trim());
  const recentMatches = await listRecentValuesContaining(database, field, searchKey);
  const prefixMatches = await listValuesStartingWith(database, field, searchKey);
  const rankedValues = [
    ...recentMatches.filter((match) => match.searchKey.startsWith(searchKey)),
    ...prefixMatches,
    ...recentMatches,
  ].map(({ value }) => value);
  return [...new Set(rankedValues)].filter((value) => value !== text.trim()).slice(0, SUGGESTION_LIMIT);
}
