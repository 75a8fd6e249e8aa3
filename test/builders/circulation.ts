import {
  createHostedRailing,
  createRailing,
  createRamp,
  createStair,
} from '#features/elements/application';
import { getWalkwayLayout } from '#features/elements/domain';
import { commitCommand } from './createTestEditor';

/** With the default sizes, each has 17 risers. The two with a landing have flights of 9 and 8. */
export const STRAIGHT_PATH = [
  [0, 0],
  [4160, 0],
];
export const L_PATH = [
  [0, 0],
  [2580, 0],
  [2580, 2320],
];
export const U_PATH = [
  [0, 0],
  [2580, 0],
  [2580, 1200],
  [260, 1200],
];

/** Each point is `[x, y]` or `[x, y, bulge]`. */
function createPathFields(points) {
  return {
    levelId: 'level-1',
    path: points.map(([x, y, bulge]) => (bulge ? { x, y, bulge } : { x, y })),
  };
}

export function addStair(editor, points, fields = {}) {
  return commitCommand(editor, createStair({ ...createPathFields(points), ...fields }));
}

export function addRamp(editor, points, fields = {}) {
  return commitCommand(
    editor,
    createRamp({ ...createPathFields(points), typeId: 'solidRamp', ...fields }),
  );
}

export function addRailing(editor, points, fields = {}) {
  return commitCommand(editor, createRailing({ ...createPathFields(points), ...fields }));
}

export function addHostedRailing(editor, hostId, side, fields = {}) {
  return commitCommand(editor, createHostedRailing({ hostId, side, ...fields }));
}

export function getWalkwayLayoutById({ model }, id) {
  return getWalkwayLayout(model.getRecord('elements', id), model);
}
