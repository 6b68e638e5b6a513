import type { JobControl } from './jobControl';

/** The control for one phase of a job. Maps the phase's progress to a range of the job's 100 percent. */
export function limitProgress(control: JobControl, range: { from: number; to: number }): JobControl {
  return {
    signal: control.signal,
    onProgress: ({ completedCount, totalCount }) => {
      const fraction = completedCount / Math.max(totalCount, 1);
      control.onProgress?.({
        completedCount: range.from + fraction * (range.to - range.from),
        totalCount: 100,
      });
    },
  };
}
