import {
  add2,
  addScaled2,
  dot2,
  getDirection2,
  getLeftNormal,
  isSamePoint2,
  loftSections,
} from '#shared/domain/geometry';
import type { Point3, Solid } from '#shared/domain/geometry';

/** A rectangle that stays vertical. `bottom` and `top` are heights above the line of the rail. */
interface RailProfile {
  readonly width: number;
  readonly bottom: number;
  readonly top: number;
}

/** Returns one solid along `points`, mitred at each of them. */
export function sweepRail(points: readonly Point3[], { width, bottom, top }: RailProfile): Solid {
  const normals = points
    .slice(1)
    .map((end, index) => getLeftNormal(getDirection2(points[index], end)));
  const [firstNormal, lastNormal] = [normals[0], normals[normals.length - 1]];
  const lastPoint = points[points.length - 1];
  const isClosed = isSamePoint2(points[0], lastPoint) && points[0].z === lastPoint.z;
  const sections = points.map((point, index) => {
    const before = normals[index - 1] ?? (isClosed ? lastNormal : firstNormal);
    const after = normals[index] ?? (isClosed ? firstNormal : lastNormal);
    const bisector = add2(before, after);
    const factor = width / 2 / dot2(bisector, after);
    return {
      left: addScaled2(point, bisector, factor),
      right: addScaled2(point, bisector, -factor),
      bottom: point.z + bottom,
      top: point.z + top,
    };
  });
  return loftSections(sections);
}
