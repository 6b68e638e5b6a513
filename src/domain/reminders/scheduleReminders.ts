import type { Translate } from '../../i18n/localization';
import { buildAppLink } from '../links/appLinks';
import type { AppServices } from '../register/registerServices';
import { REMINDER_HOUR, type Reminder, type ReminderCounts } from './reminderPlan';

/** Counts only, because a notification shows on the lock screen. */
export function describeReminder(t: Translate, { dueCount, overdueCount }: ReminderCounts) {
  const dueText = t('reminders.notification.due', { count: dueCount });
  const overdueText = t('reminders.notification.overdue', { count: overdueCount });
  if (dueCount > 0 && overdueCount > 0) return { title: dueText, body: overdueText };
  return { title: dueCount > 0 ? dueText : overdueText, body: t('reminders.notification.openList') };
}

/** Replaces everything that was scheduled before. */
export function scheduleReminders(
  { notifications, localization: { t } }: AppServices,
  reminders: Reminder[],
) {
  return notifications.replaceSchedule({
    channelName: t('reminders.title'),
    notifications: reminders.map((reminder) => ({
      ...describeReminder(t, reminder),
      date: reminder.date,
      hour: REMINDER_HOUR,
      url: buildAppLink({ screen: 'due' }),
    })),
  });
}
