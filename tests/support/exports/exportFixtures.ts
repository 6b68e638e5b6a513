import { createTemporaryPath } from '../../../dev/standIns/disk';
import { listExportFiles } from '../../../src/domain/exports/exportHistory';
import { saveExportFile } from '../../../src/domain/exports/saveExportFile';
import { exportLedgerPdf } from '../../../src/domain/pdf/exportLedgerPdf';
import type { RecordFilter } from '../../../src/domain/records/recordFilter';
import type { RegisterServices } from '../../../src/domain/register/registerServices';
import { joinPath, TEMPORARY_DIRECTORY } from '../../../src/services/files';
import type { Services } from '../../../src/services/services';
import { readExportFile } from './pdfInspection';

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

/** A history entry with its file, without the cost of printing. */
export async function addTestExport(services: RegisterServices) {
  const temporaryPath = createTemporaryPath('pdf');
  await services.files.writeBytes(temporaryPath, new TextEncoder().encode('%PDF-1.4'));
  return saveExportFile(services, { temporaryPath, title: 'March', format: 'pdf', recordCount: 1 });
}
