import type { SnapKind } from '#features/settings/domain';
import {
  getCurveLength,
  getCurveMidpoint,
  getCurvePoint,
  intersectCurves,
  isSamePoint2,
  projectOntoCurve,
  type Point2,
} from '#shared/domain/geometry';
import { findClosestPoint, isBaseLine, listEndpoints, listLinesAround } from './nearbyLines';
import type { Snap, SnapLine, SnapQuery } from './Snap';

/** Intersections are found among this many of the closest lines. */
const INTERSECTED_LINE_COUNT = 6;

interface PointSource {
  readonly kind: SnapKind;
  /** Below 1 for a point that is not drawn, which a user reaches by accident more often. */
  readonly toleranceFactor?: number;
  listPoints(lines: readonly SnapLine[], query: SnapQuery): Point2[];
}

/** In descending priority. A perpendicular foot beats a midpoint beside it, which would skew a line. */
const POINT_SOURCES: readonly PointSource[] = [
  {
    kind: 'endpoint',
    listPoints: (lines, query) =>
      listEndpoints(query.isBaseLinePreferred ? lines.filter(isBaseLine) : lines),
  },
  { kind: 'perpendicular', listPoints: listPerpendicularFeet },
  { kind: 'endpoint', listPoints: listEndpoints },
  { kind: 'intersection', listPoints: listIntersections },
  {
    kind: 'midpoint',
    toleranceFactor: 0.6,
    listPoints: lines => lines.map(({ curve }) => getCurveMidpoint(curve)),
  },
];

/** Returns the most significant point of `lines` within the tolerance. */
export function findPointSnap(query: SnapQuery, lines: readonly SnapLine[]): Snap | undefined {
  const { enabledKinds, origin, toleranceMm } = query;
  for (const { kind, toleranceFactor = 1, listPoints } of POINT_SOURCES) {
    const point =
      enabledKinds.includes(kind) &&
      findClosestPoint(listPoints(lines, query), query.point, toleranceFactor * toleranceMm);
    if (point) {
      return (
        (kind !== 'perpendicular' && findBaseLineEnd(query, point)) || {
          point,
          causes: [{ name: kind }],
        }
      );
    }
  }
  return origin && enabledKinds.includes('datum') && isSamePoint2(origin, query.point, toleranceMm)
    ? { point: origin, causes: [{ name: 'origin' }] }
    : undefined;
}

/** A corner that the zoom does not separate from the end of a base line stands for that end. */
function findBaseLineEnd(query: SnapQuery, corner: Point2): Snap | undefined {
  if (!query.isBaseLinePreferred || !query.enabledKinds.includes('endpoint')) {
    return undefined;
  }
  const baseLines = listLinesAround(query, corner, query.toleranceMm).filter(isBaseLine);
  const point = findClosestPoint(listEndpoints(baseLines), corner, query.toleranceMm);
  return point && { point, causes: [{ name: 'endpoint' }] };
}

function listPerpendicularFeet(
  lines: readonly SnapLine[],
  { anchor, isOppositeCorner, toleranceMm }: SnapQuery,
): Point2[] {
  if (!anchor || isOppositeCorner) {
    return [];
  }
  return lines.flatMap(({ curve }) => {
    const { distanceAlong, leftOffset } = projectOntoCurve(curve, anchor);
    const isOnCurve = distanceAlong >= 0 && distanceAlong <= getCurveLength(curve);
    return isOnCurve && Math.abs(leftOffset) > toleranceMm
      ? getCurvePoint(curve, distanceAlong)
      : [];
  });
}

function listIntersections(lines: readonly SnapLine[]): Point2[] {
  const curves = lines.slice(0, INTERSECTED_LINE_COUNT).map(line => line.curve);
  return curves.flatMap((curve, index) =>
    curves.slice(0, index).flatMap(other => intersectCurves(curve, other)),
  );
}
