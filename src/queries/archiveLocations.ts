import { useInfiniteQuery } from '@tanstack/react-query';

import { listArchiveLocationPage } from '../domain/archive/archiveLocations';
import { useServices } from './useServices';

export function useArchiveLocations() {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ['archiveLocations'],
    queryFn: ({ pageParam }) => listArchiveLocationPage(database, pageParam),
    initialPageParam: 0,
    getNextPageParam: (lastPage) => lastPage.nextOffset,
    select: ({ pages }) => pages.flatMap((page) => page.locations),
  });
}
