import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';

import { useErrorDialog } from '../../components/useDialogs';
import { REMINDER_MORNING_COUNT, type ReminderPlan } from '../../domain/reminders/reminderPlan';
import { useLocalization } from '../../i18n/useLocalization';
import { useHasSchedulingFailed } from '../../queries/reminders';
import { useAppServices } from '../../queries/useServices';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { NotificationPreview } from './NotificationPreview';

const EXAMPLE_COUNTS = { dueCount: 2, overdueCount: 1 };

/** What the user will get, or why they will get nothing. */
export function ReminderStatus({ plan, onRetry }: { plan: ReminderPlan; onRetry: () => void }) {
  const { t, formatDayAndMonth } = useLocalization();
  const { system } = useAppServices();
  const showError = useErrorDialog();
  const hasSchedulingFailed = useHasSchedulingFailed();
  const [nextReminder] = plan.reminders;

  if (plan.state === 'off') {
    return (
      <Section title={t('reminders.example')}>
        <NotificationPreview counts={EXAMPLE_COUNTS} />
      </Section>
    );
  }
  if (plan.state === 'blocked') {
    return (
      <>
        <Notice
          tone="warning"
          icon={BellOff}
          title={t('reminders.blocked.title')}
          message={t('reminders.blocked.message')}
        />
        <Button label={t('common.openSettings')} onPress={() => system.openAppSettings().catch(showError)} />
      </>
    );
  }
  if (hasSchedulingFailed) {
    return (
      <>
        <Notice tone="danger" message={t('reminders.scheduleFailed')} />
        <Button label={t('common.retry')} onPress={onRetry} />
      </>
    );
  }
  const horizonText = t('reminders.horizon', { count: REMINDER_MORNING_COUNT });
  if (!nextReminder) {
    return (
      <Section footer={horizonText}>
        <Notice
          tone="success"
          icon={CalendarCheck}
          message={t('reminders.nothingDue', { count: REMINDER_MORNING_COUNT })}
        />
      </Section>
    );
  }
  return (
    <Section title={t('reminders.next', { date: formatDayAndMonth(nextReminder.date) })} footer={horizonText}>
      <NotificationPreview counts={nextReminder} />
    </Section>
  );
}
