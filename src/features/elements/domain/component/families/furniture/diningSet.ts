import {
  createTranslation,
  transformPoints,
  transformSolid,
  type Transform2,
} from '#shared/domain/geometry';
import type { ComponentBuilder, ComponentSize } from '../../ComponentBuilder';
import { createRectangle, divideInterval, getMiddle, insetInterval } from '../../shapes';
import { chair } from './chair';
import { buildTable } from './table';

const CHAIR_SIZE = { width: 450, depth: 500 };
const SEAT_SPACING_MM = 600;

/** How far the chairs stand out from the table. */
const CHAIR_PROJECTION_MM = 300;
const TABLE_HEIGHT_RATIO = 750 / 820;

/** A table with as many chairs as fit along its two sides. The size includes the chairs. */
export const diningSet: ComponentBuilder = {
  group: 'furniture',
  types: { diningSet: [1900, 1500, 820] },
  materials: { top: 'oak', frame: 'oak', upholstery: 'fabric' },
  buildParts: size => {
    const chairParts = chair.buildParts({ ...size, ...CHAIR_SIZE });
    return [
      ...buildTable(
        size.width,
        insetInterval(size.depth, CHAIR_PROJECTION_MM),
        size.height * TABLE_HEIGHT_RATIO,
      ),
      ...listChairTransforms(size).flatMap(plan =>
        chairParts.map(({ slot, solid }) => ({
          slot,
          solid: transformSolid(solid, { plan, scaleZ: 1, offsetZ: 0 }),
        })),
      ),
    ];
  },
  buildSymbol: size => {
    const chairRings = chair.buildSymbol({ ...size, ...CHAIR_SIZE });
    return [
      ...listChairTransforms(size).flatMap(plan =>
        chairRings.map(ring => transformPoints(plan, ring)),
      ),
      createRectangle([0, size.width], insetInterval(size.depth, CHAIR_PROJECTION_MM)),
    ];
  },
};

function listChairTransforms({ width, depth }: ComponentSize): Transform2[] {
  return divideInterval(insetInterval(width, 100), SEAT_SPACING_MM).flatMap(x => {
    const backChair = createTranslation({ x: getMiddle(x) - CHAIR_SIZE.width / 2, y: 0 });
    const frontChair = { ...backChair, d: -1, f: depth };
    return [backChair, frontChair];
  });
}
