import { selectJsonValues } from '../../database/jsonRows';
import type { RegisterDatabase } from '../../database/schema/registerSchema';
import { DomainError } from '../errors/domainError';
import { RECORD_COLUMNS, type RegisterRecord } from './record';
import { isVoided } from './statusRules';

/** In registration order. An id without a record is left out. */
export function listRecordsById(
  database: RegisterDatabase,
  recordIds: readonly string[],
): Promise<RegisterRecord[]> {
  return database
    .selectFrom('records')
    .select(RECORD_COLUMNS)
    .where('id', 'in', selectJsonValues(recordIds))
    .orderBy('registrationOrder')
    .execute();
}

export async function findRecord(
  database: RegisterDatabase,
  recordId: string,
): Promise<RegisterRecord | null> {
  const [record = null] = await listRecordsById(database, [recordId]);
  return record;
}

export async function getRecord(database: RegisterDatabase, recordId: string): Promise<RegisterRecord> {
  const record = await findRecord(database, recordId);
  if (!record) throw new DomainError('records.errors.notFound');
  return record;
}

/** Refuses a voided record, which is read-only. */
export async function getEditableRecord(
  database: RegisterDatabase,
  recordId: string,
): Promise<RegisterRecord> {
  const record = await getRecord(database, recordId);
  if (isVoided(record)) throw new DomainError('records.errors.voided', { registerNo: record.registerNo });
  return record;
}
