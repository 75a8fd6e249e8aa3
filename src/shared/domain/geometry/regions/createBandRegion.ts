import { offsetCurve, tessellateCurve, type Curve } from '../curves/curve';
import { createRegion, type Region } from './region';

/** Returns the area between two offsets to the left of `curve`. */
export function createBandRegion(curve: Curve, leftOffset: number, rightOffset: number): Region {
  return createRegion([
    ...tessellateCurve(offsetCurve(curve, rightOffset)),
    ...tessellateCurve(offsetCurve(curve, leftOffset)).reverse(),
  ]);
}
