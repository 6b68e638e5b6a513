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

/** Sorted by name, with a trailing number compared by value: "Box 2" precedes "Box 10". */
export async function listArchiveLocationPage(
  database: RegisterDatabase,
  offset: number,
): Promise<ArchiveLocationPage> {
  const locations = await database
    .selectFrom('records')
    .select(({ fn }) => ['archiveLocation as name', fn.countAll<number>().as('recordCount')])
    .where('archiveLocation', '>', '')
    .groupBy('archiveLocation')
    .orderBy(sql`rtrim(archiveLocation, '0123456789') collate nocase`)
    .orderBy(sql`length(archiveLocation)`)
    .orderBy('archiveLocation')
    .limit(LOCATION_PAGE_SIZE)
    .offset(offset)
    .execute();
  const isFullPage = locations.length === LOCATION_PAGE_SIZE;
  return { locations, nextOffset: isFullPage ? offset + LOCATION_PAGE_SIZE : null };
}
