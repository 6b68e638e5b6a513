import { useLocalization } from '../../i18n/useLocalization';
import { useErrorDialog } from '../useDialogs';

/** Returns the function that shows "Photo could not be saved" with its cause. */
export function usePhotoErrorDialog() {
  const { t } = useLocalization();
  const showError = useErrorDialog();
  return function showPhotoError(error: unknown) {
    showError(error, { title: t('photos.errors.saveFailedTitle'), fallbackKey: 'photos.errors.saveFailed' });
  };
}
