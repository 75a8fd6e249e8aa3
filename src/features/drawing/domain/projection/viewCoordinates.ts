import { convertToWorldPoint } from '#shared/domain/geometry';
import type { Plane, Point2, Point3 } from '#shared/domain/geometry';
import type { Projection } from './Projection';

/**
 * A plane as `depth = slopeX * x + slopeY * y + offset`. Depth is the distance along the line of
 * sight. In a perspective it is proportional to `-1 / distance`, which keeps planes planar.
 */
export interface DepthPlane {
  readonly slopeX: number;
  readonly slopeY: number;
  readonly offset: number;
}

const MINIMUM_REFERENCE_DISTANCE_MM = 10_000;

/** Makes one unit of perspective depth 1 mm at the reference distance, so tolerances apply. */
function getDepthFactor(focalLength: number): number {
  return -(Math.max(focalLength, MINIMUM_REFERENCE_DISTANCE_MM) ** 2);
}

export function convertToDepth({ focalLength }: Projection, distance: number): number {
  return focalLength ? getDepthFactor(focalLength) / distance : distance;
}

export function getCutDepth(projection: Projection): number {
  return convertToDepth(projection, projection.nearDistance);
}

export function getPlaneDepth(plane: DepthPlane, point: Point2): number {
  return plane.slopeX * point.x + plane.slopeY * point.y + plane.offset;
}

/** `localPoint` is in the projection's frame. */
export function projectPoint({ focalLength }: Projection, localPoint: Point3): Point2 {
  const factor = focalLength ? focalLength / -localPoint.z : 1;
  return { x: localPoint.x * factor, y: localPoint.y * factor };
}

/** Returns the model point that appears at `point` with the given `depth`. */
export function unprojectPoint(
  { frame, focalLength }: Projection,
  point: Point2,
  depth: number,
): Point3 {
  const distance = focalLength ? getDepthFactor(focalLength) / depth : depth;
  const factor = focalLength ? distance / focalLength : 1;
  return convertToWorldPoint(frame, { x: point.x * factor, y: point.y * factor, z: -distance });
}

/** The plane is in the projection's frame and must not be seen edge-on. */
export function projectPlane({ focalLength }: Projection, { normal, distance }: Plane): DepthPlane {
  if (!focalLength) {
    return {
      slopeX: normal.x / normal.z,
      slopeY: normal.y / normal.z,
      offset: -distance / normal.z,
    };
  }
  const factor = getDepthFactor(focalLength) / distance;
  return {
    slopeX: (factor * normal.x) / focalLength,
    slopeY: (factor * normal.y) / focalLength,
    offset: -factor * normal.z,
  };
}
