import { sql } from 'kysely';

import type { RegisterDatabase } from '../../database/schema/registerSchema';
import {
  addDays,
  addMonths,
  getEnclosingRange,
  type CalendarDate,
  type DateRange,
} from '../dates/calendarDates';
import { countRecords, selectRecords } from '../lists/selectRecords';
import type { Direction } from '../records/record';
import { createOverdueFilter, type RecordFilter } from '../records/recordFilter';

export const DUE_SOON_DAY_COUNT = 7;
const CHART_MONTH_COUNT = 6;

/** Only incoming records have a handler and a deadline, so only they count as open work. */
const OPEN_FILTER: RecordFilter = { direction: 'in', isOpen: true };

/** A count, with the filter that lists exactly the counted records. */
export interface Figure {
  count: number;
  filter: RecordFilter;
}

export interface HandlerWorkload {
  /** Empty for records without a handler. */
  handler: string;
  open: Figure;
  overdueCount: number;
}

export interface MonthVolume {
  dateRange: DateRange;
  counts: Record<Direction, number>;
}

export interface Overview {
  overdue: Figure;
  dueSoon: Figure;
  open: Figure;
  /** Most open records first, and records without a handler last. */
  workloads: HandlerWorkload[];
  /** Oldest first, ending with the current month. */
  months: MonthVolume[];
}

async function getFigure(database: RegisterDatabase, filter: RecordFilter): Promise<Figure> {
  return { count: await countRecords(database, filter), filter };
}

function countByHandler(database: RegisterDatabase, filter: RecordFilter) {
  return selectRecords(database, filter)
    .select(({ fn }) => ['handler', fn.countAll<number>().as('count')])
    .groupBy('handler')
    .orderBy(sql`handler = ''`)
    .orderBy('count', 'desc')
    .orderBy('handler')
    .execute();
}

async function listWorkloads(database: RegisterDatabase, today: CalendarDate): Promise<HandlerWorkload[]> {
  const openRows = await countByHandler(database, OPEN_FILTER);
  const overdueRows = await countByHandler(database, createOverdueFilter(today));
  const overdueCounts = new Map(overdueRows.map(({ handler, count }) => [handler, count]));
  return openRows.map(({ handler, count }) => ({
    handler,
    open: { count, filter: { ...OPEN_FILTER, handler } },
    overdueCount: overdueCounts.get(handler) ?? 0,
  }));
}

async function getMonthVolume(database: RegisterDatabase, date: CalendarDate): Promise<MonthVolume> {
  const dateRange = getEnclosingRange(date, 'month');
  const counts = {
    in: await countRecords(database, { direction: 'in', dateRange }),
    out: await countRecords(database, { direction: 'out', dateRange }),
  };
  return { dateRange, counts };
}

export async function getOverview(database: RegisterDatabase, today: CalendarDate): Promise<Overview> {
  const monthDates = Array.from({ length: CHART_MONTH_COUNT }, (_, index) =>
    addMonths(today, index + 1 - CHART_MONTH_COUNT),
  );
  return {
    overdue: await getFigure(database, createOverdueFilter(today)),
    dueSoon: await getFigure(database, { dueRange: { from: today, to: addDays(today, DUE_SOON_DAY_COUNT) } }),
    open: await getFigure(database, OPEN_FILTER),
    workloads: await listWorkloads(database, today),
    months: await Promise.all(monthDates.map((date) => getMonthVolume(database, date))),
  };
}
