import type { ComponentBuilder, ComponentPart } from '../../ComponentBuilder';
import { buildLegs, createBox, createRectangle, insetInterval, type Interval } from '../../shapes';

const TOP_THICKNESS_MM = 30;
const APRON_HEIGHT_MM = 60;

export const table: ComponentBuilder = {
  group: 'furniture',
  types: { table: [1600, 900, 750], coffeeTable: [1100, 600, 400] },
  materials: { top: 'oak', frame: 'oak' },
  buildParts: ({ width, depth, height }) => buildTable(width, [0, depth], height),
  buildSymbol: ({ width, depth }) => [createRectangle([0, width], [0, depth])],
};

export function buildTable(
  width: number,
  [back, front]: Interval,
  height: number,
): ComponentPart[] {
  const underside = height - TOP_THICKNESS_MM;
  const apronZ: Interval = [underside - APRON_HEIGHT_MM, underside];
  return [
    createBox('top', [0, width], [back, front], [underside, height]),
    createBox('frame', insetInterval(width, 40), [back + 40, front - 40], apronZ),
    ...buildLegs(insetInterval(width, 40), [back + 40, front - 40], 55, apronZ[0]),
  ];
}
