import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';

import type { RegisterDatabase } from '../database/schema/registerSchema';
import { patchRecordPages } from '../domain/lists/patchRecordPages';
import { listRecordPage } from '../domain/lists/recordPages';
import type { RecordFilter } from '../domain/records/recordFilter';
import { RECORD_PAGES_KEY, type FilteredPage } from './recordLists';
import { refetchQueries } from './refetchQueries';

/** Above this many changed records, reading the loaded pages again is the smaller job. */
const MAX_PATCHED_RECORD_COUNT = 500;

interface RecordWrite {
  database: RegisterDatabase;
  changedIds: readonly string[];
}

/** Returns false, and changes nothing, when the list has no settled pages to patch. */
async function patchList(queryClient: QueryClient, query: Query, { database, changedIds }: RecordWrite) {
  if (changedIds.length > MAX_PATCHED_RECORD_COUNT) return false;
  const listFilter = query.queryKey[1] as RecordFilter;
  const recordIds = changedIds.filter((id) => listFilter.recordIds?.includes(id) ?? true);
  const filter = { ...listFilter, recordIds };
  const { records } = await listRecordPage(database, { filter, pageSize: MAX_PATCHED_RECORD_COUNT });
  if (query.state.status !== 'success' || query.state.fetchStatus !== 'idle') return false;
  queryClient.setQueryData<InfiniteData<FilteredPage>>(
    query.queryKey,
    (data) =>
      data && { ...data, pages: patchRecordPages(data.pages, { changedIds, currentRecords: records }) },
  );
  return true;
}

/**
 * After a write to `changedIds`: refetches the queries of those records, patches their rows in each
 * loaded list, and refetches every other query. One connection runs queries in turn, so this order
 * keeps the open record from waiting for the count of a search beneath it.
 */
export async function refreshRecordQueries(
  queryClient: QueryClient,
  database: RegisterDatabase,
  changedIds: readonly string[],
) {
  const namesChangedRecord = ({ queryKey }: Query) => changedIds.some((id) => queryKey.includes(id));
  await refetchQueries(queryClient, namesChangedRecord);

  const patchedQueries = new Set<Query>();
  for (const query of queryClient.getQueryCache().findAll({ queryKey: [RECORD_PAGES_KEY] })) {
    if (await patchList(queryClient, query, { database, changedIds })) patchedQueries.add(query);
  }
  await refetchQueries(queryClient, (query) => !namesChangedRecord(query) && !patchedQueries.has(query));
}
