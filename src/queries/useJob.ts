import { useEffect, useRef, useState } from 'react';

import type { JobControl, JobProgress } from '../domain/jobs/jobControl';

/** The progress and cancellation of one long use case at a time. Unmounting cancels it. */
export function useJob() {
  const [progress, setProgress] = useState<JobProgress | null>(null);
  const abortController = useRef<AbortController | null>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  /** Returns the control to pass to the use case. */
  function startJob(): JobControl {
    abortController.current = new AbortController();
    setProgress(null);
    return { signal: abortController.current.signal, onProgress: setProgress };
  }

  return { progress, startJob, cancelJob: () => abortController.current?.abort() };
}
