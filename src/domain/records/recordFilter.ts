import type { CalendarDate, DateRange } from '../dates/calendarDates';
import type { Direction, RecordStatus } from './record';

/** The ledger, the overview and the exports all select records with this. An absent property matches all. */
export interface RecordFilter {
  direction?: Direction;
  statuses?: readonly RecordStatus[];
  categoryId?: string;
  dateRange?: DateRange;
  /** An empty string matches records without a handler. */
  handler?: string;
  archiveLocation?: string;
  /** Matches records that are pending or in progress, and not voided. */
  isOpen?: true;
  /** Matches open records whose deadline is in the inclusive range. */
  dueRange?: { from?: CalendarDate; to: CalendarDate };
}
