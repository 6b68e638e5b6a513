import { joinPath } from '../../services/files';
import type { Attachment } from '../attachments/attachment';
import { ImageConversionError, writeThumbnail } from '../attachments/photoFiles';
import { findUnreferencedFiles, type FileAgeLimit } from '../cleanup/findUnreferencedFiles';
import { deleteExportFile, listExportFiles } from '../exports/exportHistory';
import { reportProgress, type JobControl } from '../jobs/jobControl';
import type { RegisterServices } from '../register/registerServices';
import type { Problem } from './problem';

const BATCH_SIZE = 100;

function findFile({ files, registerDirectory }: RegisterServices, relativePath: string) {
  return files.getInfo(joinPath(registerDirectory, relativePath));
}

/** Compares sizes too: no file API of the phone syncs, so a power failure can leave a new file short. */
async function checkAttachment(services: RegisterServices, attachment: Attachment): Promise<Problem[]> {
  const { recordId, filePath, thumbnailPath, byteCount } = attachment;
  const photo = await findFile(services, filePath);
  if (!photo) return [{ kind: 'missingPhoto', recordId }];
  if (photo.byteCount !== byteCount) return [{ kind: 'unreadablePhoto', recordId }];
  const thumbnail = await findFile(services, thumbnailPath);
  if (thumbnail?.byteCount) return [];
  if (thumbnail) await services.files.deletePath(thumbnail.path);
  try {
    await writeThumbnail(services, attachment);
    return [{ kind: 'missingThumbnail' }];
  } catch (error) {
    if (error instanceof ImageConversionError) return [{ kind: 'unreadablePhoto', recordId }];
    throw error;
  }
}

/** Rebuilds missing thumbnails. The row of a missing photo stays: it is the evidence that there was one. */
export async function checkPhotos(services: RegisterServices, control: JobControl): Promise<Problem[]> {
  const { database } = services;
  const { totalCount } = await database
    .selectFrom('attachments')
    .select(({ fn }) => fn.countAll<number>().as('totalCount'))
    .executeTakeFirstOrThrow();
  const problems: Problem[] = [];
  let lastId = '';
  for (let completedCount = 0; completedCount < totalCount; completedCount += BATCH_SIZE) {
    await reportProgress(control, { completedCount, totalCount });
    const batch = database
      .selectFrom('attachments')
      .selectAll()
      .where('id', '>', lastId)
      .orderBy('id')
      .limit(BATCH_SIZE);
    for (const attachment of await batch.execute()) {
      problems.push(...(await checkAttachment(services, attachment)));
      lastId = attachment.id;
    }
  }
  return problems;
}

/** Removes history entries whose file is gone. An export can be created again. */
export async function checkExports(services: RegisterServices): Promise<Problem[]> {
  const problems: Problem[] = [];
  for (const exportFile of await listExportFiles(services.database)) {
    if (await findFile(services, exportFile.filePath)) continue;
    await deleteExportFile(services, exportFile);
    problems.push({ kind: 'missingExport' });
  }
  return problems;
}

export async function checkUnreferencedFiles(
  services: RegisterServices,
  ageLimit: FileAgeLimit,
): Promise<Problem[]> {
  const unreferencedFiles = await findUnreferencedFiles(services, ageLimit);
  for (const { path } of unreferencedFiles) await services.files.deletePath(path);
  return unreferencedFiles.map(() => ({ kind: 'unreferencedFile' }));
}
