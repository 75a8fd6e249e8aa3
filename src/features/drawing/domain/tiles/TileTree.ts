import type { Id } from '#features/model/domain';
import { expandBounds2, hasBoundsOverlap2, type Bounds2 } from '#shared/domain/geometry';

const ROOT_SIZE_MM = 2 ** 32;

/** An offset of one third keeps every tile border away from the origin and from round numbers. */
const ROOT_MINIMUM = -ROOT_SIZE_MM / 3;

/** The fills of adjacent tiles overlap. If they only touched, antialiasing would leave a seam. */
const TILE_MARGIN_MM = 100;

export interface TileOptions {
  /** A tile with more small items is divided. */
  readonly capacity: number;
  /** In view mm. */
  readonly minimumSize: number;
}

interface TileItem {
  readonly id: Id;
  readonly bounds: Bounds2;
}

export interface Tile<Item, Drawing = unknown> {
  readonly bounds: Bounds2;
  /** `bounds` with a margin. */
  readonly outerBounds: Bounds2;
  /** The items that overlap `outerBounds`. */
  readonly items: Set<Item>;
  /** Cached here by the tree's owner. */
  drawing?: Drawing;
}

interface TileNode<Item, Drawing> extends Tile<Item, Drawing> {
  /** The length of the longer side. */
  readonly size: number;
  /** Items that are much larger than a tile do not count, since dividing it cannot separate them. */
  smallItemCount: number;
  halves?: readonly [TileNode<Item, Drawing>, TileNode<Item, Drawing>];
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

    const isCrowded = node.smallItemCount > this.options.capacity;
    if (!isCrowded && node.halves) {
      joinHalves(node);
    } else if (isCrowded && !node.halves && node.size > this.options.minimumSize) {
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

/** Sorted by id, so that a drawing does not depend on the order of edits. */
export function listTileItems<Item extends TileItem>(tile: Tile<Item>): Item[] {
  return Array.from(tile.items).sort((a, b) => (a.id < b.id ? -1 : 1));
}

function createNode<Item, Drawing>(
  minX: number,
  minY: number,
  width: number,
  height: number,
): TileNode<Item, Drawing> {
  const bounds = { minX, minY, maxX: minX + width, maxY: minY + height };
  return {
    bounds,
    outerBounds: expandBounds2(bounds, TILE_MARGIN_MM),
    size: height,
    items: new Set(),
    smallItemCount: 0,
    drawing: undefined,
    halves: undefined,
  };
}

/** A square is divided into two columns, and a column into two squares. */
function createHalves<Item, Drawing>({
  bounds,
  size,
}: TileNode<Item, Drawing>): [TileNode<Item, Drawing>, TileNode<Item, Drawing>] {
  const { minX, minY } = bounds;
  const half = size / 2;
  return Math.round(bounds.maxX - minX) === size
    ? [createNode(minX, minY, half, size), createNode(minX + half, minY, half, size)]
    : [createNode(minX, minY, half, half), createNode(minX, minY + half, half, half)];
}

function discardDrawings<Item, Drawing>(node: TileNode<Item, Drawing>, bounds: Bounds2): void {
  if (hasBoundsOverlap2(node.outerBounds, bounds)) {
    node.drawing = undefined;
    if (node.halves) {
      discardDrawings(node.halves[0], bounds);
      discardDrawings(node.halves[1], bounds);
    }
  }
}

function joinHalves<Item, Drawing>(node: TileNode<Item, Drawing>): void {
  collectLeaves(node, []).forEach(leaf => leaf.items.forEach(item => node.items.add(item)));
  node.halves = undefined;
}

function collectLeaves<Item, Drawing>(
  node: TileNode<Item, Drawing>,
  leaves: Tile<Item, Drawing>[],
): Tile<Item, Drawing>[] {
  if (node.halves) {
    collectLeaves(node.halves[0], leaves);
    collectLeaves(node.halves[1], leaves);
  } else if (node.items.size > 0) {
    leaves.push(node);
  }
  return leaves;
}
