import type { Draft } from 'immer';
import type { Handle, NumberParameter } from '#features/model/domain';
import {
  add2,
  addScaled2,
  convertToDegrees,
  convertToRadians,
  createUnitVector,
  getVectorAngle,
  normalizeAngle,
  roundToStep,
  subtract2,
  transformPoint,
} from '#shared/domain/geometry';
import type { Point2, Transform2, Vector2 } from '#shared/domain/geometry';
import { createLengthFieldParameter } from '../parameters';

/** From the face, so that a finger can take the handle without taking the element. */
export const ROTATION_HANDLE_DISTANCE_MM = 750;

/** A dragged rotation is rounded to this step. The properties take any angle. */
const ROTATION_STEP_DEGREES = 5;

/** Removes the rounding error of a transform from the angle that the user sees. */
const ANGLE_STEPS_PER_DEGREE = 1e6;

/** An element that stands at a point. `rotation` is in degrees. */
interface PointPlacement {
  readonly point: Point2;
  readonly rotation: number;
}

export const ROTATION_PARAMETER: NumberParameter<Pick<PointPlacement, 'rotation'>> = {
  ...createLengthFieldParameter('rotation', 'constraints'),
  kind: 'angle',
};

/** Returns the element's own x axis. */
export function getPlacementAxis({ rotation }: PointPlacement): Vector2 {
  return createUnitVector(convertToRadians(rotation));
}

/** Returns the rotation in [0, 360) whose x axis is along `axis`. */
export function getAxisRotation(axis: Vector2): number {
  const degrees = convertToDegrees(normalizeAngle(getVectorAngle(axis)));
  return (Math.round(degrees * ANGLE_STEPS_PER_DEGREE) / ANGLE_STEPS_PER_DEGREE) % 360;
}

/** Returns the stepped rotation that turns the element's direction `localAngle` to `target`. */
export function getDraggedRotation(point: Point2, target: Point2, localAngle: number): number {
  const rotation = getAxisRotation(subtract2(target, point)) - localAngle + 360;
  return roundToStep(rotation, ROTATION_STEP_DEGREES) % 360;
}

/** The handle is beyond the face that is `faceDistance` away in the direction `localAngle`. */
export function createRotationHandle<Target extends PointPlacement>(
  { point, rotation }: Target,
  { faceDistance, localAngle, z }: { faceDistance: number; localAngle: number; z: number },
): Handle<Target> {
  const direction = createUnitVector(convertToRadians(rotation + localAngle));
  return {
    key: 'rotation',
    kind: 'rotation',
    position: { ...addScaled2(point, direction, faceDistance + ROTATION_HANDLE_DISTANCE_MM), z },
    moveTo: (draft: Draft<PointPlacement>, position) => {
      draft.rotation = getDraggedRotation(point, position, localAngle);
    },
  };
}

/** Maps the point and the x axis. */
export function transformPlacement(draft: Draft<PointPlacement>, plan: Transform2): void {
  const axisEnd = transformPoint(plan, add2(draft.point, getPlacementAxis(draft)));
  draft.point = transformPoint(plan, draft.point);
  draft.rotation = getAxisRotation(subtract2(axisEnd, draft.point));
}
