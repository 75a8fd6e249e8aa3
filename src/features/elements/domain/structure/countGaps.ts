import { POINT_TOLERANCE_MM } from '#shared/domain/geometry';

/** Returns the fewest equal parts of `length` that are no longer than `maximumSpacing`. */
export function countGaps(length: number, maximumSpacing: number): number {
  return Math.max(1, Math.ceil((length - POINT_TOLERANCE_MM) / maximumSpacing));
}
