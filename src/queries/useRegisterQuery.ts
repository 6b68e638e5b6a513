import { useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';

import type { RegisterServices } from '../domain/register/registerServices';
import { useServices } from './useServices';

/** `queryKey` holds every value that `read` depends on. `read` resolves to null, never to undefined. */
export function useRegisterQuery<Result>(
  queryKey: QueryKey,
  read: (services: RegisterServices) => Promise<Result>,
  options?: Omit<UseQueryOptions<Result>, 'queryKey' | 'queryFn'>,
) {
  const services = useServices();
  return useQuery({ queryKey, queryFn: () => read(services), ...options });
}
