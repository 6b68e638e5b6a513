import type { SerialCounterTable } from '../../database/schema/numbering';
import { ALL_CATEGORIES, ALL_YEARS, type Sequence } from './sequences';

/*
 * A continuous or shared sequence is open to every year or category, but has served only some of them.
 * After a format change, only the sequences of those years and categories continue after it.
 */

type Coverage = Pick<SerialCounterTable, 'earliestYear' | 'latestYear' | 'categoryCodes'>;

/** The years and categories that one write of a counter serves. */
interface CounterUse {
  years: readonly number[];
  categoryCodes: readonly string[];
  currentYear: number;
}

const CODE_SEPARATOR = ' ';

/** True when `counter` has served records that belong to `sequence` under another format, or is its own. */
export function coversSequence(counter: SerialCounterTable, sequence: Sequence): boolean {
  const { direction, sequenceYear: year, sequenceCategoryCode: code } = sequence;
  return (
    counter.direction === direction &&
    (year === ALL_YEARS || (counter.earliestYear <= year && year <= counter.latestYear)) &&
    (code === ALL_CATEGORIES || counter.categoryCodes.split(CODE_SEPARATOR).includes(code))
  );
}

/** A continuous sequence covers no year after the current one: such a date is likely to be mistyped. */
function listYears({ sequenceYear }: Sequence, previous: Coverage | undefined, use: CounterUse): number[] {
  if (sequenceYear !== ALL_YEARS) return [sequenceYear];
  const years = new Set(previous ? [previous.earliestYear, previous.latestYear, ...use.years] : use.years);
  return Array.from(years, (year) => Math.min(year, use.currentYear));
}

function listCodes({ sequenceCategoryCode }: Sequence, previous: Coverage | undefined, use: CounterUse) {
  if (sequenceCategoryCode !== ALL_CATEGORIES) return [sequenceCategoryCode];
  const previousCodes = previous?.categoryCodes.split(CODE_SEPARATOR) ?? [];
  return [...new Set([...previousCodes, ...use.categoryCodes])];
}

/** `previous` is undefined for a sequence that has no counter yet. */
export function extendCoverage(
  sequence: Sequence,
  previous: Coverage | undefined,
  use: CounterUse,
): Coverage {
  const years = listYears(sequence, previous, use);
  return {
    earliestYear: Math.min(...years),
    latestYear: Math.max(...years),
    categoryCodes: listCodes(sequence, previous, use).join(CODE_SEPARATOR),
  };
}
