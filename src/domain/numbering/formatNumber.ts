import type { CalendarDate } from '../dates/calendarDates';
import type { NumberFormat } from './numberFormats';
import { splitPattern, type PatternPart, type PatternToken } from './pattern';

export const ROMAN_MONTHS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X', 'XI', 'XII'];

/** Part of the number, so never translated. */
export const DIRECTION_PREFIXES = { in: 'IN', out: 'OUT' } as const;

interface NumberValues {
  documentDate: CalendarDate;
  categoryCode: string;
  serial: number;
}

const TOKEN_FORMATTERS: Record<PatternToken, (values: NumberValues, format: NumberFormat) => string> = {
  SERIAL: ({ serial }, { serialPadding }) => String(serial).padStart(serialPadding, '0'),
  YEAR: ({ documentDate }) => documentDate.slice(0, 4),
  YY: ({ documentDate }) => documentDate.slice(2, 4),
  CAT: ({ categoryCode }) => categoryCode,
  MONTH: ({ documentDate }) => documentDate.slice(5, 7),
  MONTH_ROMAN: ({ documentDate }) => ROMAN_MONTHS[Number(documentDate.slice(5, 7)) - 1] ?? '',
};

/** The parts of the pattern, after the direction prefix if the format has one. */
export function listFormatParts(format: NumberFormat): PatternPart[] {
  const parts = splitPattern(format.pattern);
  if (!format.hasDirectionPrefix) return parts;
  return [{ literal: DIRECTION_PREFIXES[format.direction] + format.separator }, ...parts];
}

/** Splits the pattern once, for callers that format many numbers. */
export function createNumberFormatter(format: NumberFormat): (values: NumberValues) => string {
  const parts = listFormatParts(format);
  return (values) =>
    parts
      .map((part) => ('token' in part ? TOKEN_FORMATTERS[part.token](values, format) : part.literal))
      .join('');
}
