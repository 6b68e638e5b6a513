import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

import type { StoragePath } from '../services/files';
import type { ImageConverter, JpegOptions } from '../services/photos';
import { deviceFileStore } from './deviceFileStore';
import { importFile } from './importFile';
import { rethrowWriteError } from './rethrowWriteError';
import { getStorageUri } from './storageUris';

const JPEG_END_MARKER = [0xff, 0xd9];

/** Both platforms apply the EXIF orientation on load, so this is the upright size. */
async function limitEdgeLength(context: ImageManipulatorContext, maxEdgeLength: number) {
  const original = await context.renderAsync();
  const { width, height } = original;
  original.release();
  // `resize` also enlarges.
  const scale = maxEdgeLength / Math.max(width, height);
  if (scale >= 1) return;
  context.resize({
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  });
}

async function saveJpeg(source: StoragePath, { maxEdgeLength, quality }: JpegOptions) {
  const context = ImageManipulator.manipulate(getStorageUri(source));
  // A decoded photo takes about 50 MB of native memory, which garbage collection frees too late.
  try {
    await limitEdgeLength(context, maxEdgeLength);
    const image = await context.renderAsync();
    return await image
      .saveAsync({ format: SaveFormat.JPEG, compress: quality })
      .catch(rethrowWriteError)
      .finally(() => image.release());
  } finally {
    context.release();
  }
}

/** On Android, `saveAsync` ignores a failed write and resolves with a truncated file. */
async function isCompleteJpeg(path: StoragePath): Promise<boolean> {
  const byteCount = JPEG_END_MARKER.length;
  const offset = Math.max(0, ((await deviceFileStore.getInfo(path))?.byteCount ?? 0) - byteCount);
  const lastBytes = await deviceFileStore.readByteRange(path, { offset, byteCount });
  return JPEG_END_MARKER.every((byte, index) => lastBytes[index] === byte);
}

export const deviceImageConverter: ImageConverter = {
  async convertToJpeg(source, options) {
    const { uri, width, height } = await saveJpeg(source, options);
    const path = await importFile(uri);
    if (await isCompleteJpeg(path)) return { path, width, height };
    await deviceFileStore.deletePath(path);
    throw new Error(`The JPEG converted from "${source}" is truncated: no space left on the device`);
  },
};
