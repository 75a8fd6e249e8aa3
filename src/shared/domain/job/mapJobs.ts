import type { Job } from './Job';
import { scaleProgress } from './scaleProgress';

/** Runs a job for each item in turn. Each takes an equal share of the progress. */
export function* mapJobs<Item, Result>(
  items: readonly Item[],
  createJob: (item: Item, index: number) => Job<Result>,
): Job<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    const job = createJob(item, index);
    results.push(yield* scaleProgress(job, index / items.length, (index + 1) / items.length));
  }
  return results;
}
