import { createBandRegion, sliceCurve, type Curve, type Region } from '#shared/domain/geometry';

interface WallFaces {
  readonly curve: Curve;
  readonly leftOffset: number;
  readonly rightOffset: number;
}

/** Returns the wall in plan between two distances along it, widened by `margin` on both sides. */
export function getWallBand(
  { curve, leftOffset, rightOffset }: WallFaces,
  startDistance: number,
  endDistance: number,
  margin = 0,
): Region {
  const slice = sliceCurve(curve, startDistance, endDistance);
  return createBandRegion(slice, leftOffset + margin, rightOffset - margin);
}
