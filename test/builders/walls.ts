import { createWall } from '#features/elements/application';
import { getElementGeometry, sumSolidVolumes } from '#features/elements/domain';
import { commitCommand, createTestEditor } from './createTestEditor';

/** Adds a 200 thick, 3000 high wall on level 1 and returns its id. Points are `[x, y]`. */
export function addWall(editor, start, end, fields = {}) {
  const baseLine = [start, end].map(([x, y]) => ({ x, y }));
  return commitCommand(
    editor,
    createWall({ levelId: 'level-1', typeId: 'wall-200', baseLine, ...fields }),
  );
}

export function addWallChain(editor, points, fields = {}) {
  return points.slice(1).map((end, index) => addWall(editor, points[index], end, fields));
}

export function addWallLoop(editor, points, fields = {}) {
  return addWallChain(editor, [...points, points[0]], fields);
}

/** Returns the ids of the south, east, north and west walls, which run counterclockwise. */
export function addWallRectangle(editor, [minX, minY], [maxX, maxY], fields = {}) {
  const corners = [
    [minX, minY],
    [maxX, minY],
    [maxX, maxY],
    [minX, maxY],
  ];
  return addWallLoop(editor, corners, fields);
}

/** The wall runs from the origin along the x axis. */
export function createEditorWithWall({ length = 5000, ...fields } = {}) {
  const editor = createTestEditor();
  return { editor, wallId: addWall(editor, [0, 0], [length, 0], fields) };
}

/** Returns the total volume of the elements' solids in m³. */
export function getVolumeM3(model, elementIds) {
  const solids = elementIds.flatMap(id => getElementGeometry(model, id).solids);
  return sumSolidVolumes(solids) / 1e9;
}

/** Returns the ends of an element's base line as `[x, y]`, rounded to 0.01 mm. */
export function getBaseLineEnds(editor, elementId) {
  return editor.model
    .getRecord('elements', elementId)
    .baseLine.map(({ x, y }) => [x, y].map(value => Math.round(value * 100) / 100 + 0));
}
