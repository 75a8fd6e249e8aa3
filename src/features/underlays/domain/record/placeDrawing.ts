import type { Underlay } from '#features/model/domain';
import {
  expandBounds2,
  getBoundsCentre2,
  isPointInBounds2,
  roundToStep,
  scale2,
  type Bounds2,
  type Point2,
} from '#shared/domain/geometry';
import { MM_PER_METRE } from '#shared/domain/units';

const NEAR_DISTANCE_MM = 100_000;
const ZERO_POINT = { x: 0, y: 0 };

export function isFarFromOrigin(extents: Bounds2, mmPerUnit: number): boolean {
  return !isNearExtents(ZERO_POINT, extents, mmPerUnit);
}

/**
 * Keeps the coordinates of a drawing near its origin, and centres any other on the project's origin.
 * One in the coordinates of an earlier underlay follows that instead, so that storeys line up.
 */
export function placeDrawing(
  extents: Bounds2,
  mmPerUnit: number,
  underlays: readonly Underlay[],
): Pick<Underlay, 'basePoint' | 'origin' | 'rotation'> {
  if (!isFarFromOrigin(extents, mmPerUnit)) {
    return { basePoint: ZERO_POINT, origin: ZERO_POINT, rotation: 0 };
  }
  const sharedPlacement = underlays
    .filter(({ kind }) => kind !== 'image')
    .map(underlay => ({
      basePoint: scale2(underlay.basePoint, underlay.mmPerUnit / mmPerUnit),
      origin: underlay.origin,
      rotation: underlay.rotation,
    }))
    .find(({ basePoint }) => isNearExtents(basePoint, extents, mmPerUnit));
  const centre = getBoundsCentre2(extents);
  const step = MM_PER_METRE / mmPerUnit;
  const basePoint = { x: roundToStep(centre.x, step), y: roundToStep(centre.y, step) };
  return sharedPlacement ?? { basePoint, origin: ZERO_POINT, rotation: 0 };
}

function isNearExtents(point: Point2, extents: Bounds2, mmPerUnit: number): boolean {
  return isPointInBounds2(point, expandBounds2(extents, NEAR_DISTANCE_MM / mmPerUnit));
}
