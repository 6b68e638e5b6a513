import { sql } from 'kysely';

import type { RegisterDatabase } from '../../../database/schema/registerSchema';
import type { Direction } from '../../records/record';
import { ALL_YEARS, getSequenceKey, type Sequence } from '../sequences';

export interface LogScope {
  direction: Direction;
  year: number;
}

/** The serials of one sequence within a year. */
export interface SequenceSection {
  key: string;
  sequence: Sequence;
  /** The section covers the serials above `previousSerial`, up to `lastSerial`. */
  previousSerial: number;
  lastSerial: number;
}

/** The numbers of a year that do not fit the format. */
interface UnformattedSection extends LogScope {
  key: 'unformatted';
  sequence: null;
}

export type LogSection = SequenceSection | UnformattedSection;

/** Latest first. */
async function listLogYears(database: RegisterDatabase, direction: Direction): Promise<number[]> {
  const rows = await database
    .selectFrom('numberLog')
    .select('year')
    .distinct()
    .where('direction', '=', direction)
    .execute();
  return rows.map(({ year }) => year).sort((left, right) => right - left);
}

/** The columns of the index `numbersBySequence` are all constrained, so rows come in row id order. */
export function selectUnformattedEntries(database: RegisterDatabase, { direction, year }: LogScope) {
  return database
    .selectFrom('numberLog')
    .where('numberLog.direction', '=', direction)
    .where('sequenceYear', 'is', null)
    .where('sequenceCategoryCode', 'is', null)
    .where('serial', 'is', null)
    .where('year', '=', year);
}

/** A sequence that spans years starts its section after the serial that precedes the year's first. */
async function listSequenceSections(database: RegisterDatabase, { direction, year }: LogScope) {
  const { rows } = await sql<Sequence & { previousSerial: number; lastSerial: number }>`
    select direction, sequenceYear, sequenceCategoryCode, lastSerial, (
      select coalesce(max(serial), 0) from numberLog
      where direction = span.direction and sequenceYear = span.sequenceYear
        and sequenceCategoryCode = span.sequenceCategoryCode and serial < span.firstSerial
    ) as previousSerial
    from (
      select direction, sequenceYear, sequenceCategoryCode, min(serial) as firstSerial, max(serial) as lastSerial
      from numberLog
      where direction = ${direction} and sequenceYear in (${year}, ${ALL_YEARS}) and year = ${year}
      group by sequenceYear, sequenceCategoryCode
    ) as span
    order by sequenceYear desc, sequenceCategoryCode`.execute(database);
  return rows.map(({ previousSerial, lastSerial, ...sequence }) => ({
    key: getSequenceKey(sequence),
    sequence,
    previousSerial,
    lastSerial,
  }));
}

/** The sections that have entries, in display order. */
async function listLogSections(database: RegisterDatabase, scope: LogScope): Promise<LogSection[]> {
  const sections: LogSection[] = await listSequenceSections(database, scope);
  const unformattedEntry = await selectUnformattedEntries(database, scope)
    .select('year')
    .limit(1)
    .executeTakeFirst();
  if (unformattedEntry) {
    sections.push({ key: 'unformatted', sequence: null, direction: scope.direction, year: scope.year });
  }
  return sections;
}

export interface LogOutline {
  /** The years that have entries, latest first. */
  years: number[];
  year: number;
  sections: LogSection[];
}

/** The sections of `preferredYear`, or of the latest year if that has no entries. Null for an empty log. */
export async function getLogOutline(
  database: RegisterDatabase,
  { direction, preferredYear }: { direction: Direction; preferredYear: number },
): Promise<LogOutline | null> {
  const years = await listLogYears(database, direction);
  const year = years.includes(preferredYear) ? preferredYear : years[0];
  if (year === undefined) return null;
  return { years, year, sections: await listLogSections(database, { direction, year }) };
}
