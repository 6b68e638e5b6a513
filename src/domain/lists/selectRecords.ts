import { sql, type SqlBool } from 'kysely';

import { selectJsonValues } from '../../database/jsonRows';
import type { RegisterDatabase } from '../../database/schema/registerSchema';
import { DIRECTIONS, OPEN_STATUSES, RECORD_STATUSES } from '../records/record';
import type { RecordFilter, RecordSearch } from '../records/recordFilter';
import { computeSearchSignature, SIGNATURE_COLUMNS } from '../search/searchSignature';

/** Literal values, because SQLite uses a partial index only when the query repeats its condition. */
const IS_OPEN = sql<SqlBool>`records.status in (${sql.join(OPEN_STATUSES.map((status) => sql.lit(status)))})
  and records.voidReason is null`;

function isLimitedToOpen(filter: RecordFilter): boolean {
  return filter.isOpen === true || filter.dueRange !== undefined;
}

/** Conditions that hold for every record whose `searchText` contains `word`, and for few others. */
function matchSignature(word: string) {
  const signature = computeSearchSignature(word);
  return SIGNATURE_COLUMNS.filter((column) => signature[column] !== 0).map(
    (column) => sql<SqlBool>`(${sql.ref(column)} & ${signature[column]}) = ${signature[column]}`,
  );
}

/** GLOB scans faster than `instr`. Brackets make its wildcards literal. */
function matchWord(word: string, { isExtended }: RecordSearch) {
  const pattern = `*${word.replace(/[*?[]/g, '[$&]')}*`;
  const isInMainText = sql<SqlBool>`records.searchText glob ${pattern}`;
  if (!isExtended) return sql<SqlBool>`(${sql.join([...matchSignature(word), isInMainText], sql` and `)})`;
  return sql<SqlBool>`(${isInMainText} or records.extendedSearchText glob ${pattern})`;
}

function matchRecordIds(recordIds: readonly string[]) {
  return sql<SqlBool>`records.registrationOrder in
    (select registrationOrder from records where id in ${selectJsonValues(recordIds)})`;
}

/** Kysely has no syntax for an index hint. The expression still names the table `records`. */
function selectWithHint(database: RegisterDatabase, hint: string) {
  return database.selectFrom(sql.raw(`records ${hint}`) as unknown as 'records');
}

/**
 * For an index whose key has direction, status and category before the date. Listing all values of an
 * unfiltered column lets SQLite seek to each combination and stop after one page of it.
 */
function selectByFilterKey(database: RegisterDatabase, indexName: string, filter: RecordFilter) {
  let query = selectWithHint(database, `indexed by ${indexName}`);
  if (!filter.direction) query = query.where('records.direction', 'in', DIRECTIONS);
  if (!filter.statuses && !isLimitedToOpen(filter))
    query = query.where('records.status', 'in', RECORD_STATUSES);
  if (filter.categoryId === undefined) {
    query = query.where('records.categoryId', 'in', database.selectFrom('categories').select('id'));
  }
  return query;
}

/** Without statistics, SQLite's planner would often prefer an index that scans a whole direction. */
function selectByBestIndex(database: RegisterDatabase, filter: RecordFilter) {
  if (filter.recordIds) return selectWithHint(database, 'not indexed');
  if (filter.archiveLocation !== undefined) return selectWithHint(database, 'indexed by recordsByLocation');
  if (filter.dueRange) return selectByFilterKey(database, 'openRecordsWithDeadline', filter);
  if (filter.handler !== undefined) return selectByFilterKey(database, 'recordsByHandler', filter);
  if (filter.search?.isExtended) return selectWithHint(database, 'indexed by recordsByExtendedSearchText');
  if (filter.search) return selectWithHint(database, 'indexed by recordsBySearchText');
  return selectByFilterKey(database, 'recordsByStatus', filter);
}

/** The one translation of a filter to SQL. The caller adds columns, joins and an order. */
export function selectRecords(database: RegisterDatabase, filter: RecordFilter) {
  const { direction, statuses, categoryId, dateRange, handler, archiveLocation } = filter;
  const { dueRange, search, recordIds } = filter;
  let query = selectByBestIndex(database, filter);

  if (direction) query = query.where('records.direction', '=', direction);
  if (statuses) query = query.where('records.status', 'in', statuses);
  if (categoryId !== undefined) query = query.where('records.categoryId', '=', categoryId);
  if (handler !== undefined) query = query.where('records.handler', '=', handler);
  if (archiveLocation !== undefined) query = query.where('records.archiveLocation', '=', archiveLocation);
  if (dateRange) {
    query = query.where((where) => where.between('records.documentDate', dateRange.from, dateRange.to));
  }
  if (isLimitedToOpen(filter)) query = query.where(IS_OPEN);
  if (dueRange) query = query.where('records.deadline', '<=', dueRange.to);
  if (dueRange?.from) query = query.where('records.deadline', '>=', dueRange.from);
  if (recordIds) query = query.where(matchRecordIds(recordIds));
  if (search) {
    // SQLite stops at the first condition that fails, and a longer word matches fewer records.
    const words = [...search.words].sort((left, right) => right.length - left.length);
    for (const word of words) query = query.where(matchWord(word, search));
  }
  return query;
}

export async function countRecords(database: RegisterDatabase, filter: RecordFilter): Promise<number> {
  const { recordCount } = await selectRecords(database, filter)
    .select(({ fn }) => fn.countAll<number>().as('recordCount'))
    .executeTakeFirstOrThrow();
  return recordCount;
}
