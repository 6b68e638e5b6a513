import type { RegisterDatabase } from '../../database/schema/registerSchema';
import type { Translate } from '../../i18n/localization';
import { listCategories } from '../categories/categories';
import { DomainError } from '../errors/domainError';
import type { ExportFile } from '../exports/exportFile';
import { getExportTitle } from '../exports/exportTitle';
import { listFilteredPhotos } from '../exports/filteredPhotos';
import type { JobControl } from '../jobs/jobControl';
import { listRecordsOldestFirst } from '../lists/recordPages';
import type { RecordFilter } from '../records/recordFilter';
import type { RegisterServices } from '../register/registerServices';
import { appendTable } from './appendTable';
import { arrangeInRows, createGrid, createRule, createSpacer, createTextBlock, stackBlocks } from './blocks';
import { FONTS } from './fonts';
import { listLedgerFacts, listLedgerSections, type Ledger } from './ledgerContent';
import { APPENDIX_PHOTO_LIMIT, PDF_RECORD_LIMIT } from './pdfLimits';
import { appendPhotoAppendix } from './photoAppendix';
import { appendFacts, appendTitle, createReport } from './report';
import { savePdf } from './savePdf';

const SIGNATURE_LINES = ['preparedBy', 'checkedBy', 'date'] as const;

async function readLedger(database: RegisterDatabase, filter: RecordFilter): Promise<Ledger> {
  const records = await listRecordsOldestFirst(database, { filter, pageSize: PDF_RECORD_LIMIT + 1 });
  if (records.length === 0) throw new DomainError('exporting.errors.noRecords');
  if (records.length > PDF_RECORD_LIMIT) {
    throw new DomainError('pdf.errors.tooManyRecords', { limit: PDF_RECORD_LIMIT });
  }
  return { filter, records, categories: await listCategories(database) };
}

async function readAppendixPhotos(database: RegisterDatabase, filter: RecordFilter) {
  const photos = await listFilteredPhotos(database, filter, APPENDIX_PHOTO_LIMIT + 1);
  if (photos.length > APPENDIX_PHOTO_LIMIT) {
    throw new DomainError('pdf.errors.tooManyPhotos', { limit: APPENDIX_PHOTO_LIMIT });
  }
  return photos;
}

function createSignatureLines(t: Translate, width: number) {
  const grid = createGrid({ width, columnCount: SIGNATURE_LINES.length, gap: 36 });
  const cells = SIGNATURE_LINES.map((name) =>
    stackBlocks([
      createSpacer(48),
      createRule(),
      createSpacer(3),
      createTextBlock(t(`pdf.ledger.signatures.${name}`), {
        font: FONTS.small,
        width: grid.columnWidth,
        modifiers: ['muted'],
      }),
    ]),
  );
  return stackBlocks(arrangeInRows(cells, grid));
}

/** Prints the records that match `filter`, oldest first, with every field. */
export async function exportLedgerPdf(
  services: RegisterServices,
  { filter, includesPhotos }: { filter: RecordFilter; includesPhotos: boolean },
  control: JobControl = {},
): Promise<ExportFile> {
  const { database, localization } = services;
  const { t } = localization;
  const ledger = await readLedger(database, filter);
  const photos = includesPhotos ? await readAppendixPhotos(database, filter) : [];

  const title = getExportTitle(localization, filter);
  const report = await createReport(services, { title, orientation: 'landscape' });
  const { flow } = report;
  appendTitle(report, t(`pdf.ledger.headings.${filter.direction ?? 'both'}`));
  appendFacts(report, listLedgerFacts(localization, ledger));
  const sections = listLedgerSections(localization, ledger);
  const signatureLines = createSignatureLines(t, flow.size.width);
  for (const section of sections) {
    const closingHeight = section === sections.at(-1) ? signatureLines.height : 0;
    await appendTable(flow, section, { t, control, closingHeight });
  }
  flow.appendBlock(signatureLines);
  await appendPhotoAppendix(services, { flow, photos }, control);

  const description = { title, filter, includesPhotos, recordCount: ledger.records.length };
  return savePdf(services, { ...description, job: report.toPrintJob() }, control);
}
