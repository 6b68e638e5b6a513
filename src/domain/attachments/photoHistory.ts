import type { RegisterTransaction } from '../../database/schema/registerSchema';
import { appendHistory, type NewHistoryEntry } from '../records/recordHistory';

type PhotoChange = Omit<NewHistoryEntry, 'recordId' | 'occurredAt'>;

/** Writes the history entries and the record's `updatedAt`. The draft (a null `recordId`) has neither. */
export async function logPhotoChanges(
  transaction: RegisterTransaction,
  { recordId, occurredAt, changes }: { recordId: string | null; occurredAt: string; changes: PhotoChange[] },
) {
  if (recordId === null || changes.length === 0) return;
  await appendHistory(
    transaction,
    changes.map((change) => ({ ...change, recordId, occurredAt })),
  );
  await transaction
    .updateTable('records')
    .set({ updatedAt: occurredAt })
    .where('id', '=', recordId)
    .execute();
}
