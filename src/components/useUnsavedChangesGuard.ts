import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDiscardConfirmation } from './useDialogs';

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
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!isLeavingAllowed.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
