import { joinPath, type StoragePath } from '../../services/files';
import { PHOTOS_DIRECTORY_NAME } from '../attachments/attachment';
import { EXPORTS_DIRECTORY_NAME } from '../exports/exportFile';
import { getDatabasePath, getRegisterDirectory, listGenerations } from './registerDirectories';
import type { RegisterServices } from './registerServices';

/** In bytes. */
export interface StorageUsage {
  records: number;
  photos: number;
  exports: number;
  /** The data that restores replaced and the user has not discarded. */
  replacedData: number;
  total: number;
}

export async function getStorageUsage({ files, registerDirectory }: RegisterServices): Promise<StorageUsage> {
  async function getByteCount(path: StoragePath) {
    return (await files.getInfo(path))?.byteCount ?? 0;
  }

  const records = await getByteCount(getDatabasePath(registerDirectory));
  const photos = await getByteCount(joinPath(registerDirectory, PHOTOS_DIRECTORY_NAME));
  const exports = await getByteCount(joinPath(registerDirectory, EXPORTS_DIRECTORY_NAME));
  let replacedData = 0;
  for (const directory of (await listGenerations(files)).map(getRegisterDirectory)) {
    if (directory !== registerDirectory) replacedData += await getByteCount(directory);
  }
  return { records, photos, exports, replacedData, total: records + photos + exports + replacedData };
}
