import type { RegisterDatabase } from '../../database/schema/registerSchema';
import type { Clock } from '../../services/system';
import { addDays, getToday, type CalendarDate } from '../dates/calendarDates';
import { countRecords, selectRecords } from '../lists/selectRecords';
import { createOverdueFilter } from '../records/recordFilter';
import type { RegisterServices } from '../register/registerServices';
import { getSettings, updateSettings } from '../settings/settings';

/** Local time. The text `reminders.description` states it. */
export const REMINDER_HOUR = 8;

/** The app never runs in the background, so it schedules ahead. iOS keeps 64 pending notifications. */
export const REMINDER_MORNING_COUNT = 30;

export interface ReminderCounts {
  dueCount: number;
  overdueCount: number;
}

/** The counts that will hold on the morning of `date`, unless a record changes first. */
export interface Reminder extends ReminderCounts {
  date: CalendarDate;
}

export interface ReminderPlan {
  /** `blocked` means that the user wants reminders and the system does not permit notifications. */
  state: 'off' | 'blocked' | 'on';
  /** Earliest first. */
  reminders: Reminder[];
}

function getNextMorning(clock: Clock): CalendarDate {
  return addDays(getToday(clock), clock.getNow().getHours() < REMINDER_HOUR ? 0 : 1);
}

async function listReminders(database: RegisterDatabase, firstDate: CalendarDate): Promise<Reminder[]> {
  const dueRange = { from: firstDate, to: addDays(firstDate, REMINDER_MORNING_COUNT - 1) };
  const rows = await selectRecords(database, { dueRange })
    .select(({ fn }) => ['records.deadline', fn.countAll<number>().as('recordCount')])
    .groupBy('records.deadline')
    .execute();
  const dueCountByDate = new Map(rows.map(({ deadline, recordCount }) => [deadline, recordCount]));

  const reminders: Reminder[] = [];
  let overdueCount = await countRecords(database, createOverdueFilter(firstDate));
  for (let date = firstDate; date <= dueRange.to; date = addDays(date, 1)) {
    const dueCount = dueCountByDate.get(date) ?? 0;
    if (dueCount + overdueCount > 0) reminders.push({ date, dueCount, overdueCount });
    overdueCount += dueCount;
  }
  return reminders;
}

export async function getReminderPlan({
  database,
  clock,
  notifications,
}: RegisterServices): Promise<ReminderPlan> {
  if (!(await getSettings(database)).areRemindersEnabled) return { state: 'off', reminders: [] };
  if (!(await notifications.hasPermission())) return { state: 'blocked', reminders: [] };
  return { state: 'on', reminders: await listReminders(database, getNextMorning(clock)) };
}

/** The choice is kept after a refused permission, so that granting it later is enough. */
export async function setRemindersEnabled(
  { database, notifications }: RegisterServices,
  { isEnabled }: { isEnabled: boolean },
) {
  if (isEnabled) await notifications.requestPermission();
  await updateSettings(database, { areRemindersEnabled: isEnabled ? 1 : 0 });
}
