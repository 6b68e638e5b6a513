import type { Insertable, Selectable } from 'kysely';

import { insertJsonRows } from '../../database/jsonRows';
import type { RecordHistoryTable } from '../../database/schema/records';
import type { RegisterDatabase, RegisterTransaction } from '../../database/schema/registerSchema';

export type HistoryEntry = Selectable<RecordHistoryTable>;

export type NewHistoryEntry = Omit<Insertable<RecordHistoryTable>, 'id'>;

/** Takes the transaction of the change itself, so that neither is stored without the other. */
export async function appendHistory(transaction: RegisterTransaction, entries: readonly NewHistoryEntry[]) {
  await insertJsonRows(
    transaction,
    'recordHistory',
    entries.map((entry) => ({ field: null, oldValue: null, newValue: null, photoPosition: null, ...entry })),
  );
}

/** Oldest first. */
export function listRecordHistory(database: RegisterDatabase, recordId: string): Promise<HistoryEntry[]> {
  return database
    .selectFrom('recordHistory')
    .selectAll()
    .where('recordId', '=', recordId)
    .orderBy('id')
    .execute();
}
