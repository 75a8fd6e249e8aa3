import { clamp, interpolate2, type Point3 } from '#shared/domain/geometry';
import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';

/**
 * Removes the part of `loop` on the `side` of `limitZ`. The pieces of a concave loop stay connected
 * by overlapping edges, which cancel under the even-odd rule.
 */
export function clipLoop(loop: readonly Point3[], limitZ: number, side: 1 | -1): Point3[] {
  const isOutside = (vertex: Point3): boolean => (vertex.z - limitZ) * side > DRAWING_TOLERANCE_MM;
  const clippedLoop: Point3[] = [];
  loop.forEach((start, index) => {
    const end = loop[(index + 1) % loop.length];
    if (!isOutside(start)) {
      clippedLoop.push(start);
    }
    if (isOutside(start) !== isOutside(end)) {
      const ratio = clamp((limitZ - start.z) / (end.z - start.z), 0, 1);
      const { x, y } = interpolate2(start, end, ratio);
      clippedLoop.push({ x, y, z: limitZ });
    }
  });
  return clippedLoop;
}
