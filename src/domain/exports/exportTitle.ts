import type { Localization } from '../../i18n/localization';
import { getEnclosingRange, getYear, type DateRange } from '../dates/calendarDates';
import type { RecordFilter } from '../records/recordFilter';
import { isSameRange } from './datePresets';
import { formatDateRange } from './describeFilter';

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
