import { clamp, interpolate2, type Point2, type Point3 } from '#shared/domain/geometry';
import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';

/**
 * Keeps the part of `ring` where the linear function `getExcess` is not positive. The pieces of a
 * concave ring stay connected by overlapping edges, which cancel under the even-odd rule.
 */
export function clipRing<Point extends Point2>(
  ring: readonly Point[],
  getExcess: (point: Point) => number,
): (Point | Point2)[] {
  const points: Point2[] = [];
  const pointCount = ring.length;
  let start = ring[0];
  let startExcess = pointCount > 0 ? getExcess(start) : 0;
  for (let index = 1; index <= pointCount; index++) {
    const end = ring[index < pointCount ? index : 0];
    const endExcess = getExcess(end);
    const isStartInside = startExcess <= DRAWING_TOLERANCE_MM;
    if (isStartInside) {
      points[points.length] = start;
    }
    if (isStartInside !== endExcess <= DRAWING_TOLERANCE_MM) {
      const ratio = clamp(startExcess / (startExcess - endExcess), 0, 1);
      points[points.length] = interpolate2(start, end, ratio);
    }
    start = end;
    startExcess = endExcess;
  }
  return points;
}

/** Removes the part of `loop` on the `side` of `limitZ`. */
export function clipLoop(loop: readonly Point3[], limitZ: number, side: 1 | -1): Point3[] {
  return clipRing(loop, ({ z }) => (z - limitZ) * side).map(point =>
    'z' in point ? point : { x: point.x, y: point.y, z: limitZ },
  );
}
