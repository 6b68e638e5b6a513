import { useInfiniteQuery } from '@tanstack/react-query';

import { getYear } from '../domain/dates/calendarDates';
import { findRemovedNumber } from '../domain/numbering/findRemovedNumber';
import { joinLogPages, listLogPage, type LogCursor, type LogPage } from '../domain/numbering/log/logPages';
import { getLogOutline, type LogSection } from '../domain/numbering/log/logSections';
import { findRetiredNumber } from '../domain/numbering/takenNumbers';
import type { Direction } from '../domain/records/record';
import { useRegisterQuery } from './useRegisterQuery';
import { useServices } from './useServices';
import { useToday } from './useToday';

const PAGE_SIZE = 100;

function selectGroups({ pages }: { pages: LogPage[] }) {
  return joinLogPages(pages);
}

/** `preferredYear` defaults to the current year. */
export function useLogOutline({
  direction,
  preferredYear,
}: {
  direction: Direction;
  preferredYear?: number;
}) {
  const currentYear = getYear(useToday());
  const input = { direction, preferredYear: preferredYear ?? currentYear };
  return useRegisterQuery(['logOutline', input], ({ database }) => getLogOutline(database, input));
}

/** The lines of `sections` that are loaded so far, grouped by section. */
export function useLogGroups(sections: readonly LogSection[]) {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ['logPages', sections],
    queryFn: ({ pageParam }) => listLogPage(database, pageParam, PAGE_SIZE),
    initialPageParam: { sections } as LogCursor,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: selectGroups,
  });
}

export function useRetiredNumber(input: { registerNo: string; direction?: Direction }) {
  return useRegisterQuery(['retiredNumber', input], ({ database }) => findRetiredNumber(database, input));
}

export function useRemovedNumber(recordId: string) {
  return useRegisterQuery(['removedNumber', recordId], ({ database }) =>
    findRemovedNumber(database, recordId),
  );
}
