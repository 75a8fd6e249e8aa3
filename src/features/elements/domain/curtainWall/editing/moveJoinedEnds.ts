import { getElement, type CurtainWall, type Id, type Transaction } from '#features/model/domain';
import {
  calculateBounds2,
  extrudeBounds,
  findNearestIntersection,
  getDistance2,
  JOIN_TOLERANCE_MM,
  projectOntoCurve,
} from '#shared/domain/geometry';
import { getBaseLineCurve } from '../../baseLine';
import { canFollowEdit } from '../../phasing/canFollowEdit';
import { findEndIndex } from '../../structure/findEndIndex';
import { getVerticalExtent } from '../../verticalExtent';
import { moveCurtainEnd } from './wallAbutments';

/** Keeps the corners of an edited curtain wall: both walls extend to their new intersection. */
export function moveJoinedEnds(
  before: CurtainWall,
  transaction: Transaction,
  editedIds: ReadonlySet<Id>,
): void {
  const { model } = transaction;
  const { baseElevation, topElevation } = getVerticalExtent(before, model);
  const wall = getElement(model, 'curtainWall', before.id);
  const curve = getBaseLineCurve(wall);
  before.baseLine.forEach((point, endIndex) => {
    const distance = getDistance2(point, wall.baseLine[endIndex]);
    const isMovedSideways = Math.abs(projectOntoCurve(curve, point).leftOffset) > JOIN_TOLERANCE_MM;
    const bounds = extrudeBounds(
      calculateBounds2([point]),
      baseElevation + JOIN_TOLERANCE_MM,
      topElevation - JOIN_TOLERANCE_MM,
    );
    const other = model
      .searchAllScopes(bounds, ['curtainWall'])
      .find(
        candidate =>
          !editedIds.has(candidate.id) &&
          !candidate.pinned &&
          canFollowEdit(model, candidate, wall) &&
          findEndIndex(candidate, point) >= 0,
      );
    const corner = other && findNearestIntersection(curve, getBaseLineCurve(other), point);
    // Nearly parallel walls meet far away, where the user did not move this one.
    if (
      corner &&
      isMovedSideways &&
      getDistance2(corner, wall.baseLine[endIndex]) <= 2 * distance
    ) {
      moveCurtainEnd(transaction, other, findEndIndex(other, point), corner);
      moveCurtainEnd(transaction, wall, endIndex, corner);
    }
  });
}
