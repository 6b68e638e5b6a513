import type { PhotoPickResult } from '../../services/photos';
import { discardFiles } from '../cleanup/discardFiles';
import type { RegisterServices } from '../register/registerServices';
import { addPhotos } from './addPhotos';
import { MAX_PHOTO_COUNT } from './attachment';
import { requireFreePhotoSlots } from './attachmentRules';

export type PhotoSource = 'camera' | 'library';

export interface RecoveredPhotos {
  /** Null for the form's draft. */
  recordId: string | null;
  photoCount: number;
}

/**
 * Opens the camera or the library for a record, or for the draft when `recordId` is null. Android may
 * end the process meanwhile, so the target is saved first, for `recoverPendingPhotos`.
 */
export async function pickPhotos(
  { database, photoPicker }: RegisterServices,
  { recordId, source }: { recordId: string | null; source: PhotoSource },
): Promise<PhotoPickResult> {
  const attachments = await requireFreePhotoSlots(database, { recordId, photoCount: 1 });
  await database.replaceInto('pendingPhotoTarget').values({ id: 1, recordId }).execute();
  if (source === 'camera') return photoPicker.takePhoto();
  return photoPicker.pickFromLibrary({ selectionLimit: MAX_PHOTO_COUNT - attachments.length });
}

/** Adds what the camera or library delivered after the process ended. Null when there was nothing. */
export async function recoverPendingPhotos(services: RegisterServices): Promise<RecoveredPhotos | null> {
  const target = await services.database
    .selectFrom('pendingPhotoTarget')
    .select('recordId')
    .executeTakeFirst();
  const sourcePaths = await services.photoPicker.takePendingPhotos();
  if (!target || sourcePaths.length === 0) {
    await discardFiles(services.files, sourcePaths);
    return null;
  }
  await addPhotos(services, { recordId: target.recordId, sourcePaths });
  return { recordId: target.recordId, photoCount: sourcePaths.length };
}
