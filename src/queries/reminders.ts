import { useMutation, useMutationState } from '@tanstack/react-query';

import { getReminderPlan, setRemindersEnabled, type Reminder } from '../domain/reminders/reminderPlan';
import { scheduleReminders } from '../domain/reminders/scheduleReminders';
import { useRegisterMutation } from './useRegisterMutation';
import { useRegisterQuery } from './useRegisterQuery';
import { useServices } from './useServices';

const SCHEDULING_KEY = 'scheduleReminders';

export function useReminderPlan() {
  return useRegisterQuery(['reminderPlan'], getReminderPlan);
}

export function useSetRemindersEnabled() {
  return useRegisterMutation(setRemindersEnabled);
}

/** Not a register mutation: that would invalidate the plan, which would schedule again without end. */
export function useScheduleReminders() {
  const services = useServices();
  return useMutation({
    mutationKey: [SCHEDULING_KEY],
    // Mutations of one scope run in order. Two overlapping replacements would leave duplicates.
    scope: { id: SCHEDULING_KEY },
    mutationFn: (reminders: Reminder[]) => scheduleReminders(services, reminders),
  });
}

export function useHasSchedulingFailed(): boolean {
  const statuses = useMutationState({
    filters: { mutationKey: [SCHEDULING_KEY] },
    select: (mutation) => mutation.state.status,
  });
  return statuses.at(-1) === 'error';
}
