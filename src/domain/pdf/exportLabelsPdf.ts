import { DomainError } from '../errors/domainError';
import type { ExportFile } from '../exports/exportFile';
import { reportProgress, type JobControl } from '../jobs/jobControl';
import { listRecordsOldestFirst } from '../lists/recordPages';
import type { RegisterServices } from '../register/registerServices';
import { LABELS_PER_SHEET, renderLabelSheet } from './labelSheets';
import { getPageSize, getRegionPaper } from './paper';
import { LABEL_LIMIT } from './pdfLimits';
import { createPrintJob } from './printJob';
import { savePdf } from './savePdf';

/** Prints a label with a QR code for each record, oldest first. */
export async function exportLabelsPdf(
  services: RegisterServices,
  { recordIds }: { recordIds: readonly string[] },
  control: JobControl = {},
): Promise<ExportFile> {
  const { database, localization } = services;
  const { t, language, regionCode } = localization;
  if (recordIds.length > LABEL_LIMIT)
    throw new DomainError('pdf.errors.tooManyLabels', { limit: LABEL_LIMIT });
  const records = await listRecordsOldestFirst(database, { filter: { recordIds }, pageSize: LABEL_LIMIT });
  const [firstRecord] = records;
  if (!firstRecord) throw new DomainError('records.errors.notFound');

  const paper = getRegionPaper(regionCode);
  const pages: string[] = [];
  for (let index = 0; index < records.length; index += LABELS_PER_SHEET) {
    await reportProgress(control, { completedCount: index, totalCount: records.length });
    pages.push(renderLabelSheet(localization, records.slice(index, index + LABELS_PER_SHEET), paper));
  }

  const titleKey = records.length === 1 ? 'pdf.labels.titleForOne' : 'pdf.labels.titleForMany';
  const title = t(titleKey, { registerNo: firstRecord.registerNo });
  const job = createPrintJob({ title, language, pageSize: getPageSize(paper, 'portrait'), pages });
  return savePdf(services, { job, title, recordCount: records.length }, control);
}
