import type { Ring } from '#shared/domain/geometry';
import type { ComponentBuilder } from '../../ComponentBuilder';
import {
  centreInterval,
  createBox,
  createDisc,
  createLoft,
  createRectangle,
  createRing,
  extrudePlan,
  insetInterval,
  type Interval,
} from '../../shapes';

const TRAY_HEIGHT_MM = 60;
const RIM_WIDTH_MM = 50;

/** Stands in a corner at its back left, with glass on the other two sides. */
export const shower: ComponentBuilder = {
  group: 'sanitary',
  types: { shower: [900, 900, 2100] },
  materials: { body: 'enamel', glass: 'glass', fittings: 'steel' },
  buildParts: ({ width, depth, height }) => {
    const createTrayRing = (inset: number): Ring =>
      createRectangle(insetInterval(width, inset), insetInterval(depth, inset));
    const glassZ: Interval = [TRAY_HEIGHT_MM, height - 150];
    const pipeX = centreInterval(width / 2, 24);
    return [
      createLoft('body', [
        { ring: createTrayRing(0), z: 0 },
        { ring: createTrayRing(0), z: TRAY_HEIGHT_MM },
        { ring: createTrayRing(RIM_WIDTH_MM), z: TRAY_HEIGHT_MM },
        { ring: createTrayRing(RIM_WIDTH_MM + 20), z: TRAY_HEIGHT_MM / 2 },
      ]),
      createBox('glass', [width - 30, width - 20], [0, depth - 30], glassZ),
      createBox('glass', [0.65 * width, width - 20], [depth - 30, depth - 20], glassZ),
      createBox('fittings', centreInterval(width / 2, 260), [0, 60], [height / 2 - 50, height / 2]),
      createBox('fittings', pipeX, [16, 40], [height / 2, height - 24]),
      createBox('fittings', pipeX, [16, 310], [height - 24, height]),
      extrudePlan('fittings', createDisc(width / 2, 300, 220), [height - 44, height - 24]),
    ];
  },
  buildSymbol: ({ width, depth }) => {
    const [left, right] = insetInterval(width, RIM_WIDTH_MM);
    const y = insetInterval(depth, RIM_WIDTH_MM);
    return [
      createRectangle([0, width], [0, depth]),
      createRectangle([left, right], y),
      ...y.map(edgeY => createRing([left, edgeY], [right, edgeY], [width / 2, depth / 2])),
      createDisc(width / 2, depth / 2, 100),
    ];
  },
};
