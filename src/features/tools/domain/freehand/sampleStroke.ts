import { getMinimumBy } from '#shared/domain/collections';
import {
  dot2,
  getDirection2,
  getDistance2,
  getSignedArea,
  interpolate2,
  type Point2,
} from '#shared/domain/geometry';
import { getStrokeToleranceMm } from '../screenTolerances';

/** Segmentation takes time in proportion to its square. */
const SAMPLE_COUNT = 180;
/** The ends of a closed stroke can overlap by this many samples. */
const OVERLAP_SAMPLE_COUNT = 22;
const CORNER_SAMPLE_COUNT = 5;

export interface SampledStroke {
  /** Evenly spaced. A closed stroke runs clockwise from its sharpest corner. */
  readonly samples: readonly Point2[];
  readonly length: number;
  readonly isClosed: boolean;
}

export function getPolylineLength(points: readonly Point2[]): number {
  return points.slice(1).reduce((sum, point, index) => sum + getDistance2(points[index], point), 0);
}

export function sampleStroke(points: readonly Point2[], mmPerPoint: number): SampledStroke {
  const length = getPolylineLength(points);
  const samples = resamplePolyline(points, length / SAMPLE_COUNT);
  const { startIndex, endIndex, gap } = findClosestEnds(samples);
  // Without the second limit, every short stroke would count as closed.
  const isClosed =
    gap < Math.min(getStrokeToleranceMm('closingGap', length, mmPerPoint), length / 8);
  if (!isClosed) {
    return { samples, length, isClosed };
  }
  const loop = samples.slice(startIndex, endIndex + 1);
  const clockwiseLoop = getSignedArea(loop) > 0 ? loop.reverse() : loop;
  return { samples: rotateToSharpestCorner(clockwiseLoop), length, isClosed };
}

function resamplePolyline(points: readonly Point2[], spacing: number): Point2[] {
  const samples = [points[0]];
  let travelledLength = 0;
  points.slice(1).forEach((end, index) => {
    const edgeLength = getDistance2(points[index], end);
    while (samples.length * spacing < travelledLength + edgeLength) {
      samples.push(
        interpolate2(points[index], end, (samples.length * spacing - travelledLength) / edgeLength),
      );
    }
    travelledLength += edgeLength;
  });
  return [...samples, points[points.length - 1]];
}

function findClosestEnds(samples: readonly Point2[]): {
  startIndex: number;
  endIndex: number;
  gap: number;
} {
  const firstEndIndex = Math.max(0, samples.length - OVERLAP_SAMPLE_COUNT);
  const pairs = samples.slice(0, OVERLAP_SAMPLE_COUNT).flatMap((start, startIndex) =>
    samples.slice(firstEndIndex).map((end, index) => ({
      startIndex,
      endIndex: firstEndIndex + index,
      gap: getDistance2(start, end),
    })),
  );
  return getMinimumBy(pairs, pair => pair.gap);
}

function rotateToSharpestCorner(loop: readonly Point2[]): Point2[] {
  const getSample = (index: number): Point2 => loop[(index + loop.length) % loop.length];
  const turnCosines = loop.map((sample, index) =>
    dot2(
      getDirection2(getSample(index - CORNER_SAMPLE_COUNT), sample),
      getDirection2(sample, getSample(index + CORNER_SAMPLE_COUNT)),
    ),
  );
  const cornerIndex = turnCosines.indexOf(Math.min(...turnCosines));
  return [...loop.slice(cornerIndex), ...loop.slice(0, cornerIndex + 1)];
}
