import type { ComponentBuilder } from '../../ComponentBuilder';
import {
  buildCarcass,
  buildDoors,
  centreInterval,
  createBox,
  createRectangle,
  createRing,
  PLINTH_HEIGHT_MM,
} from '../../shapes';

const MAXIMUM_HANDLE_HEIGHT_MM = 1050;
const TOP_THICKNESS_MM = 20;

export const storage: ComponentBuilder = {
  group: 'furniture',
  types: {
    cabinet: [900, 450, 900],
    wardrobe: [2000, 600, 2100],
    sideboard: [1800, 450, 500],
    bedsideTable: [450, 400, 500],
  },
  materials: { body: 'oak', fittings: 'aluminium' },
  buildParts: size => {
    const { width, depth, height } = size;
    const underside = height - TOP_THICKNESS_MM;
    const handleZ = centreInterval(
      Math.min(MAXIMUM_HANDLE_HEIGHT_MM, 0.72 * height),
      Math.min(height / 7, 300),
    );
    return [
      ...buildCarcass(size, underside),
      createBox('body', [0, width], [0, depth], [underside, height]),
      ...buildDoors(size, [PLINTH_HEIGHT_MM, underside], handleZ),
    ];
  },
  buildSymbol: ({ width, depth, height }) => {
    const diagonal = createRing([0, 0], [width, 0], [0, depth]);
    const backTriangle = createRing([0, 0], [width, 0], [width / 2, depth / 2]);
    const frontTriangle = createRing([width, depth], [0, depth], [width / 2, depth / 2]);
    // By convention, low storage has one diagonal and tall storage has two.
    const marks = height > 1200 ? [backTriangle, frontTriangle] : [diagonal];
    return [createRectangle([0, width], [0, depth]), ...marks];
  },
};
