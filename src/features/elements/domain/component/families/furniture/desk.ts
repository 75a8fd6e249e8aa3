import type { ComponentBuilder } from '../../ComponentBuilder';
import {
  buildFront,
  buildHorizontalHandle,
  createBox,
  createRectangle,
  divideInterval,
  FRONT_DEPTH_MM,
  HANDLE_DEPTH_MM,
  JOINT_WIDTH_MM,
  type Interval,
} from '../../shapes';

const TOP_THICKNESS_MM = 30;
const PEDESTAL_WIDTH_MM = 400;
const DRAWER_HEIGHT_MM = 230;

export const desk: ComponentBuilder = {
  group: 'furniture',
  types: { desk: [1400, 700, 740] },
  materials: { top: 'oak', body: 'paintedTimber', fittings: 'steel' },
  buildParts: ({ width, depth, height }) => {
    const underside = height - TOP_THICKNESS_MM;
    const pedestalX: Interval = [width - PEDESTAL_WIDTH_MM, width];
    const drawers = divideInterval([30, underside], DRAWER_HEIGHT_MM, JOINT_WIDTH_MM);
    return [
      createBox('top', [0, width], [0, depth], [underside, height]),
      createBox('body', [0, 30], [0, depth - HANDLE_DEPTH_MM], [0, underside]),
      createBox('body', pedestalX, [0, depth - FRONT_DEPTH_MM], [0, underside]),
      ...drawers.flatMap(z => [
        buildFront('body', pedestalX, depth, z),
        buildHorizontalHandle(pedestalX, depth, z[1] - 60),
      ]),
    ];
  },
  buildSymbol: ({ width, depth }) => [
    createRectangle([0, width], [0, depth]),
    createRectangle([width - PEDESTAL_WIDTH_MM, width], [0, depth]),
  ],
};
