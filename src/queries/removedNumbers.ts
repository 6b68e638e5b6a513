import { findRemovedNumber } from '../domain/history/findRemovedNumber';
import { useRegisterQuery } from './useRegisterQuery';

export function useRemovedNumber(recordId: string) {
  return useRegisterQuery(['removedNumber', recordId], ({ database }) =>
    findRemovedNumber(database, recordId),
  );
}
