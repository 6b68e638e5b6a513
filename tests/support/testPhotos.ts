import { createTemporaryPath } from '../../dev/standIns/disk';
import { loadSharp } from '../../dev/standIns/loadSharp';
import type { StoragePath } from '../../src/services/files';
import type { Services } from '../../src/services/services';

interface TestPhotoOptions {
  width?: number;
  height?: number;
  color?: string;
}

/** A JPEG of one colour. */
export async function createTestPhoto({ width = 60, height = 80, color = '#d8d2c4' }: TestPhotoOptions = {}) {
  const image = loadSharp()({ create: { width, height, channels: 3, background: color } });
  return new Uint8Array(await image.jpeg().toBuffer());
}

/** Writes a JPEG into the temporary directory, where the picker leaves a picked photo. */
export async function writeTestPhoto({ files }: Services, options?: TestPhotoOptions): Promise<StoragePath> {
  const path = createTemporaryPath('jpg');
  await files.writeBytes(path, await createTestPhoto(options));
  return path;
}
