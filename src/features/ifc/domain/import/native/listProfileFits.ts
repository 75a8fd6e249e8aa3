import { calculateBounds2, getBoundsCentre2, getLength2, subtract2 } from '#shared/domain/geometry';
import type { Point2 } from '#shared/domain/geometry';
import { roundMeasuredSize } from './addLayeredType';
import { SHAPE_TOLERANCE_MM } from './isSameShape';

/** Of the diameter. A hexagon has 0.87, and a rectangle, such as a beam with round holes, at most 0.71. */
const MINIMUM_ROUND_WIDTH_RATIO = 0.8;

export interface ProfileFit {
  readonly builderName: string;
  readonly params: Record<string, number>;
}

/** Returns the profiles whose vertices are as far from their centre as those of `section`. */
export function listProfileFits(section: readonly Point2[], isCurved: boolean): ProfileFit[] {
  const centre = getBoundsCentre2(calculateBounds2(section));
  const offsets = section.map(point => subtract2(point, centre));
  const widths = listDistinctSizes(offsets.map(({ x }) => x));
  const depths = listDistinctSizes(offsets.map(({ y }) => y));
  const [width, innerWidth] = widths;
  const [depth, innerDepth] = depths;
  if (widths.length === 1 && depths.length === 1) {
    return [{ builderName: 'rectangular', params: { width, depth } }];
  }
  if (widths.length === 2 && depths.length === 2) {
    const thickness = roundMeasuredSize((depth - innerDepth) / 2);
    return Math.abs(width - innerWidth - 2 * thickness) < SHAPE_TOLERANCE_MM
      ? [{ builderName: 'hollowRectangular', params: { width, depth, wallThickness: thickness } }]
      : [
          {
            builderName: 'iSection',
            params: { width, depth, webThickness: innerWidth, flangeThickness: thickness },
          },
        ];
  }
  const diameters = isCurved ? listDistinctSizes(offsets.map(getLength2)) : [];
  const [diameter, innerDiameter] = diameters;
  if (Math.min(width, depth) < MINIMUM_ROUND_WIDTH_RATIO * diameter) {
    return [];
  }
  if (diameters.length === 2) {
    const wallThickness = roundMeasuredSize((diameter - innerDiameter) / 2);
    return [{ builderName: 'hollowRound', params: { diameter, wallThickness } }];
  }
  return diameters.length === 1 ? [{ builderName: 'round', params: { diameter } }] : [];
}

/** Returns twice each distinct, nonzero distance from the centre, in descending order. */
function listDistinctSizes(offsets: readonly number[]): number[] {
  return Array.from(new Set(offsets.map(offset => 2 * Math.abs(offset))))
    .filter(size => size > SHAPE_TOLERANCE_MM)
    .sort((a, b) => b - a)
    .filter((size, index, sizes) => index === 0 || sizes[index - 1] - size > SHAPE_TOLERANCE_MM)
    .map(roundMeasuredSize);
}
