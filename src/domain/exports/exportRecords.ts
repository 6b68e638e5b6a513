import type { JobControl } from '../jobs/jobControl';
import { exportLedgerPdf } from '../pdf/exportLedgerPdf';
import type { RegisterServices } from '../register/registerServices';
import { exportSpreadsheet } from '../spreadsheets/exportSpreadsheet';
import type { ExportFile } from './exportFile';
import type { ExportRequest } from './exportPlan';
import { getExportTitle } from './exportTitle';

export function exportRecords(
  services: RegisterServices,
  { filter, format, includesPhotos }: ExportRequest,
  control: JobControl,
): Promise<ExportFile> {
  if (format === 'pdf') return exportLedgerPdf(services, { filter, includesPhotos }, control);
  const title = getExportTitle(services.localization, filter);
  return exportSpreadsheet(services, { filter, format, title }, control);
}
