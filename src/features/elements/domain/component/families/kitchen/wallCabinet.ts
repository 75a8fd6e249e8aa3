import type { ComponentBuilder } from '../../ComponentBuilder';
import { buildDoors, createBox, createRectangle, FRONT_DEPTH_MM } from '../../shapes';

export const wallCabinet: ComponentBuilder = {
  group: 'kitchen',
  types: { wallCabinet: [1200, 350, 700, 1450] },
  materials: { body: 'paintedTimber', fittings: 'steel' },
  buildParts: size => [
    createBox('body', [0, size.width], [0, size.depth - FRONT_DEPTH_MM], [0, size.height]),
    ...buildDoors(size, [0, size.height], [50, 200]),
  ],
  buildSymbol: ({ width, depth }) => [createRectangle([0, width], [0, depth])],
};
