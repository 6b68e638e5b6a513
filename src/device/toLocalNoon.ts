import type { CalendarDate } from '../domain/dates/calendarDates';

/** The pickers work in local instants. Noon exists on every day, which midnight does not under daylight saving. */
export function toLocalNoon(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}
