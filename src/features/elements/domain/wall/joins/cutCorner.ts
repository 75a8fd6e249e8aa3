import {
  add2,
  addScaled2,
  getDirection2,
  getDistance2,
  interpolate2,
} from '#shared/domain/geometry';
import { createHalfPlane, orientHalfPlane } from '../cells';
import { getDepth, getFacingSide, type Arm, type EndPair } from './arm';
import { isAcuteCorner, type Corner } from './findCorner';
import { createCut, createSquareCut, createStopCuts, type LayerCut } from './layerCut';
import type { Seam } from './traceSeam';

export const MITRE_LIMIT_IN_HALF_THICKNESSES = 10;

/** Returns the cuts of one end of a corner. Both ends get the same dividing line. */
export function cutCorner(end: Arm, { pair, seam }: Corner): LayerCut[] {
  const other = pair[0] === end ? pair[1] : pair[0];
  if (!seam) {
    return [cutAtBisector(end, other)];
  }
  const cuts = cutAlongSeam(pair, pair.indexOf(end), seam);
  return isAcuteCorner(pair) ? cuts.concat(limitMitre(end, other, seam)) : cuts;
}

function cutAtBisector(end: Arm, other: Arm): LayerCut {
  const origin = interpolate2(end.point, other.point, 0.5);
  return createSquareCut(end, origin, getDirection2(other.direction, end.direction));
}

function cutAlongSeam(pair: EndPair, ownIndex: number, seam: Seam): LayerCut[] {
  const otherIndex = 1 - ownIndex;
  const end = pair[ownIndex];
  const other = pair[otherIndex];
  const removedSide = -end.sign * getFacingSide(end, other);
  const cuts: LayerCut[] = [];
  for (let index = 1; index < seam.points.length; index++) {
    const before = seam.crossedCounts[index - 1];
    const after = seam.crossedCounts[index];
    const layerCount = after[ownIndex] - before[ownIndex];
    if (layerCount === 0) {
      continue;
    }
    // A segment crosses either one layer or the whole wall.
    const layerIndex =
      layerCount === 1 ? seam.profiles[ownIndex].layerIndices[before[ownIndex]] : undefined;
    const corners = [seam.points[index - 1], seam.points[index]] as const;
    if (before[otherIndex] === after[otherIndex]) {
      const offset = seam.profiles[otherIndex].offsets[before[otherIndex]];
      cuts.push(...createStopCuts(end, layerIndex, { arm: other, offset, corners }));
    } else {
      const mitre = orientHalfPlane(createHalfPlane(corners[0], corners[1]), removedSide);
      cuts.push(createCut(end, layerIndex, corners, [mitre]));
    }
  }
  return cuts;
}

/** Squares a mitre that is too long, half a thickness behind the junction. */
function limitMitre(end: Arm, other: Arm, { points }: Seam): LayerCut[] {
  const halfThickness = Math.max(end.shape.layout.thickness, other.shape.layout.thickness) / 2;
  const junctionPoint = interpolate2(end.point, other.point, 0.5);
  const limit = MITRE_LIMIT_IN_HALF_THICKNESSES * halfThickness;
  if (
    points.every(point => getDepth(end, point) > 0 || getDistance2(point, junctionPoint) <= limit)
  ) {
    return [];
  }
  const bisector = getDirection2({ x: 0, y: 0 }, add2(end.direction, other.direction));
  return [createSquareCut(end, addScaled2(junctionPoint, bisector, -halfThickness), bisector)];
}
