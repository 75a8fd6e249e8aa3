import { addScaled2, createUnitVector, type Point2, type Ring } from '#shared/domain/geometry';
import type { ComponentBuilder } from '../../ComponentBuilder';
import {
  buildCarcass,
  buildFront,
  buildVerticalHandle,
  createRectangle,
  divideFronts,
  JOINT_WIDTH_MM,
  PLINTH_HEIGHT_MM,
} from '../../shapes';

const FREEZER_HEIGHT_RATIO = 0.38;
const STAR_POINT_COUNT = 6;

export const refrigerator: ComponentBuilder = {
  group: 'kitchen',
  types: { refrigerator: [600, 650, 1850] },
  materials: { body: 'steel', fittings: 'aluminium' },
  buildParts: size => {
    const { width, depth, height } = size;
    const freezerTop = height * FREEZER_HEIGHT_RATIO;
    const [x] = divideFronts(width, width);
    return [
      ...buildCarcass(size, height),
      buildFront('body', x, depth, [PLINTH_HEIGHT_MM, freezerTop]),
      buildFront('body', x, depth, [freezerTop + JOINT_WIDTH_MM, height]),
      buildVerticalHandle(60, depth, [0.6 * freezerTop, freezerTop - 60]),
      buildVerticalHandle(60, depth, [freezerTop + 60, 1.6 * freezerTop]),
    ];
  },
  buildSymbol: ({ width, depth }) => [
    createRectangle([0, width], [0, depth]),
    createRectangle([0, width], [depth - 60, depth]),
    createStar({ x: width / 2, y: (depth - 60) / 2 }, Math.min(width, depth) / 4),
  ],
};

function createStar(centre: Point2, radius: number): Ring {
  return Array.from({ length: 2 * STAR_POINT_COUNT }, (_value, index) => {
    const direction = createUnitVector((Math.PI * index) / STAR_POINT_COUNT);
    return addScaled2(centre, direction, index % 2 === 0 ? radius / 20 : radius);
  });
}
