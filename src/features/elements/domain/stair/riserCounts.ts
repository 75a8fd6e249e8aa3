import type { RecordReader, Stair } from '#features/model/domain';
import { POINT_TOLERANCE_MM } from '#shared/domain/geometry';
import { getRangeLength } from '../walkway/curveRanges';
import { listLegs } from '../walkway/listLegs';
import { getExtentHeight } from '../verticalExtent';
import type { CurveRange } from '../walkway/WalkwayLayout';

/** A flight has at least one tread. */
export const MINIMUM_RISER_COUNT = 2;

export function calculateRiserCount(totalRise: number, targetRiserHeight: number): number {
  return Math.round(totalRise / targetRiserHeight);
}

/**
 * Returns the riser count of each leg, which is 0 if it has no flight. Legs are filled from the
 * bottom, and the last one takes all that remain, whatever its length.
 */
export function distributeRisers(
  legs: readonly CurveRange[],
  tread: number,
  riserCount: number,
): number[] {
  let remainingCount = riserCount;
  return legs.map((leg, index) => {
    const capacity = index === legs.length - 1 ? Infinity : getRiserCapacity(leg, tread);
    const count = selectRiserCount(capacity, remainingCount);
    remainingCount -= count;
    return count;
  });
}

/** Returns the number of risers that lie beyond the end of the path. */
export function countRemainingRisers(stair: Stair, records: RecordReader): number {
  const legs = listLegs(stair);
  const lastIndex = legs.length - 1;
  const riserCount = calculateRiserCount(getExtentHeight(stair, records), stair.riser);
  const lastCount = distributeRisers(legs, stair.tread, riserCount)[lastIndex];
  return Math.max(0, lastCount - getRiserCapacity(legs[lastIndex], stair.tread));
}

function getRiserCapacity(leg: CurveRange, tread: number): number {
  const treadCount = Math.floor((getRangeLength(leg) + POINT_TOLERANCE_MM) / tread);
  return treadCount > 0 ? treadCount + 1 : 0;
}

/** Leaves either no riser, or enough for another flight. */
function selectRiserCount(capacity: number, remainingCount: number): number {
  if (capacity === 0 || capacity >= remainingCount) {
    return Math.min(capacity, remainingCount);
  }
  const count = Math.min(capacity, remainingCount - MINIMUM_RISER_COUNT);
  return count < MINIMUM_RISER_COUNT ? remainingCount : count;
}
