import { addDays, type CalendarDate, type DateRange } from '../dates/calendarDates';
import type { Direction, RecordStatus } from './record';

export interface RecordSearch {
  /** From `parseSearchWords`. Each must occur in the record, in any searched field. */
  words: readonly string[];
  /** Also searches the notes and the archive location. */
  isExtended: boolean;
}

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
  search?: RecordSearch;
  recordIds?: readonly string[];
}

export function createOverdueFilter(today: CalendarDate): RecordFilter {
  return { dueRange: { to: addDays(today, -1) } };
}
