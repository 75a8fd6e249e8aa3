import { insertHostedElement } from '#features/elements/application';
import { commitCommand } from '#test/builders/createTestEditor';
import { addWall } from '#test/builders/walls';
import { installFakeTimers } from '#test/fakes/installFakeTimers';
import { CAMERA, setRecordFields, VIEW_ID } from './createTestScene';
import { startSession } from './startSession';

const CENTRE = { x: 400, y: 300 };

beforeEach(() => installFakeTimers());
afterEach(() => jest.useRealTimers());

describe('SceneSession', () => {
  it('keeps a growing model centred', async () => {
    const { editor, session } = await startSession();

    addWall(editor, [10000, 0], [20000, 0]);
    await jest.runAllTimersAsync();

    expect(session.camera.getCamera().target.x).toBeCloseTo(10000);
  });

  it('keeps the camera after the user has navigated', async () => {
    const { editor, session } = await startSession();
    session.camera.orbitView({ x: 40, y: 10 });
    const navigatedCamera = session.camera.getCamera();

    addWall(editor, [10000, 0], [20000, 0]);
    await jest.runAllTimersAsync();

    expect(session.camera.getCamera()).toEqual(navigatedCamera);
  });

  it('takes the projection from the view record', async () => {
    const { editor, surface } = await startSession();

    setRecordFields(editor, 'views', VIEW_ID, { camera: { ...CAMERA, projection: 'axonometric' } });

    expect(surface.camera.projection.kind).toBe('orthographic');
  });

  it('shows an edit that was made while it was paused only after it resumes', async () => {
    const { editor, surface, session } = await startSession();
    session.setPaused(true);
    addWall(editor, [10000, 0], [20000, 0]);
    await jest.runAllTimersAsync();
    expect(surface.getShownBounds().maxX).toBe(5000);

    session.setPaused(false);
    await jest.runAllTimersAsync();

    expect(surface.getShownBounds().maxX).toBe(20000);
  });

  it('selects the nearest element under a tap', async () => {
    const { editor, session, frontId } = await startSession();

    session.selectElementAt(CENTRE);

    expect(editor.store.getState().selectedIds).toEqual([frontId]);
  });

  it('selects the element that is seen through an opening', async () => {
    const { editor, session, frontId, backId } = await startSession();
    const opening = { hostWallId: frontId, offsetAlong: 2500, sillHeight: 0, height: 2100 };
    commitCommand(editor, insertHostedElement({ category: 'opening', ...opening }));
    await jest.runAllTimersAsync();

    session.selectElementAt(CENTRE);

    expect(editor.store.getState().selectedIds).toEqual([backId]);
  });

  it('adds to the selection while toggling', async () => {
    const { editor, session, frontId, backId } = await startSession();
    editor.setSelection([backId]);

    session.selectElementAt(CENTRE, { isToggling: true });

    expect(editor.store.getState().selectedIds).toEqual([backId, frontId]);
  });

  it('clears the selection for a tap on the sky', async () => {
    const { editor, session, frontId } = await startSession();
    editor.setSelection([frontId]);

    session.selectElementAt({ x: 0, y: 0 });

    expect(editor.store.getState().selectedIds).toEqual([]);
  });
});
