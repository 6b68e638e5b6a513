import type { CalendarDate } from '../../domain/dates/calendarDates';
import type { RecordListItem } from '../../domain/lists/recordPages';
import { isOverdue, isVoided } from '../../domain/records/statusRules';
import type { MatchedLine } from '../../domain/search/matchedLines';
import type { Localization, Translate } from '../../i18n/localization';

/** `dayAndMonth` suits a list with month headers. */
export type RowDateStyle = 'dayAndMonth' | 'full' | 'deadline';

export function describeRowDate(localization: Localization, record: RecordListItem, dateStyle: RowDateStyle) {
  const { t, formatDate, formatDayAndMonth } = localization;
  if (dateStyle === 'dayAndMonth') return formatDayAndMonth(record.documentDate);
  if (dateStyle === 'deadline' && record.deadline)
    return t('ledger.row.due', { date: formatDate(record.deadline) });
  return formatDate(record.documentDate);
}

export function describeMatchedField(t: Translate, { field }: MatchedLine): string {
  const name = t(field === 'formerNumbers' ? 'search.formerNumber' : `common.fields.${field}`);
  return t('search.matchedField', { field: name });
}

interface RowContext {
  today: CalendarDate;
  dateText: string;
  matchedLines: MatchedLine[];
}

/** Everything that a row shows, as one sentence for a screen reader. */
export function describeRecord(
  t: Translate,
  record: RecordListItem,
  { today, dateText, matchedLines }: RowContext,
) {
  const phrases = [
    record.title,
    record.registerNo,
    t(`ledger.row.organization.${record.direction}`, { organization: record.organization }),
    dateText,
    t(isVoided(record) ? 'common.voided' : `common.statuses.${record.status}`),
    isOverdue(record, today) && t('common.overdue'),
    record.photoCount > 0 && t('common.photoCount', { count: record.photoCount }),
    ...matchedLines.map((line) => describeMatchedField(t, line) + line.text),
  ];
  return phrases.filter(Boolean).join(', ');
}
