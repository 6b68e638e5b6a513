import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useLocalization } from '../i18n/useLocalization';
import { useConfirmation } from './useDialogs';

interface UnsavedChangesGuardOptions {
  hasUnsavedChanges: boolean;
  /** Runs after the user confirms, before the screen closes. */
  onDiscard?: () => void;
}

/**
 * Asks before Cancel, the iOS back swipe or Android's back button closes a form with changes.
 * Call `allowLeaving` after a successful save, before navigating away.
 */
export function useUnsavedChangesGuard({ hasUnsavedChanges, onDiscard }: UnsavedChangesGuardOptions) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isLeavingAllowed = useRef(false);

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      confirmLabel: t('common.unsavedChanges.discard'),
      cancelLabel: t('common.unsavedChanges.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) onDiscard?.();
    return isConfirmed;
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
