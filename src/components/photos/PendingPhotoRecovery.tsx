import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { RecoveredPhotos } from '../../domain/attachments/pendingPhotos';
import { useLocalization } from '../../i18n/useLocalization';
import { useRecoverPendingPhotos } from '../../queries/attachments';
import { useToast } from '../../ui/Toast';
import { usePhotoErrorDialog } from './usePhotoErrorDialog';

/** Saves a photo that was taken while Android ended the process, and returns the user to its record. */
export function PendingPhotoRecovery({ onFinished }: { onFinished: () => void }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const showToast = useToast();
  const showPhotoError = usePhotoErrorDialog();
  const recovery = useRecoverPendingPhotos();

  function showRecoveredPhotos({ recordId, photoCount }: RecoveredPhotos) {
    // The form of a draft is reopened by the draft's own recovery.
    if (recordId !== null) navigation.dispatch(StackActions.push('RecordDetail', { recordId }));
    showToast(t('photos.added', { count: photoCount }));
  }

  const startRecovery = useEffectEvent(() =>
    recovery.mutate(undefined, {
      onSuccess: (recoveredPhotos) => recoveredPhotos && showRecoveredPhotos(recoveredPhotos),
      onError: showPhotoError,
      onSettled: onFinished,
    }),
  );
  useEffect(() => startRecovery(), []);
  return null;
}
