import type { Job } from './Job';

/** Calls `processItem` for each item, and yields the progress after every `batchSize` items. */
export function* runInBatches<Item>(
  items: readonly Item[],
  processItem: (item: Item) => void,
  batchSize = 50,
): Job<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    items.slice(startIndex, startIndex + batchSize).forEach(item => processItem(item));
    yield Math.min(1, (startIndex + batchSize) / items.length);
  }
}
