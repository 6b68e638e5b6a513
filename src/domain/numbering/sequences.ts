import type { SerialCounterTable } from '../../database/schema/numbering';
import type { NumberFormat } from './numberFormats';
import { hasToken } from './pattern';

/** The `sequenceYear` of a sequence that does not restart each year. */
export const ALL_YEARS = 0;

/** The `sequenceCategoryCode` of a sequence that all categories share. */
export const ALL_CATEGORIES = '';

/** Identifies a run of consecutive serials. */
export type Sequence = Pick<SerialCounterTable, 'direction' | 'sequenceYear' | 'sequenceCategoryCode'>;

export function restartsEachYear({ pattern }: NumberFormat): boolean {
  return hasToken(pattern, 'YEAR') || hasToken(pattern, 'YY');
}

export function hasSequencePerCategory({ pattern, sharesSequence }: NumberFormat): boolean {
  return hasToken(pattern, 'CAT') && !sharesSequence;
}

/** The sequence from which `format` takes the serials of a year and category. */
export function getSequence(
  format: NumberFormat,
  { year, categoryCode }: { year: number; categoryCode: string },
): Sequence {
  return {
    direction: format.direction,
    sequenceYear: restartsEachYear(format) ? year : ALL_YEARS,
    sequenceCategoryCode: hasSequencePerCategory(format) ? categoryCode : ALL_CATEGORIES,
  };
}

export function getSequenceKey({ direction, sequenceYear, sequenceCategoryCode }: Sequence): string {
  return `${direction}/${sequenceYear}/${sequenceCategoryCode}`;
}
