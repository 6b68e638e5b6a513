import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useReminderPlan, useScheduleReminders } from '../../queries/reminders';

/** Schedules the reminders each time their plan is read: at launch, after a write and on return to the app. */
export function ReminderScheduler() {
  const { data: plan, dataUpdatedAt, refetch } = useReminderPlan();
  const { mutate: scheduleReminders } = useScheduleReminders();

  useEffect(() => {
    if (plan) scheduleReminders(plan.reminders);
  }, [plan, dataUpdatedAt, scheduleReminders]);

  // The date, the time zone and the permission can all change while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  return null;
}
