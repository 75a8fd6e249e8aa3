import { getElement } from '#features/model/domain';
import type { CurtainWall, Id, ModelReader, Transaction, Wall } from '#features/model/domain';
import {
  calculateBounds2,
  expandBounds2,
  extrudeBounds,
  findNearestIntersection,
  getCurveDistance,
  isSamePoint2,
  JOIN_TOLERANCE_MM,
  offsetCurve,
  projectOntoCurve,
  tessellateCurve,
} from '#shared/domain/geometry';
import type { Point2 } from '#shared/domain/geometry';
import { getBaseLineCurve } from '../../baseLine';
import { canFollowEdit } from '../../phasing/canFollowEdit';
import { getVerticalExtent } from '../../verticalExtent';
import { stretchWallEnd } from '../../wall/editing/stretchWallEnd';
import { getWallLayout } from '../../wall/getWallLayout';
import { createEndArm, getWallShape } from '../../wall/joins';
import { readMullionProfiles } from '../getCurtainGrid';
import { setCurtainCurve } from './gridEdits';

type AnyWall = Wall | CurtainWall;

/** Stretches the curtain walls that end in an edited wall, or the walls that end at a curtain wall. */
export function moveAbuttingEnds(
  before: AnyWall,
  transaction: Transaction,
  editedIds: ReadonlySet<Id>,
): void {
  const { model } = transaction;
  const previousCurve = getBaseLineCurve(before);
  const curve = getBaseLineCurve(getElement(model, before.category, before.id));
  for (const other of listCandidates(model, before).filter(({ id }) => !editedIds.has(id))) {
    const reach = Math.max(getReach(model, before), getReach(model, other));
    other.baseLine.forEach((point, endIndex) => {
      const guide = offsetCurve(curve, projectOntoCurve(previousCurve, point).leftOffset);
      const target = findNearestIntersection(getBaseLineCurve(other), guide, point);
      const isMoved = target && !isSamePoint2(point, target, JOIN_TOLERANCE_MM);
      if (
        isMoved &&
        getCurveDistance(previousCurve, point) <= reach &&
        getCurveDistance(curve, target) <= reach
      ) {
        moveEnd(transaction, other, endIndex, target);
      }
    });
  }
}

function listCandidates(model: ModelReader, wall: AnyWall): AnyWall[] {
  const { baseElevation, topElevation } = getVerticalExtent(wall, model);
  const area = expandBounds2(
    calculateBounds2(tessellateCurve(getBaseLineCurve(wall))),
    getReach(model, wall),
  );
  const bounds = extrudeBounds(
    area,
    baseElevation + JOIN_TOLERANCE_MM,
    topElevation - JOIN_TOLERANCE_MM,
  );
  return model
    .searchAllScopes(bounds, [wall.category === 'wall' ? 'curtainWall' : 'wall'])
    .filter(other => !other.pinned && canFollowEdit(model, other, wall));
}

/** Returns the distance from the base line within which a point touches `wall`. */
function getReach(model: ModelReader, wall: AnyWall): number {
  if (wall.category === 'curtainWall') {
    return readMullionProfiles(wall, model).border.depth / 2 + JOIN_TOLERANCE_MM;
  }
  const { leftOffset, rightOffset } = getWallLayout(wall, model);
  return Math.max(leftOffset, -rightOffset) + JOIN_TOLERANCE_MM;
}

function moveEnd(transaction: Transaction, wall: AnyWall, endIndex: number, point: Point2): void {
  if (wall.category === 'wall') {
    stretchWallEnd(
      transaction,
      createEndArm(getWallShape(transaction.model, wall.id), endIndex),
      point,
    );
  } else {
    moveCurtainEnd(transaction, wall, endIndex, point);
  }
}

export function moveCurtainEnd(
  transaction: Transaction,
  wall: CurtainWall,
  endIndex: number,
  point: Point2,
): void {
  transaction.updateRecord('elements', wall, draft =>
    setCurtainCurve(draft, {
      ...getBaseLineCurve(draft),
      [endIndex === 0 ? 'start' : 'end']: point,
    }),
  );
}
