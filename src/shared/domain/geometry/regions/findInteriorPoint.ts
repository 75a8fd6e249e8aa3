import { calculateBounds2, getBoundsCentre2 } from '../bounds/bounds';
import type { Point2 } from '../coordinates/point2';
import { getCurveLength, getCurvePoint } from '../curves/curve';
import { getSegmentDistance } from '../curves/getSegmentDistance';
import { getLoopCurves } from '../paths/path';
import { isPointInRegion, type Region } from './region';

const LABEL_INSETS_MM = [100, 600, 1500];

/** Returns a point that is far from the edges, for a label. */
export function findInteriorPoint(region: Region): Point2 | undefined {
  const edges = region.flatMap(getLoopCurves);
  let bestPoint: Point2 | undefined;
  let bestClearance = -Infinity;

  // The search starts at the candidate's own edge, where most candidates already lose.
  function tryCandidate(point: Point2, firstEdgeIndex: number): void {
    let clearance = Infinity;
    for (let offset = 0; offset < edges.length && clearance > bestClearance; offset++) {
      const { start, end } = edges[(firstEdgeIndex + offset) % edges.length];
      clearance = Math.min(clearance, getSegmentDistance(point, start, end));
    }
    if (clearance > bestClearance && isPointInRegion(point, region)) {
      bestPoint = point;
      bestClearance = clearance;
    }
  }

  tryCandidate(getBoundsCentre2(calculateBounds2(region[0])), 0);
  edges.forEach((edge, index) =>
    LABEL_INSETS_MM.forEach(inset =>
      tryCandidate(getCurvePoint(edge, getCurveLength(edge) / 2, inset), index),
    ),
  );
  return bestPoint;
}
