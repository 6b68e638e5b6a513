import type { NumberLogTable } from '../../database/schema/numbering';
import type { NumberFormat } from './numberFormats';
import { createNumberParser } from './parseNumber';
import { getSequence } from './sequences';

/** The columns that locate a number in the log. */
export type NumberPosition = Pick<
  NumberLogTable,
  'direction' | 'year' | 'categoryCode' | 'sequenceYear' | 'sequenceCategoryCode' | 'serial'
>;

/**
 * Locates typed or imported numbers. The year and category code inside a number take precedence over
 * those of its record, because they name the counter that could produce the same text.
 */
export function createNumberLocator(format: NumberFormat) {
  const parseNumber = createNumberParser(format);
  const { direction } = format;
  return (registerNo: string, record: { year: number; categoryCode: string }): NumberPosition => {
    const parsed = parseNumber(registerNo, record);
    const year = parsed?.year ?? record.year;
    const categoryCode = parsed?.categoryCode ?? record.categoryCode;
    if (!parsed) {
      return { direction, year, categoryCode, sequenceYear: null, sequenceCategoryCode: null, serial: null };
    }
    const { sequenceYear, sequenceCategoryCode } = getSequence(format, { year, categoryCode });
    return { direction, year, categoryCode, sequenceYear, sequenceCategoryCode, serial: parsed.serial };
  };
}
