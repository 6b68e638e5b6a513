import type { RegisterDatabase } from '../../database/schema/registerSchema';
import { RECORD_COLUMNS, type RegisterRecord } from './record';
import { getSenderReferenceKey, type SenderReference } from './searchColumns';

export interface DuplicateQuery extends SenderReference {
  /** The record being edited, which is no duplicate of itself. */
  excludedRecordId: string | null;
}

/** The latest record with the same sender and sender's number. Voided records do not count. */
export async function findDuplicateRecord(
  database: RegisterDatabase,
  query: DuplicateQuery,
): Promise<RegisterRecord | null> {
  const referenceKey = getSenderReferenceKey(query);
  if (referenceKey === null) return null;
  const record = await database
    .selectFrom('records')
    .select(RECORD_COLUMNS)
    .where('senderReferenceKey', '=', referenceKey)
    .where('id', 'is not', query.excludedRecordId)
    .where('voidReason', 'is', null)
    .orderBy('registrationOrder', 'desc')
    .limit(1)
    .executeTakeFirst();
  return record ?? null;
}
