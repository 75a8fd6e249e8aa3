import { addScaled2, convertToRadians, createUnitVector, type Point2 } from '../geometry';
import type { LineFamily } from './LineFamily';
import type { CutPattern } from './patternNames';

const ORIGIN = { x: 0, y: 0 };
const DOT_LENGTH = 0.06;

/** An irrational shift, so that the dots of neighbouring lines form no rows. */
const GOLDEN_FRACTION = 0.381966;

function movePoint(point: Point2, angle: number, distance: number): Point2 {
  return addScaled2(point, createUnitVector(convertToRadians(angle)), distance);
}

function createDots(angle: number, spacing: number, period: number): LineFamily {
  return { angle, spacing, dash: { length: DOT_LENGTH, period, shift: period * GOLDEN_FRACTION } };
}

/** One family for each side of the equilateral triangles on a hexagonal lattice. */
function createTriangles(angle: number, period: number, length: number): LineFamily[] {
  const side = {
    spacing: (period * Math.sqrt(3)) / 2,
    dash: { length, period, shift: period / 2 },
  };
  const origin = movePoint(ORIGIN, angle, period / 3);
  return [
    { ...side, angle, origin },
    { ...side, angle: angle + 60, origin },
    { ...side, angle: angle + 120, origin: movePoint(origin, angle, length) },
  ];
}

/** A diagonal chequerboard whose cells have three strokes each, in alternating directions. */
function createBasketWeave(cellSize: number): LineFamily[] {
  const dash = { length: cellSize, period: 2 * cellSize, shift: cellSize };
  return [45, 135].flatMap(angle =>
    [0.2, 0.5, 0.8].map(ratio => ({
      angle,
      spacing: cellSize,
      origin: movePoint(ORIGIN, angle + 90, ratio * cellSize),
      dash,
    })),
  );
}

/** In paper mm. Insulation uses its families only where it has no layer to follow. */
export const CUT_PATTERN_FAMILIES: Record<CutPattern, readonly LineFamily[]> = {
  none: [],
  solid: [],
  concrete: [
    ...createTriangles(11, 4.1, 0.6),
    ...createTriangles(167, 5.3, 0.45),
    createDots(37, 1.3, 1.9),
    createDots(-26, 1.7, 2.3),
  ],
  brick: [{ angle: 45, spacing: 0.7 }],
  block: [
    { angle: 45, spacing: 1.1 },
    { angle: 135, spacing: 1.1 },
  ],
  timber: [
    { angle: 155, spacing: 1.5 },
    {
      angle: 155,
      spacing: 1.5,
      origin: { x: 0, y: 0.45 },
      dash: { length: 5, period: 6, shift: 2.3 },
    },
    {
      angle: 155,
      spacing: 1.5,
      origin: { x: 0, y: 1 },
      dash: { length: 2, period: 4.5, shift: 1.7 },
    },
  ],
  steel: [
    { angle: 45, spacing: 1.3 },
    { angle: 45, spacing: 1.3, origin: { x: 0, y: 0.5 } },
  ],
  earth: createBasketWeave(2.2),
  insulation: [0, 60, 120].map(angle => ({ angle, spacing: 1.5 })),
  sand: [createDots(37, 0.8, 1.3), createDots(-26, 1, 1.1), createDots(98, 1.1, 1.5)],
};
