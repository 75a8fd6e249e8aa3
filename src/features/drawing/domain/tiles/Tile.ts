import type { Id } from '#features/model/domain';
import { expandBounds2, hasBoundsOverlap2, type Bounds2 } from '#shared/domain/geometry';

/** The fills of adjacent tiles overlap. If they only touched, antialiasing would leave a seam. */
const TILE_MARGIN_MM = 100;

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
  /** Items that are much larger than a tile do not count, since dividing it cannot separate them. */
  smallItemCount: number;
  halves?: readonly [TileNode<Item, Drawing>, TileNode<Item, Drawing>];
}

/** Sorted by id, so that a drawing does not depend on the order of edits. */
export function listTileItems<Item extends TileItem>(tile: Tile<Item>): Item[] {
  return Array.from(tile.items).sort((a, b) => (a.id < b.id ? -1 : 1));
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
}: TileNode<Item, Drawing>): [TileNode<Item, Drawing>, TileNode<Item, Drawing>] {
  const { minX, minY } = bounds;
  const half = size / 2;
  return Math.round(bounds.maxX - minX) === size
    ? [createNode(minX, minY, half, size), createNode(minX + half, minY, half, size)]
    : [createNode(minX, minY, half, half), createNode(minX, minY + half, half, half)];
}

export function discardDrawings<Item, Drawing>(
  node: TileNode<Item, Drawing>,
  bounds: Bounds2,
): void {
  if (hasBoundsOverlap2(node.outerBounds, bounds)) {
    node.drawing = undefined;
    if (node.halves) {
      discardDrawings(node.halves[0], bounds);
      discardDrawings(node.halves[1], bounds);
    }
  }
}

export function joinHalves<Item, Drawing>(node: TileNode<Item, Drawing>): void {
  collectLeaves(node, []).forEach(leaf => leaf.items.forEach(item => node.items.add(item)));
  node.halves = undefined;
}

export function collectLeaves<Item, Drawing>(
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
