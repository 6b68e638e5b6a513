import type { RegisterDatabase } from '../../database/schema/registerSchema';
import { addDays, type CalendarDate, type DateRange } from '../dates/calendarDates';
import { countRecords, selectRecords } from '../lists/selectRecords';
import { APPENDIX_PHOTO_LIMIT, PDF_RECORD_LIMIT } from '../pdf/pdfLimits';
import type { RecordFilter } from '../records/recordFilter';
import { SPREADSHEET_ROW_LIMITS } from '../spreadsheets/spreadsheetFormats';
import type { ExportFormat } from './exportFile';
import { countFilteredPhotos } from './filteredPhotos';

export interface ExportRequest {
  filter: RecordFilter & { dateRange: DateRange };
  format: ExportFormat;
  /** Only a PDF has an appendix. */
  includesPhotos: boolean;
}

/** What a request would export, or why it cannot be exported. `photoCount` is null without an appendix. */
export type ExportPlan =
  | { outcome: 'ready'; recordCount: number; photoCount: number | null }
  | { outcome: 'noRecords' }
  | { outcome: 'tooManyRecords'; recordCount: number; limit: number; fittingRange: DateRange | null }
  | { outcome: 'tooManyPhotos'; photoCount: number; limit: number };

export const RECORD_LIMITS_BY_FORMAT = { pdf: PDF_RECORD_LIMIT, ...SPREADSHEET_ROW_LIMITS };

async function findDateAtIndex(
  database: RegisterDatabase,
  filter: RecordFilter,
  { index, order }: { index: number; order: 'asc' | 'desc' },
): Promise<CalendarDate | undefined> {
  const record = await selectRecords(database, filter)
    .select('records.documentDate')
    .orderBy('records.documentDate', order)
    .limit(1)
    .offset(index)
    .executeTakeFirst();
  return record?.documentDate;
}

/** The longest range from the same first date. Null when the earliest records alone exceed `limit`. */
async function findFittingRange(database: RegisterDatabase, filter: ExportRequest['filter'], limit: number) {
  const earliestDate = await findDateAtIndex(database, filter, { index: 0, order: 'asc' });
  const firstExcessDate = await findDateAtIndex(database, filter, { index: limit, order: 'asc' });
  if (!firstExcessDate || firstExcessDate === earliestDate) return null;
  return { from: filter.dateRange.from, to: addDays(firstExcessDate, -1) };
}

export async function planExport(database: RegisterDatabase, request: ExportRequest): Promise<ExportPlan> {
  const { filter, format, includesPhotos } = request;
  const recordCount = await countRecords(database, filter);
  if (recordCount === 0) return { outcome: 'noRecords' };

  const limit = RECORD_LIMITS_BY_FORMAT[format];
  if (recordCount > limit) {
    const fittingRange = await findFittingRange(database, filter, limit);
    return { outcome: 'tooManyRecords', recordCount, limit, fittingRange };
  }

  if (format !== 'pdf' || !includesPhotos) return { outcome: 'ready', recordCount, photoCount: null };
  const photoCount = await countFilteredPhotos(database, filter);
  if (photoCount > APPENDIX_PHOTO_LIMIT)
    return { outcome: 'tooManyPhotos', photoCount, limit: APPENDIX_PHOTO_LIMIT };
  return { outcome: 'ready', recordCount, photoCount };
}

/** From the earliest record to the latest. Null for an empty register. */
export async function findRegisterDateRange(database: RegisterDatabase): Promise<DateRange | null> {
  const from = await findDateAtIndex(database, {}, { index: 0, order: 'asc' });
  const to = await findDateAtIndex(database, {}, { index: 0, order: 'desc' });
  return from && to ? { from, to } : null;
}
