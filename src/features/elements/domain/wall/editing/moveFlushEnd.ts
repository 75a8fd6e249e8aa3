import {
  calculateBounds2,
  expandBounds2,
  findNearestIntersection,
  offsetCurve,
  type Point2,
} from '#shared/domain/geometry';
import { createNearestEndArm, isBetweenFaces, isInsideWall, listJoinableWalls } from '../joins';
import type { Arm, WallShape } from '../joins';
import { isStretchable, stretchWallEnd } from './stretchWallEnd';
import type { WallEdit } from './WallEdit';

/**
 * A wall that butts against `host` flush with its end forms a corner whose base lines do not meet,
 * as is usual in IFC files. Stretches that end of `host`, or returns false if it is no such corner.
 */
export function moveFlushEnd(edit: WallEdit, host: WallShape, previousPoint: Point2): boolean {
  const { transaction, before, after } = edit;
  const hostEnd = createNearestEndArm(host, previousPoint);
  const isFlush = isBetweenFaces(before, hostEnd.point) && !isInsideWall(before, hostEnd.point);
  if (!isFlush || !isStretchable(hostEnd) || hasThirdWall(edit, hostEnd)) {
    return false;
  }
  const guide = offsetCurve(after.layout.curve, before.path.projectPoint(hostEnd.point).leftOffset);
  const point = findNearestIntersection(host.layout.curve, guide, hostEnd.point);
  return point !== undefined && stretchWallEnd(transaction, hostEnd, point);
}

function hasThirdWall({ transaction, before }: WallEdit, { shape, point }: Arm): boolean {
  const reach = Math.max(before.layout.thickness, shape.layout.thickness);
  const area = expandBounds2(calculateBounds2([point]), reach);
  const isInCorner = (end: Point2): boolean =>
    isInsideWall(shape, end) && isBetweenFaces(before, end);
  return listJoinableWalls(transaction.model, shape, area).some(
    other =>
      other.wall.id !== before.wall.id &&
      (isInsideWall(other, point) || other.wall.baseLine.some(isInCorner)),
  );
}
