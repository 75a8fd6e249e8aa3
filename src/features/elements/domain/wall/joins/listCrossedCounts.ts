import { getJoinType, type EndPair } from './arm';
import type { LayerProfile } from './layerProfile';

/** For each wall of a corner, the number of its layers that the seam has crossed. */
export type CrossedCounts = readonly [number, number];

/** Returns the vertices of the seam of a corner, from its inner faces to its outer faces. */
export function listCrossedCounts(
  pair: EndPair,
  profiles: readonly LayerProfile[],
): CrossedCounts[] {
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
