import { keepPreviousData } from '@tanstack/react-query';

import { listSuggestions, type SuggestionQuery } from '../domain/suggestions/listSuggestions';
import { useRegisterQuery } from './useRegisterQuery';

export function useSuggestions(query: SuggestionQuery) {
  return useRegisterQuery(['suggestions', query], ({ database }) => listSuggestions(database, query), {
    placeholderData: keepPreviousData,
  });
}
