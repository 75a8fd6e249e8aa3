import type { Point2, Region, Ring, Transform2 } from '../geometry';
import { getFamilyTransform, type LineFamily } from './LineFamily';
import { scanRings } from './scanRings';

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
  const { length = 0, period = 0, shift = 0 } = family.dash ?? {};
  const segments: Point2[][] = [];

  function addSegment(lineIndex: number, start: number, end: number): void {
    const originX = c * lineIndex + e;
    const originY = d * lineIndex + f;
    segments[segments.length] = [
      { x: originX + a * start, y: originY + b * start },
      { x: originX + a * end, y: originY + b * end },
    ];
  }

  function addDashes(lineIndex: number, spanStart: number, spanEnd: number): void {
    const phase = shift * lineIndex;
    const firstStart = phase + (Math.floor((spanStart - length - phase) / period) + 1) * period;
    for (let start = firstStart; start < spanEnd; start += period) {
      const end = start + length;
      addSegment(lineIndex, start > spanStart ? start : spanStart, end < spanEnd ? end : spanEnd);
    }
  }

  const rings = regions.flat().map(ring => convertToFamilyCoordinates(ring, transform));
  scanRings(rings, family.dash ? addDashes : addSegment);
  return segments;
}

function convertToFamilyCoordinates(ring: Ring, { a, b, c, d, e, f }: Transform2): Ring {
  const determinant = a * d - b * c;
  return ring.map(({ x, y }) => ({
    x: (d * (x - e) - c * (y - f)) / determinant,
    y: (a * (y - f) - b * (x - e)) / determinant - LINE_INDEX_BIAS,
  }));
}
