import { createCirculationError } from '../circulation/circulationErrors';
import { getRangeLength } from '../walkway/curveRanges';
import { validateRangeLength } from '../walkway/listLegs';
import type { CurveRange } from '../walkway/WalkwayLayout';

export const MINIMUM_RUN_LENGTH_MM = 50;
const MAXIMUM_SLOPE_PERCENT = 100;

/** Returns the sloped length of each leg. Two landings less than `width` apart merge, as in a U. */
export function listRunLengths(legs: readonly CurveRange[], width: number): number[] {
  const endLegs = [legs[0], legs[legs.length - 1]];
  endLegs.forEach(leg => validateRangeLength(leg, MINIMUM_RUN_LENGTH_MM));
  return legs.map(leg =>
    endLegs.includes(leg) || getRangeLength(leg) >= width ? getRangeLength(leg) : 0,
  );
}

/** `slope` is in percent. */
export function validateSlope(slope: number): void {
  if (slope <= 0 || slope > MAXIMUM_SLOPE_PERCENT) {
    throw createCirculationError(
      'slopeOutOfRange',
      `slope must be greater than 0 and at most ${MAXIMUM_SLOPE_PERCENT}, received ${slope}`,
      { maximum: MAXIMUM_SLOPE_PERCENT },
    );
  }
}
