import Archive from 'lucide-react-native/icons/archive';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Hash from 'lucide-react-native/icons/hash';
import MailOpen from 'lucide-react-native/icons/mail-open';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Signature from 'lucide-react-native/icons/signature';
import User from 'lucide-react-native/icons/user';

import { countDaysBetween, type CalendarDate } from '../../domain/dates/calendarDates';
import type { RegisterRecord } from '../../domain/records/record';
import { isOpen, isOverdue } from '../../domain/records/statusRules';
import type { Localization } from '../../i18n/localization';
import type { IconGlyph } from '../../ui/Icon';

export interface FieldDescription {
  label: string;
  icon: IconGlyph;
  /** Null or empty when the field is not set. */
  value: string | null;
  isOverdue?: boolean;
}

function describeDeadline({ t, formatDate }: Localization, record: RegisterRecord, today: CalendarDate) {
  if (record.deadline === null) return null;
  const date = formatDate(record.deadline);
  if (!isOpen(record)) return date;
  const dayCount = countDaysBetween({ from: today, to: record.deadline });
  if (dayCount === 0) return t('detail.deadline.today', { date });
  return t(dayCount < 0 ? 'detail.deadline.late' : 'detail.deadline.upcoming', {
    date,
    count: Math.abs(dayCount),
  });
}

/** The fields that the heading and the status steps do not show. */
export function describeFields(
  localization: Localization,
  record: RegisterRecord,
  today: CalendarDate,
): FieldDescription[] {
  const { t, formatDate } = localization;
  const documentDate = {
    label: t(`common.fields.documentDate.${record.direction}`),
    icon: Calendar,
    value: formatDate(record.documentDate),
  };
  const filingFields = [
    { label: t('common.fields.archiveLocation'), icon: Archive, value: record.archiveLocation },
    { label: t('common.fields.notes'), icon: NotebookText, value: record.notes },
  ];
  if (record.direction === 'out') {
    return [
      documentDate,
      { label: t('common.fields.signer'), icon: Signature, value: record.signer },
      ...filingFields,
    ];
  }
  return [
    {
      label: t('common.fields.deadline'),
      icon: CalendarClock,
      value: describeDeadline(localization, record, today),
      isOverdue: isOverdue(record, today),
    },
    documentDate,
    {
      label: t('common.fields.letterDate'),
      icon: MailOpen,
      value: record.letterDate && formatDate(record.letterDate),
    },
    { label: t('common.fields.externalDocNo'), icon: Hash, value: record.externalDocNo },
    { label: t('common.fields.handler'), icon: User, value: record.handler },
    ...filingFields,
  ];
}
