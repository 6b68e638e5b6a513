import type { ExportFile } from '../../domain/exports/exportFile';
import { useOpenExportFile, useShareExportFile } from '../../queries/exports';
import { useErrorDialog } from '../useDialogs';

export function useExportFileActions() {
  const showError = useErrorDialog();
  const opening = useOpenExportFile();
  const sharing = useShareExportFile();

  function openFile(exportFile: ExportFile) {
    opening.mutate(exportFile, {
      onError: (error) => showError(error, { fallbackKey: 'exporting.errors.openFailed' }),
    });
  }

  function shareFile(exportFile: ExportFile) {
    // Android rejects a second share sheet while one is open.
    if (sharing.isPending) return;
    sharing.mutate(exportFile, {
      onError: (error) => showError(error, { fallbackKey: 'exporting.errors.shareFailed' }),
    });
  }

  return { openFile, shareFile };
}
