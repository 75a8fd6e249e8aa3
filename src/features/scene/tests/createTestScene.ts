import { createCameraView } from '#features/views/domain';
import { cross3, dot3 } from '#shared/domain/geometry';
import { completeJob } from '#shared/domain/job';
import { createTestDocument } from '#test/builders/createTestDocument';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { FakeSceneRenderer } from '#test/fakes/FakeSceneRenderer';
import { SceneBuilder } from '../application';

export const VIEW_ID = 'view-3d';

/** Looks from the south-east. */
export const CAMERA = {
  eye: { x: 12000, y: -18000, z: 12000 },
  target: { x: 0, y: 0, z: 0 },
  fov: 35,
  projection: 'perspective',
};

export function createSceneEditor() {
  const view = { id: VIEW_ID, kind: 'threeD', name: '3D', phaseId: 'phase-new', camera: CAMERA };
  return createTestEditor(createTestDocument({ views: [createCameraView(view)] }));
}

/** `updateScene` shows the editor's changes on `renderer`, and returns the update. */
export function createTestScene(editor = createSceneEditor(), budgetBytes = Infinity) {
  const builder = new SceneBuilder(editor, VIEW_ID, undefined, budgetBytes);
  const renderer = new FakeSceneRenderer();
  function updateScene() {
    const update = completeJob(builder.buildUpdate());
    renderer.applyUpdate(update);
    return update;
  }
  return { editor, builder, renderer, updateScene };
}

export function setRecordFields(editor, table, id, fields) {
  commitCommand(editor, transaction =>
    transaction.updateRecord(table, transaction.model.getRecord(table, id), draft => {
      Object.assign(draft, fields);
    }),
  );
}

/** Returns each shown edge as `[start, end]`. */
export function listShownEdges(renderer) {
  const points = renderer.listShownVertices('edges');
  return points.flatMap((point, index) => (index % 2 === 0 ? [[point, points[index + 1]]] : []));
}

/** `points` are the corners of outward triangles. */
export function calculateVolumeM3(points) {
  let determinantSum = 0;
  for (let index = 0; index < points.length; index += 3) {
    determinantSum += dot3(points[index], cross3(points[index + 1], points[index + 2]));
  }
  return determinantSum / 6e9;
}
