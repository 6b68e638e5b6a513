import type { Localization } from '../../i18n/localization';
import type { DateRange } from '../dates/calendarDates';
import type { RecordFilter } from '../records/recordFilter';

export function formatDateRange({ t, formatDate }: Localization, { from, to }: DateRange): string {
  if (from === to) return formatDate(from);
  return t('exporting.dateRange', { from: formatDate(from), to: formatDate(to) });
}

export function describeStatuses({ t }: Localization, statuses: RecordFilter['statuses']): string {
  if (!statuses) return t('common.all.statuses');
  return statuses.map((status) => t(`common.statuses.${status}`)).join(t('exporting.listSeparator'));
}
