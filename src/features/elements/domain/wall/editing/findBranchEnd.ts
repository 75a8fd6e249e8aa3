import {
  clamp,
  findNearestIntersection,
  isSamePoint2,
  JOIN_TOLERANCE_MM,
  offsetCurve,
} from '#shared/domain/geometry';
import type { Curve, Point2 } from '#shared/domain/geometry';
import { isInsideWall } from '../joins';
import type { WallEdit } from './WallEdit';

/**
 * Returns the new end of `branch`, which ended in the wall at `previousPoint`, or undefined if it
 * stays. It keeps its offset from the base line, as far as that is still inside the wall.
 */
export function findBranchEnd(
  { before, after }: WallEdit,
  branch: Curve,
  previousPoint: Point2,
): Point2 | undefined {
  const { curve, leftOffset, rightOffset } = after.layout;
  const offset = clamp(before.path.projectPoint(previousPoint).leftOffset, rightOffset, leftOffset);
  const point = findNearestIntersection(branch, offsetCurve(curve, offset), previousPoint);
  const isMoved = point && !isSamePoint2(point, previousPoint, JOIN_TOLERANCE_MM);
  return isMoved && isInsideWall(after, point) ? point : undefined;
}
