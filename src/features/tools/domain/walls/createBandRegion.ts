import { createRegion, offsetCurve, tessellateCurve } from '#shared/domain/geometry';
import type { Curve, Region } from '#shared/domain/geometry';

/** Returns the area between two offsets to the left of `curve`. */
export function createBandRegion(curve: Curve, leftOffset: number, rightOffset: number): Region {
  return createRegion([
    ...tessellateCurve(offsetCurve(curve, rightOffset)),
    ...tessellateCurve(offsetCurve(curve, leftOffset)).reverse(),
  ]);
}
