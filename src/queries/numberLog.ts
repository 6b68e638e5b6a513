import { useInfiniteQuery } from '@tanstack/react-query';

import { joinLogPages, listLogPage, type LogCursor, type LogPage } from '../domain/numbering/log/logPages';
import {
  listLogSections,
  listLogYears,
  type LogScope,
  type LogSection,
} from '../domain/numbering/log/logSections';
import type { Direction } from '../domain/records/record';
import { useRegisterQuery } from './useRegisterQuery';
import { useServices } from './useServices';

const PAGE_SIZE = 100;

function selectGroups({ pages }: { pages: LogPage[] }) {
  return joinLogPages(pages);
}

export function useLogYears(direction: Direction) {
  return useRegisterQuery(['logYears', direction], ({ database }) => listLogYears(database, direction));
}

export function useLogSections(scope: LogScope) {
  return useRegisterQuery(['logSections', scope], ({ database }) => listLogSections(database, scope));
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
