import { joinPath } from '../../services/files';
import type { JobControl } from '../jobs/jobControl';
import { processFiles } from '../jobs/processFiles';
import type { RegisterServices } from '../register/registerServices';
import type { BackupDatabase } from './backupFormat';
import { listPhotoPaths } from './photoPaths';

/** A regular file, rw-r--r--. */
const ENTRY_MODE = 0o100644;

/** Stores the snapshot's photos uncompressed. A missing file is left out, so that it blocks no backup. */
export async function writePhotoEntries(
  { files, cryptography, registerDirectory }: RegisterServices,
  backup: BackupDatabase,
  control: JobControl,
) {
  async function writeEntry(name: string) {
    const path = joinPath(registerDirectory, name);
    const fileInfo = await files.getInfo(path);
    if (!fileInfo?.byteCount) return;
    const data = await files.readBytes(path);
    const mtime = Math.floor(fileInfo.modifiedAtMs / 1000);
    await backup
      .insertInto('sqlar')
      .values({ name, mode: ENTRY_MODE, mtime, sz: data.length, data })
      .execute();
    const sha256 = await cryptography.computeSha256(data);
    await backup.insertInto('photoChecksums').values({ name, sha256 }).execute();
  }
  await processFiles(await listPhotoPaths(backup), writeEntry, control);
}
