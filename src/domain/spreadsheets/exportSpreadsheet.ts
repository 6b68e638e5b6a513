import { joinPath, TEMPORARY_DIRECTORY, type StoragePath } from '../../services/files';
import { listCategories } from '../categories/categories';
import { discardFiles } from '../cleanup/discardFiles';
import { DomainError } from '../errors/domainError';
import type { ExportFile } from '../exports/exportFile';
import { saveExportFile } from '../exports/saveExportFile';
import { reportProgress, type JobControl } from '../jobs/jobControl';
import { listRecordsOldestFirst } from '../lists/recordPages';
import { countRecords } from '../lists/selectRecords';
import type { RegisterRecord } from '../records/record';
import type { RecordFilter } from '../records/recordFilter';
import type { RegisterServices } from '../register/registerServices';
import { listExportColumns } from './exportColumns';
import { SPREADSHEET_ROW_LIMITS, type SpreadsheetFormat } from './spreadsheetFormats';
import { createSpreadsheetWriter } from './writeSpreadsheet';

interface SpreadsheetRequest {
  filter: RecordFilter;
  format: SpreadsheetFormat;
  /** Shown in the export history, and the source of the file name. */
  title: string;
}

const PAGE_SIZE = 1000;

/** Returns the number of records written. */
async function writeRecords(
  { database, files, localization: { t } }: RegisterServices,
  { filter, format, path, totalCount }: SpreadsheetRequest & { path: StoragePath; totalCount: number },
  control: JobControl,
): Promise<number> {
  const { direction } = filter;
  const columns = listExportColumns(t, { direction, categories: await listCategories(database) });
  const sheetName = direction ? t(`common.directions.${direction}`) : t('spreadsheets.sheetName');
  const writer = await createSpreadsheetWriter(files, { format, path, sheetName, columns });

  let completedCount = 0;
  let records: RegisterRecord[] = [];
  do {
    records = await listRecordsOldestFirst(database, { filter, pageSize: PAGE_SIZE, after: records.at(-1) });
    await writer.appendRows(records.map((record) => columns.map(({ getValue }) => getValue(record) ?? '')));
    completedCount += records.length;
    await reportProgress(control, { completedCount, totalCount });
  } while (records.length === PAGE_SIZE);
  await writer.finish();
  return completedCount;
}

/** Writes the matching records, oldest first, and adds the file to the export history. */
export async function exportSpreadsheet(
  services: RegisterServices,
  request: SpreadsheetRequest,
  control: JobControl = {},
): Promise<ExportFile> {
  const { filter, format, title } = request;
  const totalCount = await countRecords(services.database, filter);
  const limit = SPREADSHEET_ROW_LIMITS[format];
  if (totalCount === 0) throw new DomainError('exporting.errors.noRecords');
  if (totalCount > limit) throw new DomainError('spreadsheets.errors.tooManyRecords', { limit, totalCount });

  const path = joinPath(TEMPORARY_DIRECTORY, `${services.cryptography.createId()}.${format}`);
  try {
    const recordCount = await writeRecords(services, { ...request, path, totalCount }, control);
    return await saveExportFile(services, { temporaryPath: path, title, format, recordCount, filter });
  } finally {
    await discardFiles(services.files, [path]);
  }
}
