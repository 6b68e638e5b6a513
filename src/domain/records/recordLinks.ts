import type { RegisterDatabase, RegisterTransaction } from '../../database/schema/registerSchema';
import { getCurrentInstant } from '../dates/calendarDates';
import { DomainError } from '../errors/domainError';
import type { RegisterServices } from '../register/registerServices';
import { getEditableRecord, getRecord, listRecordsById } from './getRecord';
import type { RegisterRecord } from './record';
import { appendHistory, type NewHistoryEntry } from './recordHistory';

/** One incoming and one outgoing record, in either order. The user acts on `recordId`. */
export interface RecordPair {
  recordId: string;
  otherRecordId: string;
}

function toLinkRow(record: RegisterRecord, otherRecord: RegisterRecord) {
  if (record.direction === otherRecord.direction) throw new DomainError('records.errors.sameDirectionLink');
  return record.direction === 'in'
    ? { incomingRecordId: record.id, outgoingRecordId: otherRecord.id }
    : { incomingRecordId: otherRecord.id, outgoingRecordId: record.id };
}

export function buildUnlinkedEntry(
  record: Pick<RegisterRecord, 'id'>,
  otherRecord: RegisterRecord,
  occurredAt: string,
): NewHistoryEntry {
  return { recordId: record.id, occurredAt, kind: 'unlinked', oldValue: otherRecord.registerNo };
}

/** Does nothing when the two are already linked. */
export async function insertLink(transaction: RegisterTransaction, pair: RecordPair, occurredAt: string) {
  const record = await getEditableRecord(transaction, pair.recordId);
  const otherRecord = await getEditableRecord(transaction, pair.otherRecordId);
  if (await areLinked(transaction, pair)) return;
  await transaction.insertInto('recordLinks').values(toLinkRow(record, otherRecord)).execute();
  await appendHistory(transaction, [
    { recordId: record.id, occurredAt, kind: 'linked', newValue: otherRecord.registerNo },
    { recordId: otherRecord.id, occurredAt, kind: 'linked', newValue: record.registerNo },
  ]);
}

export async function linkRecords({ database, clock }: RegisterServices, pair: RecordPair) {
  await database
    .transaction()
    .execute((transaction) => insertLink(transaction, pair, getCurrentInstant(clock)));
}

/** The other record may be voided: that is a common reason to remove a link. */
export async function unlinkRecords({ database, clock }: RegisterServices, pair: RecordPair) {
  const occurredAt = getCurrentInstant(clock);
  await database.transaction().execute(async (transaction) => {
    const record = await getEditableRecord(transaction, pair.recordId);
    if (!(await areLinked(transaction, pair))) return;
    const otherRecord = await getRecord(transaction, pair.otherRecordId);
    await transaction
      .deleteFrom('recordLinks')
      .where((builder) => builder.and(toLinkRow(record, otherRecord)))
      .execute();
    await appendHistory(transaction, [
      buildUnlinkedEntry(record, otherRecord, occurredAt),
      buildUnlinkedEntry(otherRecord, record, occurredAt),
    ]);
  });
}

/** In registration order. */
export async function listLinkedRecords(
  database: RegisterDatabase,
  recordId: string,
): Promise<RegisterRecord[]> {
  const links = await database
    .selectFrom('recordLinks')
    .selectAll()
    .where((builder) => builder.or({ incomingRecordId: recordId, outgoingRecordId: recordId }))
    .execute();
  const linkedIds = links.map(({ incomingRecordId, outgoingRecordId }) =>
    incomingRecordId === recordId ? outgoingRecordId : incomingRecordId,
  );
  return listRecordsById(database, linkedIds);
}

async function areLinked(database: RegisterDatabase, { recordId, otherRecordId }: RecordPair) {
  const linkedRecords = await listLinkedRecords(database, recordId);
  return linkedRecords.some(({ id }) => id === otherRecordId);
}
