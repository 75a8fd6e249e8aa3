import { getDistance2, interpolate2, type Bounds2 } from '#shared/domain/geometry';
import type { Segment } from '../chainSegments';
import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';
import type { ViewFace } from '../projection/ViewFace';
import { createLineThrough, type Line } from './Line';

/** An edge of a face, or a piece of one. */
export interface FaceEdge extends Segment {
  /** The length before the edge was divided. */
  readonly fullLength: number;
  readonly line: Line;
}

/** Returns the edges of `face` whose own bounds overlap `bounds`. */
export function listFaceEdges(
  { rings }: ViewFace,
  { minX, minY, maxX, maxY }: Bounds2,
): FaceEdge[] {
  const edges: FaceEdge[] = [];
  for (let ringIndex = 0; ringIndex < rings.length; ringIndex++) {
    const ring = rings[ringIndex];
    let start = ring[ring.length - 1];
    for (let index = 0; index < ring.length; index++) {
      const end = ring[index];
      const isOutside =
        (start.x < minX && end.x < minX) ||
        (start.x > maxX && end.x > maxX) ||
        (start.y < minY && end.y < minY) ||
        (start.y > maxY && end.y > maxY);
      if (!isOutside && (start.x !== end.x || start.y !== end.y)) {
        edges.push({
          start,
          end,
          fullLength: getDistance2(start, end),
          line: createLineThrough(start, end),
        });
      }
      start = end;
    }
  }
  return edges;
}

/** Divides `edges` between the sides of `line`. Edges on the line belong to neither. */
export function partitionEdges(
  edges: readonly FaceEdge[],
  { normalX, normalY, offset }: Line,
): { left: FaceEdge[]; right: FaceEdge[] } {
  const left: FaceEdge[] = [];
  const right: FaceEdge[] = [];
  for (let index = 0; index < edges.length; index++) {
    const edge = edges[index];
    const { start, end } = edge;
    const startDistance = normalX * start.x + normalY * start.y + offset;
    const endDistance = normalX * end.x + normalY * end.y + offset;
    const isOnLeft = startDistance > DRAWING_TOLERANCE_MM || endDistance > DRAWING_TOLERANCE_MM;
    const isOnRight = startDistance < -DRAWING_TOLERANCE_MM || endDistance < -DRAWING_TOLERANCE_MM;
    if (isOnLeft && isOnRight) {
      const { fullLength, line } = edge;
      const crossing = interpolate2(start, end, startDistance / (startDistance - endDistance));
      (startDistance > 0 ? left : right).push({ start, end: crossing, fullLength, line });
      (startDistance > 0 ? right : left).push({ start: crossing, end, fullLength, line });
    } else if (isOnLeft) {
      left[left.length] = edge;
    } else if (isOnRight) {
      right[right.length] = edge;
    }
  }
  return { left, right };
}
