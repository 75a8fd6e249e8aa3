import type { Ring } from '#shared/domain/geometry';
import type { ComponentBuilder } from '../../ComponentBuilder';
import {
  centreInterval,
  createBox,
  createDisc,
  createRectangle,
  extrudeFront,
  getMiddle,
  type Interval,
} from '../../shapes';

const CONTROL_PANEL_HEIGHT_MM = 120;

export const washer: ComponentBuilder = {
  group: 'kitchen',
  types: { washer: [600, 600, 850] },
  materials: { body: 'enamel', glass: 'blackGlass', fittings: 'steel' },
  buildParts: ({ width, depth, height }) => {
    const front = depth - 30;
    const panelZ: Interval = [height - CONTROL_PANEL_HEIGHT_MM, height];
    const controlZ = getMiddle(panelZ);
    const createDoorRing = (ratio: number): Ring =>
      createDisc(width / 2, 0.56 * panelZ[0], ratio * Math.min(width, panelZ[0]));
    return [
      createBox('body', [0, width], [0, front], [0, height]),
      createBox('body', [0, width], [front, front + 10], panelZ),
      createBox(
        'glass',
        [0.65 * width, 0.9 * width],
        [front + 10, front + 14],
        centreInterval(controlZ, 45),
      ),
      extrudeFront('fittings', createDisc(width / 2, controlZ, 60), [front + 10, depth]),
      extrudeFront('fittings', createDoorRing(0.72), [front, depth - 6]),
      extrudeFront('glass', createDoorRing(0.55), [depth - 6, depth]),
    ];
  },
  buildSymbol: ({ width, depth }) => [
    createRectangle([0, width], [0, depth]),
    createRectangle([0, width], [depth - 60, depth]),
    ...[0.65, 0.2].map(ratio =>
      createDisc(width / 2, (depth - 60) / 2, ratio * Math.min(width, depth)),
    ),
  ],
};
