import { commitDraft } from '../domain/drafts/commitDraft';
import { startDraft, type FormRequest } from '../domain/drafts/startDraft';
import { getAttachmentsKey } from './attachments';
import { NUMBER_PREVIEW_KEY } from './numbering';
import { refreshRecordQueries } from './refreshRecordQueries';
import { useRegisterMutation } from './useRegisterMutation';
import { useRegisterQuery } from './useRegisterQuery';

/** The data is null when the record or the draft that `request` names does not exist. */
export function useStartingDraft(request: FormRequest) {
  return useRegisterQuery(['startingDraft', request], (services) => startDraft(services, request));
}

export function useCommitDraft() {
  return useRegisterMutation(commitDraft, {
    refreshQueries: ({ queryClient, services, result }) => {
      // The next form mounts before the refresh ends. It must not start from the saved one's number and photos.
      queryClient.removeQueries({ queryKey: [NUMBER_PREVIEW_KEY] });
      queryClient.removeQueries({ queryKey: getAttachmentsKey(null) });
      return refreshRecordQueries(queryClient, services.database, [result.id]);
    },
  });
}
