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

async function listMonthVolumes(database: RegisterDatabase, today: CalendarDate): Promise<MonthVolume[]> {
  const getMonthRange = (index: number) =>
    getEnclosingRange(addMonths(today, index + 1 - CHART_MONTH_COUNT), 'month');
  const chartRange = { from: getMonthRange(0).from, to: getEnclosingRange(today, 'month').to };
  const rows = await selectRecords(database, { dateRange: chartRange })
    .select(({ fn }) => ['direction', fn.countAll<number>().as('count')])
    .select(sql<string>`date(documentDate, 'start of month')`.as('firstDate'))
    .groupBy(['direction', 'firstDate'])
    .execute();
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) => {
    const dateRange = getMonthRange(index);
    const getCount = (direction: Direction) =>
      rows.find((row) => row.direction === direction && row.firstDate === dateRange.from)?.count ?? 0;
    return { dateRange, counts: { in: getCount('in'), out: getCount('out') } };
  });
}

export async function getOverview(database: RegisterDatabase, today: CalendarDate): Promise<Overview> {
  const workloads = await listWorkloads(database, today);
  const overdueCount = workloads.reduce((total, workload) => total + workload.overdueCount, 0);
  const openCount = workloads.reduce((total, workload) => total + workload.open.count, 0);
  const dueSoonFilter = { dueRange: { from: today, to: addDays(today, DUE_SOON_DAY_COUNT) } };
  return {
    overdue: { count: overdueCount, filter: createOverdueFilter(today) },
    dueSoon: { count: await countRecords(database, dueSoonFilter), filter: dueSoonFilter },
    open: { count: openCount, filter: OPEN_FILTER },
    workloads,
    months: await listMonthVolumes(database, today),
  };
}
