import { listFormatParts, ROMAN_MONTHS } from './formatNumber';
import type { NumberFormat } from './numberFormats';
import { foldNumberText, getNumberKey } from './numberKey';
import type { PatternPart, PatternToken } from './pattern';

interface ParsedNumber {
  serial: number;
  /** Null when the format has no such token. */
  year: number | null;
  categoryCode: string | null;
}

/** What is known of the number's record. It settles what the text alone leaves ambiguous. */
interface ParseContext {
  /** Gives `{YY}` its century. */
  year: number;
  /** Tried first, because `{CAT}{SERIAL}` can split `A10001` in several ways. */
  categoryCode?: string;
}

type NumberParser = (registerNo: string, context: ParseContext) => ParsedNumber | null;

/** Each has exactly one capture group. A serial fits with any padding. */
const TOKEN_EXPRESSIONS: Record<PatternToken, string> = {
  SERIAL: '0*([1-9]\\d{0,8})',
  YEAR: '([1-9]\\d{3})',
  YY: '(\\d{2})',
  CAT: '([A-Z0-9]{1,8}?)',
  MONTH: '(0[1-9]|1[0-2])',
  MONTH_ROMAN: `(${ROMAN_MONTHS.join('|')})`,
};

/** An empty `categoryCode` matches any code. */
function buildNumberRegex(parts: PatternPart[], categoryCode: string): RegExp {
  const expressions = parts.map((part) => {
    if ('literal' in part) return foldNumberText(part.literal).replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
    return part.token === 'CAT' && categoryCode ? `(${categoryCode})` : TOKEN_EXPRESSIONS[part.token];
  });
  return new RegExp(`^${expressions.join('')}$`);
}

/** The year that ends in `shortYear` and is nearest to `referenceYear`. */
function expandShortYear(shortYear: number, referenceYear: number): number {
  return shortYear + 100 * Math.round((referenceYear - shortYear) / 100);
}

/** The parser returns null for text that does not fit the format. It ignores case and Unicode form. */
export function createNumberParser(format: NumberFormat): NumberParser {
  const parts = listFormatParts(format);
  const tokens = parts.flatMap((part) => ('token' in part ? [part.token] : []));
  const regexByCategoryCode = new Map<string, RegExp>();

  function getRegex(categoryCode: string) {
    const regex = regexByCategoryCode.get(categoryCode) ?? buildNumberRegex(parts, categoryCode);
    regexByCategoryCode.set(categoryCode, regex);
    return regex;
  }

  function getCapture(match: RegExpExecArray, token: PatternToken) {
    return tokens.includes(token) ? match[tokens.indexOf(token) + 1] : undefined;
  }

  function readYear(match: RegExpExecArray, referenceYear: number) {
    const fullYear = getCapture(match, 'YEAR');
    if (fullYear) return Number(fullYear);
    const shortYear = getCapture(match, 'YY');
    return shortYear ? expandShortYear(Number(shortYear), referenceYear) : null;
  }

  return (registerNo, { year, categoryCode = '' }) => {
    const numberKey = getNumberKey(registerNo);
    const match = getRegex(categoryCode).exec(numberKey) ?? getRegex('').exec(numberKey);
    if (!match) return null;
    return {
      serial: Number(getCapture(match, 'SERIAL')),
      year: readYear(match, year),
      categoryCode: getCapture(match, 'CAT') ?? null,
    };
  };
}
