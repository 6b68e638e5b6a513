import { listFeedback, saveFeedback } from '../domain/feedback/feedback';
import { useRegisterMutation } from './useRegisterMutation';
import { useRegisterQuery } from './useRegisterQuery';

export function useFeedbackEntries() {
  return useRegisterQuery(['feedback'], ({ database }) => listFeedback(database));
}

export function useSaveFeedback() {
  return useRegisterMutation(saveFeedback);
}
