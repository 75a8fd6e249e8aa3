import type { Wall } from '#features/model/domain';
import { cross2, JOIN_TOLERANCE_MM, scale2 } from '#shared/domain/geometry';
import type { Point2, Vector2 } from '#shared/domain/geometry';
import { compareLengths } from './compareWalls';
import type { WallShape } from './wallShape';

/** The part of a wall that leaves a junction in one direction. A wall that passes by has two. */
export interface Arm {
  readonly shape: WallShape;
  /** 1 if the arm runs in the direction of the base line, and -1 if it runs against it. */
  readonly sign: 1 | -1;
  /** The position of the junction on the base line. */
  readonly distanceAlong: number;
  readonly point: Point2;
  readonly direction: Vector2;
  /** From the junction to the end of the wall. */
  readonly length: number;
}

/** The two ends of a corner. The first takes precedence. */
export type EndPair = readonly [Arm, Arm];

/** At a smaller angle, a cut along the other wall would be longer than 10 half-thicknesses. */
const MINIMUM_CROSSING_SINE = 0.2;

export function createArm(shape: WallShape, distanceAlong: number, sign: 1 | -1): Arm {
  return {
    shape,
    sign,
    distanceAlong,
    point: shape.path.getPoint(distanceAlong, 0),
    direction: scale2(shape.path.getTangent(distanceAlong), sign),
    length: sign > 0 ? shape.layout.length - distanceAlong : distanceAlong,
  };
}

/** `endIndex` is 0 for the start of the wall and 1 for its end. */
export function createEndArm(shape: WallShape, endIndex: number): Arm {
  return endIndex === 0 ? createArm(shape, 0, 1) : createArm(shape, shape.layout.length, -1);
}

export function createNearestEndArm(shape: WallShape, point: Point2): Arm {
  const { distanceAlong } = shape.path.projectPoint(point);
  return createEndArm(shape, compareLengths(distanceAlong, shape.layout.length / 2) <= 0 ? 0 : 1);
}

export function getEndIndex(endArm: Arm): 0 | 1 {
  return endArm.sign > 0 ? 0 : 1;
}

export function getJoinType(endArm: Arm): Wall['joinTypes'][number] {
  return endArm.shape.wall.joinTypes[getEndIndex(endArm)];
}

export function isJoinable(endArm: Arm): boolean {
  return getJoinType(endArm) !== 'none';
}

/** Returns how far `point` is along `arm`; negative behind the junction. */
export function getDepth(arm: Arm, point: Point2): number {
  return arm.sign * (arm.shape.path.projectPoint(point).distanceAlong - arm.distanceAlong);
}

export function isNearlyParallel(a: Arm, b: Arm): boolean {
  return Math.abs(cross2(a.direction, b.direction)) < MINIMUM_CROSSING_SINE;
}

/** Returns 1 if `other` is on the left of the base line of `arm`, and -1 if it is on the right. */
export function getFacingSide(arm: Arm, other: Arm): 1 | -1 {
  return arm.sign * cross2(arm.direction, other.direction) > 0 ? 1 : -1;
}

/** Tells whether `point` lies between the faces of the wall, continued beyond its ends. */
export function isBetweenFaces({ path, layout }: WallShape, point: Point2): boolean {
  const centreDistance = Math.abs(path.projectPoint(point).leftOffset - layout.centreOffset);
  return centreDistance <= layout.thickness / 2 + JOIN_TOLERANCE_MM;
}

export function isBetweenEnds({ path, layout }: WallShape, point: Point2): boolean {
  const { distanceAlong } = path.projectPoint(point);
  return distanceAlong >= -JOIN_TOLERANCE_MM && distanceAlong <= layout.length + JOIN_TOLERANCE_MM;
}

/** Tells whether `point` is on or inside the unjoined wall in plan. */
export function isInsideWall(shape: WallShape, point: Point2): boolean {
  return isBetweenFaces(shape, point) && isBetweenEnds(shape, point);
}
