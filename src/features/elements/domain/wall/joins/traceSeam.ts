import type { Point2 } from '#shared/domain/geometry';
import { getSignedDistance } from '../cells';
import { getFacingSide, type Arm, type EndPair } from './arm';
import { intersectOffsets } from './intersectOffsets';
import { getLayerProfile, type LayerProfile } from './layerProfile';
import { listCrossedCounts, type CrossedCounts } from './listCrossedCounts';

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
  const seam = locateSeam(pair, profiles, crossedCounts);
  return seam && pair.some((arm, pairIndex) => hasMitreOutsideArc(arm, pairIndex, seam))
    ? locateSeam(pair, profiles, replaceMitres(crossedCounts))
    : seam;
}

function locateSeam(
  pair: EndPair,
  profiles: readonly LayerProfile[],
  crossedCounts: readonly CrossedCounts[],
): Seam | undefined {
  const points = crossedCounts.map(counts =>
    intersectOffsets(
      pair[0],
      profiles[0].offsets[counts[0]],
      pair[1],
      profiles[1].offsets[counts[1]],
    ),
  );
  return points.every(point => point !== undefined)
    ? { profiles, points, crossedCounts }
    : undefined;
}

/** A long mitre can leave a curved layer on its concave side, which would open a gap. */
function hasMitreOutsideArc(
  { shape: { path } }: Arm,
  pairIndex: number,
  { points, profiles, crossedCounts }: Seam,
): boolean {
  const getOffset = (index: number): number =>
    profiles[pairIndex].offsets[crossedCounts[index][pairIndex]];
  const isLeavingLayer = (startIndex: number, endIndex: number): boolean => {
    const { distanceAlong } = path.projectPoint(points[startIndex]);
    const side = path.getFacetLine(distanceAlong, getOffset(startIndex));
    return (
      getSignedDistance(side, points[endIndex]) * (getOffset(endIndex) - getOffset(startIndex)) < 0
    );
  };
  return (
    path.isArc &&
    points.some(
      (_point, index) =>
        isMitreEnd(crossedCounts, index) &&
        (isLeavingLayer(index - 1, index) || isLeavingLayer(index, index - 1)),
    )
  );
}

function isMitreEnd(crossedCounts: readonly CrossedCounts[], index: number): boolean {
  return (
    index > 0 &&
    crossedCounts[index].every((count, pairIndex) => count > crossedCounts[index - 1][pairIndex])
  );
}

/** Turns each mitre into a butt joint in which the first wall passes. */
function replaceMitres(crossedCounts: readonly CrossedCounts[]): CrossedCounts[] {
  return crossedCounts.flatMap((counts, index): CrossedCounts[] =>
    isMitreEnd(crossedCounts, index)
      ? [[crossedCounts[index - 1][0], counts[1]], counts]
      : [counts],
  );
}
