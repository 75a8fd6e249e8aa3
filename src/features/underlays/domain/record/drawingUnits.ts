import { findMaximumBy, findMinimumBy } from '#shared/domain/collections';
import { getLongestSide, type Bounds2 } from '#shared/domain/geometry';
import { MM_PER_FOOT, MM_PER_INCH, MM_PER_METRE, type LengthUnit } from '#shared/domain/units';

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
const SIDE_MM = { minimum: 4000, typical: 20_000, maximum: 400_000 };
/** A less common unit must be closer to the typical size by this factor. */
const RARITY_FACTORS = { centimetres: 3, otherSystem: 5 };
const DOOR_WIDTH_MM = { minimum: 600, maximum: 1200 };
const MINIMUM_DOOR_COUNT = 3;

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

/**
 * Returns the unit in which a drawing looks most like a building: by its doors if it has some, and
 * otherwise by its size. Undefined if its size is implausible in every unit.
 */
export function findLikelyUnit(
  extents: Bounds2,
  swingRadii: readonly number[],
  projectUnits: LengthUnit,
): DrawingUnit | undefined {
  const units = DRAWING_UNITS.filter(
    ({ mmPerUnit }) => classifyDrawingSize(extents, mmPerUnit) === 'plausible',
  );
  const unitByDoors = findMaximumBy(
    units.filter(({ mmPerUnit }) => hasDoors(swingRadii, mmPerUnit)),
    ({ mmPerUnit }) => countDoors(swingRadii, mmPerUnit),
  );
  const unitBySize = findMinimumBy(units, unit => {
    const ratio = (getLongestSide(extents) * unit.mmPerUnit) / SIDE_MM.typical;
    return Math.max(ratio, 1 / ratio) * getRarityFactor(unit, projectUnits);
  });
  return unitByDoors ?? unitBySize;
}

function getRarityFactor({ name, isImperial }: DrawingUnit, projectUnits: LengthUnit): number {
  if (isImperial !== (projectUnits === 'ft-in')) {
    return RARITY_FACTORS.otherSystem;
  }
  return name === 'centimetres' ? RARITY_FACTORS.centimetres : 1;
}

export function hasDoors(swingRadii: readonly number[], mmPerUnit: number): boolean {
  return countDoors(swingRadii, mmPerUnit) >= MINIMUM_DOOR_COUNT;
}

function countDoors(swingRadii: readonly number[], mmPerUnit: number): number {
  return swingRadii
    .map(radius => radius * mmPerUnit)
    .filter(width => width >= DOOR_WIDTH_MM.minimum && width <= DOOR_WIDTH_MM.maximum).length;
}
