import type { Point2, Ring, Transform2 } from '../geometry';
import { getFamilyTransform, type LineFamily } from './LineFamily';
import { scanRings, type ScanEdge } from './scanRings';

/** In line spacings. Assigns a line on a shared edge to one region, whatever the rounding error. */
const LINE_INDEX_BIAS = 1e-4;

/** Appends the parts of `family` inside `rings` to `segments`, by scanline conversion. */
export function clipLineFamily(
  family: LineFamily,
  patternTransform: Transform2,
  rings: readonly Ring[],
  segments: Point2[][],
): void {
  const transform = getFamilyTransform(family, patternTransform);
  const { a, b, c, d, e, f } = transform;
  const { length = 0, period = 0, shift = 0 } = family.dash ?? {};

  function addSegment(lineIndex: number, start: number, end: number): void {
    const originX = c * lineIndex + e;
    const originY = d * lineIndex + f;
    segments[segments.length] = [
      { x: originX + a * start, y: originY + b * start },
      { x: originX + a * end, y: originY + b * end },
    ];
  }

  function addLines(left: ScanEdge, right: ScanEdge, startY: number, endY: number): void {
    for (let y = startY; y < endY; y++) {
      addSegment(y, left.originX + left.slope * y, right.originX + right.slope * y);
    }
  }

  function addDashes(left: ScanEdge, right: ScanEdge, startY: number, endY: number): void {
    for (let y = startY; y < endY; y++) {
      const spanStart = left.originX + left.slope * y;
      const spanEnd = right.originX + right.slope * y;
      const phase = shift * y;
      const firstStart = phase + (Math.floor((spanStart - length - phase) / period) + 1) * period;
      for (let start = firstStart; start < spanEnd; start += period) {
        const end = start + length;
        addSegment(y, start > spanStart ? start : spanStart, end < spanEnd ? end : spanEnd);
      }
    }
  }

  scanRings(
    rings.map(ring => convertToFamilyCoordinates(ring, transform)),
    family.dash ? addDashes : addLines,
  );
}

function convertToFamilyCoordinates(ring: Ring, { a, b, c, d, e, f }: Transform2): Ring {
  const determinant = a * d - b * c;
  return ring.map(({ x, y }) => ({
    x: (d * (x - e) - c * (y - f)) / determinant,
    y: (a * (y - f) - b * (x - e)) / determinant - LINE_INDEX_BIAS,
  }));
}
