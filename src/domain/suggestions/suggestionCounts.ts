import { sql } from 'kysely';

import { selectJsonRows } from '../../database/jsonRows';
import type { SuggestionField, SuggestionTable } from '../../database/schema/records';
import type { RegisterTransaction } from '../../database/schema/registerSchema';
import { normalizeSearchText } from '../search/normalizeSearchText';

/*
 * The `suggestions` table counts the records that hold each value. A value whose count reaches zero
 * is removed, so that a corrected typo or a deleted record's content is no longer suggested.
 */

export const SUGGESTION_FIELDS = ['organization', 'handler', 'signer', 'archiveLocation'] as const;

type SuggestedValues = Partial<Record<SuggestionField, string>>;

function countValues(records: readonly SuggestedValues[]): Omit<SuggestionTable, 'lastUsedAt'>[] {
  return SUGGESTION_FIELDS.flatMap((field) => {
    const countByValue = new Map<string, number>();
    for (const record of records) {
      const value = record[field];
      if (value) countByValue.set(value, (countByValue.get(value) ?? 0) + 1);
    }
    return Array.from(countByValue, ([value, recordCount]) => ({
      field,
      value,
      searchKey: normalizeSearchText(value),
      recordCount,
    }));
  });
}

export async function addSuggestions(
  transaction: RegisterTransaction,
  records: readonly SuggestedValues[],
  usedAt: string,
) {
  const rows = countValues(records).map((count) => ({ ...count, lastUsedAt: usedAt }));
  // SQLite needs `where true` to tell the upsert's `on` from a join's.
  await sql`insert into suggestions (field, searchKey, value, recordCount, lastUsedAt)
    ${selectJsonRows(rows, ['field', 'searchKey', 'value', 'recordCount', 'lastUsedAt'])} where true
    on conflict do update
    set recordCount = recordCount + excluded.recordCount, lastUsedAt = excluded.lastUsedAt`.execute(
    transaction,
  );
}

export async function removeSuggestions(
  transaction: RegisterTransaction,
  records: readonly SuggestedValues[],
) {
  const rows = countValues(records);
  await sql`with removed (field, searchKey, value, recordCount)
    as (${selectJsonRows(rows, ['field', 'searchKey', 'value', 'recordCount'])})
    update suggestions set recordCount = suggestions.recordCount - removed.recordCount from removed
    where (suggestions.field, suggestions.searchKey, suggestions.value)
      = (removed.field, removed.searchKey, removed.value)`.execute(transaction);
  await sql`delete from suggestions where recordCount <= 0
    and (field, searchKey, value) in (${selectJsonRows(rows, ['field', 'searchKey', 'value'])})`.execute(
    transaction,
  );
}
