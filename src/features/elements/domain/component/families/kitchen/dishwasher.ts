import type { ComponentBuilder } from '../../ComponentBuilder';
import {
  buildCarcass,
  buildFront,
  buildHorizontalHandle,
  createDisc,
  createRectangle,
  createRing,
  divideFronts,
  PLINTH_HEIGHT_MM,
  WORKTOP_THICKNESS_MM,
} from '../../shapes';
import { buildWorktop } from './kitchenUnit';

const CONTROL_PANEL_HEIGHT_MM = 100;

export const dishwasher: ComponentBuilder = {
  group: 'kitchen',
  types: { dishwasher: [600, 600, 900] },
  materials: { body: 'steel', top: 'oak', fittings: 'aluminium' },
  buildParts: size => {
    const { width, depth, height } = size;
    const top = height - WORKTOP_THICKNESS_MM;
    const doorTop = top - CONTROL_PANEL_HEIGHT_MM;
    const [x] = divideFronts(width, width);
    return [
      ...buildCarcass(size, top),
      buildWorktop(size),
      buildFront('body', x, depth, [PLINTH_HEIGHT_MM, doorTop]),
      buildFront('fittings', x, depth, [doorTop, top]),
      buildHorizontalHandle(x, depth, doorTop - 60),
    ];
  },
  buildSymbol: ({ width, depth }) => [
    createRectangle([0, width], [0, depth]),
    createRing([0, 0], [width, 0], [width / 2, depth / 2]),
    createRing([width, depth], [0, depth], [width / 2, depth / 2]),
    createDisc(width / 2, depth / 2, 0.45 * Math.min(width, depth)),
  ],
};
