import { useConfirmation, useErrorDialog } from '../../components/useDialogs';
import { findRecord } from '../../domain/records/getRecord';
import type { RegisterRecord } from '../../domain/records/record';
import { isOpen } from '../../domain/records/statusRules';
import { useChangeRecordStatus } from '../../queries/records';
import { useServices } from '../../queries/useServices';

/** Returns the function that offers to complete the incoming record that a saved reply answers. */
export function useCompletionOffer() {
  const { database, localization } = useServices();
  const { t } = localization;
  const requestConfirmation = useConfirmation();
  const showError = useErrorDialog();
  const changeStatus = useChangeRecordStatus();

  return async function offerCompletion(reply: RegisterRecord, incomingRecordId: string) {
    try {
      const incoming = await findRecord(database, incomingRecordId);
      if (!incoming || !isOpen(incoming)) return;
      const isConfirmed = await requestConfirmation({
        title: t('form.reply.completeTitle', { registerNo: incoming.registerNo }),
        message: t('form.reply.completeMessage', { replyNo: reply.registerNo, title: incoming.title }),
        confirmLabel: t('detail.status.next.completed'),
        cancelLabel: t('form.reply.keepOpen'),
      });
      if (isConfirmed) await changeStatus.mutateAsync({ recordId: incoming.id, status: 'completed' });
    } catch (error) {
      showError(error, { title: t('form.reply.completeFailedTitle') });
    }
  };
}
