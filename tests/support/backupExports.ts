import { createTemporaryPath } from '../../dev/standIns/disk';
import { saveExportFile } from '../../src/domain/exports/saveExportFile';
import type { RegisterServices } from '../../src/domain/register/registerServices';

/** A history entry with its file, without the cost of printing. */
export async function addTestExport(services: RegisterServices) {
  const temporaryPath = createTemporaryPath('pdf');
  await services.files.writeBytes(temporaryPath, new TextEncoder().encode('%PDF-1.4'));
  return saveExportFile(services, { temporaryPath, title: 'March', format: 'pdf', recordCount: 1 });
}
