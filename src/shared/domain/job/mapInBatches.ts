import type { Job } from './Job';
import { runInBatches } from './runInBatches';

/** Like `runInBatches`, and returns the results. */
export function* mapInBatches<Item, Result>(
  items: readonly Item[],
  convertItem: (item: Item, index: number) => Result,
  batchSize?: number,
): Job<Result[]> {
  const results: Result[] = [];
  yield* runInBatches(items, item => results.push(convertItem(item, results.length)), batchSize);
  return results;
}
