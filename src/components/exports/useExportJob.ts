import type { ExportFile } from '../../domain/exports/exportFile';
import { JobCancelledError, type JobProgress } from '../../domain/jobs/jobControl';
import { useCreateExportFile, type ExportUseCase } from '../../queries/exports';
import { useJob } from '../../queries/useJob';
import { useSheet } from '../../ui/useSheet';

type ExportJobState =
  | { status: 'running'; progress: JobProgress | null }
  | { status: 'failed'; error: unknown; retry: () => void }
  | { status: 'finished'; exportFile: ExportFile };

export interface ExportJob {
  start: (runExport: ExportUseCase) => void;
  /** Closes the sheet, and cancels the export if it still runs. */
  dismiss: () => void;
  isOpen: boolean;
  state: ExportJobState;
}

/** Runs any export. Pass the result to an `ExportJobSheet`. */
export function useExportJob(): ExportJob {
  const sheet = useSheet();
  const { progress, startJob, cancelJob } = useJob();
  const creation = useCreateExportFile();

  function start(runExport: ExportUseCase) {
    // A double tap starts two jobs, and only the second may save a file.
    cancelJob();
    sheet.open();
    creation.mutate({ runExport, control: startJob() });
  }

  function dismiss() {
    cancelJob();
    sheet.close();
  }

  function getState(): ExportJobState {
    if (creation.isSuccess) return { status: 'finished', exportFile: creation.data };
    if (creation.isError && !(creation.error instanceof JobCancelledError)) {
      return { status: 'failed', error: creation.error, retry: () => start(creation.variables.runExport) };
    }
    // The last step, printing or saving, has no measurable length.
    const isMeasurable = progress !== null && progress.completedCount < progress.totalCount;
    return { status: 'running', progress: isMeasurable ? progress : null };
  }

  return { start, dismiss, isOpen: sheet.sheetProps.isOpen, state: getState() };
}
