import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PhotoPicker, PhotoPickResult } from '../services/photos';
import { hasErrorCode } from './hasErrorCode';
import { rethrowWriteError } from './rethrowWriteError';
import { moveToTemporaryDirectory } from './storageUris';

/** At quality 1 the picker copies the file unchanged, so the photo is compressed only once. */
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

/** Android 7 to 9 ask for storage access inside `launchCameraAsync`, which rejects when it is refused. */
const DENIAL_CODES = ['ERR_USER_REJECTED_PERMISSIONS', 'ERR_MISSING_CAMERA_PERMISSION'];

function moveAssets(assets: ImagePickerAsset[]) {
  return Promise.all(assets.map(({ uri }) => moveToTemporaryDirectory(uri)));
}

async function toPickResult(pendingResult: Promise<ImagePickerResult>): Promise<PhotoPickResult> {
  try {
    const result = await pendingResult;
    return result.canceled
      ? { outcome: 'cancelled' }
      : { outcome: 'picked', paths: await moveAssets(result.assets) };
  } catch (error) {
    if (hasErrorCode(error, DENIAL_CODES)) return { outcome: 'denied' };
    rethrowWriteError(error);
  }
}

export const devicePhotoPicker: PhotoPicker = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? toPickResult(launchCameraAsync(PICKER_OPTIONS)) : { outcome: 'denied' };
  },

  // The system's picker runs outside the app and needs no permission.
  pickFromLibrary: ({ selectionLimit }) =>
    toPickResult(
      launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit,
      }),
    ),

  async takePendingPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? moveAssets(result.assets ?? []) : [];
  },
};
