import { joinPath, type StoragePath } from '../../services/files';
import type { JpegOptions } from '../../services/photos';
import { discardFiles } from '../cleanup/discardFiles';
import type { RegisterServices } from '../register/registerServices';
import { PHOTOS_DIRECTORY_NAME, type Attachment } from './attachment';

const PHOTO_OPTIONS: JpegOptions = { maxEdgeLength: 2000, quality: 0.8 };
const THUMBNAIL_OPTIONS: JpegOptions = { maxEdgeLength: 360, quality: 0.7 };

type PhotoPaths = Pick<Attachment, 'filePath' | 'thumbnailPath'>;

export type StoredPhoto = PhotoPaths & Pick<Attachment, 'id' | 'width' | 'height' | 'byteCount'>;

export class ImageConversionError extends Error {
  constructor(source: StoragePath, cause: unknown) {
    super(`Could not convert ${source} to JPEG: ${String(cause)}`, { cause });
  }
}

/** Call it after the rows are gone. It never rejects. */
export function deletePhotoFiles({ files, registerDirectory }: RegisterServices, photos: PhotoPaths[]) {
  const relativePaths = photos.flatMap((photo) => [photo.filePath, photo.thumbnailPath]);
  return discardFiles(
    files,
    relativePaths.map((relativePath) => joinPath(registerDirectory, relativePath)),
  );
}

async function writeJpeg(
  { files, imageConverter }: RegisterServices,
  { source, destination, options }: { source: StoragePath; destination: StoragePath; options: JpegOptions },
) {
  const { path, width, height } = await imageConverter
    .convertToJpeg(source, options)
    .catch((error: unknown) => {
      throw new ImageConversionError(source, error);
    });
  try {
    await files.moveFile(path, destination);
  } catch (error) {
    await discardFiles(files, [path]);
    throw error;
  }
  const fileInfo = await files.getInfo(destination);
  if (!fileInfo?.byteCount) throw new Error(`The converted JPEG at ${destination} is missing or empty`);
  return { width, height, byteCount: fileInfo.byteCount };
}

/** Makes the thumbnail from the stored photo, which is much cheaper to decode than the original. */
export async function writeThumbnail(services: RegisterServices, { filePath, thumbnailPath }: PhotoPaths) {
  await writeJpeg(services, {
    source: joinPath(services.registerDirectory, filePath),
    destination: joinPath(services.registerDirectory, thumbnailPath),
    options: THUMBNAIL_OPTIONS,
  });
}

/** Writes the photo and its thumbnail into the register directory, or neither of them. */
export async function storePhoto(services: RegisterServices, sourcePath: StoragePath): Promise<StoredPhoto> {
  const id = services.cryptography.createId();
  const paths = {
    filePath: `${PHOTOS_DIRECTORY_NAME}/${id}.jpg`,
    thumbnailPath: `${PHOTOS_DIRECTORY_NAME}/${id}-thumbnail.jpg`,
  };
  try {
    const photo = await writeJpeg(services, {
      source: sourcePath,
      destination: joinPath(services.registerDirectory, paths.filePath),
      options: PHOTO_OPTIONS,
    });
    await writeThumbnail(services, paths);
    return { id, ...paths, ...photo };
  } catch (error) {
    await deletePhotoFiles(services, [paths]);
    throw error;
  }
}
