import type { UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

/**
 * Makes `mutate` ignore calls while an earlier one is running. A second tap, or the return key, can
 * arrive before `isPending` has disabled the button, and would repeat the write or report it as refused.
 */
export function useSingleSubmission<Result, Input>(mutation: UseMutationResult<Result, Error, Input>) {
  const isRunning = useRef(false);

  function mutate(
    input: Input,
    callbacks: { onSuccess: (result: Result) => void; onError?: (error: Error) => void },
  ) {
    if (isRunning.current) return;
    isRunning.current = true;
    mutation.mutate(input, { ...callbacks, onSettled: () => void (isRunning.current = false) });
  }

  const { error, isPending, isSuccess } = mutation;
  return { mutate, error, isPending, isSuccess };
}
