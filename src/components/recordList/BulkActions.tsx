import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import QrCode from 'lucide-react-native/icons/qr-code';

import { exportLabelsPdf } from '../../domain/pdf/exportLabelsPdf';
import { useLocalization } from '../../i18n/useLocalization';
import { useSheet } from '../../ui/useSheet';
import { ExportJobSheet } from '../exports/ExportJobSheet';
import { useExportJob } from '../exports/useExportJob';
import { ArchiveLocationSheet } from '../status/ArchiveLocationSheet';
import { StatusSheet } from '../status/StatusSheet';
import { SelectionBar } from './SelectionBar';
import { SkippedRecordsSheet } from './SkippedRecordsSheet';
import { useBulkChange } from './useBulkChange';
import type { RecordSelection } from './useRecordSelection';

interface BulkActionsProps {
  selection: RecordSelection;
  onSelectAll: () => void;
}

/** The selection bar and its sheets. It stays mounted, because a result is shown after the selection has ended. */
export function BulkActions({ selection, onSelectAll }: BulkActionsProps) {
  const { t } = useLocalization();
  const bulkChange = useBulkChange(selection);
  const exportJob = useExportJob();
  const statusSheet = useSheet();
  const locationSheet = useSheet();

  function printLabels() {
    const recordIds = [...selection.selectedIds];
    exportJob.start((services, control) => exportLabelsPdf(services, { recordIds }, control));
  }

  return (
    <>
      {selection.isSelecting && (
        <SelectionBar
          selectedCount={selection.selectedIds.size}
          isSaving={bulkChange.isSaving}
          actions={[
            { label: t('ledger.selection.setStatus'), icon: CircleCheck, onPress: statusSheet.open },
            { label: t('ledger.selection.setLocation'), icon: Archive, onPress: locationSheet.open },
            { label: t('ledger.selection.printLabels'), icon: QrCode, onPress: printLabels },
          ]}
          onSelectAll={onSelectAll}
          onCancel={selection.clearSelection}
        />
      )}
      <StatusSheet controller={statusSheet} onSelect={bulkChange.chooseStatus} />
      <ArchiveLocationSheet
        controller={locationSheet}
        onSave={(archiveLocation) => bulkChange.applyChange({ archiveLocation })}
      />
      <ArchiveLocationSheet
        controller={bulkChange.archivePrompt}
        onSave={(archiveLocation) => bulkChange.applyChange({ status: 'archived', archiveLocation })}
        onSkip={() => bulkChange.applyChange({ status: 'archived' })}
      />
      {bulkChange.lastResult && (
        <SkippedRecordsSheet controller={bulkChange.skippedSheet} result={bulkChange.lastResult} />
      )}
      <ExportJobSheet job={exportJob} />
    </>
  );
}
