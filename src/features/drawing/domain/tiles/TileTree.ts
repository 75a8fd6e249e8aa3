import isEqual from 'fast-deep-equal';
import {
  EMPTY_BOUNDS,
  hasBoundsOverlap2,
  isBoundsInside2,
  mergeBounds2,
  type Bounds2,
} from '#shared/domain/geometry';
import {
  collectLeaves,
  createHalves,
  createNode,
  discardDrawings,
  addLeafItem,
  findEnclosingNode,
  isSmallItem,
} from './Tile';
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
  private contentBounds: Bounds2 = EMPTY_BOUNDS;
  /** Encloses `contentBounds`. Additions start here, which skips about 30 levels of the tree. */
  private contentNode = this.root;

  constructor(private readonly options: TileOptions) {}

  /** It keeps the drawings of the tiles. See `discardDrawings`. */
  replaceItem(previousItem: Item | undefined, item: Item | undefined): void {
    if (item === previousItem) {
      return;
    }
    if (item && previousItem && isEqual(item.bounds, previousItem.bounds)) {
      this.swapItem(this.root, previousItem, item);
      return;
    }
    if (item) {
      this.addItem(this.extendContent(item.bounds), item);
    }
    if (previousItem) {
      this.deleteItem(this.root, previousItem);
      this.contentNode = this.root;
    }
  }

  discardDrawings(bounds: Bounds2): void {
    discardDrawings(this.root, bounds);
  }

  /** Returns the tiles that have items. */
  listTiles(): Tile<Item, Drawing>[] {
    return collectLeaves(this.root, []);
  }

  /** Items with equal bounds are in the same tiles, and leave the division as it is. */
  private swapItem(outerNode: TileNode<Item, Drawing>, previousItem: Item, item: Item): void {
    const node = findEnclosingNode(outerNode, item.bounds);
    if (node.halves) {
      this.swapItem(node.halves.lower, previousItem, item);
      this.swapItem(node.halves.upper, previousItem, item);
    } else if (node.items.delete(previousItem)) {
      node.items.add(item);
    }
  }

  private extendContent(bounds: Bounds2): TileNode<Item, Drawing> {
    if (!isBoundsInside2(bounds, this.contentBounds)) {
      this.contentBounds = mergeBounds2(this.contentBounds, bounds);
      this.contentNode = this.root;
    }
    this.contentNode = findEnclosingNode(this.contentNode, this.contentBounds);
    return this.contentNode;
  }

  private addItem(outerNode: TileNode<Item, Drawing>, item: Item): void {
    const node = findEnclosingNode(outerNode, item.bounds);
    if (node.halves) {
      this.addItem(node.halves.lower, item);
      this.addItem(node.halves.upper, item);
      return;
    }
    addLeafItem(node, item);
    if (node.smallItemCount > this.options.capacity && node.size > this.options.minimumSize) {
      this.divideNode(node);
    }
  }

  private deleteItem(node: TileNode<Item, Drawing>, item: Item): void {
    if (!node.halves) {
      node.items.delete(item);
      node.smallItemCount -= isSmallItem(item, node) ? 1 : 0;
      return;
    }
    const { lower, upper } = node.halves;
    if (hasBoundsOverlap2(item.bounds, lower.outerBounds)) {
      this.deleteItem(lower, item);
    }
    if (hasBoundsOverlap2(item.bounds, upper.outerBounds)) {
      this.deleteItem(upper, item);
    }
    // If a half is over capacity, so is the whole.
    if (lower.halves || upper.halves) {
      return;
    }
    const items = Array.from(lower.items);
    upper.items.forEach(other => {
      if (!lower.items.has(other)) {
        items.push(other);
      }
    });
    if (items.filter(other => isSmallItem(other, node)).length <= this.options.capacity) {
      node.halves = undefined;
      items.forEach(other => addLeafItem(node, other));
    }
  }

  private divideNode(node: TileNode<Item, Drawing>): void {
    const items = Array.from(node.items);
    node.items.clear();
    node.smallItemCount = 0;
    node.drawing = undefined;
    node.halves = createHalves(node);
    items.forEach(item => this.addItem(node, item));
  }
}
