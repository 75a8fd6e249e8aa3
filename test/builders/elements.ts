import {
  createLineElement,
  createRoom,
  createSlab,
  createSlabInEnclosure,
  insertHostedElement,
} from '#features/elements/application';
import { getElementDefinition, getElementGeometry } from '#features/elements/domain';
import { sumBy } from '#shared/domain/collections';
import { getBoundsCorners, getSolidVolume } from '#shared/domain/geometry';
import { commitCommand } from './createTestEditor';

function addHostedElement(editor, fields) {
  return commitCommand(editor, insertHostedElement(fields));
}

/** Adds a 900 x 2100 door whose centre is `offsetAlong` from the wall's start, and returns its id. */
export function addDoor(editor, hostWallId, offsetAlong, fields = {}) {
  return addHostedElement(editor, { category: 'door', hostWallId, offsetAlong, ...fields });
}

/** The window is 1200 x 1200, with a sill of 900. */
export function addWindow(editor, hostWallId, offsetAlong, fields = {}) {
  return addHostedElement(editor, { category: 'window', hostWallId, offsetAlong, ...fields });
}

/** The opening is 1000 x 2100. */
export function addOpening(editor, hostWallId, offsetAlong, fields = {}) {
  return addHostedElement(editor, { category: 'opening', hostWallId, offsetAlong, ...fields });
}

export function addRoom(editor, [x, y], fields = {}) {
  return commitCommand(
    editor,
    createRoom({ levelId: 'level-1', point: { x, y }, name: 'Room', ...fields }),
  );
}

/** Each vertex is `[x, y]` or `[x, y, bulge]`. */
export function createLoop(vertices) {
  return vertices.map(([x, y, bulge]) => (bulge ? { x, y, bulge } : { x, y }));
}

export function createRectangleLoop([minX, minY], [maxX, maxY]) {
  return getBoundsCorners({ minX, minY, maxX, maxY });
}

/** Adds a 200 thick floor on level 1. Pass `category: 'ceiling'` for a ceiling. */
export function addSlab(editor, boundary, fields = {}) {
  return commitCommand(
    editor,
    createSlab({ category: 'floor', levelId: 'level-1', boundary, ...fields }),
  );
}

export function addSlabInEnclosure(editor, [x, y], fields = {}) {
  const input = { category: 'floor', levelId: 'level-1', point: { x, y }, ...fields };
  return commitCommand(editor, createSlabInEnclosure(input));
}

export function addRoomSeparator(editor, start, end, fields = {}) {
  return addLineElement(editor, [start, end], { category: 'roomSeparator', ...fields });
}

export function addPropertyLine(editor, start, end, fields = {}) {
  return addLineElement(editor, [start, end], { category: 'propertyLine', ...fields });
}

function addLineElement(editor, ends, fields) {
  const baseLine = ends.map(([x, y]) => ({ x, y }));
  return commitCommand(editor, createLineElement({ levelId: 'level-1', baseLine, ...fields }));
}

export function getParameterValue(model, elementId, key) {
  const element = model.getRecord('elements', elementId);
  const { parameters } = getElementDefinition(element.category);
  return parameters.find(parameter => parameter.key === key).getValue(element, model);
}

export function listMaterialSolids({ model }, id, materialId) {
  return getElementGeometry(model, id)
    .solids.filter(part => part.materialId === materialId)
    .map(part => part.solid);
}

export function getMaterialVolume(editor, id, materialId) {
  return sumBy(listMaterialSolids(editor, id, materialId), getSolidVolume);
}

export function listElements(model, ...categories) {
  return model.listRecords('elements').filter(element => categories.includes(element.category));
}
