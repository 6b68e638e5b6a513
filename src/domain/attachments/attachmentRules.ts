import type { RegisterDatabase } from '../../database/schema/registerSchema';
import { DomainError } from '../errors/domainError';
import { getEditableRecord } from '../records/getRecord';
import { MAX_PHOTO_COUNT, type Attachment } from './attachment';
import { listAttachments } from './attachmentReads';

/** Returns the present photos. Refuses a missing or voided record, and one without room for `photoCount`. */
export async function requireFreePhotoSlots(
  database: RegisterDatabase,
  { recordId, photoCount }: { recordId: string | null; photoCount: number },
): Promise<Attachment[]> {
  if (recordId !== null) await getEditableRecord(database, recordId);
  const attachments = await listAttachments(database, recordId);
  const freeSlotCount = MAX_PHOTO_COUNT - attachments.length;
  if (freeSlotCount <= 0) throw new DomainError('photos.errors.limitReached', { limit: MAX_PHOTO_COUNT });
  if (photoCount > freeSlotCount) throw new DomainError('photos.errors.tooMany', { count: freeSlotCount });
  return attachments;
}

/** Refuses a missing attachment, and one of a voided record. */
export async function getEditableAttachment(
  database: RegisterDatabase,
  attachmentId: string,
): Promise<Attachment> {
  const attachment = await database
    .selectFrom('attachments')
    .selectAll()
    .where('id', '=', attachmentId)
    .executeTakeFirst();
  if (!attachment) throw new DomainError('photos.errors.notFound');
  if (attachment.recordId !== null) await getEditableRecord(database, attachment.recordId);
  return attachment;
}
