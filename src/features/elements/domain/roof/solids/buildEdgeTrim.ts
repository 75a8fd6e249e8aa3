import { getTotalThickness, type LayeredType } from '#features/model/domain';
import { addScaled2, getLeftNormal, scale2, type Ring } from '#shared/domain/geometry';
import type { ElementSolid } from '../../ElementDefinition';
import { buildLayerSolid } from './buildFaceLayers';
import type { MitredCorner, MitredFace } from './mitreFaces';

const TRIM_THICKNESS_MM = 2;

/** Covers the layers at eaves and verges with the material of the soffit. Skips `coveredRings`. */
export function buildEdgeTrim(
  faces: readonly MitredFace[],
  type: LayeredType,
  coveredRings: readonly Ring[] = [],
): ElementSolid[] {
  if (type.layers.length === 1) {
    return [];
  }
  const { materialId } = type.layers[type.layers.length - 1];
  const layer = { thickness: TRIM_THICKNESS_MM, function: 'finish' } as const;
  return faces.flatMap(face =>
    face.loops
      .filter((_loop, index) => !coveredRings.includes(face.region[index]))
      .flatMap(listTrimLoops)
      .map(loop => buildLayerSolid({ ...face, loops: [loop] }, 0, getTotalThickness(type)))
      .map(solid => ({ solid, materialId, layer })),
  );
}

/** Returns a thin rectangle outside each free edge. */
function listTrimLoops(loop: readonly MitredCorner[]): MitredCorner[][] {
  return loop.flatMap((start, index) => {
    const end = loop[(index + 1) % loop.length];
    const inward = getLeftNormal(start.direction);
    const rectangle = [
      { ...start, direction: scale2(inward, -1) },
      { ...start, point: addScaled2(start.point, inward, -TRIM_THICKNESS_MM) },
      { ...end, point: addScaled2(end.point, inward, -TRIM_THICKNESS_MM), direction: inward },
      { ...end, direction: scale2(start.direction, -1) },
    ];
    return start.isFreeEdge ? [rectangle] : [];
  });
}
