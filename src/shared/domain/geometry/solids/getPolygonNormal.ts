import {
  add3,
  cross3,
  normalize3,
  subtract3,
  type Point3,
  type Vector3,
} from '../coordinates/point3';

/** Returns the unit normal about which the planar polygon `points` runs counterclockwise. */
export function getPolygonNormal(points: readonly Point3[]): Vector3 {
  const vectors = points.map(point => subtract3(point, points[0]));
  return normalize3(
    vectors
      .slice(1)
      .map((vector, index) => cross3(vectors[index], vector))
      .reduce(add3),
  );
}
