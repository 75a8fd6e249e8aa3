type ValueSelector<Item> = (item: Item) => number;

/** Returns the first item with the lowest value. `items` must not be empty. */
export function getMinimumBy<Item>(items: readonly Item[], getValue: ValueSelector<Item>): Item {
  if (items.length === 0) {
    throw new RangeError('items.length must be at least 1, received 0');
  }
  let minimumItem = items[0];
  let minimumValue = Infinity;
  for (let index = 0; index < items.length; index++) {
    const value = getValue(items[index]);
    if (value < minimumValue) {
      minimumItem = items[index];
      minimumValue = value;
    }
  }
  return minimumItem;
}

/** Returns the first item with the highest value. `items` must not be empty. */
export function getMaximumBy<Item>(items: readonly Item[], getValue: ValueSelector<Item>): Item {
  return getMinimumBy(items, item => -getValue(item));
}

export function findMinimumBy<Item>(
  items: readonly Item[],
  getValue: ValueSelector<Item>,
): Item | undefined {
  return items.length === 0 ? undefined : getMinimumBy(items, getValue);
}

export function findMaximumBy<Item>(
  items: readonly Item[],
  getValue: ValueSelector<Item>,
): Item | undefined {
  return items.length === 0 ? undefined : getMaximumBy(items, getValue);
}
