import { insertJsonRows, selectJsonValues } from '../../database/jsonRows';
import type { SuggestionField, SuggestionTable } from '../../database/schema/records';
import type { RegisterDatabase, RegisterTransaction } from '../../database/schema/registerSchema';
import { reportProgress, type JobControl } from '../jobs/jobControl';
import { normalizeSearchText } from '../search/normalizeSearchText';
import { SUGGESTION_FIELDS } from '../suggestions/suggestionCounts';
import type { Problem } from './problem';

async function deriveSuggestions(
  database: RegisterDatabase,
  field: SuggestionField,
): Promise<SuggestionTable[]> {
  const counts = await database
    .selectFrom('records')
    .select(({ fn, ref }) => [
      ref(field).as('value'),
      fn.countAll<number>().as('recordCount'),
      fn.max('updatedAt').as('lastUsedAt'),
    ])
    .where(field, '!=', '')
    .groupBy(field)
    .execute();
  return counts.map((count) => ({ ...count, field, searchKey: normalizeSearchText(count.value) }));
}

/** Leaves out `lastUsedAt`, which the records give only approximately. */
function getComparisonKey({ value, searchKey, recordCount }: SuggestionTable): string {
  return JSON.stringify([value, searchKey, recordCount]);
}

function subtractRows(rows: SuggestionTable[], otherRows: SuggestionTable[]): SuggestionTable[] {
  const otherKeys = new Set(otherRows.map(getComparisonKey));
  return rows.filter((row) => !otherKeys.has(getComparisonKey(row)));
}

/** Reports one problem for each value whose row was missing, surplus or wrong. */
async function checkField(transaction: RegisterTransaction, field: SuggestionField): Promise<Problem[]> {
  const expectedRows = await deriveSuggestions(transaction, field);
  const storedRows = await transaction
    .selectFrom('suggestions')
    .selectAll()
    .where('field', '=', field)
    .execute();
  const differingRows = [
    ...subtractRows(expectedRows, storedRows),
    ...subtractRows(storedRows, expectedRows),
  ];
  const staleValues = new Set(differingRows.map(({ value }) => value));
  if (staleValues.size === 0) return [];

  await transaction
    .deleteFrom('suggestions')
    .where('field', '=', field)
    .where('value', 'in', selectJsonValues([...staleValues]))
    .execute();
  const repairedRows = expectedRows.filter(({ value }) => staleValues.has(value));
  await insertJsonRows(transaction, 'suggestions', repairedRows);
  return Array.from(staleValues, () => ({ kind: 'staleSuggestion' }));
}

/** Rebuilds the rows of `suggestions` that disagree with the records. */
export async function checkSuggestions(database: RegisterDatabase, control: JobControl): Promise<Problem[]> {
  const problemsByField: Problem[][] = [];
  for (const [completedCount, field] of SUGGESTION_FIELDS.entries()) {
    await reportProgress(control, { completedCount, totalCount: SUGGESTION_FIELDS.length });
    problemsByField.push(
      await database.transaction().execute((transaction) => checkField(transaction, field)),
    );
  }
  return problemsByField.flat();
}
