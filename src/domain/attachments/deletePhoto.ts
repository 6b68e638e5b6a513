import { getCurrentInstant } from '../dates/calendarDates';
import type { RegisterServices } from '../register/registerServices';
import { getEditableAttachment } from './attachmentRules';
import { deletePhotoFiles } from './photoFiles';
import { logPhotoChanges } from './photoHistory';

export async function deletePhoto(services: RegisterServices, attachmentId: string) {
  const deletedAttachment = await services.database.transaction().execute(async (transaction) => {
    const attachment = await getEditableAttachment(transaction, attachmentId);
    await transaction.deleteFrom('attachments').where('id', '=', attachmentId).execute();
    await logPhotoChanges(transaction, {
      recordId: attachment.recordId,
      occurredAt: getCurrentInstant(services.clock),
      changes: [{ kind: 'photo_removed', oldValue: attachment.caption, sortIndex: attachment.sortIndex }],
    });
    return attachment;
  });
  await deletePhotoFiles(services, [deletedAttachment]);
}
