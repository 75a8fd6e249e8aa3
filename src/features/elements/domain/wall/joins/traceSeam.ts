import type { Point2 } from '#shared/domain/geometry';
import { getFacingSide, getJoinType, type Arm } from './arm';
import { intersectOffsets } from './intersectOffsets';
import { getLayerProfile, type LayerProfile } from './layerProfile';

/** The two ends of a corner. The first takes precedence. */
export type EndPair = readonly [Arm, Arm];

/** For each wall of the pair, the number of its layers that the seam has crossed. */
type CrossedCounts = readonly [number, number];

/** The polyline that divides a corner between its walls, from the inner faces to the outer faces. */
export interface Seam {
  readonly profiles: readonly LayerProfile[];
  readonly points: readonly Point2[];
  /** One entry for each point. */
  readonly crossedCounts: readonly CrossedCounts[];
}

/** Returns undefined if the faces of the walls do not cross. */
export function traceSeam(pair: EndPair): Seam | undefined {
  const first = pair[0];
  const second = pair[1];
  const profiles = [
    getLayerProfile(first.shape, getFacingSide(first, second)),
    getLayerProfile(second.shape, getFacingSide(second, first)),
  ];
  const crossedCounts = listCrossedCounts(pair, profiles);
  const points = crossedCounts.map(counts =>
    intersectOffsets(first, profiles[0].offsets[counts[0]], second, profiles[1].offsets[counts[1]]),
  );
  return points.every(point => point !== undefined)
    ? { profiles, points, crossedCounts }
    : undefined;
}

function listCrossedCounts(pair: EndPair, profiles: readonly LayerProfile[]): CrossedCounts[] {
  const innerCorner = [0, 0] as const;
  const outerCorner = [profiles[0].layerIndices.length, profiles[1].layerIndices.length] as const;
  const joinTypes = pair.map(getJoinType);
  if (joinTypes.includes('butt')) {
    const isSecondStopped = joinTypes[1] === 'butt';
    return [innerCorner, isSecondStopped ? [0, outerCorner[1]] : [outerCorner[0], 0], outerCorner];
  }
  return joinTypes.includes('mitre') ? [innerCorner, outerCorner] : matchLayers(pair, profiles);
}

/**
 * Walks outward through both walls. The seam crosses, and so ends, the layer of lower priority.
 * Equal layers of one material are mitred; otherwise the layer of the first wall passes.
 */
function matchLayers(pair: EndPair, profiles: readonly LayerProfile[]): CrossedCounts[] {
  const first = pair[0].shape;
  const second = pair[1].shape;
  const firstIndices = profiles[0].layerIndices;
  const secondIndices = profiles[1].layerIndices;
  const crossedCounts: CrossedCounts[] = [[0, 0]];
  let firstCount = 0;
  let secondCount = 0;
  while (firstCount < firstIndices.length || secondCount < secondIndices.length) {
    const firstIndex = firstIndices[firstCount];
    const secondIndex = secondIndices[secondCount];
    // A wall without further layers stops all that remain of the other at its outer face.
    const firstPriority = first.priorities[firstIndex] ?? Infinity;
    const secondPriority = second.priorities[secondIndex] ?? Infinity;
    if (
      firstPriority === secondPriority &&
      first.layout.layers[firstIndex].materialId !== second.layout.layers[secondIndex].materialId
    ) {
      crossedCounts.push([firstCount, secondCount + 1]);
    }
    firstCount += firstPriority <= secondPriority ? 1 : 0;
    secondCount += secondPriority <= firstPriority ? 1 : 0;
    crossedCounts.push([firstCount, secondCount]);
  }
  return crossedCounts;
}
