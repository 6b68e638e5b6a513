import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { useConfirmation, useErrorDialog } from '../../components/useDialogs';
import type { RegisterRecord } from '../../domain/records/record';
import { useLocalization } from '../../i18n/useLocalization';
import { useReinstateRecord } from '../../queries/records';
import { Button } from '../../ui/Button';
import { useToast } from '../../ui/Toast';

export function ReinstateButton({ record }: { record: RegisterRecord }) {
  const { t } = useLocalization();
  const requestConfirmation = useConfirmation();
  const showError = useErrorDialog();
  const showToast = useToast();
  const reinstatement = useReinstateRecord();

  async function confirmReinstatement() {
    const isConfirmed = await requestConfirmation({
      title: t('detail.reinstate.title'),
      message: t('detail.reinstate.message', { registerNo: record.registerNo }),
      confirmLabel: t('detail.reinstate.action'),
    });
    if (!isConfirmed) return;
    await reinstatement.mutateAsync(record.id).then(() => showToast(t('detail.reinstate.done')), showError);
  }

  return (
    <Button
      label={t('detail.reinstate.action')}
      icon={RotateCcw}
      variant="secondary"
      isBusy={reinstatement.isPending}
      onPress={confirmReinstatement}
    />
  );
}
