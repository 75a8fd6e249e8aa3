import type { ModelReader } from '#features/model/domain';
import {
  calculateBounds2,
  expandBounds2,
  isSamePoint2,
  JOIN_TOLERANCE_MM,
} from '#shared/domain/geometry';
import {
  createArm,
  createNearestEndArm,
  getDepth,
  isBetweenFaces,
  isInsideWall,
  isJoinable,
  isNearlyParallel,
  type Arm,
} from './arm';
import { listJoinableWalls, type WallShape } from './wallShape';

/** The walls that one wall end meets. */
export interface Junction {
  /** The other wall ends that are joined to it. */
  readonly ends: readonly Arm[];
  /** The arms of the walls that it ends on or inside. */
  readonly hostArms: readonly Arm[];
  /** The walls that continue on both sides of the junction. They are the same for all its ends. */
  readonly passingWalls: readonly WallShape[];
}

export function findJunction(model: ModelReader, end: Arm): Junction {
  const nearEnds = listNearEnds(model, end);
  const ends = nearEnds.filter(
    other => isSamePoint2(other.point, end.point, JOIN_TOLERANCE_MM) && isJoinable(other),
  );
  const cornerEnd = ends.length === 0 ? findCornerNeighbour(end, nearEnds) : undefined;
  if (cornerEnd && isSameEnd(end, findCornerNeighbour(cornerEnd, listNearEnds(model, cornerEnd)))) {
    return { ends: [cornerEnd], hostArms: [], passingWalls: [] };
  }
  const touchedEnds = nearEnds.filter(
    other => !ends.includes(other) && isInsideWall(other.shape, end.point),
  );
  return {
    ends,
    // If two walls that end inside each other both stopped at a face, the junction would be empty.
    hostArms: touchedEnds
      .filter(other => !isInsideWall(end.shape, other.point))
      .flatMap(other => listArms(other.shape, end)),
    passingWalls: touchedEnds
      .map(other => other.shape)
      .filter(shape => listArms(shape, end).length === 2),
  };
}

/** Returns the parts of a wall on both sides of `end` that are longer than the wall is thick. */
function listArms(shape: WallShape, end: Arm): Arm[] {
  const { distanceAlong } = shape.path.projectPoint(end.point);
  return [createArm(shape, distanceAlong, 1), createArm(shape, distanceAlong, -1)].filter(
    arm => arm.length > shape.layout.thickness + JOIN_TOLERANCE_MM,
  );
}

function isSameEnd(end: Arm, other: Arm | undefined): boolean {
  return end.shape === other?.shape && end.sign === other.sign;
}

/** Returns the nearer end of each wall that comes within one thickness of `end`. */
function listNearEnds(model: ModelReader, end: Arm): Arm[] {
  if (!isJoinable(end)) {
    return [];
  }
  const reach = end.shape.layout.thickness + JOIN_TOLERANCE_MM;
  const area = expandBounds2(calculateBounds2([end.point]), reach);
  return listJoinableWalls(model, end.shape, area).map(shape =>
    createNearestEndArm(shape, end.point),
  );
}

/**
 * Two ends that do not coincide still form a corner if both lie where the walls cross and neither
 * touches a third wall, as when one was drawn to the face of the other.
 */
function findCornerNeighbour(end: Arm, nearEnds: readonly Arm[]): Arm | undefined {
  const candidates = nearEnds.filter(
    other => isInsideWall(other.shape, end.point) || isOverlappingCorner(end, other),
  );
  return candidates.length === 1 && isOverlappingCorner(end, candidates[0])
    ? candidates[0]
    : undefined;
}

function isOverlappingCorner(a: Arm, b: Arm): boolean {
  return (
    !isNearlyParallel(a, b) &&
    isSamePoint2(a.point, b.point, a.shape.layout.thickness + b.shape.layout.thickness) &&
    isWithinReach(a, b) &&
    isWithinReach(b, a) &&
    (isInsideWall(a.shape, b.point) || isInsideWall(b.shape, a.point))
  );
}

function isWithinReach(end: Arm, other: Arm): boolean {
  return (
    isBetweenFaces(other.shape, end.point) &&
    -getDepth(other, end.point) <= end.shape.layout.thickness + JOIN_TOLERANCE_MM
  );
}
