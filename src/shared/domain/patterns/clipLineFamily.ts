import type { Point2, Ring, Transform2 } from '../geometry';
import { getFamilyTransform, type LineFamily } from './LineFamily';
import { scanRings, type ScanEdge } from './scanRings';

/** In line spacings. Assigns a line on a shared edge to one region, whatever the rounding error. */
const LINE_INDEX_BIAS = 1e-4;

/** Allows for rounding between edges that overlap, as those of a cropped ring can. */
const MINIMUM_LENGTH = 1e-6;

const CONTINUOUS_LINE = { length: Infinity, period: Infinity, shift: 0 };

/** Appends the parts of `family` inside `rings` to `segments`, by scanline conversion. */
export function clipLineFamily(
  family: LineFamily,
  patternTransform: Transform2,
  rings: readonly Ring[],
  segments: Point2[][],
): void {
  const transform = getFamilyTransform(family, patternTransform);
  const { dash } = family;
  const { length, period, shift } = dash ?? CONTINUOUS_LINE;
  let segmentCount = segments.length;

  function addLines(left: ScanEdge, right: ScanEdge, startY: number, endY: number): void {
    const { a, b, c, d, e, f } = transform;
    const { originX: leftX, slope: leftSlope } = left;
    const { originX: rightX, slope: rightSlope } = right;
    for (let y = startY; y < endY; y++) {
      const spanStart = leftX + leftSlope * y;
      const spanEnd = rightX + rightSlope * y;
      const phase = shift * y;
      let dashStart = dash
        ? phase + (Math.floor((spanStart - length - phase) / period) + 1) * period
        : spanStart;
      for (; dashStart < spanEnd; dashStart += period) {
        const start = dashStart > spanStart ? dashStart : spanStart;
        const end = dashStart + length < spanEnd ? dashStart + length : spanEnd;
        if (end - start > MINIMUM_LENGTH) {
          const originX = c * y + e;
          const originY = d * y + f;
          segments[segmentCount++] = [
            { x: originX + a * start, y: originY + b * start },
            { x: originX + a * end, y: originY + b * end },
          ];
        }
      }
    }
  }

  scanRings(rings, invertFamilyTransform(transform), addLines);
}

function invertFamilyTransform({ a, b, c, d, e, f }: Transform2): Transform2 {
  const determinant = a * d - b * c;
  return {
    a: d / determinant,
    b: -b / determinant,
    c: -c / determinant,
    d: a / determinant,
    e: (c * f - d * e) / determinant,
    f: (b * e - a * f) / determinant - LINE_INDEX_BIAS,
  };
}
