import type { StoragePath } from './files';

export type PhotoPickResult =
  /** `paths` are in the temporary directory, and the caller deletes them. */
  { outcome: 'picked'; paths: StoragePath[] } | { outcome: 'cancelled' } | { outcome: 'denied' };

export interface PhotoPicker {
  takePhoto(): Promise<PhotoPickResult>;
  /** `selectionLimit` is at least 1. */
  pickFromLibrary(options: { selectionLimit: number }): Promise<PhotoPickResult>;
  /** Photos that the camera or picker delivered after Android ended the process. Returned once. */
  takePendingPhotos(): Promise<StoragePath[]>;
}

export interface JpegOptions {
  /** In pixels. A smaller image is not enlarged. */
  maxEdgeLength: number;
  /** From 0 to 1. */
  quality: number;
}

export interface JpegFile {
  path: StoragePath;
  width: number;
  height: number;
}

export interface ImageConverter {
  /** Writes an upright JPEG without metadata into the temporary directory. */
  convertToJpeg(source: StoragePath, options: JpegOptions): Promise<JpegFile>;
}
