import type { RegisterDatabase } from '../../database/schema/registerSchema';
import { listCategories, type Category } from '../categories/categories';
import { getToday, getYear, type CalendarDate } from '../dates/calendarDates';
import { DIRECTIONS } from '../records/record';
import type { RegisterServices } from '../register/registerServices';
import { parseInput } from '../validation/textSchemas';
import { listCounters, setLastSerial, type SerialCounter } from './counters';
import { getNumberFormats, type NumberFormat } from './numberFormats';
import { createNextSerialSchema } from './numberingSchemas';
import { planNumbers, type NumberSubject } from './planNumbers';
import { getSampleCategoryCode } from './sampleNumber';
import { getSequence, getSequenceKey, type Sequence } from './sequences';

export interface NextNumber {
  sequence: Sequence;
  format: NumberFormat;
  /** Fills the tokens that the sequence leaves open, such as the month. */
  subject: NumberSubject;
  serial: number;
  registerNo: string;
}

interface SequenceSources {
  categories: Category[];
  counters: SerialCounter[];
  sampleCategoryCode: string;
  today: CalendarDate;
}

function compareSequences(left: Sequence, right: Sequence): number {
  return (
    right.sequenceYear - left.sequenceYear ||
    left.sequenceCategoryCode.localeCompare(right.sequenceCategoryCode)
  );
}

/** One subject for each sequence of `format` that has a counter or belongs to the current year. */
function listSubjects(format: NumberFormat, sources: SequenceSources): NumberSubject[] {
  const { categories, counters, sampleCategoryCode, today } = sources;
  const currentSequences = categories
    .filter(({ isActive }) => isActive)
    .map(({ code }) => getSequence(format, { year: getYear(today), categoryCode: code }));
  const fillSequence = ({ sequenceYear, sequenceCategoryCode }: Sequence) => ({
    year: sequenceYear || getYear(today),
    categoryCode: sequenceCategoryCode || sampleCategoryCode,
  });
  const usedSequences = counters.filter(
    (counter) => getSequenceKey(getSequence(format, fillSequence(counter))) === getSequenceKey(counter),
  );
  const sequenceByKey = new Map(
    [...currentSequences, ...usedSequences].map((sequence) => [getSequenceKey(sequence), sequence]),
  );
  return [...sequenceByKey.values()]
    .sort(compareSequences)
    .map(fillSequence)
    .map(({ year, categoryCode }) => ({ documentDate: `${year}-${today.slice(5, 7)}-01`, categoryCode }));
}

/** Incoming first, then latest year first, then by category code. */
export async function listNextNumbers(
  database: RegisterDatabase,
  today: CalendarDate,
): Promise<NextNumber[]> {
  const formats = await getNumberFormats(database);
  const sources = {
    categories: await listCategories(database),
    counters: await listCounters(database),
    sampleCategoryCode: await getSampleCategoryCode(database),
    today,
  };
  const nextNumbers: NextNumber[] = [];
  for (const direction of DIRECTIONS) {
    const format = formats[direction];
    const plan = await planNumbers(database, format, listSubjects(format, sources));
    nextNumbers.push(...plan.map((plannedNumber) => ({ ...plannedNumber, format })));
  }
  return nextNumbers;
}

/** Raises or lowers a counter. Lowering repeats no number, because assignment skips logged ones. */
export async function setNextSerial(
  { database, clock, localization }: RegisterServices,
  { sequence, nextSerial }: { sequence: Sequence; nextSerial: number },
) {
  parseInput(createNextSerialSchema(localization.t), { nextSerial: String(nextSerial) });
  const change = { sequence, lastSerial: nextSerial - 1 };
  await database
    .transaction()
    .execute((transaction) => setLastSerial(transaction, change, getYear(getToday(clock))));
}
