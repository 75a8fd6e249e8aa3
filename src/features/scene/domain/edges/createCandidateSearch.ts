import { BoundsIndex, type Bounds3 } from '#shared/domain/geometry';

/** For fewer items, testing every pair is faster than building an index. */
const MINIMUM_INDEXED_COUNT = 150;

/** Returns a function that lists at least those `items` whose bounds overlap its argument's. */
export function createCandidateSearch<Item>(
  items: readonly Item[],
  getBounds: (item: Item) => Bounds3,
): (item: Item) => readonly Item[] {
  if (items.length < MINIMUM_INDEXED_COUNT) {
    return () => items;
  }
  const index = new BoundsIndex<Item>();
  items.forEach(item => index.set(item, getBounds(item)));
  return item => index.search(getBounds(item));
}
