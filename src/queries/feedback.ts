import { listFeedback, saveFeedback } from '../domain/feedback/feedback';
import { useRegisterMutation } from './useRegisterMutation';
import { useRegisterQuery } from './useRegisterQuery';
import { useSingleSubmission } from './useSingleSubmission';

export function useFeedbackEntries() {
  return useRegisterQuery(['feedback'], ({ database }) => listFeedback(database));
}

export function useSaveFeedback() {
  return useSingleSubmission(useRegisterMutation(saveFeedback));
}
