import type { Underlay } from '#features/model/domain';
import {
  convertToRadians,
  createUnitVector,
  cross2,
  dot2,
  getBoundsCorners,
  scale2,
  subtract2,
  transformPoints,
  type Point2,
  type Transform2,
} from '#shared/domain/geometry';

export type UnderlayPlacement = Pick<
  Underlay,
  'basePoint' | 'extents' | 'mmPerUnit' | 'origin' | 'rotation'
>;

/** Maps drawing units to mm in plan. */
export function getUnderlayTransform(underlay: UnderlayPlacement): Transform2 {
  const { origin, basePoint, rotation, mmPerUnit } = underlay;
  const { x: a, y: b } = scale2(createUnitVector(convertToRadians(rotation)), mmPerUnit);
  return {
    a,
    b,
    c: -b,
    d: a,
    e: origin.x - a * basePoint.x + b * basePoint.y,
    f: origin.y - b * basePoint.x - a * basePoint.y,
  };
}

/** The inverse of `getUnderlayTransform`. */
export function convertToDrawingPoint(underlay: UnderlayPlacement, point: Point2): Point2 {
  const { origin, basePoint, rotation, mmPerUnit } = underlay;
  const axis = createUnitVector(convertToRadians(rotation));
  const offset = subtract2(point, origin);
  return {
    x: basePoint.x + dot2(axis, offset) / mmPerUnit,
    y: basePoint.y + cross2(axis, offset) / mmPerUnit,
  };
}

/** Returns the corners of `extents` in plan, counterclockwise from the drawing's bottom left. */
export function getUnderlayCorners(underlay: UnderlayPlacement): Point2[] {
  const transform = getUnderlayTransform(underlay);
  return transformPoints(transform, getBoundsCorners(underlay.extents));
}
