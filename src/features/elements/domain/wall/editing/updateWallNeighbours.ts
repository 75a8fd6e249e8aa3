import isEqual from 'fast-deep-equal';
import { getElement, type Id, type Transaction, type Wall } from '#features/model/domain';
import {
  expandBounds2,
  findNearestIntersection,
  isSamePoint2,
  JOIN_TOLERANCE_MM,
} from '#shared/domain/geometry';
import { canFollowEdit } from '../../phasing/canFollowEdit';
import { hasSpanOverlap } from '../cells';
import {
  createEndArm,
  createWallShape,
  getSearchBounds,
  getWallShape,
  isInsideWall,
  type Arm,
  type WallShape,
} from '../joins';
import { preserveProfilePosition } from '../profile/profileEdits';
import { validateWall } from '../validateWall';
import { findBranchEnd } from './findBranchEnd';
import { rejoinEnd } from './rejoinEnd';
import { stretchSeparators } from './stretchSeparators';
import { isStretchable, stretchWallEnd } from './stretchWallEnd';
import type { WallEdit } from './WallEdit';
import { preserveOpeningPositions } from './wallOpenings';

/** Keeps the joins of an edited wall, by stretching walls along their own direction. */
export function updateWallNeighbours(
  previousWall: Wall,
  transaction: Transaction,
  editedIds: ReadonlySet<Id>,
): void {
  const { model } = transaction;
  const wall = getElement(model, 'wall', previousWall.id);
  // The geometry below is undefined for a wall that the transaction is going to refuse.
  validateWall(wall, model);
  const before = createWallShape(previousWall, model);
  const after = createWallShape(wall, model);
  if (isEqual(before.layout, after.layout)) {
    return;
  }
  preserveOpeningPositions(transaction, previousWall, editedIds);
  preserveProfilePosition(transaction, previousWall);

  const area = expandBounds2(before.bounds, JOIN_TOLERANCE_MM);
  const nearWalls = model
    .searchAllScopes(getSearchBounds(before, area), ['wall'])
    .filter(other => other.id !== wall.id && canFollowEdit(model, other, wall))
    .map(other => getWallShape(model, other.id));
  const neighbours = nearWalls.filter(
    shape => !editedIds.has(shape.wall.id) && hasSpanOverlap(shape.bounds, after.bounds),
  );
  const edit = { transaction, before, after, neighbours };
  neighbours
    .flatMap(shape => [createEndArm(shape, 0), createEndArm(shape, 1)])
    .filter(end => isBranchOf(edit, end))
    .forEach(end => stretchBranch(edit, end));
  rejoinEnd(edit, 0);
  rejoinEnd(edit, 1);
  stretchSeparators(edit, editedIds);
  if (wall.locationLine !== previousWall.locationLine) {
    nearWalls
      .filter(shape => editedIds.has(shape.wall.id))
      .forEach(shape => closeCorners(edit, shape));
  }
}

/** Two base lines part at their corner when both walls get another location line. */
function closeCorners({ transaction, before, after }: WallEdit, other: WallShape): void {
  const previousPoints = getElement(transaction.previous, 'wall', other.wall.id).baseLine;
  before.wall.baseLine.forEach((point, endIndex) => {
    const corner = findNearestIntersection(after.layout.curve, other.layout.curve, point);
    if (
      corner &&
      previousPoints.some(otherPoint => isSamePoint2(point, otherPoint, JOIN_TOLERANCE_MM))
    ) {
      stretchWallEnd(transaction, createEndArm(after, endIndex), corner);
    }
  });
}

function isBranchOf({ before }: WallEdit, end: Arm): boolean {
  return (
    isStretchable(end) &&
    isInsideWall(before, end.point) &&
    !before.wall.baseLine.some(point => isSamePoint2(point, end.point, JOIN_TOLERANCE_MM))
  );
}

function stretchBranch(edit: WallEdit, end: Arm): void {
  const point = findBranchEnd(edit, end.shape.layout.curve, end.point);
  if (point) {
    stretchWallEnd(edit.transaction, end, point);
  }
}
