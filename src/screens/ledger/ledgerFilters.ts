import type { CalendarDate } from '../../domain/dates/calendarDates';
import type { Direction } from '../../domain/records/record';
import { createOverdueFilter, type RecordFilter } from '../../domain/records/recordFilter';

/** What the pills hold. It outlives a change of direction or of date. */
export interface LedgerFilters extends Pick<RecordFilter, 'statuses' | 'categoryId' | 'handler'> {
  isOverdueOnly?: boolean;
}

export function toRecordFilter(
  direction: Direction,
  filters: LedgerFilters,
  today: CalendarDate,
): RecordFilter {
  const { statuses, categoryId, handler, isOverdueOnly } = filters;
  // An outgoing record has no handler and no deadline.
  if (direction === 'out') return { direction, statuses, categoryId };
  return { direction, statuses, categoryId, handler, ...(isOverdueOnly && createOverdueFilter(today)) };
}

export function isNarrowed({ statuses, categoryId, handler, dueRange }: RecordFilter): boolean {
  return [statuses, categoryId, handler, dueRange].some((value) => value !== undefined);
}
