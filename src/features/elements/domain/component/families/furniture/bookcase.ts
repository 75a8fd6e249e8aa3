import type { ComponentBuilder } from '../../ComponentBuilder';
import {
  createBox,
  createRectangle,
  divideInterval,
  insetInterval,
  type Interval,
} from '../../shapes';

const BOARD_THICKNESS_MM = 24;
const BAY_WIDTH_MM = 600;
const SHELF_SPACING_MM = 360;

export const bookcase: ComponentBuilder = {
  group: 'furniture',
  types: { bookcase: [1200, 320, 1900] },
  materials: { body: 'oak' },
  buildParts: ({ width, depth, height }) => {
    const y: Interval = [BOARD_THICKNESS_MM, depth];
    const bays = listOpenings(width, BAY_WIDTH_MM);
    const shelves = listBoards(listOpenings(height, SHELF_SPACING_MM));
    return [
      createBox('body', [0, width], [0, BOARD_THICKNESS_MM], [0, height]),
      ...listBoards(bays).map(x => createBox('body', x, y, [0, height])),
      ...bays.flatMap(x => shelves.map(z => createBox('body', x, y, z))),
    ];
  },
  buildSymbol: ({ width, depth }) => [
    createRectangle([0, width], [0, depth]),
    ...listOpenings(width, BAY_WIDTH_MM).map(x => createRectangle(x, [BOARD_THICKNESS_MM, depth])),
  ],
};

/** Returns at most 12, which bounds the number of solids. */
function listOpenings(length: number, spacing: number): Interval[] {
  const interior = insetInterval(length, BOARD_THICKNESS_MM);
  return divideInterval(interior, Math.max(spacing, length / 12), BOARD_THICKNESS_MM);
}

function listBoards(openings: readonly Interval[]): Interval[] {
  return [0, ...openings.map(([, end]) => end)].map(start => [start, start + BOARD_THICKNESS_MM]);
}
