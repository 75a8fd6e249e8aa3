import type { Point2 } from '#shared/domain/geometry';
import type { SplineShape } from '../SourceShape';
import type { Transform3 } from '../transforms';
import { projectPoints } from './flattenCurves';
import { interpolateFitPoints, type Nurbs } from './interpolateFitPoints';
import { sampleCurve } from './sampleCurve';

const MAXIMUM_DEGREE = 25;

/** Returns no points if `spline` has neither a valid control polygon nor fit points. */
export function tessellateSpline(spline: SplineShape, transform: Transform3): Point2[] {
  return tessellateNurbs(isValidNurbs(spline) ? spline : interpolateFitPoints(spline), transform);
}

export function tessellateNurbs(nurbs: Nurbs, transform: Transform3): Point2[] {
  const { degree, knots } = nurbs;
  // An affine map of the control points is the same map of the curve.
  const controlPoints = projectPoints(transform, nurbs.controlPoints);
  const points: Point2[] = [];
  for (let spanIndex = degree; spanIndex < controlPoints.length; spanIndex++) {
    if (knots[spanIndex] < knots[spanIndex + 1]) {
      const spanPoints = controlPoints.slice(spanIndex - degree, spanIndex + 1);
      const getPoint = (ratio: number): Point2 => evaluateSpan(nurbs, spanIndex, spanPoints, ratio);
      if (points.length === 0) {
        points.push(getPoint(0));
      }
      points.push(...sampleCurve(getPoint, spanPoints));
    }
  }
  return points;
}

function isValidNurbs({ degree, controlPoints, knots }: Nurbs): boolean {
  return (
    degree >= 1 &&
    degree <= MAXIMUM_DEGREE &&
    controlPoints.length > degree &&
    knots.length === controlPoints.length + degree + 1 &&
    knots.every((knot, index) => index === 0 || knot >= knots[index - 1])
  );
}

/** De Boor's algorithm, in homogeneous coordinates. */
function evaluateSpan(
  { degree, knots, weights }: Nurbs,
  spanIndex: number,
  spanPoints: readonly Point2[],
  ratio: number,
): Point2 {
  const parameter = knots[spanIndex] + ratio * (knots[spanIndex + 1] - knots[spanIndex]);
  const firstIndex = spanIndex - degree;
  const points = spanPoints.map(({ x, y }, index) => {
    const weight = weights[firstIndex + index] ?? 1;
    return { x: x * weight, y: y * weight, weight };
  });
  for (let level = 1; level <= degree; level++) {
    for (let index = degree; index >= level; index--) {
      const startKnot = knots[firstIndex + index];
      const share = (parameter - startKnot) / (knots[spanIndex + index + 1 - level] - startKnot);
      const previous = points[index - 1];
      const point = points[index];
      point.x = previous.x + share * (point.x - previous.x);
      point.y = previous.y + share * (point.y - previous.y);
      point.weight = previous.weight + share * (point.weight - previous.weight);
    }
  }
  const { x, y, weight } = points[degree];
  return { x: x / weight, y: y / weight };
}
