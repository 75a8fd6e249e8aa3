import { hasBoundsOverlap2, type Bounds2 } from '#shared/domain/geometry';
import { collectLeaves, createHalves, createNode, discardDrawings, joinHalves } from './Tile';
import type { Tile, TileItem, TileNode } from './Tile';

const ROOT_SIZE_MM = 2 ** 32;

/** An offset of one third keeps every tile border away from the origin and from round numbers. */
const ROOT_MINIMUM = -ROOT_SIZE_MM / 3;

export interface TileOptions {
  /** A tile with more small items is divided. */
  readonly capacity: number;
  /** In view mm. */
  readonly minimumSize: number;
}

/**
 * Divides the view into rectangles that each overlap few items. The division depends only on the
 * current items, not on the order of additions and deletions.
 */
export class TileTree<Item extends TileItem, Drawing> {
  private readonly root = createNode<Item, Drawing>(
    ROOT_MINIMUM,
    ROOT_MINIMUM,
    ROOT_SIZE_MM,
    ROOT_SIZE_MM,
  );

  constructor(private readonly options: TileOptions) {}

  /** It keeps the drawings of the tiles. See `discardDrawings`. */
  replaceItem(previousItem: Item | undefined, item: Item | undefined): void {
    if (item) {
      this.updateNode(this.root, item, 1);
    }
    if (previousItem) {
      this.updateNode(this.root, previousItem, -1);
    }
  }

  discardDrawings(bounds: Bounds2): void {
    discardDrawings(this.root, bounds);
  }

  /** Returns the tiles that have items. */
  listTiles(): Tile<Item, Drawing>[] {
    return collectLeaves(this.root, []);
  }

  private updateNode(node: TileNode<Item, Drawing>, item: Item, countChange: 1 | -1): void {
    const { minX, minY, maxX, maxY } = item.bounds;
    if (maxX - minX <= 2 * node.size && maxY - minY <= 2 * node.size) {
      node.smallItemCount += countChange;
    }
    if (node.halves) {
      const lowerBounds = node.halves[0].outerBounds;
      const upperBounds = node.halves[1].outerBounds;
      if (minX <= lowerBounds.maxX && minY <= lowerBounds.maxY) {
        this.updateNode(node.halves[0], item, countChange);
      }
      if (maxX >= upperBounds.minX && maxY >= upperBounds.minY) {
        this.updateNode(node.halves[1], item, countChange);
      }
    } else if (countChange > 0) {
      node.items.add(item);
    } else {
      node.items.delete(item);
    }

    const isOverCapacity = node.smallItemCount > this.options.capacity;
    if (!isOverCapacity && node.halves) {
      joinHalves(node);
    } else if (isOverCapacity && !node.halves && node.size > this.options.minimumSize) {
      this.divideNode(node);
    }
  }

  private divideNode(node: TileNode<Item, Drawing>): void {
    const items = Array.from(node.items);
    node.items.clear();
    node.drawing = undefined;
    node.halves = createHalves(node);
    for (const half of node.halves) {
      items
        .filter(item => hasBoundsOverlap2(item.bounds, half.outerBounds))
        .forEach(item => this.updateNode(half, item, 1));
    }
  }
}
