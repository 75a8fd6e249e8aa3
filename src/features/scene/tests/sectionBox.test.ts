import { installFakeTimers } from '#test/fakes/installFakeTimers';
import { listBoxHandles } from '../domain';
import { calculateVolumeM3, CAMERA, setRecordFields, VIEW_ID } from './createTestScene';
import { dragPointer, SIZE, startSession } from './startSession';

/** Holds 2 m of the front wall's length and 1.5 m of its height. The wall is 200 thick. */
const BOX = { minX: 1000, maxX: 3000, minY: -1000, maxY: 1000, minZ: -500, maxZ: 1500 };

/** The 90° field spans 6 m at the target, which is 10 mm per point. */
const FRONT_CAMERA = {
  ...CAMERA,
  eye: { x: 0, y: -3000, z: 0 },
  fov: 90,
  projection: 'axonometric',
};

async function dragTopHandle(...translations) {
  const scene = await startSession({
    sectionBox: BOX,
    camera: FRONT_CAMERA,
    isFramingAutomatic: false,
  });
  const handle = listBoxHandles(BOX, FRONT_CAMERA, SIZE).find(({ side }) => side.key === 'maxZ');
  scene.session.navigator.setOptions({ mode: 'orbit', hasBoxHandles: true });
  await dragPointer(scene.session, handle.position, ...translations);
  return scene;
}

beforeEach(() => installFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a section box in the 3D view', () => {
  it('shows closed surfaces around the volume inside it', async () => {
    const { surface } = await startSession({ sectionBox: BOX });

    expect(calculateVolumeM3(surface.listShownVertices())).toBeCloseTo(2 * 0.2 * 1.5);
  });

  it('clips the edges', async () => {
    const { surface } = await startSession({ sectionBox: BOX });

    expect(surface.getShownBounds('edges')).toMatchObject({ minX: 1000, maxX: 3000 });
  });

  it('shows the whole model again when it is removed', async () => {
    const { editor, surface } = await startSession({ sectionBox: BOX });

    setRecordFields(editor, 'views', VIEW_ID, { sectionBox: null });
    await jest.runAllTimersAsync();

    expect(calculateVolumeM3(surface.listShownVertices())).toBeCloseTo(2 * 5 * 0.2 * 3);
  });

  it('has six handles when seen from a corner', () => {
    expect(listBoxHandles(BOX, CAMERA, SIZE)).toHaveLength(6);
  });

  it('moves a side with its handle', async () => {
    const { surface } = await dragTopHandle({ x: 15, y: 40 });

    expect(surface.getShownBounds().maxZ).toBe(1500 - 40 * 10);
  });

  it('stops a side short of the opposite one', async () => {
    const { getView } = await dragTopHandle({ x: 0, y: 400 });

    expect(getView().sectionBox.maxZ).toBe(BOX.minZ + 100);
  });

  it('takes one undo step for a drag', async () => {
    const { editor, getView } = await dragTopHandle({ x: 0, y: 20 }, { x: 0, y: 20 });

    editor.undo();

    expect(getView().sectionBox).toEqual(BOX);
  });
});

describe('levels in the 3D view', () => {
  it('are drawn at their elevations', async () => {
    const { surface } = await startSession({ shouldShowLevels: true });

    expect(surface.getShownBounds('levels')).toMatchObject({ minZ: 0, maxZ: 3000 });
  });

  it('are highlighted when selected', async () => {
    const { editor, surface } = await startSession({ shouldShowLevels: true });

    editor.setSelection(['level-2']);
    await jest.runAllTimersAsync();

    expect(surface.getShownBounds('highlightEdges')).toMatchObject({ minZ: 3000, maxZ: 3000 });
  });
});
