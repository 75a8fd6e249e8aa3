import {
  add2,
  addScaled2,
  calculateBounds2,
  expandBounds2,
  getDirection2,
  getDistance2,
  getLeftNormal,
  isSamePoint2,
  PARALLEL_TOLERANCE,
  roundLength,
} from '#shared/domain/geometry';
import type { Point2, Vector2 } from '#shared/domain/geometry';
import { getSearchRadiusMm } from '../screenTolerances';
import {
  findClosestPoint,
  isBaseLine,
  listEndpoints,
  listLinesAround,
  listLinesInBounds,
} from './nearbyLines';
import type { SnapGuide, SnapLine, SnapQuery } from './Snap';

const VIEW_AXES: readonly Vector2[] = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
];

/** Returns lines through other endpoints: square to `ray` if there is one, else along the axes. */
export function listAlignmentGuides(query: SnapQuery, ray?: SnapGuide): SnapGuide[] {
  if (!query.enabledKinds.includes('alignment')) {
    return [];
  }
  const directions = ray
    ? [getLeftNormal(getDirection2(ray.curve.start, ray.curve.end))]
    : VIEW_AXES;
  return directions.flatMap(direction => {
    const source = findAlignedPoint(query, direction);
    return source
      ? { name: 'alignment', source, curve: { start: source, end: add2(source, direction) } }
      : [];
  });
}

function findAlignedPoint(query: SnapQuery, direction: Vector2): Point2 | undefined {
  const { point, anchor, toleranceMm } = query;
  // The bounds of an oblique strip hold far more lines than those of a strip along an axis.
  const isOblique = Math.abs(direction.x * direction.y) > PARALLEL_TOLERANCE;
  const radius = getSearchRadiusMm(isOblique ? 'extension' : 'alignment', query.mmPerPoint);
  const strip = calculateBounds2([
    addScaled2(point, direction, -radius),
    addScaled2(point, direction, radius),
  ]);
  const getOffset = (end: Point2): number =>
    Math.abs(direction.x * (end.y - point.y) - direction.y * (end.x - point.x));
  const isAligned = (end: Point2): boolean =>
    getOffset(end) <= toleranceMm && !(anchor && isSamePoint2(end, anchor, toleranceMm));
  // The ends of a datum are arbitrary.
  const lines = listLinesInBounds(query, expandBounds2(strip, toleranceMm)).filter(
    ({ kind, curve }) => kind !== 'datum' && (isAligned(curve.start) || isAligned(curve.end)),
  );
  const baseLines = query.isBaseLinePreferred ? lines.filter(isBaseLine) : [];
  const closestEnd = findClosestPoint(
    listEndpoints(baseLines.length > 0 ? baseLines : lines).filter(isAligned),
    point,
  );
  if (!closestEnd || baseLines.length > 0) {
    return closestEnd;
  }
  const visibleLines = listLinesAround(query, closestEnd, toleranceMm).flatMap(line =>
    query.listVisibleLines(line),
  );
  return listEndpoints(visibleLines)
    .filter(isAligned)
    .sort(
      (a, b) =>
        roundLength(getOffset(a) - getOffset(b)) || getDistance2(a, point) - getDistance2(b, point),
    )[0];
}

/** Returns the continuation of the straight line whose end is closest to the pointer. */
export function findExtensionGuide(query: SnapQuery): SnapGuide | undefined {
  const { point, toleranceMm } = query;
  if (!query.enabledKinds.includes('extension')) {
    return undefined;
  }
  let guide: SnapGuide | undefined;
  let closestDistance = getSearchRadiusMm('extension', query.mmPerPoint);
  listLinesAround(query, point, closestDistance).forEach(line => {
    if (!isExtensible(line, query)) {
      return;
    }
    const { start, end } = line.curve;
    const length = getDistance2(start, end);
    const doubleArea =
      (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
    if (Math.abs(doubleArea) >= toleranceMm * length) {
      return;
    }
    const [source, farEnd] =
      getDistance2(start, point) < getDistance2(end, point) ? [start, end] : [end, start];
    if (getDistance2(farEnd, point) > length && getDistance2(source, point) < closestDistance) {
      closestDistance = getDistance2(source, point);
      guide = { name: 'extension', source, curve: { start: source, end: farEnd } };
    }
  });
  return guide;
}

function isExtensible({ kind, curve }: SnapLine, { isBaseLinePreferred }: SnapQuery): boolean {
  const isOutline = kind === 'face' || kind === 'edge';
  return (
    !curve.bulge && (kind === 'baseLine' || kind === 'datum' || (isOutline && !isBaseLinePreferred))
  );
}
