import { sql } from 'kysely';

import type { MigrationDatabase } from '../createStrictTable';

const SORT_KEY = ['documentDate', 'registrationOrder'];
const FILTER_KEY = ['direction', 'status', 'categoryId', ...SORT_KEY];
const SEARCH_KEY = [...SORT_KEY, 'direction'];
const SIGNATURE = ['signature0', 'signature1', 'signature2', 'signature3'];

/**
 * `selectRecords` names one of these for each filter. Columns after the sort key make an index
 * covering: a search or a count then reads no table row.
 */
export async function createListIndexes(database: MigrationDatabase) {
  function createIndex(name: string, columns: string[]) {
    return database.schema.createIndex(name).on('records').columns(columns);
  }

  await createIndex('recordsBySearchText', [...SEARCH_KEY, ...SIGNATURE, 'searchText']).execute();
  // A separate index, because the notes would lengthen the scan of every plain search.
  await createIndex('recordsByExtendedSearchText', [
    ...SEARCH_KEY,
    'searchText',
    'extendedSearchText',
  ]).execute();
  await createIndex('recordsByStatus', [...FILTER_KEY, 'voidReason', 'handler']).execute();
  await createIndex('recordsByHandler', ['handler', ...FILTER_KEY, 'voidReason']).execute();
  await createIndex('recordsByLocation', ['archiveLocation', ...SORT_KEY]).execute();
  await createIndex('openRecordsWithDeadline', [...FILTER_KEY, 'voidReason', 'deadline', 'handler'])
    .where(sql<boolean>`status in ('pending', 'in_progress') and voidReason is null and deadline is not null`)
    .execute();
}
