import { calculateBounds2, expandBounds2, POINT_TOLERANCE_MM } from '#shared/domain/geometry';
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
  const indices = listOverlappingIndices(cells, bounds);
  if (indices.length === 0) {
    return cells;
  }
  const halfPlanes = ring.map((point, index) =>
    createHalfPlane(point, ring[(index + 1) % ring.length]),
  );
  const subtractFromParts = (parts: readonly Cell[], span: Span): readonly Cell[] =>
    parts.flatMap(part => subtractPrism(part, halfPlanes, span));
  return indices.reduceRight(
    (remainingCells, index) =>
      remainingCells
        .slice(0, index)
        .concat(spans.reduce(subtractFromParts, [cells[index]]), remainingCells.slice(index + 1)),
    cells,
  );
}

/** Bounds that only touch do not overlap. */
function listOverlappingIndices(cells: readonly Cell[], area: Bounds2): number[] {
  const { minX, minY, maxX, maxY } = expandBounds2(area, -POINT_TOLERANCE_MM);
  const indices: number[] = [];
  const cellCount = cells.length;
  for (let index = 0; index < cellCount; index++) {
    const { bounds } = cells[index];
    if (bounds.minX < maxX && minX < bounds.maxX && bounds.minY < maxY && minY < bounds.maxY) {
      indices.push(index);
    }
  }
  return indices;
}
