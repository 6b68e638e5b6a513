import { sql } from 'kysely';

import type { RegisterDatabase } from '../../database/schema/registerSchema';

const LOCATION_PAGE_SIZE = 100;

export interface ArchiveLocation {
  name: string;
  recordCount: number;
}

export interface ArchiveLocationPage {
  locations: ArchiveLocation[];
  /** Null on the last page. */
  nextOffset: number | null;
}

/**
 * Sorted by name, with a trailing number compared by value: "Box 2" precedes "Box 10". `suggestions`
 * holds the count of each location, so no record is read.
 */
export async function listArchiveLocationPage(
  database: RegisterDatabase,
  offset: number,
): Promise<ArchiveLocationPage> {
  const locations = await database
    .selectFrom('suggestions')
    .select(['value as name', 'recordCount'])
    .where('field', '=', 'archiveLocation')
    .orderBy(sql`rtrim(searchKey, '0123456789')`)
    .orderBy(sql`length(searchKey)`)
    .orderBy('searchKey')
    .orderBy('value')
    .limit(LOCATION_PAGE_SIZE)
    .offset(offset)
    .execute();
  const isFullPage = locations.length === LOCATION_PAGE_SIZE;
  return { locations, nextOffset: isFullPage ? offset + LOCATION_PAGE_SIZE : null };
}
