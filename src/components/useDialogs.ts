import { describeError } from '../domain/errors/domainError';
import type { MessageKey } from '../i18n/localization';
import { useAppServices } from '../queries/useServices';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Returns the function that asks a yes-or-no question in the platform's alert. */
export function useConfirmation() {
  const { dialogs, localization } = useAppServices();
  return async function requestConfirmation({
    title,
    message,
    confirmLabel,
    cancelLabel,
    isDestructive,
  }: ConfirmationRequest) {
    const actionId = await dialogs.showDialog({
      title,
      message,
      actions: [{ id: 'confirm', label: confirmLabel, isDestructive }],
      cancelLabel: cancelLabel ?? localization.t('common.cancel'),
    });
    return actionId === 'confirm';
  };
}

/** Returns the function that asks whether to throw away what the user typed. */
export function useDiscardConfirmation() {
  const { t } = useAppServices().localization;
  const requestConfirmation = useConfirmation();
  return function confirmDiscard() {
    return requestConfirmation({
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      confirmLabel: t('common.unsavedChanges.discard'),
      cancelLabel: t('common.unsavedChanges.keepEditing'),
      isDestructive: true,
    });
  };
}

/** Returns the function that reports a failed action in the platform's alert. */
export function useErrorDialog() {
  const { dialogs, localization } = useAppServices();
  const { t } = localization;
  return function showError(error: unknown, options: { title?: string; fallbackKey?: MessageKey } = {}) {
    void dialogs.showDialog({
      title: options.title ?? t('common.errors.actionFailedTitle'),
      message: describeError(t, error, options.fallbackKey),
      actions: [],
      cancelLabel: t('common.close'),
    });
  };
}
