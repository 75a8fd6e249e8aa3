import { BoundsIndex } from '#shared/domain/geometry';

const createBounds = (minX, maxX) => ({ minX, minY: 0, minZ: 0, maxX, maxY: 1, maxZ: 1 });
const searchRow = index => index.search(createBounds(3, 5)).sort((a, b) => a - b);

/** Each item is at the x coordinate that it equals. */
function createRowIndex(itemCount) {
  const index = new BoundsIndex();
  for (let item = 0; item < itemCount; item++) {
    index.set(item, createBounds(item, item));
  }
  return index;
}

describe.each([10, 1000])('BoundsIndex with %d items', itemCount => {
  it('finds the items that overlap or touch the bounds', () => {
    expect(searchRow(createRowIndex(itemCount))).toEqual([3, 4, 5]);
  });

  it('omits an item that was deleted after a search', () => {
    const index = createRowIndex(itemCount);
    searchRow(index);

    index.delete(4);

    expect(searchRow(index)).toEqual([3, 5]);
  });

  it('finds an item that moved into the bounds after a search', () => {
    const index = createRowIndex(itemCount);
    searchRow(index);

    index.set(9, createBounds(4, 4));

    expect(searchRow(index)).toEqual([3, 4, 5, 9]);
  });
});
