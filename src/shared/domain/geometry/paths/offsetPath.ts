import { offsetCurve, projectOntoCurve, type Curve } from '../curves/curve';
import { findNearestIntersection } from '../curves/findNearestIntersection';
import { interpolate2, isSamePoint2, type Point2 } from '../coordinates/point2';
import { sliceCurve } from '../curves/sliceCurve';
import { JOIN_TOLERANCE_MM } from '../tolerances';

/** In multiples of the offset. Nearly tangent curves can intersect far from their joint. */
const MITRE_LIMIT = 8;

/** Offsets consecutive `curves`, and trims or extends them so that they still meet. */
export function offsetPath(
  curves: readonly Curve[],
  leftOffset: number,
  isClosed = false,
): Curve[] {
  const parallels = curves.map(curve => offsetCurve(curve, leftOffset));
  const lastIndex = curves.length - 1;
  const corners = parallels.map((curve, index) =>
    index < lastIndex || isClosed
      ? getCorner(curve, parallels[(index + 1) % curves.length], Math.abs(leftOffset))
      : undefined,
  );
  return parallels.map((curve, index) => {
    const start = corners[(index + lastIndex) % curves.length] ?? curve.start;
    const end = corners[index] ?? curve.end;
    const [from, to] = [start, end].map(point => projectOntoCurve(curve, point).distanceAlong);
    return { start, end, bulge: sliceCurve(curve, from, to).bulge };
  });
}

function getCorner(before: Curve, after: Curve, offset: number): Point2 {
  const midpoint = interpolate2(before.end, after.start, 0.5);
  const corner = isSamePoint2(before.end, after.start, JOIN_TOLERANCE_MM)
    ? undefined
    : findNearestIntersection(before, after, midpoint);
  return corner && isSamePoint2(corner, midpoint, MITRE_LIMIT * offset) ? corner : midpoint;
}
