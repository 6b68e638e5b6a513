import { sql, type SqlBool } from 'kysely';

import type { RegisterDatabase } from '../../database/schema/registerSchema';
import { RECORD_COLUMNS, type RegisterRecord } from '../records/record';
import type { RecordFilter } from '../records/recordFilter';
import { selectRecords } from './selectRecords';

const LIST_PAGE_SIZE = 50;

/** The sort key of every list. A page starts after the record that it names. */
export type RecordCursor = Pick<RegisterRecord, 'documentDate' | 'registrationOrder'>;

export interface RecordListItem extends RegisterRecord {
  photoCount: number;
  /** The numbers that the record had before it was renumbered, one a line. */
  formerNumbers: string;
}

export interface RecordPage {
  records: RecordListItem[];
  /** Null on the last page. */
  nextCursor: RecordCursor | null;
}

interface PageRequest {
  filter: RecordFilter;
  after?: RecordCursor | null;
  pageSize?: number;
}

const PHOTO_COUNT = sql<number>`(select count(*) from attachments where attachments.recordId = records.id)`;

const FORMER_NUMBERS = sql<string>`(select coalesce(group_concat(numberLog.registerNo, char(10)), '')
  from numberLog where numberLog.recordId = records.id and numberLog.state = 'renumbered')`;

/** The subquery finds the page in an index, so only the rows of the page are read from the table. */
function selectPage(database: RegisterDatabase, request: PageRequest, order: 'asc' | 'desc') {
  const { filter, after, pageSize = LIST_PAGE_SIZE } = request;
  let pageKeys = selectRecords(database, filter)
    .select('records.registrationOrder')
    .orderBy('records.documentDate', order)
    .orderBy('records.registrationOrder', order)
    .limit(pageSize);
  if (after) {
    const operator = sql.raw(order === 'asc' ? '>' : '<');
    pageKeys = pageKeys.where(sql<SqlBool>`(records.documentDate, records.registrationOrder)
      ${operator} (${after.documentDate}, ${after.registrationOrder})`);
  }
  return database
    .selectFrom('records')
    .select(RECORD_COLUMNS)
    .where('records.registrationOrder', 'in', pageKeys)
    .orderBy('records.documentDate', order)
    .orderBy('records.registrationOrder', order);
}

/** Newest date first, then the most recently registered. */
export async function listRecordPage(database: RegisterDatabase, request: PageRequest): Promise<RecordPage> {
  const records = await selectPage(database, request, 'desc')
    .select([PHOTO_COUNT.as('photoCount'), FORMER_NUMBERS.as('formerNumbers')])
    .execute();
  const lastRecord = records[(request.pageSize ?? LIST_PAGE_SIZE) - 1];
  if (!lastRecord) return { records, nextCursor: null };
  const { documentDate, registrationOrder } = lastRecord;
  return { records, nextCursor: { documentDate, registrationOrder } };
}

/** The order of exports. Pass the last record as `after` to continue; a short page is the last. */
export function listRecordsOldestFirst(
  database: RegisterDatabase,
  request: PageRequest & { pageSize: number },
): Promise<RegisterRecord[]> {
  return selectPage(database, request, 'asc').execute();
}
