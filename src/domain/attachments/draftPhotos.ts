import type { RegisterTransaction } from '../../database/schema/registerSchema';
import type { RegisterServices } from '../register/registerServices';
import { listAttachments } from './attachmentReads';
import { deletePhotoFiles } from './photoFiles';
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
    changes: attachments.map(({ caption }) => ({ kind: 'photo_added', newValue: caption })),
  });
}

export async function deleteDraftPhotos(services: RegisterServices) {
  const deletedAttachments = await services.database.transaction().execute(async (transaction) => {
    const attachments = await listAttachments(transaction, null);
    await transaction.deleteFrom('attachments').where('recordId', 'is', null).execute();
    return attachments;
  });
  await deletePhotoFiles(services, deletedAttachments);
}
