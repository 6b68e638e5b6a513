import { writeFileSync } from 'node:fs';

import type { PhotoPicker, PhotoPickResult } from '../../src/services/photos';
import { createTemporaryPath, type Disk } from './disk';

export function createFakePhotoPicker(disk: Disk) {
  function writePhotos(photos: Uint8Array[]) {
    return photos.map((bytes) => {
      const path = createTemporaryPath('jpg');
      writeFileSync(disk.prepareWrite(path), bytes);
      return path;
    });
  }

  function pickQueuedPhotos(photoCount: number): PhotoPickResult {
    if (photoPicker.isPermissionDenied) return { outcome: 'denied' };
    if (photoPicker.queuedPhotos.length === 0) return { outcome: 'cancelled' };
    return { outcome: 'picked', paths: writePhotos(photoPicker.queuedPhotos.splice(0, photoCount)) };
  }

  const photoPicker = {
    isPermissionDenied: false,
    /**
     * The camera takes the first. The library takes all, like the Android pickers that ignore
     * `selectionLimit`. With none queued, the user cancels.
     */
    queuedPhotos: [] as Uint8Array[],
    /** What the camera delivered after Android ended the process. */
    pendingPhotos: [] as Uint8Array[],
    takePhoto: async (): Promise<PhotoPickResult> => pickQueuedPhotos(1),
    pickFromLibrary: async (): Promise<PhotoPickResult> => pickQueuedPhotos(Infinity),
    takePendingPhotos: async (): ReturnType<PhotoPicker['takePendingPhotos']> =>
      writePhotos(photoPicker.pendingPhotos.splice(0)),
  };
  return photoPicker satisfies PhotoPicker;
}
