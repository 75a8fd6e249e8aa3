import { getElement, type Transaction } from '#features/model/domain';
import {
  getCurveLength,
  isSamePoint2,
  projectOntoCurve,
  sliceCurve,
  type Point2,
} from '#shared/domain/geometry';
import { getBaseLineCurve, setBaseLineCurve } from '../../baseLine';
import { getEndIndex, isJoinable, type Arm } from '../joins';
import { preserveProfilePosition } from '../profile/profileEdits';
import { MINIMUM_WALL_SIZE_MM } from '../validateWall';
import { moveEndNotches } from './moveEndNotches';
import { preserveOpeningPositions } from './wallOpenings';

/** An import turns a join off only to keep the source's shape, so such an end still follows. */
export function isStretchable(end: Arm): boolean {
  return isJoinable(end) || end.shape.wall.ifc !== undefined;
}

/**
 * Moves a wall's end along its own line or circle to `point`, and leaves its openings in place.
 * Returns false, and changes nothing, if `point` is at or beyond the wall's other end.
 */
export function stretchWallEnd(transaction: Transaction, end: Arm, point: Point2): boolean {
  const wall = getElement(transaction.model, 'wall', end.shape.wall.id);
  const endIndex = getEndIndex(end);
  const curve = getBaseLineCurve(wall);
  const distances = [0, getCurveLength(curve)];
  distances[endIndex] = projectOntoCurve(curve, point).distanceAlong;
  if (distances[1] - distances[0] < MINIMUM_WALL_SIZE_MM) {
    return false;
  }
  if (!isSamePoint2(wall.baseLine[endIndex], point)) {
    transaction.updateRecord('elements', wall, draft =>
      setBaseLineCurve(draft, sliceCurve(curve, distances[0], distances[1])),
    );
    preserveOpeningPositions(transaction, wall);
    preserveProfilePosition(transaction, wall);
    moveEndNotches(transaction, wall, endIndex);
  }
  return true;
}
