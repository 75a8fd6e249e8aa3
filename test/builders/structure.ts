import {
  createBeam,
  createColumn,
  createCurtainWall,
  createFooting,
  createRebar,
} from '#features/elements/application';
import { getElementGeometry } from '#features/elements/domain';
import { commitCommand } from './createTestEditor';

function createBaseLine(...points) {
  return points.map(([x, y]) => ({ x, y }));
}

/** Adds a 300 × 300 column from level 1 to level 2. Points are `[x, y]`. */
export function addColumn(editor, [x, y], fields = {}) {
  return commitCommand(editor, createColumn({ levelId: 'level-1', point: { x, y }, ...fields }));
}

/** Adds a 300 × 500 beam whose top is at 2800. */
export function addBeam(editor, start, end, fields = {}) {
  return commitCommand(
    editor,
    createBeam({ levelId: 'level-1', baseLine: createBaseLine(start, end), ...fields }),
  );
}

/** Adds a 1200 × 1000 × 400 pad or a 600 × 300 strip. */
export function addFooting(editor, hostId, fields = {}) {
  return commitCommand(editor, createFooting({ hostId, ...fields }));
}

/** Adds straight bars of diameter 10, with a cover of 30 and a maximum spacing of 200. */
export function addRebar(editor, hostId, fields = {}) {
  return commitCommand(editor, createRebar({ hostId, ...fields }));
}

/** Adds a curtain wall 3000 high, with bays of at most 1500, 50 × 150 mullions and 20 thick glass. */
export function addCurtainWall(editor, start, end, fields = {}) {
  return commitCommand(
    editor,
    createCurtainWall({ levelId: 'level-1', baseLine: createBaseLine(start, end), ...fields }),
  );
}

/** Returns the bounds of an element's solids, rounded to 0.01 mm. */
export function getSolidBounds(editor, id) {
  const entries = Object.entries(getElementGeometry(editor.model, id).bounds);
  return Object.fromEntries(
    entries.map(([key, value]) => [key, Math.round(value * 100) / 100 + 0]),
  );
}
