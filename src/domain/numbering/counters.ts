import { sql } from 'kysely';

import type { SerialCounterTable } from '../../database/schema/numbering';
import type { RegisterDatabase } from '../../database/schema/registerSchema';
import { areSequencesOverlapping, getSequenceKey, type Sequence } from './sequences';

export type SerialCounter = SerialCounterTable;

export type CounterChange = Omit<SerialCounter, 'revision'>;

export function listCounters(database: RegisterDatabase): Promise<SerialCounter[]> {
  return database.selectFrom('serialCounters').selectAll().execute();
}

/** The counters whose records could also belong to `sequence`, its own included. */
export function listOverlappingCounters(counters: SerialCounter[], sequence: Sequence): SerialCounter[] {
  return counters.filter(
    (counter) => areSequencesOverlapping(counter, sequence) && counter.latestYear >= sequence.sequenceYear,
  );
}

/**
 * The serial after which `sequence` continues.
 *
 * A format change can replace sequences by others, such as one for each category by a shared one. A
 * sequence therefore continues after every overlapping counter that was written later than its own.
 * Nothing is copied when the format changes, so changing it and changing it back leaves no gap.
 */
export function getLastSerial(counters: SerialCounter[], sequence: Sequence): number {
  const overlappingCounters = listOverlappingCounters(counters, sequence);
  const sequenceKey = getSequenceKey(sequence);
  const ownCounter = overlappingCounters.find((counter) => getSequenceKey(counter) === sequenceKey);
  const lastSerials = overlappingCounters
    .filter((counter) => counter.revision >= (ownCounter?.revision ?? 0))
    .map((counter) => counter.lastSerial);
  return Math.max(0, ...lastSerials);
}

/** Creates or overwrites the counters, all with one new revision. */
export async function writeCounters(database: RegisterDatabase, changes: CounterChange[]) {
  if (changes.length === 0) return;
  // SQLite's grammar needs a `where` clause between `from` and `on conflict`.
  await sql`
    insert into serialCounters (direction, sequenceYear, sequenceCategoryCode, lastSerial, latestYear, revision)
    select value ->> 'direction', value ->> 'sequenceYear', value ->> 'sequenceCategoryCode',
      value ->> 'lastSerial', value ->> 'latestYear', (select coalesce(max(revision), 0) + 1 from serialCounters)
    from json_each(${JSON.stringify(changes)}) where true
    on conflict do update set
      lastSerial = excluded.lastSerial,
      latestYear = max(latestYear, excluded.latestYear),
      revision = excluded.revision`.execute(database);
}

/** Moves each counter up to its highest `lastSerial` in `changes`. No counter moves down. */
export async function raiseCounters(database: RegisterDatabase, changes: CounterChange[]) {
  if (changes.length === 0) return;
  const counters = await listCounters(database);
  const changeBySequenceKey = new Map<string, CounterChange>();
  for (const change of changes) {
    const sequenceKey = getSequenceKey(change);
    const highest = changeBySequenceKey.get(sequenceKey) ?? {
      ...change,
      lastSerial: getLastSerial(counters, change),
    };
    highest.lastSerial = Math.max(highest.lastSerial, change.lastSerial);
    highest.latestYear = Math.max(highest.latestYear, change.latestYear);
    changeBySequenceKey.set(sequenceKey, highest);
  }
  await writeCounters(database, [...changeBySequenceKey.values()]);
}
