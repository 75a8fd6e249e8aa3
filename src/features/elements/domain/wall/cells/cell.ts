import { calculateBounds2, POINT_TOLERANCE_MM } from '#shared/domain/geometry';
import type { Bounds2, Ring } from '#shared/domain/geometry';
import { createHalfPlane, splitRing, type HalfPlane } from './halfPlane';
import { hasSpanOverlap, subtractSpan, type Span } from './span';

/**
 * A convex, counterclockwise polygon in plan, filled over `spans`. A layer of a wall is a list of
 * cells that do not overlap in plan, so every join and opening needs only convex clipping.
 */
export interface Cell {
  readonly ring: Ring;
  readonly bounds: Bounds2;
  readonly spans: readonly Span[];
}

export function createCell(ring: Ring, spans: readonly Span[]): Cell {
  return { ring, bounds: calculateBounds2(ring), spans };
}

/** Removes from `cell` the intersection of `halfPlanes`, over `span`. */
export function subtractPrism(cell: Cell, halfPlanes: readonly HalfPlane[], span: Span): Cell[] {
  if (!cell.spans.some(cellSpan => hasSpanOverlap(cellSpan, span))) {
    return [cell];
  }
  const parts: Cell[] = [];
  let commonRing = cell.ring;
  for (let index = 0; index < halfPlanes.length; index++) {
    const { inside, outside } = splitRing(commonRing, halfPlanes[index]);
    if (!inside) {
      return [cell];
    }
    if (outside) {
      parts.push(createCell(outside, cell.spans));
    }
    commonRing = inside;
  }
  const remainingSpans = subtractSpan(cell.spans, span);
  if (remainingSpans.length > 0) {
    parts.push(createCell(commonRing, remainingSpans));
  }
  return parts;
}

export function subtractCell(
  cells: readonly Cell[],
  { ring, bounds, spans }: Cell,
): readonly Cell[] {
  if (!cells.some(cell => hasInteriorOverlap(cell.bounds, bounds))) {
    return cells;
  }
  const halfPlanes = ring.map((point, index) =>
    createHalfPlane(point, ring[(index + 1) % ring.length]),
  );
  return spans.reduce(
    (remainingCells, span) =>
      remainingCells.flatMap(cell =>
        hasInteriorOverlap(cell.bounds, bounds) ? subtractPrism(cell, halfPlanes, span) : cell,
      ),
    cells,
  );
}

/** Bounds that only touch do not overlap. */
function hasInteriorOverlap(a: Bounds2, b: Bounds2): boolean {
  const tolerance = POINT_TOLERANCE_MM;
  return (
    a.minX + tolerance < b.maxX &&
    b.minX + tolerance < a.maxX &&
    a.minY + tolerance < b.maxY &&
    b.minY + tolerance < a.maxY
  );
}
