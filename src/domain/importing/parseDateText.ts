import type { CalendarDate } from '../dates/calendarDates';
import { normalizeSearchText } from '../search/normalizeSearchText';
import { convertSerialToDate } from '../spreadsheets/serialDates';
import type { DateSystem } from '../spreadsheets/sheet';
import { convertChineseNumerals } from './convertChineseNumerals';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date that a text names under each order, or null where no such date exists. */
export type DateReadings = Record<DateOrder, CalendarDate | null>;

const MONTH_NAMES = [
  /^(jan(uary)?|ene(ro)?)$/,
  /^feb(ruary|rero)?$/,
  /^mar(ch|zo)?$/,
  /^(apr|abr)(il)?$/,
  /^mayo?$/,
  /^jun(e|io)?$/,
  /^jul(y|io)?$/,
  /^(aug(ust)?|ago(sto)?)$/,
  /^(sep(t|tember|tiembre)?|set(iembre)?)$/,
  /^oct(ober|ubre)?$/,
  /^nov(ember|iembre)?$/,
  /^(dec(ember)?|dic(iembre)?)$/,
];

const TIME_OF_DAY =
  /(t|\s|(?<=日))(at |a las |上午|下午)?\s*\d{1,2}(:\d{2}|[时時点點]|h\d{2}|\s?[ap]\.?\s?m\b)[\d:.\s+\-a-z分秒]*$/;
/** "mar" is Tuesday (martes) before a complete date, and otherwise March. */
const WEEKDAY =
  /^(mon|tue|wed|thu|fri|sat|sun|lun|martes|mie|jue|vie|sab|dom)[a-z]*\b|^mar\b(?=\W+\d+[/-]\w+[/-])|(星期|周)./;
const WORDS_BETWEEN_PARTS =
  /(?<=\d)(st|nd|rd|th|o)\b|\b(of|del?|ngay|thang|nam)\b|[年月日号號г]|(中[华華])?民[国國]/g;

/** Two-digit years below this are in the 2000s. */
const CENTURY_PIVOT = 60;

/** Taiwan's offices count years from 1912, so that 114 is 2025. */
const MINGUO_YEAR = /^1[0-4]\d$/;
const MINGUO_YEAR_OFFSET = 1911;

/** A year such as 1026 or 2206 is a typing error, which would also enter an automatic number. */
const PLAUSIBLE_YEAR = /^(18|19|20|21)?\d\d$/;

function buildDate(yearText: string, monthText: string, dayText: string): CalendarDate | null {
  if (!PLAUSIBLE_YEAR.test(yearText) || monthText.length > 2 || dayText.length > 2) return null;
  const century = Number(yearText) < CENTURY_PIVOT ? '20' : '19';
  const date = `${yearText.padStart(4, century)}-${monthText.padStart(2, '0')}-${dayText.padStart(2, '0')}`;
  const [year, month, day] = date.split('-').map(Number) as [number, number, number];
  const lastDayOfMonth = new Date(Date.UTC(year, month, 0)).getUTCDate();
  return month >= 1 && month <= 12 && day >= 1 && day <= lastDayOfMonth ? date : null;
}

function readInEveryOrder(date: CalendarDate | null): DateReadings {
  return { dayFirst: date, monthFirst: date, yearFirst: date };
}

function readNamedMonth(parts: string[]): DateReadings | null {
  const monthIndex = MONTH_NAMES.findIndex((monthName) => parts.some((part) => monthName.test(part)));
  const [first, second] = parts.filter((part) => /^\d+$/.test(part));
  if (monthIndex < 0 || !first || !second) return null;
  const [year, day] = first.length === 4 ? [first, second] : [second, first];
  return readInEveryOrder(buildDate(year, String(monthIndex + 1), day));
}

/** Returns null for text that is not shaped like a date with a day, a month and a year. */
export function parseDateText(text: string, dateSystem: DateSystem): DateReadings | null {
  const dateText = convertChineseNumerals(normalizeSearchText(text))
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '')
    .trim();
  // A date cell that lost its format: 20000 is in 1954 and 69999 in 2091.
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(dateText)) {
    return readInEveryOrder(convertSerialToDate(parseInt(dateText, 10), dateSystem));
  }

  const separatedText = dateText.replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1-$2-$3');
  const parts = separatedText.replace(WORDS_BETWEEN_PARTS, ' ').match(/\d+|\p{L}+/gu) ?? [];
  if (parts.length !== 3) return null;
  if (parts.some((part) => /\D/.test(part))) return readNamedMonth(parts);

  const [first, second, third] = parts as [string, string, string];
  // Vietnamese names each part: ngày 2 tháng 3 năm 2026.
  if (dateText.includes('thang')) return readInEveryOrder(buildDate(third, second, first));
  if (MINGUO_YEAR.test(first)) {
    return readInEveryOrder(buildDate(String(Number(first) + MINGUO_YEAR_OFFSET), second, third));
  }
  if (first.length === 4 || dateText.includes('年')) return readInEveryOrder(buildDate(first, second, third));
  return {
    dayFirst: buildDate(third, second, first),
    monthFirst: buildDate(third, first, second),
    yearFirst: buildDate(first, second, third),
  };
}

/** Reads "2 March" or "3月2日". Figures alone, such as "2/3", leave the order open and give null. */
export function parseDateWithoutYear(text: string, year: string): CalendarDate | null {
  if (!/\p{L}/u.test(text)) return null;
  return parseDateText(`${year} ${text}`, { uses1904Dates: false })?.yearFirst ?? null;
}
