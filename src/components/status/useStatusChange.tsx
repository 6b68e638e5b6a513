import { DomainError } from '../../domain/errors/domainError';
import type { RecordStatus } from '../../domain/records/record';
import { classifyStatusChange, needsArchivePrompt } from '../../domain/records/statusRules';
import { useLocalization } from '../../i18n/useLocalization';
import { useSheet } from '../../ui/useSheet';
import { useConfirmation, useErrorDialog } from '../useDialogs';
import { ArchiveLocationSheet } from './ArchiveLocationSheet';

interface ConfirmedStatusChange {
  status: RecordStatus;
  /** Present only when the user entered one in the archive prompt. */
  archiveLocation?: string;
}

interface StatusRequest {
  /** The saved status. */
  from: RecordStatus;
  to: RecordStatus;
  archiveLocation: string;
}

/**
 * Asks what the status rules require, then calls `onChange`: confirmation for one step back, and a
 * location for archiving without one. The caller renders `archivePrompt`.
 */
export function useStatusChange({ onChange }: { onChange: (change: ConfirmedStatusChange) => void }) {
  const { t } = useLocalization();
  const requestConfirmation = useConfirmation();
  const showError = useErrorDialog();
  const archiveSheet = useSheet();

  function confirmStepBack({ from, to }: StatusRequest) {
    return requestConfirmation({
      title: t('detail.status.backTitle', { status: t(`common.statuses.${to}`) }),
      message: t('detail.status.backMessage', { status: t(`common.statuses.${from}`) }),
      confirmLabel: t('detail.status.backConfirm'),
    });
  }

  async function requestStatus(request: StatusRequest) {
    const { from, to: status, archiveLocation } = request;
    const changeKind = classifyStatusChange(from, status);
    if (changeKind === 'refused') {
      showError(new DomainError('records.errors.tooFarBack'), { title: t('detail.status.refusedTitle') });
      return;
    }
    if (changeKind === 'back' && !(await confirmStepBack(request))) return;
    if (changeKind === 'forward' && needsArchivePrompt({ status, archiveLocation })) archiveSheet.open();
    else onChange({ status });
  }

  const archivePrompt = (
    <ArchiveLocationSheet
      controller={archiveSheet}
      onSave={(archiveLocation) => onChange({ status: 'archived', archiveLocation })}
      onSkip={() => onChange({ status: 'archived' })}
    />
  );

  return { requestStatus, archivePrompt };
}
