import { findMinimumBy } from '../../collections';
import { getCurveDistance, tessellateCurve, type Curve } from '../curves/curve';
import { getPathCurves, type PathVertex } from './path';
import { isSamePoint2, type Point2 } from '../coordinates/point2';
import { JOIN_TOLERANCE_MM } from '../tolerances';
import { transformCurve, type Transform2 } from '../coordinates/transform2';

/** The inverse of `getPathCurves`. */
export function convertCurvesToPath(curves: readonly Curve[]): PathVertex[] {
  return [
    ...curves.map(({ start: { x, y }, bulge }) => (bulge ? { x, y, bulge } : { x, y })),
    ...curves.slice(-1).map(({ end: { x, y } }) => ({ x, y })),
  ];
}

export function transformPath(transform: Transform2, path: readonly PathVertex[]): PathVertex[] {
  return convertCurvesToPath(getPathCurves(path).map(curve => transformCurve(transform, curve)));
}

/** Returns one polyline for consecutive `curves`, without repeated points. */
export function tessellatePath(curves: readonly Curve[]): Point2[] {
  return curves
    .flatMap(curve => tessellateCurve(curve))
    .filter(
      (point, index, points) =>
        index === 0 || !isSamePoint2(point, points[index - 1], JOIN_TOLERANCE_MM),
    );
}

export function isClosedPath(path: readonly PathVertex[]): boolean {
  return path.length > 2 && isSamePoint2(path[0], path[path.length - 1]);
}

export function findNearestCurve<Item extends Curve>(
  curves: readonly Item[],
  point: Point2,
): Item | undefined {
  return findMinimumBy(curves, curve => getCurveDistance(curve, point));
}
