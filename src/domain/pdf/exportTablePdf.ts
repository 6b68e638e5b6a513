import type { ExportFile } from '../exports/exportFile';
import type { JobControl } from '../jobs/jobControl';
import type { RegisterServices } from '../register/registerServices';
import { appendTable } from './appendTable';
import type { Orientation } from './paper';
import { appendFacts, appendTitle, createReport, type Fact } from './report';
import { savePdf } from './savePdf';
import type { TableSection } from './table';

interface TableDocument {
  title: string;
  orientation: Orientation;
  facts: Fact[];
  sections: TableSection[];
  recordCount: number;
}

/** Prints a title, facts and paginated tables into the export history. */
export async function exportTablePdf(
  services: RegisterServices,
  { title, orientation, facts, sections, recordCount }: TableDocument,
  control: JobControl = {},
): Promise<ExportFile> {
  const report = await createReport(services, { title, orientation });
  appendTitle(report, title);
  appendFacts(report, facts);
  for (const section of sections) {
    await appendTable(report.flow, section, { t: services.localization.t, control });
  }
  return savePdf(services, { job: report.toPrintJob(), title, recordCount }, control);
}
