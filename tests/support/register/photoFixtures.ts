import { createTemporaryPath } from '../../../dev/standIns/disk';
import { loadSharp } from '../../../dev/standIns/loadSharp';
import { addPhotos } from '../../../src/domain/attachments/addPhotos';
import type { Attachment } from '../../../src/domain/attachments/attachment';
import type { RegisterServices } from '../../../src/domain/register/registerServices';
import { joinPath, TEMPORARY_DIRECTORY, type StoragePath } from '../../../src/services/files';
import type { Services } from '../../../src/services/services';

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

export function writeTestPhotos(services: RegisterServices, photoCount: number) {
  return Promise.all(Array.from({ length: photoCount }, () => writeTestPhoto(services)));
}

/** A null `recordId` adds them to the draft. */
export async function addTestPhotos(services: RegisterServices, recordId: string | null, photoCount: number) {
  return addPhotos(services, { recordId, sourcePaths: await writeTestPhotos(services, photoCount) });
}

export async function addTestPhoto(services: RegisterServices, recordId: string | null) {
  const [attachment] = await addTestPhotos(services, recordId, 1);
  return attachment as Attachment;
}

export function listPhotoFileNames({ files, registerDirectory }: RegisterServices) {
  return files.listNames(joinPath(registerDirectory, 'photos'));
}

export function listTemporaryFileNames({ files }: RegisterServices) {
  return files.listNames(TEMPORARY_DIRECTORY);
}

/** `relativePath` is an attachment's `filePath` or `thumbnailPath`. */
export async function readImageMetadata(
  { files, registerDirectory }: RegisterServices,
  relativePath: string,
) {
  return loadSharp()(await files.readBytes(joinPath(registerDirectory, relativePath))).metadata();
}
