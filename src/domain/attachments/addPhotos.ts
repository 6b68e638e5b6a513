import type { StoragePath } from '../../services/files';
import { discardFiles } from '../cleanup/discardFiles';
import { getCurrentInstant } from '../dates/calendarDates';
import { DomainError, isStorageFullError } from '../errors/domainError';
import { requireFreeSpace } from '../jobs/freeSpace';
import { reportProgress, throwIfCancelled, type JobControl } from '../jobs/jobControl';
import type { RegisterServices } from '../register/registerServices';
import type { Attachment } from './attachment';
import { requireFreePhotoSlots } from './attachmentRules';
import { deletePhotoFiles, ImageConversionError, storePhoto, type StoredPhoto } from './photoFiles';
import { logPhotoChanges } from './photoHistory';

/** Above the size of a stored photo with its thumbnail, even one of noise. */
const REQUIRED_BYTE_COUNT_PER_PHOTO = 4_000_000;

interface AddPhotosInput {
  /** Null for the form's draft. */
  recordId: string | null;
  /** Temporary files, which are deleted whatever the outcome. */
  sourcePaths: StoragePath[];
}

function insertAttachments(
  { database, clock }: RegisterServices,
  { recordId, photos }: { recordId: string | null; photos: StoredPhoto[] },
): Promise<Attachment[]> {
  const createdAt = getCurrentInstant(clock);
  return database.transaction().execute(async (transaction) => {
    const earlierPhotos = await requireFreePhotoSlots(transaction, { recordId, photoCount: photos.length });
    const firstSortIndex = (earlierPhotos.at(-1)?.sortIndex ?? -1) + 1;
    const attachments = photos.map<Attachment>((photo, index) => ({
      ...photo,
      recordId,
      kind: 'other',
      caption: '',
      sortIndex: firstSortIndex + index,
      createdAt,
    }));
    await transaction.insertInto('attachments').values(attachments).execute();
    await logPhotoChanges(transaction, {
      recordId,
      occurredAt: createdAt,
      changes: attachments.map(({ sortIndex }) => ({ kind: 'photo_added', sortIndex })),
    });
    return attachments;
  });
}

function toPhotoError(error: unknown, values: { position: number; count: number }): unknown {
  if (isStorageFullError(error)) return new DomainError('photos.errors.storageFull', {}, { cause: error });
  if (error instanceof ImageConversionError) {
    return new DomainError('photos.errors.unreadable', values, { cause: error });
  }
  return error;
}

/** Adds every photo, or none. They are converted one at a time, because each is decoded at full size. */
export async function addPhotos(
  services: RegisterServices,
  { recordId, sourcePaths }: AddPhotosInput,
  control: JobControl = {},
): Promise<Attachment[]> {
  const photoCount = sourcePaths.length;
  if (photoCount === 0) return [];
  const photos: StoredPhoto[] = [];
  try {
    // The transaction checks again. This check refuses before the slow conversions.
    await requireFreePhotoSlots(services.database, { recordId, photoCount });
    const byteCount = photoCount * REQUIRED_BYTE_COUNT_PER_PHOTO;
    await requireFreeSpace(services, { byteCount, errorKey: 'photos.errors.storageFull' });
    for (const sourcePath of sourcePaths) {
      await reportProgress(control, { completedCount: photos.length, totalCount: photoCount });
      photos.push(await storePhoto(services, sourcePath));
    }
    throwIfCancelled(control);
    return await insertAttachments(services, { recordId, photos });
  } catch (error) {
    await deletePhotoFiles(services, photos);
    throw toPhotoError(error, { position: photos.length + 1, count: photoCount });
  } finally {
    await discardFiles(services.files, sourcePaths);
  }
}
