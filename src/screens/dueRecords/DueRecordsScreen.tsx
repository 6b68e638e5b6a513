import CalendarCheck from 'lucide-react-native/icons/calendar-check';

import { CountedRecordList } from '../../components/recordList/CountedRecordList';
import { useScreenHeader } from '../../components/useScreenHeader';
import { useLocalization } from '../../i18n/useLocalization';
import { useToday } from '../../queries/useToday';
import { EmptyState } from '../../ui/EmptyState';

/** What a reminder opens. */
export function DueRecordsScreen() {
  const { t } = useLocalization();
  const today = useToday();
  useScreenHeader({ title: t('ledger.due.title') });
  return (
    <CountedRecordList
      filter={{ dueRange: { to: today } }}
      today={today}
      emptyState={
        <EmptyState
          icon={CalendarCheck}
          tone="success"
          title={t('ledger.due.emptyTitle')}
          description={t('ledger.due.emptyDescription')}
        />
      }
    />
  );
}
