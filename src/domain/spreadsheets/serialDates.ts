import type { CalendarDate } from '../dates/calendarDates';
import type { DateSystem } from './sheet';

const MILLISECONDS_PER_DAY = 86_400_000;
/** Exact from 1900-03-01: Excel counts a 29 February 1900 that did not exist. */
const EPOCH_1900_MS = Date.UTC(1899, 11, 30);
const EPOCH_1904_MS = Date.UTC(1904, 0, 1);

export const FIRST_SERIAL_DATE: CalendarDate = '1900-03-01';

/** A serial is a day count without a time zone. Its fraction is the time of day, which is dropped. */
export function convertSerialToDate(serial: number, { uses1904Dates }: DateSystem): CalendarDate {
  const epochMs = uses1904Dates ? EPOCH_1904_MS : EPOCH_1900_MS;
  // Rounding to the millisecond first keeps 46082.99999999999 on the day that Excel displays.
  return new Date(epochMs + Math.round(serial * MILLISECONDS_PER_DAY)).toISOString().slice(0, 10);
}

export function convertDateToSerial(date: CalendarDate): number {
  return (Date.parse(`${date}T00:00:00Z`) - EPOCH_1900_MS) / MILLISECONDS_PER_DAY;
}
