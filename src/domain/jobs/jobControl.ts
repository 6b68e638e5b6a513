export interface JobProgress {
  completedCount: number;
  totalCount: number;
}

/** The optional last parameter of a long use case. */
export interface JobControl {
  signal?: AbortSignal;
  onProgress?: (progress: JobProgress) => void;
}

export class JobCancelledError extends Error {
  constructor() {
    super('The job was cancelled through its AbortSignal');
  }
}

export function throwIfCancelled({ signal }: JobControl) {
  if (signal?.aborted) throw new JobCancelledError();
}

/** Lets the UI draw and handle a tap. Costs a timer, so call it for a batch, not for a row. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Ends one batch of a long job: reports progress, yields to the UI, and stops if cancelled. */
export async function reportProgress(control: JobControl, progress: JobProgress) {
  control.onProgress?.(progress);
  await yieldToEventLoop();
  throwIfCancelled(control);
}
