import { useState } from 'react';

import { listSelectedLocations } from '../../domain/lists/recordSelection';
import {
  countBackwardChanges,
  type BulkChange,
  type BulkChangeResult,
} from '../../domain/records/bulkChanges';
import type { RecordStatus } from '../../domain/records/record';
import { needsArchivePrompt } from '../../domain/records/statusRules';
import { useLocalization } from '../../i18n/useLocalization';
import { useChangeRecordsInBulk } from '../../queries/records';
import { useServices } from '../../queries/useServices';
import { useToast } from '../../ui/Toast';
import { useSheet } from '../../ui/useSheet';
import { useConfirmation, useErrorDialog } from '../useDialogs';
import { describeChangedCount } from './SkippedRecordsSheet';
import type { RecordSelection } from './useRecordSelection';

/** Asks what a change to the selected records needs, applies it and reports the result. A failure keeps the selection. */
export function useBulkChange({ selectedIds, clearSelection }: RecordSelection) {
  const { t } = useLocalization();
  const { database, system } = useServices();
  const requestConfirmation = useConfirmation();
  const showError = useErrorDialog();
  const showToast = useToast();
  const mutation = useChangeRecordsInBulk();
  const archivePrompt = useSheet();
  const skippedSheet = useSheet();
  const [lastResult, setLastResult] = useState<BulkChangeResult>();
  const recordIds = [...selectedIds];

  async function confirmBackwardChanges(status: RecordStatus) {
    const count = await countBackwardChanges(database, { recordIds, status });
    if (count === 0) return true;
    return requestConfirmation({
      title: t('ledger.selection.moveBackTitle', { count }),
      message: t('ledger.selection.moveBackMessage', { status: t(`common.statuses.${status}`) }),
      confirmLabel: t('detail.status.backConfirm'),
    });
  }

  async function confirmReplacedLocations(location: string) {
    const currentLocations = await listSelectedLocations(database, recordIds);
    const count = currentLocations.filter((current) => current !== '' && current !== location).length;
    if (count === 0) return true;
    return requestConfirmation({
      title: t('ledger.selection.replaceTitle', { count }),
      message: t('ledger.selection.replaceMessage', { location }),
      confirmLabel: t('ledger.selection.replace'),
    });
  }

  async function applyChange(change: Omit<BulkChange, 'recordIds'>) {
    if (change.status && !(await confirmBackwardChanges(change.status))) return;
    if (change.archiveLocation && !(await confirmReplacedLocations(change.archiveLocation))) return;
    const result = await mutation.mutateAsync({ ...change, recordIds });
    system.playHaptic();
    clearSelection();
    setLastResult(result);
    if (result.skipped.length > 0) skippedSheet.open();
    else showToast(describeChangedCount(t, result));
  }

  async function chooseStatus(status: RecordStatus) {
    const locations = await listSelectedLocations(database, recordIds);
    if (locations.some((archiveLocation) => needsArchivePrompt({ status, archiveLocation })))
      archivePrompt.open();
    else await applyChange({ status });
  }

  return {
    applyChange: (change: Omit<BulkChange, 'recordIds'>) => applyChange(change).catch(showError),
    chooseStatus: (status: RecordStatus) => chooseStatus(status).catch(showError),
    isSaving: mutation.isPending,
    archivePrompt,
    skippedSheet,
    lastResult,
  };
}
