import { useIsMutating } from '@tanstack/react-query';

import { commitDraft } from '../domain/drafts/commitDraft';
import { startDraft, type FormRequest } from '../domain/drafts/startDraft';
import { useRecordMutation } from './useRecordMutation';
import { useRegisterQuery } from './useRegisterQuery';

/** The data is null when the record or the draft that `request` names does not exist. */
export function useStartingDraft(request: FormRequest) {
  return useRegisterQuery(['startingDraft', request], (services) => startDraft(services, request));
}

/** True while photos are being added to the draft, from a picker or from a recovered camera result. */
export function useHasPendingWrite(): boolean {
  return useIsMutating() > 0;
}

export function useCommitDraft() {
  return useRecordMutation(commitDraft, (_draft, record) => [record.id]);
}
