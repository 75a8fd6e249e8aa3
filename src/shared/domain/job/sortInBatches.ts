import type { Job } from './Job';

type Comparator<Item> = (a: Item, b: Item) => number;

const BATCH_SIZE = 200;

/** Returns a sorted copy of `items`: a merge sort that yields after each batch and each merge. */
export function* sortInBatches<Item>(
  items: readonly Item[],
  compareItems: Comparator<Item>,
): Job<Item[]> {
  yield;
  if (items.length <= BATCH_SIZE) {
    return [...items].sort(compareItems);
  }
  const middleIndex = Math.floor(items.length / 2);
  const left = yield* sortInBatches(items.slice(0, middleIndex), compareItems);
  const right = yield* sortInBatches(items.slice(middleIndex), compareItems);
  yield;
  return mergeSorted(left, right, compareItems);
}

function mergeSorted<Item>(left: Item[], right: Item[], compareItems: Comparator<Item>): Item[] {
  const merged: Item[] = [];
  let leftIndex = 0;
  let rightIndex = 0;
  while (leftIndex < left.length && rightIndex < right.length) {
    const isLeftFirst = compareItems(left[leftIndex], right[rightIndex]) <= 0;
    merged.push(isLeftFirst ? left[leftIndex++] : right[rightIndex++]);
  }
  return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
}
