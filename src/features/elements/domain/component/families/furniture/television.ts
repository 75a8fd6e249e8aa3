import type { ComponentBuilder, ComponentPart } from '../../ComponentBuilder';
import {
  centreInterval,
  createBox,
  createRectangle,
  insetInterval,
  type Interval,
} from '../../shapes';

const PANEL_DEPTH_MM = 40;
const STAND_HEIGHT_MM = 80;
const BEZEL_WIDTH_MM = 15;

export const television: ComponentBuilder = {
  group: 'furniture',
  types: { television: [1230, 220, 790, 500] },
  materials: { body: 'aluminium', glass: 'blackGlass' },
  buildParts: ({ width, depth, height }) => [
    createBox('body', centreInterval(width / 2, width / 3), [0, depth], [0, 12]),
    createBox('body', centreInterval(width / 2, 90), centreInterval(depth / 2, 20), [
      12,
      STAND_HEIGHT_MM,
    ]),
    ...buildScreen(width, centreInterval(depth / 2, PANEL_DEPTH_MM), [STAND_HEIGHT_MM, height]),
  ],
  buildSymbol: ({ width, depth }) => [
    createRectangle(centreInterval(width / 2, width / 3), [0, depth]),
    createRectangle([0, width], centreInterval(depth / 2, PANEL_DEPTH_MM)),
  ],
};

export const wallTelevision: ComponentBuilder = {
  ...television,
  types: { wallTelevision: [1230, 60, 710, 900] },
  buildParts: ({ width, depth, height }) => buildScreen(width, [0, depth], [0, height]),
  buildSymbol: ({ width, depth }) => [createRectangle([0, width], [0, depth])],
};

function buildScreen(width: number, [back, front]: Interval, z: Interval): ComponentPart[] {
  const glassZ: Interval = [z[0] + BEZEL_WIDTH_MM, z[1] - BEZEL_WIDTH_MM];
  return [
    createBox('body', [0, width], [back, front - 4], z),
    createBox('glass', insetInterval(width, BEZEL_WIDTH_MM), [front - 4, front], glassZ),
  ];
}
