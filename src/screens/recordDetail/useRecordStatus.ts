import { AccessibilityInfo } from 'react-native';

import { useStatusChange } from '../../components/status/useStatusChange';
import { useErrorDialog } from '../../components/useDialogs';
import type { RecordStatus, RegisterRecord } from '../../domain/records/record';
import { useLocalization } from '../../i18n/useLocalization';
import { useChangeRecordStatus } from '../../queries/records';
import { useAppServices } from '../../queries/useServices';

/** Changes the status of a saved record. The caller renders `archivePrompt`. */
export function useRecordStatus(record: RegisterRecord) {
  const { t } = useLocalization();
  const { system } = useAppServices();
  const showError = useErrorDialog();
  const statusMutation = useChangeRecordStatus();

  function confirmSavedStatus({ status }: RegisterRecord) {
    system.playHaptic();
    AccessibilityInfo.announceForAccessibility(
      t('detail.status.changed', { status: t(`common.statuses.${status}`) }),
    );
  }

  const { requestStatus, archivePrompt } = useStatusChange({
    onChange: (change) =>
      statusMutation.mutate(
        { recordId: record.id, ...change },
        { onSuccess: confirmSavedStatus, onError: (error) => showError(error) },
      ),
  });

  function selectStatus(status: RecordStatus) {
    if (status === record.status || statusMutation.isPending) return;
    void requestStatus({ from: record.status, to: status, archiveLocation: record.archiveLocation });
  }

  return { selectStatus, archivePrompt };
}
