import type { Localization } from '../../i18n/localization';
import { getEnclosingRange, getYear, type DateRange } from '../dates/calendarDates';
import type { RecordFilter } from '../records/recordFilter';

export function isSameRange(left: DateRange, right: DateRange): boolean {
  return left.from === right.from && left.to === right.to;
}

export function formatDateRange({ t, formatDate }: Localization, { from, to }: DateRange): string {
  if (from === to) return formatDate(from);
  return t('exporting.dateRange', { from: formatDate(from), to: formatDate(to) });
}

export function describeStatuses({ t }: Localization, statuses: RecordFilter['statuses']): string {
  if (!statuses) return t('common.all.statuses');
  return statuses.map((status) => t(`common.statuses.${status}`)).join(t('exporting.listSeparator'));
}

function describePeriod(localization: Localization, range: DateRange): string {
  if (isSameRange(range, getEnclosingRange(range.from, 'year'))) return String(getYear(range.from));
  if (isSameRange(range, getEnclosingRange(range.from, 'month'))) {
    return localization.formatMonthAndYear(range.from);
  }
  return formatDateRange(localization, range);
}

/** For example "Incoming, March 2026". */
export function getExportTitle(localization: Localization, { direction, dateRange }: RecordFilter): string {
  const { t } = localization;
  const period = dateRange ? describePeriod(localization, dateRange) : t('exporting.titles.allDates');
  return t(`exporting.titles.${direction ?? 'both'}`, { period });
}
