import '../../tests/support/device/mockDeviceStorage';

import * as imagePicker from 'expo-image-picker';

import { createNativeError } from '../../tests/support/device/createNativeError';
import { File, toContentUri, writeModuleOutput } from '../../tests/support/device/expoFileSystemMock';
import { deviceFileStore } from './deviceFileStore';
import { devicePhotoPicker } from './devicePhotoPicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const picker = jest.mocked(imagePicker);

/** Where the module has the camera write its photo. */
const CAPTURE_PATH = 'cache/ImagePicker/capture.jpeg';
const BYTES = Uint8Array.of(1, 2, 3);

function buildResult(...names: string[]) {
  const assets = names.map((name) => ({ uri: writeModuleOutput(name), width: 1, height: 1 }));
  return { canceled: false as const, assets };
}

function setCameraPermission({ granted }: { granted: boolean }) {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted } as imagePicker.CameraPermissionResponse);
}

beforeEach(() => {
  jest.resetAllMocks();
  setCameraPermission({ granted: true });
  picker.getPendingResultAsync.mockResolvedValue(null);
});

test('moves a captured photo into the temporary directory', async () => {
  picker.launchCameraAsync.mockResolvedValue(buildResult('photo.jpg'));

  const result = await devicePhotoPicker.takePhoto();

  const [name] = await deviceFileStore.listNames('cache/temporary');
  expect(result).toEqual({ outcome: 'picked', paths: [`cache/temporary/${name}`] });
  expect(await deviceFileStore.listNames('cache/NativeModule')).toEqual([]);
});

test('does not open the camera without permission', async () => {
  setCameraPermission({ granted: false });

  expect(await devicePhotoPicker.takePhoto()).toEqual({ outcome: 'denied' });
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('reports the storage permission that Android 9 refuses as a denial', async () => {
  picker.launchCameraAsync.mockRejectedValue(createNativeError('ERR_USER_REJECTED_PERMISSIONS'));

  expect(await devicePhotoPicker.takePhoto()).toEqual({ outcome: 'denied' });
});

test('passes on any other camera error', async () => {
  picker.launchCameraAsync.mockRejectedValue(createNativeError('ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT'));

  await expect(devicePhotoPicker.takePhoto()).rejects.toThrow('ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT');
});

test('reports a cancelled picker', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePhotoPicker.pickFromLibrary({ selectionLimit: 3 })).toEqual({ outcome: 'cancelled' });
});

test('keeps the original of a photo that Android returns by content URI', async () => {
  const originalUri = writeModuleOutput('original');
  const assets = [{ uri: toContentUri(originalUri), width: 0, height: 0 }];
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

  await devicePhotoPicker.pickFromLibrary({ selectionLimit: 3 });

  expect(new File(originalUri).exists).toBe(true);
});

test('limits the library selection', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(buildResult('a.heic', 'b.png'));

  await devicePhotoPicker.pickFromLibrary({ selectionLimit: 3 });

  expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
  );
});

test('asks for no permission to open the library', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(buildResult('a.heic'));

  await devicePhotoPicker.pickFromLibrary({ selectionLimit: 3 });

  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('returns the photo that arrived after Android ended the process', async () => {
  picker.getPendingResultAsync.mockResolvedValue(buildResult('photo.jpg'));

  expect(await devicePhotoPicker.takePendingPhotos()).toEqual([
    expect.stringMatching(/^cache\/temporary\/.*\.jpg$/),
  ]);
});

test('deletes the capture, which has GPS tags, after the module returned a copy of it', async () => {
  await deviceFileStore.writeBytes(CAPTURE_PATH, BYTES);
  picker.getPendingResultAsync.mockResolvedValue(buildResult('photo.jpg'));

  await devicePhotoPicker.takePendingPhotos();

  expect(await deviceFileStore.getInfo(CAPTURE_PATH)).toBeNull();
});

test('returns a capture whose result the module lost with the process', async () => {
  await deviceFileStore.writeBytes(CAPTURE_PATH, BYTES);

  const paths = await devicePhotoPicker.takePendingPhotos();

  expect(await Promise.all(paths.map(deviceFileStore.readBytes))).toEqual([BYTES]);
});

test('returns no pending photo when the camera wrote nothing', async () => {
  await deviceFileStore.writeBytes(CAPTURE_PATH, new Uint8Array());

  expect(await devicePhotoPicker.takePendingPhotos()).toEqual([]);
});

test('returns no pending photo after a pick that failed', async () => {
  await deviceFileStore.writeBytes('cache/ImagePicker/partial.jpeg', BYTES);
  picker.launchImageLibraryAsync.mockRejectedValue(createNativeError('ERR_FAILED_TO_WRITE_FILE'));
  await devicePhotoPicker.pickFromLibrary({ selectionLimit: 3 }).catch(() => undefined);

  expect(await devicePhotoPicker.takePendingPhotos()).toEqual([]);
});

test.each([null, { code: 'ERR_FAILED', message: 'Failed' }])(
  'returns no pending photo for %j',
  async (result) => {
    picker.getPendingResultAsync.mockResolvedValue(result);

    expect(await devicePhotoPicker.takePendingPhotos()).toEqual([]);
  },
);
