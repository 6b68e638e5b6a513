import { reportProgress, type JobControl } from '../jobs/jobControl';

const BATCH_SIZE = 1000;

/** Reports progress, yields to the UI and checks for cancellation after each batch. */
export async function processInBatches<Item>(
  items: readonly Item[],
  control: JobControl,
  processBatch: (batch: Item[]) => unknown,
) {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
    await processBatch(batch);
    await reportProgress(control, { completedCount: startIndex + batch.length, totalCount: items.length });
  }
}
