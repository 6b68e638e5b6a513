import type { PrintJob } from '../../services/printer';
import { discardFiles } from '../cleanup/discardFiles';
import { DomainError } from '../errors/domainError';
import type { ExportFile } from '../exports/exportFile';
import { saveExportFile, type ExportDescription } from '../exports/saveExportFile';
import { JobCancelledError, type JobControl } from '../jobs/jobControl';
import type { RegisterServices } from '../register/registerServices';
import { HTML_BYTE_LIMIT } from './pdfLimits';
import { enqueuePrintJob } from './printQueue';

/** Prints `job` into the export history. A failure, a timeout or a cancellation leaves no row and no file. */
export async function savePdf(
  services: RegisterServices,
  { job, ...description }: ExportDescription & { job: PrintJob },
  control: JobControl,
): Promise<ExportFile> {
  if (new TextEncoder().encode(job.html).length > HTML_BYTE_LIMIT)
    throw new DomainError('pdf.errors.tooLarge');
  // The layout is complete, and the printer reports no progress of its own.
  control.onProgress?.({ completedCount: 1, totalCount: 1 });
  const temporaryPath = await enqueuePrintJob(services, job, control);
  if (control.signal?.aborted) {
    await discardFiles(services.files, [temporaryPath]);
    throw new JobCancelledError();
  }
  return saveExportFile(services, { ...description, temporaryPath, format: 'pdf' });
}
