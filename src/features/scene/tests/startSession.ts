import { add2 } from '#shared/domain/geometry';
import { addWall } from '#test/builders/walls';
import { createFakeServices } from '#test/fakes/createFakeServices';
import { createSceneStore, SceneSession } from '../application';
import { CAMERA, createSceneEditor, setRecordFields, VIEW_ID } from './createTestScene';

export const SIZE = { width: 800, height: 600 };

/** The session looks north at two parallel walls. It needs fake timers. */
export async function startSession(viewFields = {}) {
  const editor = createSceneEditor();
  const camera = { ...CAMERA, eye: { x: 0, y: -10000, z: 0 } };
  setRecordFields(editor, 'views', VIEW_ID, { camera, ...viewFields });
  const [frontId, backId] = [0, 3000].map(y => addWall(editor, [0, y], [5000, y]));
  const { sceneRenderer: surface, assetStore } = createFakeServices();
  const session = new SceneSession({
    editor,
    viewId: VIEW_ID,
    surface,
    assetStore,
    store: createSceneStore(),
    onElementCountChange: jest.fn(),
    onError: error => {
      throw error;
    },
  });
  session.camera.setSize(SIZE);
  session.setPaused(false);
  await jest.runAllTimersAsync();
  const getView = () => editor.model.getRecord('views', VIEW_ID);
  return { editor, surface, assetStore, session, frontId, backId, getView };
}

/** Drags one pointer from `start`, by each of `translations` in turn, and lifts it. */
export async function dragPointer(session, start, ...translations) {
  let focus = start;
  for (const translation of translations) {
    focus = add2(focus, translation);
    session.navigator.applyStep({ source: 'drag', focus, translation, scale: 1 });
  }
  session.navigator.endGesture();
  session.recorder.scheduleStore();
  await jest.runAllTimersAsync();
}
