import { interpolate2, type Bounds2, type Point2, type Ring } from '#shared/domain/geometry';
import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';
import { createEdgeLine, type EdgeLine, type Line } from './Line';

/** An edge of a face or a piece of one, and the head of a linked list. */
export interface FaceEdge {
  readonly start: Point2;
  readonly end: Point2;
  readonly line: EdgeLine;
  next: FaceEdge | undefined;
}

/** Returns the edges of `rings` whose own bounds overlap `bounds`. */
export function linkFaceEdges(
  rings: readonly Ring[],
  { minX, minY, maxX, maxY }: Bounds2,
): FaceEdge | undefined {
  let edges: FaceEdge | undefined;
  for (const ring of rings) {
    let start = ring[ring.length - 1];
    for (const end of ring) {
      const { x, y } = start;
      const isOutside =
        (x < minX && end.x < minX) ||
        (x > maxX && end.x > maxX) ||
        (y < minY && end.y < minY) ||
        (y > maxY && end.y > maxY);
      if (!isOutside && (x !== end.x || y !== end.y)) {
        edges = { start, end, line: createEdgeLine(start, end), next: edges };
      }
      start = end;
    }
  }
  return edges;
}

/** Moves `edges` into a list for each side of `line`. Edges on the line belong to neither. */
export function partitionEdges(
  edges: FaceEdge,
  { normalX, normalY, offset }: Line,
): { leftEdges: FaceEdge | undefined; rightEdges: FaceEdge | undefined } {
  let left: FaceEdge | undefined;
  let right: FaceEdge | undefined;
  let edge: FaceEdge | undefined = edges;
  while (edge) {
    const { start, end, next }: FaceEdge = edge;
    const startDistance = normalX * start.x + normalY * start.y + offset;
    const endDistance = normalX * end.x + normalY * end.y + offset;
    const isOnLeft = startDistance > DRAWING_TOLERANCE_MM || endDistance > DRAWING_TOLERANCE_MM;
    const isOnRight = startDistance < -DRAWING_TOLERANCE_MM || endDistance < -DRAWING_TOLERANCE_MM;
    if (isOnLeft && isOnRight) {
      const { line } = edge;
      const crossing = interpolate2(start, end, startDistance / (startDistance - endDistance));
      left = { start: startDistance > 0 ? start : end, end: crossing, line, next: left };
      right = { start: startDistance > 0 ? end : start, end: crossing, line, next: right };
    } else if (isOnLeft) {
      edge.next = left;
      left = edge;
    } else if (isOnRight) {
      edge.next = right;
      right = edge;
    }
    edge = next;
  }
  return { leftEdges: left, rightEdges: right };
}
