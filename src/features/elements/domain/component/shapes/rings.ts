import {
  addScaled2,
  createUnitVector,
  FULL_TURN,
  getBoundsCorners,
  listRadialDirections,
  type Ring,
} from '#shared/domain/geometry';

export type Interval = readonly [minimum: number, maximum: number];

/** The fewest segments whose facets still count as one smooth surface. */
const SMOOTH_SEGMENT_COUNT = 20;
const CORNER_SEGMENT_COUNT = SMOOTH_SEGMENT_COUNT / 4;

/** For circles that are large enough on paper for their corners to show. */
export const FINE_SEGMENT_COUNT = 48;

/** Leaves a straight edge between two corners, so that no edge has a length of 0. */
const MAXIMUM_RADIUS_RATIO = 0.49;

export function centreInterval(centre: number, length: number): Interval {
  return [centre - length / 2, centre + length / 2];
}

/** Returns the interval from 0 to `length` without `margin` at each end. */
export function insetInterval(length: number, margin: number): Interval {
  return [margin, length - margin];
}

/** Divides an interval into equal parts of about `targetLength` that are `gap` apart. */
export function divideInterval([start, end]: Interval, targetLength: number, gap = 0): Interval[] {
  const count = Math.max(1, Math.round((end - start) / targetLength));
  const pitch = (end - start + gap) / count;
  return Array.from({ length: count }, (_value, index) => [
    start + index * pitch,
    start + (index + 1) * pitch - gap,
  ]);
}

/** Returns the first and the last `length` of an interval. */
export function listEndIntervals([start, end]: Interval, length: number): Interval[] {
  return [
    [start, start + length],
    [end - length, end],
  ];
}

export function getMiddle([start, end]: Interval): number {
  return (start + end) / 2;
}

export function createRectangle([minX, maxX]: Interval, [minY, maxY]: Interval): Ring {
  return getBoundsCorners({ minX, minY, maxX, maxY });
}

/** The edges of any two results are pairwise parallel, so they can be lofted. */
export function createRoundedRectangle(x: Interval, y: Interval, cornerRadius: number): Ring {
  const shorterSide = Math.min(x[1] - x[0], y[1] - y[0]);
  const radius = Math.min(cornerRadius, shorterSide * MAXIMUM_RADIUS_RATIO);
  const centres = createRectangle([x[0] + radius, x[1] - radius], [y[0] + radius, y[1] - radius]);
  return centres.flatMap((centre, cornerIndex) =>
    Array.from({ length: CORNER_SEGMENT_COUNT + 1 }, (_value, index) => {
      const quarterTurns = 2 + cornerIndex + index / CORNER_SEGMENT_COUNT;
      return addScaled2(centre, createUnitVector((quarterTurns * FULL_TURN) / 4), radius);
    }),
  );
}

export function createEllipse(x: Interval, y: Interval, segmentCount = SMOOTH_SEGMENT_COUNT): Ring {
  return listRadialDirections(segmentCount).map(direction => ({
    x: getMiddle(x) + (direction.x * (x[1] - x[0])) / 2,
    y: getMiddle(y) + (direction.y * (y[1] - y[0])) / 2,
  }));
}

export function createDisc(centreX: number, centreY: number, diameter: number): Ring {
  return createEllipse(centreInterval(centreX, diameter), centreInterval(centreY, diameter));
}

export function createRing(...points: (readonly [x: number, y: number])[]): Ring {
  return points.map(([x, y]) => ({ x, y }));
}
