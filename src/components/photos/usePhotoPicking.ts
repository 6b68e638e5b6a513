import { pickPhotos, type PhotoSource } from '../../domain/attachments/pendingPhotos';
import { JobCancelledError } from '../../domain/jobs/jobControl';
import { useLocalization } from '../../i18n/useLocalization';
import { useAddPhotos } from '../../queries/attachments';
import { useJob } from '../../queries/useJob';
import { useServices } from '../../queries/useServices';
import type { StoragePath } from '../../services/files';
import { useToast } from '../../ui/Toast';
import { usePhotoErrorDialog } from './usePhotoErrorDialog';

export interface PhotoPickingOptions {
  /** Null for the form's draft. */
  recordId: string | null;
  /** Awaited before the camera or library opens, since Android may then end the process. */
  onBeforePick?: () => unknown;
}

export function usePhotoPicking({
  recordId,
  onBeforePick,
  onDenied,
}: PhotoPickingOptions & { onDenied: (source: PhotoSource) => void }) {
  const { t } = useLocalization();
  const services = useServices();
  const showToast = useToast();
  const showPhotoError = usePhotoErrorDialog();
  const addMutation = useAddPhotos(recordId);
  const { progress, startJob } = useJob();

  async function savePhotos(sourcePaths: StoragePath[]) {
    const { signal, onProgress } = startJob();
    // Leaving the form discards its draft and cancels the job. A record still receives its photos.
    const control = recordId === null ? { signal, onProgress } : { onProgress };
    await addMutation.mutateAsync({ sourcePaths, control });
    services.system.playHaptic();
    showToast(t('photos.added', { count: sourcePaths.length }));
  }

  async function addFromSource(source: PhotoSource) {
    try {
      await onBeforePick?.();
      const result = await pickPhotos(services, { recordId, source });
      if (result.outcome === 'denied') onDenied(source);
      if (result.outcome === 'picked') await savePhotos(result.paths);
    } catch (error) {
      if (!(error instanceof JobCancelledError)) showPhotoError(error);
    }
  }

  return {
    addFromSource,
    /** Null unless photos are being saved. */
    savingProgress: addMutation.isPending ? progress : null,
    hasAddedPhotos: addMutation.isSuccess,
  };
}
