import { sql } from 'kysely';

import type { RegisterDatabase } from '../../database/schema/registerSchema';
import { joinPath } from '../../services/files';
import type { TypedFile } from '../../services/sharing';
import { discardFiles } from '../cleanup/discardFiles';
import { DomainError } from '../errors/domainError';
import type { RegisterServices } from '../register/registerServices';
import { EXPORT_MIME_TYPES, type ExportFile } from './exportFile';

/** Newest first. */
export function listExportFiles(database: RegisterDatabase): Promise<ExportFile[]> {
  return database
    .selectFrom('exportFiles')
    .selectAll()
    .orderBy(sql`rowid`, 'desc')
    .execute();
}

async function locateFile(services: RegisterServices, exportFile: ExportFile): Promise<TypedFile> {
  const path = joinPath(services.registerDirectory, exportFile.filePath);
  if (!(await services.files.getInfo(path))) throw new DomainError('exporting.errors.fileMissing');
  return { path, mimeType: EXPORT_MIME_TYPES[exportFile.format] };
}

export async function openExportFile(services: RegisterServices, exportFile: ExportFile) {
  const outcome = await services.fileViewer.openFile(await locateFile(services, exportFile));
  if (outcome === 'unsupported') {
    throw new DomainError('exporting.errors.noViewer', { format: exportFile.format.toUpperCase() });
  }
}

export async function shareExportFile(services: RegisterServices, exportFile: ExportFile) {
  await services.shareSheet.shareFile(await locateFile(services, exportFile));
}

export async function deleteExportFile(services: RegisterServices, exportFile: ExportFile) {
  await services.database.deleteFrom('exportFiles').where('id', '=', exportFile.id).execute();
  await discardFiles(services.files, [joinPath(services.registerDirectory, exportFile.filePath)]);
}
