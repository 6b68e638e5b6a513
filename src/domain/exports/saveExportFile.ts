import { joinPath, type StoragePath } from '../../services/files';
import { discardFiles } from '../cleanup/discardFiles';
import { getCurrentInstant } from '../dates/calendarDates';
import type { RecordFilter } from '../records/recordFilter';
import type { RegisterServices } from '../register/registerServices';
import { EXPORTS_DIRECTORY_NAME, type ExportFile, type ExportFormat } from './exportFile';
import { createUniqueFileName, toFileNameStem } from './fileNames';

export interface ExportDescription {
  /** Shown in the export history, and the source of the file name. */
  title: string;
  recordCount: number;
  /** The filter that selected the records, if one did. */
  filter?: RecordFilter;
  includesPhotos?: boolean;
}

interface NewExportFile extends ExportDescription {
  temporaryPath: StoragePath;
  format: ExportFormat;
}

async function chooseFilePath(services: RegisterServices, { title, format }: NewExportFile) {
  const { database, files, registerDirectory } = services;
  const namesOnDisk = await files.listNames(joinPath(registerDirectory, EXPORTS_DIRECTORY_NAME));
  // A row whose file is missing still holds its name.
  const rows = await database.selectFrom('exportFiles').select('filePath').execute();
  const existingPaths = [
    ...namesOnDisk.map((name) => `${EXPORTS_DIRECTORY_NAME}/${name}`),
    ...rows.map((row) => row.filePath),
  ];
  return createUniqueFileName(`${EXPORTS_DIRECTORY_NAME}/${toFileNameStem(title)}`, format, existingPaths);
}

async function insertExportFile(services: RegisterServices, input: NewExportFile, filePath: string) {
  const { clock, cryptography, database, files, registerDirectory } = services;
  const { filter } = input;
  const fileInfo = await files.getInfo(joinPath(registerDirectory, filePath));
  if (!fileInfo?.byteCount) throw new Error(`The export file ${filePath} is missing or empty`);
  const exportFile: ExportFile = {
    id: cryptography.createId(),
    filePath,
    title: input.title,
    format: input.format,
    direction: filter ? (filter.direction ?? 'both') : null,
    dateFrom: filter?.dateRange?.from ?? null,
    dateTo: filter?.dateRange?.to ?? null,
    recordCount: input.recordCount,
    includesPhotos: input.includesPhotos ? 1 : 0,
    byteCount: fileInfo.byteCount,
    createdAt: getCurrentInstant(clock),
  };
  await database.insertInto('exportFiles').values(exportFile).execute();
  return exportFile;
}

/** Moves `temporaryPath` into the export history. A failure leaves no row and no file. */
export async function saveExportFile(services: RegisterServices, input: NewExportFile): Promise<ExportFile> {
  let currentPath = input.temporaryPath;
  try {
    const filePath = await chooseFilePath(services, input);
    const destination = joinPath(services.registerDirectory, filePath);
    await services.files.moveFile(currentPath, destination);
    currentPath = destination;
    return await insertExportFile(services, input, filePath);
  } catch (error) {
    await discardFiles(services.files, [currentPath]);
    throw error;
  }
}
