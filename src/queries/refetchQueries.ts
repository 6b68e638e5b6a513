import type { Query, QueryClient } from '@tanstack/react-query';

/** Cancels first, because invalidation alone lets a first read that began before the write finish. */
export async function refetchQueries(queryClient: QueryClient, predicate?: (query: Query) => boolean) {
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}
