import { createFootprintRoof, insertRoofElement } from '#features/elements/application';
import { getRoofFaces } from '#features/elements/domain';
import { getPlaneZ } from '#shared/domain/geometry';
import { commitCommand } from './createTestEditor';

/** Adds a 200 thick roof without overhang whose underside starts at 2500. */
export function addRoof(editor, boundary, fields = {}) {
  const defaults = { levelId: 'level-1', heightOffset: 2500, slope: 30, overhang: 0 };
  return commitCommand(editor, createFootprintRoof({ ...defaults, boundary, ...fields }));
}

export function addRoofElement(editor, category, hostId, [x, y], fields = {}) {
  return commitCommand(editor, insertRoofElement({ category, hostId, point: { x, y }, ...fields }));
}

export function listRoofFaces(model, roofId) {
  return getRoofFaces(model.getRecord('elements', roofId), model);
}

/** Returns `[x, y, z]`, rounded to 0.01, for the vertices of the underside. */
export function listRoofVertices(model, roofId) {
  return listRoofFaces(model, roofId).flatMap(({ region, plane }) =>
    region[0].map(point =>
      [point.x, point.y, getPlaneZ(plane, point)].map(value => Math.round(value * 100) / 100 + 0),
    ),
  );
}
