import { findMinimumBy, sumBy } from '#shared/domain/collections';
import { getCurveDistance, getCurveLength, getDistance2 } from '#shared/domain/geometry';
import type { Point2 } from '#shared/domain/geometry';
import { SCAN_JOIN_TOLERANCE_MM } from '../scanTolerances';
import { listFaces, type ScanPlan } from './ScanPlan';

const MINIMUM_WALL_COUNT = 3;
/** Three sides of a room that is twice as wide as it is deep. An open side may be real. */
const MINIMUM_CLOSURE = 0.5;

export interface ScanCoverage {
  /** 0 for a single straight wall, and 1 for an outline without gaps. */
  readonly closure: number;
  /** The wall ends that meet no other wall. */
  readonly openEnds: readonly Point2[];
  readonly isSufficient: boolean;
}

/** RoomPlan reports no coverage of its own, so this compares the gaps with the walls. */
export function calculateCoverage(plan: ScanPlan): ScanCoverage {
  const curves = listFaces(plan).map(face => face.curve);
  const openEnds = curves.flatMap(curve =>
    [curve.start, curve.end].filter(end =>
      curves.every(
        other => other === curve || getCurveDistance(other, end) > SCAN_JOIN_TOLERANCE_MM,
      ),
    ),
  );
  const gapLength = sumBy(openEnds, end => getNearestDistance(end, openEnds)) / 2;
  const wallLength = sumBy(curves, getCurveLength);
  const closure = wallLength > gapLength ? 1 - gapLength / wallLength : 0;
  return {
    closure,
    openEnds,
    isSufficient: curves.length >= MINIMUM_WALL_COUNT && closure >= MINIMUM_CLOSURE,
  };
}

function getNearestDistance(point: Point2, points: readonly Point2[]): number {
  const others = points.filter(other => other !== point);
  return getDistance2(point, findMinimumBy(others, other => getDistance2(other, point)) ?? point);
}
