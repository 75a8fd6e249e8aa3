import type { ComponentBuilder } from '../../ComponentBuilder';
import {
  createBox,
  createRectangle,
  createRing,
  insetInterval,
  listEndIntervals,
  type Interval,
} from '../../shapes';

const SLAB_THICKNESS_MM = 50;
const MANTEL_OVERHANG_MM = 40;
const SURROUND_DEPTH_RATIO = 0.6;
const JAMB_WIDTH_RATIO = 0.22;

export const fireplace: ComponentBuilder = {
  group: 'furniture',
  types: { fireplace: [1300, 650, 1150] },
  materials: { body: 'stone', lining: 'aluminium' },
  buildParts: ({ width, depth, height }) => {
    const front = depth * SURROUND_DEPTH_RATIO;
    const fireboxX = insetInterval(width, width * JAMB_WIDTH_RATIO);
    const fireboxZ: Interval = [SLAB_THICKNESS_MM, 0.68 * height];
    const surroundX = insetInterval(width, MANTEL_OVERHANG_MM);
    const mantelBottom = height - SLAB_THICKNESS_MM;
    const jambs = listEndIntervals(surroundX, fireboxX[0] - MANTEL_OVERHANG_MM);
    return [
      createBox('lining', [0, width], [0, depth], [0, SLAB_THICKNESS_MM]),
      createBox('lining', fireboxX, [0, 60], fireboxZ),
      ...listEndIntervals(fireboxX, 20).map(x =>
        createBox('lining', x, [60, front - 20], fireboxZ),
      ),
      ...jambs.map(x => createBox('body', x, [0, front], fireboxZ)),
      createBox('body', surroundX, [0, front], [fireboxZ[1], mantelBottom]),
      createBox('body', [0, width], [0, front + MANTEL_OVERHANG_MM], [mantelBottom, height]),
    ];
  },
  buildSymbol: ({ width, depth }) => {
    const front = depth * SURROUND_DEPTH_RATIO;
    const [left, right] = insetInterval(width, width * JAMB_WIDTH_RATIO);
    return [
      createRectangle([0, width], [0, depth]),
      createRectangle(insetInterval(width, MANTEL_OVERHANG_MM), [0, front]),
      createRing([left + 100, 60], [right - 100, 60], [right, front], [left, front]),
    ];
  },
};
