import type { Point2, Region, Transform2 } from '../geometry';
import { getFamilyTransform, type LineFamily } from './LineFamily';

/** In line spacings. Assigns a line on a shared edge to one region, whatever the rounding error. */
const LINE_INDEX_BIAS = 1e-4;

/** Returns the segments of `family` inside `regions`, by scanline conversion. */
export function clipLineFamily(
  family: LineFamily,
  patternTransform: Transform2,
  regions: readonly Region[],
): Point2[][] {
  const transform = getFamilyTransform(family, patternTransform);
  const { a, b, c, d, e, f } = transform;
  const segments: Point2[][] = [];

  collectCrossings(regions, transform).forEach((crossings, lineIndex) => {
    const limits = family.dash ? splitIntoDashes(crossings, family.dash, lineIndex) : crossings;
    const originX = c * lineIndex + e;
    const originY = d * lineIndex + f;
    for (let index = 0; index < limits.length; index += 2) {
      const start = limits[index];
      const end = limits[index + 1];
      segments.push([
        { x: originX + a * start, y: originY + b * start },
        { x: originX + a * end, y: originY + b * end },
      ]);
    }
  });
  return segments;
}

/** Returns, by line index, the ascending distances at which the line crosses a boundary. */
function collectCrossings(
  regions: readonly Region[],
  { a, b, c, d, e, f }: Transform2,
): Map<number, number[]> {
  const determinant = a * d - b * c;
  const crossingsByLine = new Map<number, number[]>();
  for (const ring of regions.flat()) {
    const points = ring.map(({ x, y }) => ({
      x: (d * (x - e) - c * (y - f)) / determinant,
      y: (a * (y - f) - b * (x - e)) / determinant - LINE_INDEX_BIAS,
    }));
    for (let index = 0; index < points.length; index++) {
      addEdgeCrossings(points[index], points[(index + 1) % points.length], crossingsByLine);
    }
  }
  return crossingsByLine;
}

function addEdgeCrossings(
  start: Point2,
  end: Point2,
  crossingsByLine: Map<number, number[]>,
): void {
  const slope = (end.x - start.x) / (end.y - start.y);
  const maximumY = Math.max(start.y, end.y);
  for (let lineIndex = Math.ceil(Math.min(start.y, end.y)); lineIndex < maximumY; lineIndex++) {
    const distance = start.x + slope * (lineIndex - start.y);
    const crossings = crossingsByLine.get(lineIndex);
    if (crossings) {
      insertSorted(crossings, distance);
    } else {
      crossingsByLine.set(lineIndex, [distance]);
    }
  }
}

// Most lines have two crossings, for which the comparator calls of `sort` dominate on Hermes.
function insertSorted(values: number[], value: number): void {
  let index = values.length;
  for (; index > 0 && values[index - 1] > value; index--) {
    values[index] = values[index - 1];
  }
  values[index] = value;
}

/** `spanLimits` and the result alternate between the start and the end of an interval. */
function splitIntoDashes(
  spanLimits: readonly number[],
  { length, period, shift }: NonNullable<LineFamily['dash']>,
  lineIndex: number,
): number[] {
  const phase = shift * lineIndex;
  const dashLimits: number[] = [];
  for (let index = 0; index < spanLimits.length; index += 2) {
    const spanStart = spanLimits[index];
    const spanEnd = spanLimits[index + 1];
    const firstStart = phase + (Math.floor((spanStart - length - phase) / period) + 1) * period;
    for (let start = firstStart; start < spanEnd; start += period) {
      const end = start + length;
      dashLimits.push(start > spanStart ? start : spanStart, end < spanEnd ? end : spanEnd);
    }
  }
  return dashLimits;
}
