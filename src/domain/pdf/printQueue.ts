import type { StoragePath } from '../../services/files';
import type { Printer, PrintJob } from '../../services/printer';
import type { Services } from '../../services/services';
import { discardFiles } from '../cleanup/discardFiles';
import { DomainError } from '../errors/domainError';
import { throwIfCancelled, type JobControl } from '../jobs/jobControl';

const PRINT_TIMEOUT_MS = 120_000;

/** Concurrent jobs can hang Android's print service, so each job waits for the one before it. */
const lastJobByPrinter = new WeakMap<Printer, Promise<unknown>>();

function printWithTimeout({ files, printer }: Services, job: PrintJob): Promise<StoragePath> {
  const printing = printer.printToFile(job);
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new DomainError('pdf.errors.timeout'));
      // A native job cannot be stopped. If it finishes after all, its file has no owner.
      printing.then((path) => discardFiles(files, [path])).catch(() => undefined);
    }, PRINT_TIMEOUT_MS);
    printing.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Resolves to a file in the temporary directory. The timeout starts when the job leaves the queue. */
export function enqueuePrintJob(
  services: Services,
  job: PrintJob,
  control: JobControl,
): Promise<StoragePath> {
  const previousJob = lastJobByPrinter.get(services.printer) ?? Promise.resolve();
  const printing = previousJob.then(() => {
    throwIfCancelled(control);
    return printWithTimeout(services, job);
  });
  lastJobByPrinter.set(
    services.printer,
    printing.catch(() => undefined),
  );
  return printing;
}
