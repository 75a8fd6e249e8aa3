import fc from 'fast-check';
import { listTileItems, type TileItem } from '../domain/tiles/Tile';
import { TileTree } from '../domain/tiles/TileTree';

const coordinate = fc.integer({ min: -20_000, max: 20_000 });
const length = fc.integer({ min: 1, max: 20_000 });
const itemList = fc
  .array(fc.tuple(coordinate, coordinate, length, length), { minLength: 5, maxLength: 20 })
  .map(rectangles =>
    rectangles.map(([minX, minY, width, height], index) => ({
      id: `item${index}`,
      bounds: { minX, minY, maxX: minX + width, maxY: minY + height },
    })),
  );

function createTree(items: readonly TileItem[]): TileTree<TileItem, never> {
  const tree = new TileTree<TileItem, never>({ capacity: 3, minimumSize: 4096 });
  items.forEach(item => tree.replaceItem(undefined, item));
  return tree;
}

function describeTiles(tree: TileTree<TileItem, never>): unknown[] {
  return tree.listTiles().map(tile => [tile.bounds, listTileItems(tile).map(item => item.id)]);
}

describe('TileTree', () => {
  it('has the same tiles after deletions as a tree that never had the deleted items', () => {
    fc.assert(
      fc.property(itemList, fc.nat(20), (items, keptCount) => {
        const tree = createTree(items);

        items.slice(keptCount).forEach(item => tree.replaceItem(item, undefined));

        expect(describeTiles(tree)).toEqual(describeTiles(createTree(items.slice(0, keptCount))));
      }),
    );
  });

  it('keeps an item that is replaced by itself', () => {
    const item = { id: 'wall', bounds: { minX: 0, minY: 0, maxX: 1000, maxY: 200 } };
    const tree = createTree([item]);

    tree.replaceItem(item, item);

    expect(tree.listTiles().map(listTileItems)).toEqual([[item]]);
  });
});
