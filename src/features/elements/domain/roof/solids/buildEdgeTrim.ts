import { getTotalThickness, type LayeredType } from '#features/model/domain';
import {
  add2,
  addScaled2,
  cross2,
  getDirection2,
  getDistance2,
  getLeftNormal,
  getSolidVolume,
  scale2,
} from '#shared/domain/geometry';
import type { Point2, Ring } from '#shared/domain/geometry';
import type { ElementSolid } from '../../ElementDefinition';
import { buildLayerSolid } from './buildFaceLayers';
import type { MitredCorner, MitredFace } from './mitreFaces';

const TRIM_THICKNESS_MM = 2;

/** The sine of 6°. The trim ends square where a mitre would be sharper. */
const MINIMUM_MITRE_SINE = 0.1;
const MINIMUM_MITRED_LENGTH_MM = 80;

/** An edge that is too short to be matched with its neighbour counts as free, but needs no trim. */
const MINIMUM_VOLUME_MM3 = 1000;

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
      .filter(solid => getSolidVolume(solid) > MINIMUM_VOLUME_MM3)
      .map(solid => ({ solid, materialId, layer })),
  );
}

/** Returns a thin strip outside each free edge. */
function listTrimLoops(loop: readonly MitredCorner[]): MitredCorner[][] {
  return loop.flatMap((start, index) => {
    const end = loop[(index + 1) % loop.length];
    const previous = loop[(index + loop.length - 1) % loop.length];
    // Mitres would cross on a short edge. A mitre with the edge itself is square.
    const isShort = getDistance2(start.point, end.point) < MINIMUM_MITRED_LENGTH_MM;
    const outerStart = getOuterPoint(start.point, start, isShort ? start : previous);
    const outerEnd = getOuterPoint(end.point, start, isShort ? start : end);
    const strip = [
      { ...start, direction: getDirection2(start.point, outerStart) },
      { ...start, point: outerStart },
      { ...end, point: outerEnd, direction: getDirection2(outerEnd, end.point) },
      { ...end, direction: scale2(start.direction, -1) },
    ];
    return start.isFreeEdge ? [strip] : [];
  });
}

/** The end of the trim bisects a corner between two free edges, and otherwise continues the joint. */
function getOuterPoint(point: Point2, { direction }: MitredCorner, adjacent: MitredCorner): Point2 {
  const mitre = adjacent.isFreeEdge
    ? getLeftNormal(add2(direction, adjacent.direction))
    : adjacent.direction;
  const vector =
    Math.abs(cross2(direction, mitre)) > MINIMUM_MITRE_SINE ? mitre : getLeftNormal(direction);
  return addScaled2(point, vector, -TRIM_THICKNESS_MM / cross2(direction, vector));
}
