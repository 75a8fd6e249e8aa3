import type { ComponentBuilder, ComponentPart, ComponentSize } from '../../ComponentBuilder';
import {
  buildCarcass,
  buildFront,
  buildHorizontalHandle,
  createBox,
  createRectangle,
  divideFronts,
  JOINT_WIDTH_MM,
  PLINTH_HEIGHT_MM,
  WORKTOP_THICKNESS_MM,
  type Interval,
} from '../../shapes';

const UNIT_WIDTH_MM = 600;
const DRAWER_HEIGHT_MM = 160;

export const kitchenUnit: ComponentBuilder = {
  group: 'kitchen',
  types: { kitchenUnit: [600, 600, 900] },
  materials: { body: 'paintedTimber', top: 'oak', fittings: 'steel' },
  buildParts: size => [
    ...buildCarcass(size, size.height - WORKTOP_THICKNESS_MM),
    ...buildUnitFronts(size),
    buildWorktop(size),
  ],
  buildSymbol: ({ width, depth }) => [createRectangle([0, width], [0, depth])],
};

export function buildWorktop({ width, depth, height }: ComponentSize): ComponentPart {
  return createBox('top', [0, width], [0, depth], [height - WORKTOP_THICKNESS_MM, height]);
}

/** Returns a drawer above a door for each unit of the width. */
export function buildUnitFronts({ width, depth, height }: ComponentSize): ComponentPart[] {
  const top = height - WORKTOP_THICKNESS_MM;
  const drawerZ: Interval = [top - DRAWER_HEIGHT_MM, top];
  const doorZ: Interval = [PLINTH_HEIGHT_MM, drawerZ[0] - JOINT_WIDTH_MM];
  return divideFronts(width, UNIT_WIDTH_MM).flatMap(x =>
    [drawerZ, doorZ].flatMap(z => [
      buildFront('body', x, depth, z),
      buildHorizontalHandle(x, depth, z[1] - 70),
    ]),
  );
}
