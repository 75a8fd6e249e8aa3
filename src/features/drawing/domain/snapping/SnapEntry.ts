import type { SnapCandidate } from '#features/views/domain';
import {
  calculateBounds2,
  hasBoundsOverlap2,
  tessellateCurve,
  type Bounds2,
} from '#shared/domain/geometry';

export interface SnapEntry {
  readonly candidate: SnapCandidate;
  readonly bounds: Bounds2;
}

export function createSnapEntry(candidate: SnapCandidate): SnapEntry {
  return { candidate, bounds: calculateBounds2(tessellateCurve(candidate.curve)) };
}

/** An entry that is in several of the lists gives one candidate. */
export function selectSnapCandidates(
  entryLists: readonly (readonly SnapEntry[])[],
  bounds: Bounds2,
): SnapCandidate[] {
  const candidates = new Set<SnapCandidate>();
  entryLists.forEach(entries => {
    for (let index = 0; index < entries.length; index++) {
      if (hasBoundsOverlap2(entries[index].bounds, bounds)) {
        candidates.add(entries[index].candidate);
      }
    }
  });
  return Array.from(candidates);
}
