import { keepPreviousData } from '@tanstack/react-query';

import type { CalendarDate } from '../domain/dates/calendarDates';
import { getOverview } from '../domain/overview/overview';
import { useRegisterQuery } from './useRegisterQuery';

export function useOverview(today: CalendarDate) {
  return useRegisterQuery(['overview', today], ({ database }) => getOverview(database, today), {
    placeholderData: keepPreviousData,
  });
}
