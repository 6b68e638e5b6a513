import { sql } from 'kysely';

import { selectJsonRows } from '../../database/jsonRows';
import type { SerialCounterTable } from '../../database/schema/numbering';
import type { RegisterDatabase, RegisterTransaction } from '../../database/schema/registerSchema';
import { listCategories } from '../categories/categories';
import { coversSequence, extendCoverage } from './counterCoverage';
import type { NumberPosition } from './numberPositions';
import { getSequenceKey, type Sequence } from './sequences';

export type SerialCounter = SerialCounterTable;

interface CounterChange {
  sequence: Sequence;
  lastSerial: number;
  /** The years and category codes of the numbers that cause the change. */
  years: number[];
  categoryCodes: string[];
}

const WRITTEN_COLUMNS = [
  'direction',
  'sequenceYear',
  'sequenceCategoryCode',
  'lastSerial',
  'earliestYear',
  'latestYear',
  'categoryCodes',
] as const;

export function listCounters(database: RegisterDatabase): Promise<SerialCounter[]> {
  return database.selectFrom('serialCounters').selectAll().execute();
}

function findOwnCounter(counters: SerialCounter[], sequence: Sequence): SerialCounter | undefined {
  const sequenceKey = getSequenceKey(sequence);
  return counters.find((counter) => getSequenceKey(counter) === sequenceKey);
}

/**
 * The serial after which `sequence` continues.
 *
 * A format change can replace sequences by others, such as one for each category by a shared one. A
 * sequence therefore continues after every counter that covers it and was written later than its own.
 * Nothing is copied when the format changes, so changing it and changing it back leaves no gap.
 */
export function getLastSerial(counters: SerialCounter[], sequence: Sequence): number {
  const coveringCounters = counters.filter((counter) => coversSequence(counter, sequence));
  const ownRevision = findOwnCounter(coveringCounters, sequence)?.revision ?? 0;
  const lastSerials = coveringCounters
    .filter((counter) => counter.revision >= ownRevision)
    .map((counter) => counter.lastSerial);
  return Math.max(0, ...lastSerials);
}

/** Creates or replaces the counters, all with one new revision. */
export async function writeCounters(
  transaction: RegisterTransaction,
  counters: Omit<SerialCounter, 'revision'>[],
) {
  const columns = sql.join(WRITTEN_COLUMNS.map((column) => sql.id(column)));
  await sql`replace into serialCounters (${columns}, revision)
    select *, (select coalesce(max(revision), 0) + 1 from serialCounters)
    from (${selectJsonRows(counters, WRITTEN_COLUMNS)})`.execute(transaction);
}

/** A shared sequence also serves the categories that exist but have taken no number from it. */
async function applyChanges(transaction: RegisterTransaction, changes: CounterChange[], currentYear: number) {
  const counters = await listCounters(transaction);
  const existingCodes = (await listCategories(transaction)).map(({ code }) => code);
  const changedCounters = changes.map(({ sequence, lastSerial, years, categoryCodes }) => {
    const use = { years, categoryCodes: [...existingCodes, ...categoryCodes], currentYear };
    return { ...sequence, lastSerial, ...extendCoverage(sequence, findOwnCounter(counters, sequence), use) };
  });
  await writeCounters(transaction, changedCounters);
}

/** Moves a counter up or down. */
export async function setLastSerial(
  transaction: RegisterTransaction,
  { sequence, lastSerial }: Pick<CounterChange, 'sequence' | 'lastSerial'>,
  currentYear: number,
) {
  const change = { sequence, lastSerial, years: [currentYear], categoryCodes: [] };
  await applyChanges(transaction, [change], currentYear);
}

/** Moves each counter up to its highest serial in `positions`. A number outside the format moves none. */
export async function raiseCounters(
  transaction: RegisterTransaction,
  positions: readonly NumberPosition[],
  currentYear: number,
) {
  if (positions.length === 0) return;
  const counters = await listCounters(transaction);
  const changeBySequenceKey = new Map<string, CounterChange>();
  for (const { direction, sequenceYear, sequenceCategoryCode, serial, year, categoryCode } of positions) {
    if (sequenceYear === null || sequenceCategoryCode === null || serial === null) continue;
    const sequence = { direction, sequenceYear, sequenceCategoryCode };
    const sequenceKey = getSequenceKey(sequence);
    const change = changeBySequenceKey.get(sequenceKey) ?? {
      sequence,
      lastSerial: getLastSerial(counters, sequence),
      years: [],
      categoryCodes: [],
    };
    change.lastSerial = Math.max(change.lastSerial, serial);
    change.years.push(year);
    change.categoryCodes.push(categoryCode);
    changeBySequenceKey.set(sequenceKey, change);
  }
  await applyChanges(transaction, [...changeBySequenceKey.values()], currentYear);
}
