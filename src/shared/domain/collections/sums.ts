export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  let sum = 0;
  for (let index = 0; index < items.length; index++) {
    sum += getValue(items[index]);
  }
  return sum;
}

export function sumValues(values: readonly number[]): number {
  return sumBy(values, value => value);
}
