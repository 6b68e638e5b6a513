import '../../tests/support/device/mockDeviceStorage';

import * as imagePicker from 'expo-image-picker';

import { createNativeError } from '../../tests/support/device/createNativeError';
import { writeModuleOutput } from '../../tests/support/device/expoFileSystemMock';
import { deviceFileStore } from './deviceFileStore';
import { devicePhotoPicker } from './devicePhotoPicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const picker = jest.mocked(imagePicker);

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

test('limits the library selection, and asks for no permission', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(buildResult('a.heic', 'b.png'));

  await devicePhotoPicker.pickFromLibrary({ selectionLimit: 3 });

  expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
  );
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('returns the photo that arrived after Android ended the process', async () => {
  picker.getPendingResultAsync.mockResolvedValue(buildResult('photo.jpg'));

  expect(await devicePhotoPicker.takePendingPhotos()).toEqual([
    expect.stringMatching(/^cache\/temporary\/.*\.jpg$/),
  ]);
});

test.each([null, { code: 'ERR_FAILED', message: 'Failed' }])(
  'returns no pending photo for %j',
  async (result) => {
    picker.getPendingResultAsync.mockResolvedValue(result);

    expect(await devicePhotoPicker.takePendingPhotos()).toEqual([]);
  },
);
