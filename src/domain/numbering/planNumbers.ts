import { sql } from 'kysely';

import type { RegisterDatabase } from '../../database/schema/registerSchema';
import { getYear, type CalendarDate } from '../dates/calendarDates';
import { getLastSerial, listCounters } from './counters';
import { createNumberFormatter } from './formatNumber';
import { joinSequenceEntries } from './joinSequenceEntries';
import type { NumberFormat } from './numberFormats';
import { getNumberKey } from './numberKey';
import { getSequence, getSequenceKey, type Sequence } from './sequences';
import { findTakenNumbers } from './takenNumbers';

/** The properties of a record that its number depends on. */
export interface NumberSubject {
  documentDate: CalendarDate;
  categoryCode: string;
}

interface PlannedNumber<Subject extends NumberSubject> {
  subject: Subject;
  sequence: Sequence;
  serial: number;
  registerNo: string;
}

function getSubjectSequence(format: NumberFormat, { documentDate, categoryCode }: NumberSubject): Sequence {
  return getSequence(format, { year: getYear(documentDate), categoryCode });
}

function getSerialKey(sequence: Sequence, serial: number): string {
  return `${getSequenceKey(sequence)}/${serial}`;
}

/** The log holds serials above a counter only after its next number was lowered. */
async function listSerialKeysAhead(
  database: RegisterDatabase,
  starts: (Sequence & { lastSerial: number })[],
) {
  const { rows } = await sql<Sequence & { serial: number }>`
    select direction, sequenceYear, sequenceCategoryCode, serial
    from ${joinSequenceEntries(starts)}
    where serial > value ->> 'lastSerial'`.execute(database);
  return new Set(rows.map((row) => getSerialKey(row, row.serial)));
}

async function listNumberKeys(database: RegisterDatabase, { direction }: NumberFormat) {
  const rows = await database
    .selectFrom('numberLog')
    .select('numberKey')
    .where('direction', '=', direction)
    .execute();
  return new Set(rows.map((row) => row.numberKey));
}

/**
 * The next automatic numbers of `subjects`, in order. It writes nothing. A serial is skipped when its
 * sequence already logged it, or when the resulting text is in the log.
 */
export async function planNumbers<Subject extends NumberSubject>(
  database: RegisterDatabase,
  format: NumberFormat,
  subjects: readonly Subject[],
): Promise<PlannedNumber<Subject>[]> {
  if (subjects.length === 0) return [];
  const formatNumber = createNumberFormatter(format);
  const counters = await listCounters(database);
  const steps = subjects.map((subject) => ({ subject, sequence: getSubjectSequence(format, subject) }));
  const sequences = new Map(steps.map(({ sequence }) => [getSequenceKey(sequence), sequence]));
  const starts = [...sequences.values()].map((sequence) => ({
    ...sequence,
    lastSerial: getLastSerial(counters, sequence),
  }));
  const takenSerialKeys = await listSerialKeysAhead(database, starts);

  function allocateNumbers(takenNumberKeys: Set<string>) {
    const lastSerials = new Map(starts.map((start) => [getSequenceKey(start), start.lastSerial]));
    return steps.map(({ subject, sequence }) => {
      const { documentDate, categoryCode } = subject;
      for (let serial = (lastSerials.get(getSequenceKey(sequence)) ?? 0) + 1; ; serial += 1) {
        if (takenSerialKeys.has(getSerialKey(sequence, serial))) continue;
        const registerNo = formatNumber({ documentDate, categoryCode, serial });
        const numberKey = getNumberKey(registerNo);
        if (takenNumberKeys.has(numberKey)) continue;
        takenNumberKeys.add(numberKey);
        lastSerials.set(getSequenceKey(sequence), serial);
        return { subject, sequence, serial, registerNo };
      }
    });
  }

  // Another sequence rarely holds the same text, so all keys are loaded only after a collision.
  const plan = allocateNumbers(new Set());
  const registerNos = plan.map(({ registerNo }) => registerNo);
  const collisions = await findTakenNumbers(database, format.direction, registerNos);
  return collisions.size === 0 ? plan : allocateNumbers(await listNumberKeys(database, format));
}

export async function planNumber(database: RegisterDatabase, format: NumberFormat, subject: NumberSubject) {
  const [plannedNumber] = await planNumbers(database, format, [subject]);
  if (!plannedNumber) throw new Error('planNumbers returned no number for one subject');
  return plannedNumber;
}
