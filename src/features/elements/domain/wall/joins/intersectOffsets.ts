import { addScaled2, cross2, isSamePoint2, PARALLEL_TOLERANCE } from '#shared/domain/geometry';
import type { Point2 } from '#shared/domain/geometry';
import { getSignedDistance, type HalfPlane } from '../cells';
import type { Arm } from './arm';

const MAXIMUM_ITERATION_COUNT = 12;

/** Returns the point near the junction where the given offsets of two arms cross. */
export function intersectOffsets(
  a: Arm,
  offsetA: number,
  b: Arm,
  offsetB: number,
): Point2 | undefined {
  const pathA = a.shape.path;
  const pathB = b.shape.path;
  let point = intersectLines(
    pathA.getFacetLine(a.distanceAlong + a.sign, offsetA),
    pathB.getFacetLine(b.distanceAlong + b.sign, offsetB),
  );
  if (!pathA.isArc && !pathB.isArc) {
    return point;
  }
  // Newton's method: intersect the facets that contain the last estimate, until they stay the same.
  for (let iteration = 0; point && iteration < MAXIMUM_ITERATION_COUNT; iteration++) {
    const estimate: Point2 = point;
    point = intersectLines(
      pathA.getFacetLine(pathA.projectPoint(estimate).distanceAlong, offsetA),
      pathB.getFacetLine(pathB.projectPoint(estimate).distanceAlong, offsetB),
    );
    if (point && isSamePoint2(point, estimate)) {
      return point;
    }
  }
  return undefined;
}

function intersectLines(a: HalfPlane, b: HalfPlane): Point2 | undefined {
  const sine = cross2(a.direction, b.direction);
  return Math.abs(sine) < PARALLEL_TOLERANCE
    ? undefined
    : addScaled2(a.origin, a.direction, getSignedDistance(b, a.origin) / sine);
}
