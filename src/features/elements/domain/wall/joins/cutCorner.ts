import type { ModelReader } from '#features/model/domain';
import {
  add2,
  addScaled2,
  dot2,
  getDirection2,
  getDistance2,
  interpolate2,
  JOIN_TOLERANCE_MM,
} from '#shared/domain/geometry';
import { createHalfPlane, orientHalfPlane } from '../cells';
import { createEndArm, getDepth, getFacingSide, isNearlyParallel, type Arm } from './arm';
import { findJunction } from './findJunction';
import { createCut, createSquareCut, createStopCuts, type LayerCut } from './layerCut';
import { traceSeam, type EndPair, type Seam } from './traceSeam';

const MITRE_LIMIT_IN_HALF_THICKNESSES = 10;

/** The cosine of about 78°. It leaves right angles clear of the threshold. */
const ACUTE_CORNER_MINIMUM_COSINE = 0.2;

/** Returns the cuts of `end`, which is one of `pair`. Both ends get the same dividing line. */
export function cutCorner(model: ModelReader, end: Arm, pair: EndPair): LayerCut[] {
  const other = pair[0] === end ? pair[1] : pair[0];
  const cosine = dot2(end.direction, other.direction);
  const seam = cosine < 0 && isNearlyParallel(end, other) ? undefined : traceSeam(pair);
  if (!seam) {
    return [cosine < 0 ? cutAtBisector(end, other) : createSquareCut(end)];
  }
  // A seam that is longer than one wall would take from the other an area that nothing fills,
  // unless the short wall continues in a third one, as in a small step of a facade.
  const isAcute = cosine > ACUTE_CORNER_MINIMUM_COSINE;
  if (pair.some(arm => isShorterThanSeam(arm, seam) && (isAcute || !isContinued(model, arm)))) {
    return [createSquareCut(end)];
  }
  const cuts = cutAlongSeam(pair, pair.indexOf(end), seam);
  return isAcute ? cuts.concat(limitMitre(end, other, seam)) : cuts;
}

function cutAtBisector(end: Arm, other: Arm): LayerCut {
  const origin = interpolate2(end.point, other.point, 0.5);
  return createSquareCut(end, origin, getDirection2(other.direction, end.direction));
}

function isShorterThanSeam(arm: Arm, seam: Seam): boolean {
  return seam.points.some(point => getDepth(arm, point) > arm.length + JOIN_TOLERANCE_MM);
}

function isContinued(model: ModelReader, arm: Arm): boolean {
  return findJunction(model, createEndArm(arm.shape, arm.sign > 0 ? 1 : 0)).ends.length > 0;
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
