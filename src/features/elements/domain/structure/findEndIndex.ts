import { isSamePoint2, JOIN_TOLERANCE_MM, type Point2 } from '#shared/domain/geometry';
import type { BaseLineRecord } from '../baseLine';

/** Returns 0 if `point` joins the start of the base line, 1 if it joins the end, and otherwise -1. */
export function findEndIndex({ baseLine }: BaseLineRecord, point: Point2): number {
  return baseLine.findIndex(end => isSamePoint2(end, point, JOIN_TOLERANCE_MM));
}
