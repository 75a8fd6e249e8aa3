import { calculateBounds2, hasBoundsOverlap2, intersectRegions } from '#shared/domain/geometry';
import type { SlopedPlane } from '#shared/domain/geometry';
import { simplifyRegions, type RoofFace } from '../RoofFace';

/** Narrower parts come from rounding, along edges that are the same in both surfaces. */
const MINIMUM_PART_WIDTH_MM = 0.1;

/** The surface at `offset` from the underside. Each plane must be moved by `offset` to lie in it. */
export interface OffsetSurface {
  readonly offset: number;
  readonly faces: readonly RoofFace[];
}

interface LayerPart extends RoofFace {
  readonly topPlane: SlopedPlane;
}

/** Divides the layer between two surfaces into parts that have one plane below and one above. */
export function overlayFaces(bottom: OffsetSurface, top: OffsetSurface): LayerPart[] {
  const topBounds = top.faces.map(face => calculateBounds2(face.region[0]));
  return bottom.faces.flatMap(face => {
    const bounds = calculateBounds2(face.region[0]);
    return top.faces
      .filter((_topFace, index) => hasBoundsOverlap2(bounds, topBounds[index]))
      .flatMap(topFace =>
        simplifyRegions(
          intersectRegions([face.region], [topFace.region]),
          MINIMUM_PART_WIDTH_MM,
        ).map(region => ({ ...face, region, topPlane: topFace.plane })),
      );
  });
}
