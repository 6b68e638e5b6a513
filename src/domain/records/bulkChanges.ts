import type { RegisterDatabase } from '../../database/schema/registerSchema';
import { getCurrentInstant } from '../dates/calendarDates';
import type { RegisterServices } from '../register/registerServices';
import { parseInput } from '../validation/textSchemas';
import { listRecordsById } from './getRecord';
import type { RecordStatus, RegisterRecord } from './record';
import { createArchiveLocationSchema } from './recordSchema';
import { classifyStatusChange, isVoided } from './statusRules';
import { writeRecordChanges } from './writeRecordChanges';

/** An absent `status` or `archiveLocation` keeps each record's own. */
export interface BulkChange {
  recordIds: readonly string[];
  status?: RecordStatus;
  archiveLocation?: string;
}

export interface SkippedRecord extends Pick<RegisterRecord, 'id' | 'registerNo' | 'title'> {
  cause: 'voided' | 'tooFarBack';
}

export interface BulkChangeResult {
  changedIds: string[];
  /** Records that already had the values. */
  unchangedCount: number;
  skipped: SkippedRecord[];
}

function findSkipCause(record: RegisterRecord, status = record.status): SkippedRecord['cause'] | null {
  if (isVoided(record)) return 'voided';
  return classifyStatusChange(record.status, status) === 'refused' ? 'tooFarBack' : null;
}

/** Changes every record that the status rules allow, in one transaction, and reports the others. */
export async function changeRecordsInBulk(
  { database, clock, localization }: RegisterServices,
  { recordIds, status, archiveLocation }: BulkChange,
): Promise<BulkChangeResult> {
  const location = parseInput(createArchiveLocationSchema(localization.t).partial(), { archiveLocation });
  const values = { status, ...location };

  return database.transaction().execute(async (transaction) => {
    const skipped: SkippedRecord[] = [];
    const changes = [];
    for (const record of await listRecordsById(transaction, recordIds)) {
      const cause = findSkipCause(record, status);
      if (cause) skipped.push({ id: record.id, registerNo: record.registerNo, title: record.title, cause });
      else changes.push({ record, values });
    }
    const changedIds = await writeRecordChanges(transaction, changes, getCurrentInstant(clock));
    return { changedIds, unchangedCount: changes.length - changedIds.length, skipped };
  });
}

/** How many of the records `status` would move back a step, which the user has to confirm. */
export async function countBackwardChanges(
  database: RegisterDatabase,
  { recordIds, status }: { recordIds: readonly string[]; status: RecordStatus },
): Promise<number> {
  const records = await listRecordsById(database, recordIds);
  return records.filter(
    (record) => !isVoided(record) && classifyStatusChange(record.status, status) === 'back',
  ).length;
}
