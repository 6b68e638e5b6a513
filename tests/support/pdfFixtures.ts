import { createTemporaryPath } from '../../dev/standIns/disk';
import { getCurrentInstant } from '../../src/domain/dates/calendarDates';
import { listExportFiles } from '../../src/domain/exports/exportHistory';
import { exportLedgerPdf } from '../../src/domain/pdf/exportLedgerPdf';
import { insertRecords, type NewRecord } from '../../src/domain/records/insertRecords';
import type { RecordFilter } from '../../src/domain/records/recordFilter';
import type { RegisterServices } from '../../src/domain/register/registerServices';
import { joinPath, TEMPORARY_DIRECTORY } from '../../src/services/files';
import type { Services } from '../../src/services/services';
import { readExportFile } from './pdfInspection';
import { buildIncomingRecordInput, getDefaultCategoryId } from './recordBuilders';

/** Inserts incoming records dated 2026-03-02, unless `getOverrides` says otherwise. */
export async function insertTestRecords(
  services: RegisterServices,
  recordCount: number,
  getOverrides: (index: number) => Partial<NewRecord> = () => ({}),
) {
  const categoryId = await getDefaultCategoryId(services);
  const records = Array.from({ length: recordCount }, (_, index) => ({
    ...buildIncomingRecordInput({ categoryId }),
    id: services.cryptography.createId(),
    ...getOverrides(index),
  }));
  const options = { createdAt: getCurrentInstant(services.clock), historyKind: 'created' } as const;
  return services.database
    .transaction()
    .execute((transaction) => insertRecords(transaction, records, options));
}

/** Inserts attachment rows whose files are missing. */
export async function insertPhotoRows(services: RegisterServices, recordIds: string[]) {
  const photos = recordIds.map((recordId, sortIndex) => {
    const id = services.cryptography.createId();
    const paths = { filePath: `photos/${id}.jpg`, thumbnailPath: `photos/${id}-thumbnail.jpg` };
    const createdAt = getCurrentInstant(services.clock);
    const properties = { kind: 'other', caption: '', width: 60, height: 80, byteCount: 1 } as const;
    return { id, recordId, sortIndex, createdAt, ...paths, ...properties };
  });
  await services.database.insertInto('attachments').values(photos).execute();
}

export async function printLedger(
  services: RegisterServices,
  { filter = {}, includesPhotos = false }: { filter?: RecordFilter; includesPhotos?: boolean } = {},
) {
  return readExportFile(services, await exportLedgerPdf(services, { filter, includesPhotos }));
}

export async function writeTemporaryFile({ files }: Services, text = 'content') {
  const path = createTemporaryPath('tmp');
  await files.writeBytes(path, new TextEncoder().encode(text));
  return path;
}

/** Replaces Chromium, for a test that does not read the PDF. The file holds the job's HTML. */
export function stubPrinter(services: Services) {
  return jest
    .spyOn(services.printer, 'printToFile')
    .mockImplementation((job) => writeTemporaryFile(services, job.html));
}

/** Enlarges every font by 15% and keeps the line heights, as a wider font on a phone would. */
export function widenPrinterFonts({ printer }: Services) {
  const { printToFile } = printer;
  jest.spyOn(printer, 'printToFile').mockImplementation((job) => {
    const html = job.html.replace(/font-size: ([\d.]+)pt/g, (_, size) => `font-size: ${size * 1.15}pt`);
    expect(html).not.toBe(job.html);
    return printToFile({ ...job, html });
  });
}

/** The history rows, the exported files and the temporary files. */
export async function listExportRemains({ database, files, registerDirectory }: RegisterServices) {
  return [
    ...(await listExportFiles(database)),
    ...(await files.listNames(joinPath(registerDirectory, 'exports'))),
    ...(await files.listNames(TEMPORARY_DIRECTORY)),
  ];
}
