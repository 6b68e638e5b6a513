import type { RegisterDatabase } from '../../database/schema/registerSchema';
import { selectRecords } from '../lists/selectRecords';
import type { RecordFilter } from '../records/recordFilter';

export type FilteredPhoto = Awaited<ReturnType<typeof listFilteredPhotos>>[number];

function selectPhotos(database: RegisterDatabase, filter: RecordFilter) {
  return selectRecords(database, filter).innerJoin('attachments', 'attachments.recordId', 'records.id');
}

export async function countFilteredPhotos(database: RegisterDatabase, filter: RecordFilter): Promise<number> {
  const { photoCount } = await selectPhotos(database, filter)
    .select(({ fn }) => fn.countAll<number>().as('photoCount'))
    .executeTakeFirstOrThrow();
  return photoCount;
}

/** In the order of the printed ledger: incoming first, then oldest first. */
export function listFilteredPhotos(database: RegisterDatabase, filter: RecordFilter, limit: number) {
  return selectPhotos(database, filter)
    .select(['records.registerNo', 'records.voidReason'])
    .select(['thumbnailPath', 'kind', 'caption', 'width', 'height'])
    .orderBy('records.direction')
    .orderBy('records.documentDate')
    .orderBy('records.registrationOrder')
    .orderBy('attachments.sortIndex')
    .limit(limit)
    .execute();
}
