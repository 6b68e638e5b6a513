import { sql } from 'kysely';

import type { RegisterDatabase, RegisterTransaction } from '../../database/schema/registerSchema';
import { reportProgress, type JobControl } from '../jobs/jobControl';
import { getLastSerial, listCounters, writeCounters } from './counters';

const BATCH_SIZE = 5000;

interface MergeInput {
  /** The register that is being replaced. */
  source: RegisterDatabase;
  /** The restored register, already migrated. */
  target: RegisterTransaction;
}

async function countEntries(database: RegisterDatabase): Promise<number> {
  const { entryCount } = await database
    .selectFrom('numberLog')
    .select(({ fn }) => fn.countAll<number>().as('entryCount'))
    .executeTakeFirstOrThrow();
  return entryCount;
}

/** SQLite serializes the batch itself, so that JavaScript handles one string instead of each row. */
async function readBatch(source: RegisterDatabase, afterRowId: number) {
  const { rows } = await sql<{ entriesJson: string; lastRowId: number | null }>`
    select max(rowId) as lastRowId, json_group_array(json_array(
      direction, numberKey, registerNo, year, categoryCode, sequenceYear, sequenceCategoryCode, serial,
      recordId, assignedAt
    )) as entriesJson
    from (select rowid as rowId, * from numberLog where rowid > ${afterRowId} order by rowid limit ${BATCH_SIZE})
  `.execute(source);
  return rows[0];
}

async function insertMissingEntries(target: RegisterTransaction, entriesJson: string) {
  await sql`
    insert into numberLog (
      direction, numberKey, registerNo, year, categoryCode, sequenceYear, sequenceCategoryCode, serial,
      recordId, assignedAt, state
    )
    select value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6, value ->> 7,
      value ->> 8, value ->> 9, 'lost'
    from json_each(${entriesJson}) where true
    on conflict do nothing`.execute(target);
}

/** Returns the number of entries added. */
async function mergeEntries({ source, target }: MergeInput, control: JobControl): Promise<number> {
  const totalCount = await countEntries(source);
  const initialTargetCount = await countEntries(target);
  let completedCount = 0;
  let batch = await readBatch(source, 0);
  while (batch?.lastRowId) {
    await insertMissingEntries(target, batch.entriesJson);
    completedCount = Math.min(completedCount + BATCH_SIZE, totalCount);
    await reportProgress(control, { completedCount, totalCount });
    batch = await readBatch(source, batch.lastRowId);
  }
  return (await countEntries(target)) - initialTargetCount;
}

/** Keeps the order of the source's writes, which decides the counter that a sequence continues after. */
async function mergeCounters({ source, target }: MergeInput) {
  const targetCounters = await listCounters(target);
  const sourceCounters = await listCounters(source);
  const higherCounters = sourceCounters
    .filter((counter) => counter.lastSerial > getLastSerial(targetCounters, counter))
    .sort((left, right) => left.revision - right.revision);
  for (const counter of higherCounters) await writeCounters(target, [counter]);
}

/**
 * Keeps a restored register from assigning a number that the replaced one already assigned. Entries that
 * only the source has are added as lost. Category ids can differ between the two, so only codes are used.
 */
export async function mergeNumberLogs(
  input: MergeInput,
  control: JobControl = {},
): Promise<{ lostCount: number }> {
  try {
    return { lostCount: await mergeEntries(input, control) };
  } finally {
    // A damaged source can have an unreadable log and readable counters, which still prevent repeats.
    await mergeCounters(input);
  }
}
