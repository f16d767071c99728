/** The longest that work may hold the thread before the screen gets a turn. */
const SLICE_MS = 30;
const ITEMS_PER_STEP = 100;

export class Cancelled extends Error {}

/** Long work that shares the thread with the screen. */
export interface Job {
  /** Reports the share done, lets the screen draw if it is due, and throws `Cancelled` once cancelled. */
  step(done: number): Promise<void>;
}

export function createJob(onProgress?: (done: number) => void, signal?: AbortSignal): Job {
  let sliceStart = Date.now();
  return {
    async step(done) {
      if (Date.now() - sliceStart >= SLICE_MS) {
        onProgress?.(done);
        await new Promise((resolve) => setTimeout(resolve, 0));
        sliceStart = Date.now();
      }
      if (signal?.aborted) throw new Cancelled();
    },
  };
}

/** The stretch of a job between two shares, as a job of its own. */
export function partOf(job: Job, from: number, to: number): Job {
  return { step: (done) => job.step(from + done * (to - from)) };
}

export async function forEachInSteps<T>(
  items: readonly T[],
  job: Job,
  visit: (item: T, index: number) => void,
): Promise<void> {
  for (let from = 0; from < items.length; from += ITEMS_PER_STEP) {
    await job.step(from / items.length);
    items.slice(from, from + ITEMS_PER_STEP).forEach((item, offset) => visit(item, from + offset));
  }
}
