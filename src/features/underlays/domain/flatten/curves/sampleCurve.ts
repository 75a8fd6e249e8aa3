import { calculateBounds2, getSegmentDistance, type Point2 } from '#shared/domain/geometry';
import { RELATIVE_CHORD_TOLERANCE } from './arcs';

const MAXIMUM_SUBDIVISION_DEPTH = 6;

/** Two ratios, because the middle of an S-shaped piece lies on its chord. */
const TEST_RATIOS = [1 / 3, 2 / 3];

/**
 * Returns a polyline along one polynomial piece, whose parameter runs from 0 to 1, without its
 * first point. The size of `controlPoints` sets the tolerance.
 */
export function sampleCurve(
  getPoint: (ratio: number) => Point2,
  controlPoints: readonly Point2[],
): Point2[] {
  const { minX, minY, maxX, maxY } = calculateBounds2(controlPoints);
  const tolerance = 2 * RELATIVE_CHORD_TOLERANCE * Math.hypot(maxX - minX, maxY - minY);

  function sampleInterval(startRatio: number, depth: number): Point2[] {
    const length = 2 ** -depth;
    const start = getPoint(startRatio);
    const end = getPoint(startRatio + length);
    const shouldSplit =
      depth < MAXIMUM_SUBDIVISION_DEPTH &&
      TEST_RATIOS.some(
        ratio => getSegmentDistance(getPoint(startRatio + ratio * length), start, end) > tolerance,
      );
    return shouldSplit
      ? [
          ...sampleInterval(startRatio, depth + 1),
          ...sampleInterval(startRatio + length / 2, depth + 1),
        ]
      : [end];
  }

  return sampleInterval(0, 0);
}
