import { useIsMutating } from '@tanstack/react-query';

import { addPhotos } from '../domain/attachments/addPhotos';
import { listAttachments } from '../domain/attachments/attachmentReads';
import { deletePhoto } from '../domain/attachments/deletePhoto';
import { recoverPendingPhotos } from '../domain/attachments/pendingPhotos';
import { updatePhoto } from '../domain/attachments/updatePhoto';
import type { JobControl } from '../domain/jobs/jobControl';
import { isVoided } from '../domain/records/statusRules';
import { joinPath, type StoragePath } from '../services/files';
import { useRecord } from './records';
import { refreshRecordQueries } from './refreshRecordQueries';
import { useRecordMutation } from './useRecordMutation';
import { useRegisterMutation } from './useRegisterMutation';
import { useRegisterQuery } from './useRegisterQuery';
import { useServices } from './useServices';

// In every hook here, a null `recordId` stands for the form's draft.

function toRecordIds(recordId: string | null): string[] {
  return recordId === null ? [] : [recordId];
}

function getAddPhotosKey(recordId: string | null) {
  return ['addPhotos', recordId];
}

export function getAttachmentsKey(recordId: string | null) {
  return ['attachments', recordId];
}

export function useAttachments(recordId: string | null) {
  return useRegisterQuery(getAttachmentsKey(recordId), ({ database }) => listAttachments(database, recordId));
}

/** False for a voided record, and until the record has been read. */
export function useArePhotosEditable(recordId: string | null): boolean {
  const { data: record } = useRecord(recordId);
  return recordId === null || Boolean(record && !isVoided(record));
}

/** `relativePath` is an attachment's `filePath` or `thumbnailPath`. */
export function usePhotoUri(relativePath: string): string {
  const { files, registerDirectory } = useServices();
  return files.getUri(joinPath(registerDirectory, relativePath));
}

export function useAddPhotos(recordId: string | null) {
  return useRecordMutation(
    (services, { sourcePaths, control }: { sourcePaths: StoragePath[]; control: JobControl }) =>
      addPhotos(services, { recordId, sourcePaths }, control),
    () => toRecordIds(recordId),
    getAddPhotosKey(recordId),
  );
}

/** True while photos are being added to the draft, from a picker or from a recovered camera result. */
export function useIsAddingDraftPhotos(): boolean {
  return useIsMutating({ mutationKey: getAddPhotosKey(null) }) > 0;
}

export function useUpdatePhoto(recordId: string | null) {
  return useRecordMutation(updatePhoto, () => toRecordIds(recordId));
}

export function useDeletePhoto(recordId: string | null) {
  return useRecordMutation(deletePhoto, () => toRecordIds(recordId));
}

export function useRecoverPendingPhotos() {
  return useRegisterMutation(recoverPendingPhotos, {
    // The target is unknown until the use case has read it, and may be the draft.
    mutationKey: getAddPhotosKey(null),
    // Nearly every launch recovers nothing, and must not read the first screen twice.
    refreshQueries: async ({ queryClient, services, result }) => {
      if (result) await refreshRecordQueries(queryClient, services.database, toRecordIds(result.recordId));
    },
  });
}
