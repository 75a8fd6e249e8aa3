import { addScaled2, addZ, getLeftNormal, WORLD_FRAME } from '#shared/domain/geometry';
import type { Frame3, Point2, Ring, Vector2 } from '#shared/domain/geometry';

/** Returns the upright frame at elevation 0 whose x axis is the unit vector `direction`. */
export function createPlanFrame({ x, y }: Point2, direction: Vector2): Frame3 {
  return {
    origin: { x, y, z: 0 },
    xAxis: addZ(direction, 0),
    yAxis: addZ(getLeftNormal(direction), 0),
    zAxis: WORLD_FRAME.zAxis,
  };
}

export function convertToPlanRing(frame: Frame3, localRing: Ring): Ring {
  return localRing.map(({ x, y }) =>
    addScaled2(addScaled2(frame.origin, frame.xAxis, x), frame.yAxis, y),
  );
}
