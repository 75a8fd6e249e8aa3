import type { ComponentBuilder } from '../../ComponentBuilder';
import {
  buildCarcass,
  buildFront,
  buildHorizontalHandle,
  createDisc,
  createRectangle,
  divideFronts,
  extrudeFront,
  getMiddle,
  HANDLE_DEPTH_MM,
  insetInterval,
  PLINTH_HEIGHT_MM,
  WORKTOP_THICKNESS_MM,
  type Interval,
} from '../../shapes';
import { buildWorktop } from './kitchenUnit';

const CONTROL_PANEL_HEIGHT_MM = 100;
const KNOB_POSITION_RATIOS = [0.15, 0.32, 0.68, 0.85];

export const oven: ComponentBuilder = {
  group: 'kitchen',
  types: { oven: [600, 600, 900] },
  materials: { body: 'paintedTimber', top: 'oak', glass: 'blackGlass', fittings: 'steel' },
  buildParts: size => {
    const { width, depth, height } = size;
    const top = height - WORKTOP_THICKNESS_MM;
    const panelZ: Interval = [top - CONTROL_PANEL_HEIGHT_MM, top];
    const doorBottom = 0.3 * height;
    const [x] = divideFronts(width, width);
    const knobs = KNOB_POSITION_RATIOS.map(ratio =>
      createDisc(ratio * width, getMiddle(panelZ), 36),
    );
    return [
      ...buildCarcass(size, top),
      buildWorktop(size),
      buildFront('body', x, depth, [PLINTH_HEIGHT_MM, doorBottom]),
      buildFront('glass', x, depth, [doorBottom, panelZ[0]]),
      buildFront('fittings', x, depth, panelZ),
      buildHorizontalHandle(x, depth, panelZ[0] - 50),
      ...knobs.map(knob => extrudeFront('glass', knob, [depth - HANDLE_DEPTH_MM, depth])),
    ];
  },
  buildSymbol: ({ width, depth }) => [
    createRectangle([0, width], [0, depth]),
    createRectangle(insetInterval(width, 80), insetInterval(depth, 80)),
    createDisc(width / 2, depth / 2, 100),
  ],
};
