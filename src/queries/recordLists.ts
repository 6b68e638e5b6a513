import { keepPreviousData, useInfiniteQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { listHandlers } from '../domain/lists/handlers';
import { listRecordPage, type RecordCursor, type RecordPage } from '../domain/lists/recordPages';
import { countRecords } from '../domain/lists/selectRecords';
import type { RecordFilter } from '../domain/records/recordFilter';
import { useRegisterQuery } from './useRegisterQuery';
import { useServices } from './useServices';

export const RECORD_PAGES_KEY = 'recordPages';

export interface FilteredPage extends RecordPage {
  filter: RecordFilter;
}

export type RecordPagesQuery = ReturnType<typeof useRecordPages>;

/** The previous filter's records stay until the new ones arrive, so `data.filter` names the one that they match. */
export function useRecordPages(filter: RecordFilter) {
  const { database } = useServices();
  const query = useInfiniteQuery({
    queryKey: [RECORD_PAGES_KEY, filter],
    queryFn: async ({ pageParam }): Promise<FilteredPage> => {
      return { ...(await listRecordPage(database, { filter, after: pageParam })), filter };
    },
    initialPageParam: null as RecordCursor | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    placeholderData: keepPreviousData,
    // Structural sharing pairs records by index, so it would copy every record after an inserted one.
    structuralSharing: false,
  });
  const { hasNextPage, isFetching, isError, isSuccess, isPlaceholderData, fetchNextPage, refetch } = query;
  const pages = query.data?.pages;
  const data = useMemo(
    () => pages?.[0] && { filter: pages[0].filter, records: pages.flatMap((page) => page.records) },
    [pages],
  );

  // A write can move every loaded record out of the filter while further pages remain.
  const isAwaitingNextPage = data?.records.length === 0 && hasNextPage;
  useEffect(() => {
    if (isAwaitingNextPage && !isFetching && !isError) void fetchNextPage();
  }, [isAwaitingNextPage, isFetching, isError, fetchNextPage]);

  function loadNextPage() {
    // A refetch in flight is not cancelled: it carries a write that the loaded pages lack.
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return {
    data: isAwaitingNextPage ? undefined : data,
    isError,
    refetch,
    hasNextPage,
    /** One connection runs queries in turn, so a count waits for this in order not to delay the rows. */
    hasLoadedRows: isSuccess && !isPlaceholderData,
    loadNextPage,
  };
}

export function useRecordCount(
  filter: RecordFilter,
  options?: Pick<UseQueryOptions<number>, 'enabled' | 'placeholderData'>,
) {
  return useRegisterQuery(['recordCount', filter], ({ database }) => countRecords(database, filter), options);
}

/** The number of records in the whole list. Undefined until it is known. */
export function useListTotal({ data, hasNextPage, hasLoadedRows }: RecordPagesQuery): number | undefined {
  const count = useRecordCount(data?.filter ?? {}, { enabled: hasLoadedRows && hasNextPage });
  if (!hasLoadedRows) return undefined;
  return hasNextPage ? count.data : data?.records.length;
}

export function useHandlers({ isEnabled }: { isEnabled: boolean }) {
  return useRegisterQuery(['handlers'], ({ database }) => listHandlers(database), { enabled: isEnabled });
}
