import {
  calculateBulge,
  convertToRadians,
  dot2,
  getDirection2,
  scale2,
} from '#shared/domain/geometry';
import type { Point2, Vector2 } from '#shared/domain/geometry';
import { getStrokeToleranceMm, HAND_DEVIATION } from '../screenTolerances';
import { PointMoments } from './PointMoments';
import { getPolylineLength, type SampledStroke } from './sampleStroke';
import { splitAtCorners } from './splitAtCorners';

/** A short stroke strays less. */
const MAXIMUM_DEVIATION_FRACTION = 0.011;

/** An arc costs almost two lines, so it replaces a corner only if it fits about as well. */
const ARC_COST_FACTOR = 1.8;
/** A hand bows a straight line by up to about 35°. */
const MINIMUM_ARC_BULGE = Math.tan(convertToRadians(35) / 4);
const COLLINEAR_COSINE = Math.cos(convertToRadians(22));

/** A part of a stroke. `centroid` and `direction` give its best line. */
export interface StrokeSegment {
  readonly samples: readonly Point2[];
  readonly start: Point2;
  readonly middle: Point2;
  readonly end: Point2;
  readonly centroid: Point2;
  readonly direction: Vector2;
  readonly isArc: boolean;
}

interface Partition {
  readonly cost: number;
  readonly lastStartIndex: number;
  readonly isLastArc: boolean;
}

/** Splits a stroke into the lines and arcs that the user meant. */
export function segmentStroke(
  { samples, length }: SampledStroke,
  mmPerPoint: number,
): StrokeSegment[] {
  const deviation = Math.min(HAND_DEVIATION * mmPerPoint, MAXIMUM_DEVIATION_FRACTION * length);
  const lineCost = samples.length * deviation ** 2;
  const cornerSampleCount = Math.round(
    (samples.length * getStrokeToleranceMm('cornerRadius', length, mmPerPoint)) / length,
  );
  const hasMinimumLength = (segment: StrokeSegment): boolean =>
    getPolylineLength(segment.samples) >=
    getStrokeToleranceMm(segment.isArc ? 'arcLength' : 'lineLength', length, mmPerPoint);
  const segments = splitAtCorners(samples, cornerSampleCount).flatMap(part =>
    partitionSamples(part, lineCost),
  );
  return mergeCollinearLines(segments.filter(hasMinimumLength));
}

/** Minimises the squared error plus a cost per segment, by dynamic programming. */
function partitionSamples(samples: readonly Point2[], lineCost: number): StrokeSegment[] {
  const partitions = samples.map((_, index): Partition => ({
    cost: index === 0 ? 0 : Infinity,
    lastStartIndex: 0,
    isLastArc: false,
  }));
  for (let startIndex = 0; startIndex < samples.length; startIndex++) {
    const moments = new PointMoments(samples[startIndex]);
    moments.addPoint(samples[startIndex]);
    for (let endIndex = startIndex + 1; endIndex < samples.length; endIndex++) {
      moments.addPoint(samples[endIndex]);
      const costAsLine = moments.getLineError() + lineCost;
      const costAsArc = moments.getCircleError() + lineCost * ARC_COST_FACTOR;
      const cost = partitions[startIndex].cost + Math.min(costAsLine, costAsArc);
      if (cost < partitions[endIndex].cost) {
        partitions[endIndex] = {
          cost,
          lastStartIndex: startIndex,
          isLastArc: costAsArc < costAsLine,
        };
      }
    }
  }
  const segments: StrokeSegment[] = [];
  for (
    let endIndex = samples.length - 1;
    endIndex > 0;
    endIndex = partitions[endIndex].lastStartIndex
  ) {
    const { lastStartIndex, isLastArc } = partitions[endIndex];
    segments.unshift(createSegment(samples.slice(lastStartIndex, endIndex + 1), isLastArc));
  }
  return segments;
}

function createSegment(samples: readonly Point2[], isCurved: boolean): StrokeSegment {
  const start = samples[0];
  const middle = samples[Math.floor(samples.length / 2)];
  const end = samples[samples.length - 1];
  const moments = new PointMoments(start);
  samples.forEach(sample => moments.addPoint(sample));
  const axis = moments.getLineDirection();
  return {
    samples,
    start,
    middle,
    end,
    centroid: moments.getCentroid(),
    direction: dot2(axis, getDirection2(start, end)) < 0 ? scale2(axis, -1) : axis,
    isArc:
      isCurved &&
      (start === end || Math.abs(calculateBulge(start, middle, end)) > MINIMUM_ARC_BULGE),
  };
}

function mergeCollinearLines(segments: readonly StrokeSegment[]): StrokeSegment[] {
  const merged: StrokeSegment[] = [];
  for (const segment of segments) {
    const previous = merged[merged.length - 1];
    if (
      previous &&
      !previous.isArc &&
      !segment.isArc &&
      dot2(previous.direction, segment.direction) > COLLINEAR_COSINE
    ) {
      merged[merged.length - 1] = createSegment([...previous.samples, ...segment.samples], false);
    } else {
      merged.push(segment);
    }
  }
  return merged;
}
