import type { StoragePath } from './files';

export interface PrintJob {
  html: string;
  /** In points. */
  pageWidth: number;
  /** In points. */
  pageHeight: number;
}

export interface Printer {
  /** Writes a PDF into the temporary directory. It has no timeout and must not run concurrently. */
  printToFile(job: PrintJob): Promise<StoragePath>;
}
