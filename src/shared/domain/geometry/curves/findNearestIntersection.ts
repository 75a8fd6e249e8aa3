import { findMinimumBy } from '../../collections';
import type { Curve } from './curve';
import { intersectExtendedCurves } from './curveIntersection';
import { getDistance2, type Point2 } from '../coordinates/point2';

/** Returns the intersection of the lines or circles of `a` and `b` that is nearest to `point`. */
export function findNearestIntersection(a: Curve, b: Curve, point: Point2): Point2 | undefined {
  return findMinimumBy(intersectExtendedCurves(a, b), intersection =>
    getDistance2(intersection, point),
  );
}
