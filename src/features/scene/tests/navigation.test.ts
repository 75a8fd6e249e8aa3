import { installFakeTimers } from '#test/fakes/installFakeTimers';
import { setRecordFields, VIEW_ID } from './createTestScene';
import { projectPoint } from '../domain';
import { dragPointer, SIZE, startSession } from './startSession';

const ON_WALL = { x: 500, y: 250 };
const DRAG = { x: 60, y: 30 };

const matchPosition = ({ x, y }) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

/** Returns where the point of the wall that a drag started on appears afterwards. */
async function followTouchedPoint(mode) {
  const { session } = await startSession();
  const point = session.builder.pickPoint(session.camera.getRay(ON_WALL));
  session.navigator.setOptions({ mode, hasBoxHandles: false });
  await dragPointer(session, ON_WALL, DRAG, DRAG);
  return projectPoint(session.camera.getCamera(), SIZE, point);
}

beforeEach(() => installFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a drag in the 3D view', () => {
  it.each(['orbit', 'zoom'])('keeps the touched point still in %s mode', async mode => {
    expect(await followTouchedPoint(mode)).toEqual(matchPosition(ON_WALL));
  });

  it('moves the touched point with the pointer in pan mode', async () => {
    expect(await followTouchedPoint('pan')).toEqual(matchPosition({ x: 500 + 120, y: 250 + 60 }));
  });

  it('keeps the eye still in look mode', async () => {
    const { session } = await startSession({ isFramingAutomatic: false });
    session.navigator.setOptions({ mode: 'look', hasBoxHandles: false });

    await dragPointer(session, ON_WALL, DRAG);

    expect(session.camera.getCamera().eye).toEqual({ x: 0, y: -10000, z: 0 });
  });
});

describe('a standard direction', () => {
  it('looks straight down on the centre of the model from the top', async () => {
    const { session } = await startSession();

    session.camera.zoomToFit('top');

    expect(session.camera.getCamera().eye).toMatchObject(matchPosition({ x: 2500, y: 1500 }));
  });
});

describe('the stored camera', () => {
  it('is the one on screen after a gesture', async () => {
    const { session, getView } = await startSession();

    await dragPointer(session, ON_WALL, DRAG);

    const camera = session.camera.getCamera();
    expect(getView()).toMatchObject({ camera, aspectRatio: 800 / 600, isFramingAutomatic: false });
  });

  it('takes no undo step in a 3D view', async () => {
    const { editor, session, backId } = await startSession();
    await dragPointer(session, ON_WALL, DRAG);

    editor.undo();

    expect(editor.model.findRecord('elements', backId)).toBeUndefined();
  });

  it('stays when an earlier change of the view is undone', async () => {
    const { editor, session, getView } = await startSession();
    setRecordFields(editor, 'views', VIEW_ID, { style: 'hidden' });
    await dragPointer(session, ON_WALL, DRAG);
    const { camera } = getView();

    editor.undo();

    expect(getView()).toMatchObject({ style: 'shaded', camera });
  });

  it('returns to a saved camera with one undo after several gestures', async () => {
    const { editor, session, getView } = await startSession({
      kind: 'camera',
      isFramingAutomatic: false,
    });
    const { camera } = getView();
    await dragPointer(session, ON_WALL, DRAG);
    await dragPointer(session, ON_WALL, DRAG);

    editor.undo();

    expect(session.camera.getCamera()).toEqual(camera);
  });
});
