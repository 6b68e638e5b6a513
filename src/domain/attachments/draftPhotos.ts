import type { RegisterTransaction } from '../../database/schema/registerSchema';
import { listAttachments } from './attachmentReads';
import { logPhotoChanges } from './photoHistory';

/** Gives the draft's photos to the record that `transaction` has just created from the draft. */
export async function attachDraftPhotos(
  transaction: RegisterTransaction,
  { recordId, occurredAt }: { recordId: string; occurredAt: string },
) {
  const attachments = await listAttachments(transaction, null);
  await transaction.updateTable('attachments').set({ recordId }).where('recordId', 'is', null).execute();
  await logPhotoChanges(transaction, {
    recordId,
    occurredAt,
    changes: attachments.map(({ caption, sortIndex }) => ({
      kind: 'photo_added',
      newValue: caption,
      sortIndex,
    })),
  });
}

/** Resolves to the deleted rows. The caller deletes their files after the commit. */
export async function deleteDraftPhotoRows(transaction: RegisterTransaction) {
  const attachments = await listAttachments(transaction, null);
  await transaction.deleteFrom('attachments').where('recordId', 'is', null).execute();
  return attachments;
}
