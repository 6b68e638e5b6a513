import { DateTime } from 'luxon';

import type { Clock } from '../../services/system';

/** `YYYY-MM-DD`. It has no time zone, and two of them compare correctly as strings. */
export type CalendarDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

const CALENDAR_DATE_FORMAT = 'yyyy-MM-dd';

/** Arithmetic runs in a zone without daylight saving time, so that every day has 24 hours. */
function parseCalendarDate(date: CalendarDate): DateTime {
  return DateTime.fromISO(date, { zone: 'utc' });
}

function toCalendarDate(dateTime: DateTime): CalendarDate {
  return dateTime.toFormat(CALENDAR_DATE_FORMAT, {
    locale: 'en-US',
    numberingSystem: 'latn',
    outputCalendar: 'gregory',
  });
}

/** ISO 8601 in UTC. */
export function getCurrentInstant(clock: Clock): string {
  return clock.getNow().toISOString();
}

/** The date of an instant in the device's time zone. */
export function getLocalDate(instant: Date | string): CalendarDate {
  return toCalendarDate(DateTime.fromJSDate(new Date(instant)));
}

export function getToday(clock: Clock): CalendarDate {
  return getLocalDate(clock.getNow());
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(parseCalendarDate(date).plus({ days: dayCount }));
}

export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(parseCalendarDate(date).plus({ months: monthCount }));
}

/** Negative when `to` is before `from`. */
export function countDaysBetween({ from, to }: DateRange): number {
  return parseCalendarDate(to).diff(parseCalendarDate(from), 'days').days;
}

export function getEnclosingRange(date: CalendarDate, unit: 'month' | 'year'): DateRange {
  const dateTime = parseCalendarDate(date);
  return { from: toCalendarDate(dateTime.startOf(unit)), to: toCalendarDate(dateTime.endOf(unit)) };
}
