import { reportProgress, type JobControl } from './jobControl';

const FILES_PER_PROGRESS_REPORT = 20;

/** Processes the files in turn, so that only one is in memory. */
export async function processFiles<File>(
  files: File[],
  processFile: (file: File) => Promise<void>,
  control: JobControl,
) {
  for (const [index, file] of files.entries()) {
    if (index % FILES_PER_PROGRESS_REPORT === 0) {
      await reportProgress(control, { completedCount: index, totalCount: files.length });
    }
    await processFile(file);
  }
}
