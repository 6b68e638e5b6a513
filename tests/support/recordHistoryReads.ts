import { listRecordHistory } from '../../src/domain/records/recordHistory';
import type { RegisterServices } from '../../src/domain/register/registerServices';

/** A record's history without its first entry, which is its creation. */
export async function listChangesSinceCreation({ database }: RegisterServices, record: { id: string }) {
  return (await listRecordHistory(database, record.id)).slice(1);
}
