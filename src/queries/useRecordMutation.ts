import type { MutationKey } from '@tanstack/react-query';

import type { RegisterServices } from '../domain/register/registerServices';
import { refreshRecordQueries } from './refreshRecordQueries';
import { useRegisterMutation } from './useRegisterMutation';

/** Runs a use case that changes known records. Loaded lists are patched rather than read again. */
export function useRecordMutation<Input, Result>(
  runUseCase: (services: RegisterServices, input: Input) => Promise<Result>,
  getChangedIds: (input: Input, result: Result) => readonly string[],
  mutationKey?: MutationKey,
) {
  return useRegisterMutation(runUseCase, {
    mutationKey,
    refreshQueries: ({ queryClient, services, input, result }) =>
      refreshRecordQueries(queryClient, services.database, getChangedIds(input, result)),
  });
}
