import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import { joinPath, type StoragePath } from '../services/files';
import type { PhotoPicker, PhotoPickResult } from '../services/photos';
import { deviceFileStore } from './deviceFileStore';
import { hasErrorCode } from './hasErrorCode';
import { importFile } from './importFile';
import { rethrowWriteError } from './rethrowWriteError';
import { getStorageUri } from './storageUris';

/** At quality 1 the picker copies the file unchanged, so the photo is compressed only once. */
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

/** Android 7 to 9 ask for storage access inside `launchCameraAsync`, which rejects when it is refused. */
const DENIAL_CODES = ['ERR_USER_REJECTED_PERMISSIONS', 'ERR_MISSING_CAMERA_PERMISSION'];

/** The module's output directory. It is deleted after every pick, so a file in it belongs to an interrupted one. */
const PICKER_DIRECTORY = 'cache/ImagePicker' satisfies StoragePath;

function importAssets(assets: ImagePickerAsset[]) {
  return Promise.all(assets.map(({ uri }) => importFile(uri)));
}

/**
 * The module saves its pending request only in the activity's `onDestroy`, which a killed process never
 * runs, so `getPendingResultAsync` has no result then. The camera has still written the photo.
 */
async function importInterruptedPick(): Promise<StoragePath[]> {
  const paths: StoragePath[] = [];
  for (const name of await deviceFileStore.listNames(PICKER_DIRECTORY)) {
    const fileInfo = await deviceFileStore.getInfo(joinPath(PICKER_DIRECTORY, name));
    // The module creates the file empty, before the camera opens.
    if (fileInfo?.byteCount) paths.push(await importFile(getStorageUri(fileInfo.path)));
  }
  return paths;
}

async function toPickResult(pendingResult: Promise<ImagePickerResult>): Promise<PhotoPickResult> {
  try {
    const result = await pendingResult;
    return result.canceled
      ? { outcome: 'cancelled' }
      : { outcome: 'picked', paths: await importAssets(result.assets) };
  } catch (error) {
    if (hasErrorCode(error, DENIAL_CODES)) return { outcome: 'denied' };
    rethrowWriteError(error);
  } finally {
    await deviceFileStore.deletePath(PICKER_DIRECTORY);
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
    try {
      const result = await getPendingResultAsync();
      const assets = result && 'assets' in result ? result.assets : null;
      return assets ? await importAssets(assets) : await importInterruptedPick();
    } finally {
      await deviceFileStore.deletePath(PICKER_DIRECTORY);
    }
  },
};
