import type { RegisterTransaction } from '../../database/schema/registerSchema';
import { appendHistory, type NewHistoryEntry } from '../records/recordHistory';
import { listAttachments } from './attachmentReads';

interface PhotoChange extends Pick<NewHistoryEntry, 'kind' | 'field' | 'oldValue' | 'newValue'> {
  /** Identifies the photo, also after its row was deleted. */
  sortIndex: number;
}

/** Writes the history entries and the record's `updatedAt`. The draft (a null `recordId`) has neither. */
export async function logPhotoChanges(
  transaction: RegisterTransaction,
  { recordId, occurredAt, changes }: { recordId: string | null; occurredAt: string; changes: PhotoChange[] },
) {
  if (recordId === null || changes.length === 0) return;
  const attachments = await listAttachments(transaction, recordId);
  const entries = changes.map(({ sortIndex, ...change }) => {
    const earlierPhotos = attachments.filter((attachment) => attachment.sortIndex < sortIndex);
    return { ...change, recordId, occurredAt, photoPosition: earlierPhotos.length + 1 };
  });
  await appendHistory(transaction, entries);
  await transaction
    .updateTable('records')
    .set({ updatedAt: occurredAt })
    .where('id', '=', recordId)
    .execute();
}
