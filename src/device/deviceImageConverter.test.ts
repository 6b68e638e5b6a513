import '../../tests/support/device/mockDeviceStorage';

import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';

import { writeModuleOutput } from '../../tests/support/device/expoFileSystemMock';
import { deviceFileStore } from './deviceFileStore';
import { deviceImageConverter } from './deviceImageConverter';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const COMPLETE_JPEG = Uint8Array.of(0xff, 0xd8, 0, 0xff, 0xd9);

/** Like the module, it enlarges when asked, and holds native memory until each object is released. */
function mockSourceImage(sourceSize: { width: number; height: number }, savedBytes = COMPLETE_JPEG) {
  let size = sourceSize;
  const state = { unreleasedCount: 1, saveOptions: {} };
  const release = () => (state.unreleasedCount -= 1);
  async function saveAsync(options: object) {
    state.saveOptions = options;
    return { uri: writeModuleOutput('output.jpg', savedBytes), ...size };
  }
  const context = {
    release,
    resize: (nextSize: typeof size) => (size = nextSize),
    async renderAsync() {
      state.unreleasedCount += 1;
      return { ...size, release, saveAsync };
    },
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as unknown as ImageManipulatorContext);
  return state;
}

function convertSource() {
  return deviceImageConverter.convertToJpeg('cache/temporary/source.heic', {
    maxEdgeLength: 2000,
    quality: 0.8,
  });
}

test.each([
  [
    { width: 4000, height: 3000 },
    { width: 2000, height: 1500 },
  ],
  [
    { width: 3000, height: 4000 },
    { width: 1500, height: 2000 },
  ],
  [
    { width: 9000, height: 1 },
    { width: 2000, height: 1 },
  ],
])('scales %j down to %j', async (sourceSize, expectedSize) => {
  mockSourceImage(sourceSize);

  expect(await convertSource()).toMatchObject(expectedSize);
});

test('does not enlarge a small image', async () => {
  mockSourceImage({ width: 800, height: 600 });

  expect(await convertSource()).toMatchObject({ width: 800, height: 600 });
});

test('saves a JPEG at the requested quality', async () => {
  const state = mockSourceImage({ width: 800, height: 600 });

  await convertSource();

  expect(state.saveOptions).toEqual({ format: 'jpeg', compress: 0.8 });
});

test('releases every native object', async () => {
  const state = mockSourceImage({ width: 4000, height: 3000 });

  await convertSource();

  expect(state.unreleasedCount).toBe(0);
});

test('rejects a truncated output and deletes it', async () => {
  mockSourceImage({ width: 800, height: 600 }, COMPLETE_JPEG.slice(0, 3));

  await expect(convertSource()).rejects.toThrow('truncated');
  expect(await deviceFileStore.listNames('cache/temporary')).toEqual([]);
});
