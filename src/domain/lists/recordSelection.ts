import type { RegisterDatabase } from '../../database/schema/registerSchema';
import { DomainError } from '../errors/domainError';
import type { RecordFilter } from '../records/recordFilter';
import { selectRecords } from './selectRecords';

/** A bulk change holds its records in memory and runs as one transaction. */
const SELECTION_LIMIT = 2000;

/** `selectedIds` and the id of every record that matches `filter`, whether or not a list has loaded it. */
export async function extendSelection(
  database: RegisterDatabase,
  { selectedIds, filter }: { selectedIds: ReadonlySet<string>; filter: RecordFilter },
): Promise<ReadonlySet<string>> {
  const rows = await selectRecords(database, filter)
    .select('id')
    .limit(SELECTION_LIMIT + 1)
    .execute();
  const extendedIds = new Set([...selectedIds, ...rows.map((row) => row.id)]);
  if (extendedIds.size > SELECTION_LIMIT) {
    throw new DomainError('ledger.selection.tooMany', { limit: SELECTION_LIMIT });
  }
  return extendedIds;
}

/** The archive location of each record that a bulk change can alter. It is empty for a record without one. */
export async function listSelectedLocations(
  database: RegisterDatabase,
  recordIds: readonly string[],
): Promise<string[]> {
  const rows = await selectRecords(database, { recordIds })
    .select('archiveLocation')
    .where('voidReason', 'is', null)
    .execute();
  return rows.map((row) => row.archiveLocation);
}
