import type { Id } from '#features/model/domain';
import {
  expandBounds2,
  hasBoundsOverlap2,
  intersectBounds2,
  type Bounds2,
} from '#shared/domain/geometry';

/** The fills of adjacent tiles overlap. If they only touched, antialiasing would leave a seam. */
export const TILE_MARGIN_MM = 100;

export interface TileItem {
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

export interface TileNode<Item, Drawing> extends Tile<Item, Drawing> {
  /** The length of the longer side. */
  readonly size: number;
  /** How many of `items` are small. Only leaves have items. */
  smallItemCount: number;
  halves?: Halves<Item, Drawing>;
}

interface Halves<Item, Drawing> {
  readonly lower: TileNode<Item, Drawing>;
  readonly upper: TileNode<Item, Drawing>;
}

/** Sorted by id, so that a drawing does not depend on the order of edits. */
export function listTileItems<Item extends TileItem>(tile: Tile<Item>): Item[] {
  return Array.from(tile.items).sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** Returns the part of `tile` in `area`. It has no items if there is none. */
export function cropTile<Item>(tile: Tile<Item>, area: Bounds2): Tile<Item> {
  const bounds = intersectBounds2(tile.bounds, area);
  return bounds
    ? { bounds, outerBounds: expandBounds2(bounds, TILE_MARGIN_MM), items: tile.items }
    : { ...tile, items: new Set() };
}

export function createNode<Item, Drawing>(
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
export function createHalves<Item, Drawing>({
  bounds,
  size,
}: TileNode<Item, Drawing>): Halves<Item, Drawing> {
  const { minX, minY } = bounds;
  const half = size / 2;
  return Math.round(bounds.maxX - minX) === size
    ? {
        lower: createNode(minX, minY, half, size),
        upper: createNode(minX + half, minY, half, size),
      }
    : {
        lower: createNode(minX, minY, half, half),
        upper: createNode(minX, minY + half, half, half),
      };
}

export function discardDrawings<Item, Drawing>(
  node: TileNode<Item, Drawing>,
  bounds: Bounds2,
): void {
  if (hasBoundsOverlap2(node.outerBounds, bounds)) {
    node.drawing = undefined;
    if (node.halves) {
      discardDrawings(node.halves.lower, bounds);
      discardDrawings(node.halves.upper, bounds);
    }
  }
}

/** Returns the smallest part of `outerNode` that has all the leaves that `bounds` overlaps. */
export function findEnclosingNode<Item, Drawing>(
  outerNode: TileNode<Item, Drawing>,
  { minX, minY, maxX, maxY }: Bounds2,
): TileNode<Item, Drawing> {
  let node = outerNode;
  while (node.halves) {
    const { lower, upper } = node.halves;
    if (minX > lower.outerBounds.maxX || minY > lower.outerBounds.maxY) {
      node = upper;
    } else if (maxX < upper.outerBounds.minX || maxY < upper.outerBounds.minY) {
      node = lower;
    } else {
      break;
    }
  }
  return node;
}

/** Dividing a tile cannot separate items that are much larger than it. */
export function isSmallItem({ bounds }: TileItem, { size }: { readonly size: number }): boolean {
  return bounds.maxX - bounds.minX <= 2 * size && bounds.maxY - bounds.minY <= 2 * size;
}

export function addLeafItem<Item extends TileItem, Drawing>(
  leaf: TileNode<Item, Drawing>,
  item: Item,
): void {
  leaf.items.add(item);
  leaf.smallItemCount += isSmallItem(item, leaf) ? 1 : 0;
}

export function collectLeaves<Item, Drawing>(
  node: TileNode<Item, Drawing>,
  leaves: Tile<Item, Drawing>[],
): Tile<Item, Drawing>[] {
  if (node.halves) {
    collectLeaves(node.halves.lower, leaves);
    collectLeaves(node.halves.upper, leaves);
  } else if (node.items.size > 0) {
    leaves.push(node);
  }
  return leaves;
}
