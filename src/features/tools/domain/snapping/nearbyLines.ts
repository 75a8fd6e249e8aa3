import {
  calculateBounds2,
  expandBounds2,
  getCurveDistance,
  getCurveMidpoint,
  getDistance2,
} from '#shared/domain/geometry';
import type { Bounds2, Curve, Point2 } from '#shared/domain/geometry';
import type { SnapLine, SnapQuery } from './Snap';

const MAXIMUM_LINE_COUNT = 16;
/** An outer corner can lie this far beyond the lines that the view has indexed. */
const CORNER_MARGIN_MM = 500;

export function listLinesInBounds(query: SnapQuery, bounds: Bounds2): readonly SnapLine[] {
  const lines = query.listLines(bounds).concat(query.extraLines ?? []);
  return query.enabledKinds.includes('datum') ? lines : lines.filter(line => line.kind !== 'datum');
}

export function listLinesAround(
  query: SnapQuery,
  centre: Point2,
  radius: number,
): readonly SnapLine[] {
  return listLinesInBounds(query, expandBounds2(calculateBounds2([centre]), radius));
}

/** Returns the lines that pass within `radius` of `point`, the closest first. */
export function listClosestLines(query: SnapQuery, point: Point2, radius: number): SnapLine[] {
  return listLinesAround(query, point, Math.max(radius, CORNER_MARGIN_MM))
    .flatMap(line => query.listVisibleLines(line))
    .filter(({ curve }) => curve.bulge || isNearSegmentBounds(curve, point, radius))
    .map(line => ({ line, distance: getCurveDistance(line.curve, point) }))
    .filter(({ distance }) => distance <= radius)
    .sort((a, b) => a.distance - b.distance)
    .slice(0, MAXIMUM_LINE_COUNT)
    .map(({ line }) => line);
}

export function isBaseLine(line: SnapLine): boolean {
  return line.kind === 'baseLine' || line.kind === 'axis';
}

export function listEndpoints(lines: readonly SnapLine[]): Point2[] {
  return lines.flatMap(({ kind, curve }) =>
    kind === 'axis' ? getCurveMidpoint(curve) : [curve.start, curve.end],
  );
}

export function findClosestPoint(
  points: readonly Point2[],
  target: Point2,
  radius = Infinity,
): Point2 | undefined {
  let closestPoint: Point2 | undefined;
  let closestDistance = radius;
  points.forEach(point => {
    const distance = getDistance2(point, target);
    if (distance <= closestDistance) {
      closestPoint = point;
      closestDistance = distance;
    }
  });
  return closestPoint;
}

function isNearSegmentBounds({ start, end }: Curve, { x, y }: Point2, radius: number): boolean {
  return (
    (start.x > x - radius || end.x > x - radius) &&
    (start.x < x + radius || end.x < x + radius) &&
    (start.y > y - radius || end.y > y - radius) &&
    (start.y < y + radius || end.y < y + radius)
  );
}
