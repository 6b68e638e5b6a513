import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { findDraft } from '../../domain/drafts/drafts';
import { useServices } from '../../queries/useServices';
import { useErrorDialog } from '../useDialogs';

/** Reopens the record form when the process ended while it held unsaved changes. */
export function DraftRecovery() {
  const { database } = useServices();
  const navigation = useNavigation();
  const showError = useErrorDialog();

  const reopenDraft = useEffectEvent(async () => {
    try {
      if (await findDraft(database))
        navigation.dispatch(StackActions.push('RecordForm', { mode: 'resumeDraft' }));
    } catch (error) {
      showError(error);
    }
  });
  useEffect(() => void reopenDraft(), []);

  return null;
}
