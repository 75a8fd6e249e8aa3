import type { Job } from './Job';

const BATCH_SIZE = 1000;

/** `Array.from`, in steps whose duration does not depend on the item count. */
export function* collectInBatches<Item>(iterator: Iterator<Item>): Job<Item[]> {
  const items: Item[] = [];
  while (appendBatch(iterator, items)) {
    yield;
  }
  return items;
}

/** Returns false if `iterator` has ended. */
function appendBatch<Item>(iterator: Iterator<Item>, items: Item[]): boolean {
  for (let count = 0; count < BATCH_SIZE; count++) {
    const result = iterator.next();
    if (result.done) {
      return false;
    }
    items.push(result.value);
  }
  return true;
}
