import { findMaximumBy } from '../../collections';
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
  const points = [
    getBoundsCentre2(calculateBounds2(region[0])),
    ...edges.flatMap(edge =>
      LABEL_INSETS_MM.map(inset => getCurvePoint(edge, getCurveLength(edge) / 2, inset)),
    ),
  ];
  return findMaximumBy(
    points.filter(point => isPointInRegion(point, region)),
    point => Math.min(...edges.map(({ start, end }) => getSegmentDistance(point, start, end))),
  );
}
