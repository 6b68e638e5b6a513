import { QueryClient } from '@tanstack/react-query';

/** All data is local and changes only through mutations, so nothing waits for a network or expires. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
