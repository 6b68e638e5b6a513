import { useMutation, useQueryClient, type MutationKey, type QueryClient } from '@tanstack/react-query';

import type { RegisterServices } from '../domain/register/registerServices';
import { refetchQueries } from './refetchQueries';
import { useServices } from './useServices';

interface RefreshContext<Input, Result> {
  queryClient: QueryClient;
  services: RegisterServices;
  input: Input;
  result: Result;
}

interface RegisterMutationOptions<Input, Result> {
  mutationKey?: MutationKey;
  /** Replaces the default after a success, which is to invalidate every query. */
  refreshQueries?: (context: RefreshContext<Input, Result>) => Promise<unknown>;
}

/** Runs a use case. It settles with the write, and the screens refresh in the background. */
export function useRegisterMutation<Input = void, Result = void>(
  runUseCase: (services: RegisterServices, input: Input) => Promise<Result>,
  { mutationKey, refreshQueries }: RegisterMutationOptions<Input, Result> = {},
) {
  const services = useServices();
  const queryClient = useQueryClient();

  const refreshAllQueries = () => refetchQueries(queryClient);

  return useMutation({
    mutationKey,
    mutationFn: (input: Input) => runUseCase(services, input),
    onSuccess: (result, input) => {
      const refresh = refreshQueries?.({ queryClient, services, input, result }).catch(refreshAllQueries);
      void (refresh ?? refreshAllQueries());
    },
    // A use case with several steps may have completed some of them.
    onError: () => void refreshAllQueries(),
  });
}
