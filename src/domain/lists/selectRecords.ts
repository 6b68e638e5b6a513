import { sql, type SqlBool } from 'kysely';

import type { RegisterDatabase } from '../../database/schema/registerSchema';
import { OPEN_STATUSES } from '../records/record';
import type { RecordFilter, RecordSearch } from '../records/recordFilter';

/** Literal values, because SQLite uses a partial index only when the query repeats its condition. */
const IS_OPEN = sql<SqlBool>`records.status in (${sql.join(OPEN_STATUSES.map((status) => sql.lit(status)))})
  and records.voidReason is null`;

/** `instr` has no wildcards, so every character of `word` is literal. */
function matchWord(word: string, { isExtended }: RecordSearch) {
  const isInMainText = sql<SqlBool>`instr(records.searchText, ${word})`;
  if (!isExtended) return isInMainText;
  return sql<SqlBool>`(${isInMainText} or instr(records.extendedSearchText, ${word}))`;
}

/** The one translation of a filter to SQL. The caller adds columns, joins and an order. */
export function selectRecords(database: RegisterDatabase, filter: RecordFilter) {
  const { direction, statuses, categoryId, dateRange, handler, archiveLocation } = filter;
  const { isOpen, dueRange, search, recordIds } = filter;
  let query = database.selectFrom('records');

  if (direction) query = query.where('records.direction', '=', direction);
  if (statuses) query = query.where('records.status', 'in', statuses);
  if (categoryId !== undefined) query = query.where('records.categoryId', '=', categoryId);
  if (handler !== undefined) query = query.where('records.handler', '=', handler);
  if (archiveLocation !== undefined) query = query.where('records.archiveLocation', '=', archiveLocation);
  if (dateRange) {
    query = query.where((where) => where.between('records.documentDate', dateRange.from, dateRange.to));
  }
  if (isOpen || dueRange) query = query.where(IS_OPEN);
  if (dueRange) query = query.where('records.deadline', '<=', dueRange.to);
  if (dueRange?.from) query = query.where('records.deadline', '>=', dueRange.from);
  if (search) {
    for (const word of search.words) query = query.where(matchWord(word, search));
  }
  if (recordIds) {
    // One JSON parameter, because a selection can exceed SQLite's limit on bound parameters.
    query = query.where(
      'records.id',
      'in',
      sql<string>`(select value from json_each(${JSON.stringify(recordIds)}))`,
    );
  }
  return query;
}

export async function countRecords(database: RegisterDatabase, filter: RecordFilter): Promise<number> {
  const { recordCount } = await selectRecords(database, filter)
    .select(({ fn }) => fn.countAll<number>().as('recordCount'))
    .executeTakeFirstOrThrow();
  return recordCount;
}
