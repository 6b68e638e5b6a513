import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getToday, type CalendarDate } from '../domain/dates/calendarDates';
import { useAppServices } from './useServices';

const MINUTE_MS = 60_000;

/**
 * The device's date, kept current across midnight, clock changes and returns from the background.
 * Each call runs a timer, so call it once for a list and pass the date to the rows.
 */
export function useToday(): CalendarDate {
  const { clock } = useAppServices();
  const [today, setToday] = useState(() => getToday(clock));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleUpdateAtNextMinute() {
      timer = setTimeout(updateToday, MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS));
    }
    function updateToday() {
      clearTimeout(timer);
      setToday(getToday(clock));
      scheduleUpdateAtNextMinute();
    }
    scheduleUpdateAtNextMinute();
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock]);

  return today;
}
