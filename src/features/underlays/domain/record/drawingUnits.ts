import { findMinimumBy } from '#shared/domain/collections';
import type { Bounds2 } from '#shared/domain/geometry';
import { MM_PER_FOOT, MM_PER_INCH, MM_PER_METRE, type LengthUnit } from '#shared/domain/units';
import { getLongestSide } from './underlayPlacement';

/** The label of each is `underlays:units.<name>`. */
export const DRAWING_UNITS = [
  { name: 'millimetres', mmPerUnit: 1, isImperial: false },
  { name: 'centimetres', mmPerUnit: 10, isImperial: false },
  { name: 'metres', mmPerUnit: MM_PER_METRE, isImperial: false },
  { name: 'inches', mmPerUnit: MM_PER_INCH, isImperial: true },
  { name: 'feet', mmPerUnit: MM_PER_FOOT, isImperial: true },
] as const;

export type DrawingUnit = (typeof DRAWING_UNITS)[number];

/** The longest side of a building's drawing, with its dimensions and notes. */
const SIDE_MM = { minimum: 4000, typical: 30_000, maximum: 400_000 };

export function classifyDrawingSize(
  extents: Bounds2,
  mmPerUnit: number,
): 'tooSmall' | 'plausible' | 'tooLarge' {
  const side = getLongestSide(extents) * mmPerUnit;
  if (side < SIDE_MM.minimum) {
    return 'tooSmall';
  }
  return side > SIDE_MM.maximum ? 'tooLarge' : 'plausible';
}

/** A unit of the other system must be closer to the typical size by this factor. */
const OTHER_SYSTEM_FACTOR = 3;

/** Returns the unit that makes `extents` most like a building, if any makes it plausible. */
export function findLikelyUnit(
  extents: Bounds2,
  projectUnits: LengthUnit,
): DrawingUnit | undefined {
  return findMinimumBy(
    DRAWING_UNITS.filter(unit => classifyDrawingSize(extents, unit.mmPerUnit) === 'plausible'),
    ({ mmPerUnit, isImperial }) => {
      const ratio = (getLongestSide(extents) * mmPerUnit) / SIDE_MM.typical;
      const isSameSystem = isImperial === (projectUnits === 'ft-in');
      return Math.max(ratio, 1 / ratio) * (isSameSystem ? 1 : OTHER_SYSTEM_FACTOR);
    },
  );
}
