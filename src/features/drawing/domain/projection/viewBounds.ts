import { MAXIMUM_LENGTH_MM } from '#features/model/domain';
import {
  calculateBounds3,
  clamp,
  convertToWorldPoint,
  getBoundsCorners,
  INFINITE_BOUNDS,
} from '#shared/domain/geometry';
import type { Bounds2, Bounds3 } from '#shared/domain/geometry';
import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';
import type { Projection } from './Projection';
import { convertToDepth } from './viewCoordinates';

/** Conservative bounds in view coordinates. */
export interface ViewBounds extends Bounds2 {
  readonly nearestDepth: number;
}

/** Returns undefined if `bounds` is empty or outside the projection's depth range. */
export function projectBounds(projection: Projection, bounds: Bounds3): ViewBounds | undefined {
  const { origin, xAxis, yAxis, zAxis } = projection.frame;
  const { abs } = Math;
  const halfX = (bounds.maxX - bounds.minX) / 2;
  const halfY = (bounds.maxY - bounds.minY) / 2;
  const halfZ = (bounds.maxZ - bounds.minZ) / 2;
  const centreX = bounds.minX + halfX - origin.x;
  const centreY = bounds.minY + halfY - origin.y;
  const centreZ = bounds.minZ + halfZ - origin.z;

  const distance = -(zAxis.x * centreX + zAxis.y * centreY + zAxis.z * centreZ);
  const halfDepth = abs(zAxis.x) * halfX + abs(zAxis.y) * halfY + abs(zAxis.z) * halfZ;
  const isInRange =
    distance + halfDepth > projection.nearDistance + DRAWING_TOLERANCE_MM &&
    distance - halfDepth < projection.farDistance + DRAWING_TOLERANCE_MM;
  if (!isInRange) {
    return undefined;
  }

  const x = xAxis.x * centreX + xAxis.y * centreY + xAxis.z * centreZ;
  const y = yAxis.x * centreX + yAxis.y * centreY + yAxis.z * centreZ;
  const halfWidth = abs(xAxis.x) * halfX + abs(xAxis.y) * halfY + abs(xAxis.z) * halfZ;
  const halfHeight = abs(yAxis.x) * halfX + abs(yAxis.y) * halfY + abs(yAxis.z) * halfZ;
  const nearestDistance = Math.max(distance - halfDepth, projection.nearDistance);
  const viewBounds = {
    minX: x - halfWidth,
    minY: y - halfHeight,
    maxX: x + halfWidth,
    maxY: y + halfHeight,
    nearestDepth: convertToDepth(projection, nearestDistance),
  };
  const { focalLength } = projection;
  return focalLength
    ? coverScaleRange(
        viewBounds,
        focalLength / (distance + halfDepth),
        focalLength / nearestDistance,
      )
    : viewBounds;
}

function coverScaleRange(bounds: ViewBounds, farScale: number, nearScale: number): ViewBounds {
  return {
    minX: Math.min(bounds.minX * farScale, bounds.minX * nearScale),
    minY: Math.min(bounds.minY * farScale, bounds.minY * nearScale),
    maxX: Math.max(bounds.maxX * farScale, bounds.maxX * nearScale),
    maxY: Math.max(bounds.maxY * farScale, bounds.maxY * nearScale),
    nearestDepth: bounds.nearestDepth,
  };
}

/** Returns model bounds that contain everything that can appear within `bounds`. */
export function unprojectBounds(projection: Projection, bounds: Bounds2): Bounds3 {
  if (projection.focalLength) {
    return INFINITE_BOUNDS;
  }
  const corners = [projection.nearDistance, projection.farDistance].flatMap(distance =>
    getBoundsCorners(bounds).map(({ x, y }) =>
      convertToWorldPoint(projection.frame, {
        x: clampCoordinate(x),
        y: clampCoordinate(y),
        z: clampCoordinate(-distance),
      }),
    ),
  );
  return calculateBounds3(corners);
}

/** An infinite coordinate would become NaN when it is multiplied by a zero axis component. */
function clampCoordinate(coordinate: number): number {
  return clamp(coordinate, -4 * MAXIMUM_LENGTH_MM, 4 * MAXIMUM_LENGTH_MM);
}
