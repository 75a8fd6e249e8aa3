import { getElement } from '#features/model/domain';
import {
  dot2,
  findNearestIntersection,
  getDistance2,
  isSamePoint2,
  JOIN_TOLERANCE_MM,
  offsetCurve,
  POINT_TOLERANCE_MM,
  type Point2,
} from '#shared/domain/geometry';
import {
  createEndArm,
  createNearestEndArm,
  getDepth,
  getEndIndex,
  isInsideWall,
  isNearlyParallel,
  type Arm,
} from '../joins';
import { moveFlushEnd } from './moveFlushEnd';
import { isStretchable, stretchWallEnd } from './stretchWallEnd';
import type { WallEdit } from './WallEdit';
import { preserveOpeningPositions } from './wallOpenings';

/** To keep a join, a wall may change its length by this many times its sideways move. */
const MAXIMUM_STRETCH_RATIO = 5;

/** Restores the corner or T at the start (`endIndex` 0) or the end (1) of an edited wall. */
export function rejoinEnd(edit: WallEdit, endIndex: number): void {
  const previousPoint = edit.before.wall.baseLine[endIndex];
  const end = createEndArm(edit.after, endIndex);
  if (!isStretchable(end) || isSamePoint2(end.point, previousPoint)) {
    return;
  }
  const joinedEnds = edit.neighbours
    .map(shape => createNearestEndArm(shape, previousPoint))
    .filter(
      other => isStretchable(other) && isSamePoint2(other.point, previousPoint, JOIN_TOLERANCE_MM),
    );
  const previousEnd = createEndArm(edit.before, endIndex);
  if (joinedEnds.length === 1 && isNearlyParallel(joinedEnds[0], previousEnd)) {
    dragTangentArc(edit, joinedEnds[0], end.point);
  } else if (!joinedEnds.some(joinedEnd => moveCorner(edit, end, joinedEnd, joinedEnds))) {
    slideAlongHost(edit, end, previousPoint);
  }
}

/** An arc cannot meet a moved tangent by stretching, so its end follows instead. */
function dragTangentArc({ transaction }: WallEdit, arcEnd: Arm, point: Point2): void {
  if (arcEnd.shape.path.isArc) {
    const wall = getElement(transaction.model, 'wall', arcEnd.shape.wall.id);
    transaction.updateRecord('elements', wall, draft => {
      draft.baseLine[getEndIndex(arcEnd)] = point;
    });
    preserveOpeningPositions(transaction, wall);
  }
}

/** Stretches both walls to their new intersection. Returns false if the corner cannot follow. */
function moveCorner(edit: WallEdit, end: Arm, joinedEnd: Arm, joinedEnds: readonly Arm[]): boolean {
  const corner = findNearestIntersection(
    joinedEnd.shape.layout.curve,
    edit.after.layout.curve,
    end.point,
  );
  if (!corner || !(canStretchTo(edit, end, corner) || isInsideWall(edit.after, corner))) {
    return false;
  }
  // `joinedEnd` must neither leave a third wall at the junction nor grow into one.
  const isShortened = getDepth(joinedEnd, corner) > 0;
  const isConstrained = joinedEnds.some(
    other =>
      other !== joinedEnd &&
      (isShortened ||
        (isNearlyParallel(other, joinedEnd) && dot2(other.direction, joinedEnd.direction) < 0)),
  );
  if (isConstrained || !stretchWallEnd(edit.transaction, joinedEnd, corner)) {
    return false;
  }
  if (canStretchTo(edit, end, corner)) {
    stretchWallEnd(edit.transaction, end, corner);
  }
  return true;
}

function slideAlongHost(edit: WallEdit, end: Arm, previousPoint: Point2): void {
  for (const host of edit.neighbours.filter(shape => isInsideWall(shape, previousPoint))) {
    const guide = offsetCurve(host.layout.curve, host.path.projectPoint(previousPoint).leftOffset);
    const point = findNearestIntersection(guide, edit.after.layout.curve, end.point);
    if (
      point &&
      canStretchTo(edit, end, point) &&
      (moveFlushEnd(edit, host, previousPoint) || isInsideWall(host, point))
    ) {
      stretchWallEnd(edit.transaction, end, point);
      return;
    }
  }
}

/** Only a wall that has moved sideways is stretched. Any other edit has placed its ends on purpose. */
function canStretchTo({ before, after }: WallEdit, end: Arm, point: Point2): boolean {
  const [startShift, endShift] = after.wall.baseLine.map(
    endPoint => before.path.projectPoint(endPoint).leftOffset,
  );
  return (
    Math.abs(startShift - endShift) <= POINT_TOLERANCE_MM &&
    getDistance2(end.point, point) <= MAXIMUM_STRETCH_RATIO * Math.abs(startShift)
  );
}
