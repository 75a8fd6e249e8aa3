import { getElementDefinition } from '#features/elements/domain';
import { addComponent } from '#test/builders/components';
import { createTestEditor } from '#test/builders/createTestEditor';
import { addWall } from '#test/builders/walls';
import { estimateSceneBytes, getSceneBudgetBytes } from '../domain';
import { createSceneEditor, createTestScene, setRecordFields, VIEW_ID } from './createTestScene';

const MAXIMUM_ELEMENT_COUNT = 3;
const BOX_AROUND_FIRST_WALL = {
  minX: -500,
  minY: -500,
  minZ: -500,
  maxX: 5500,
  maxY: 500,
  maxZ: 3500,
};

function addSeparateWall(editor, index) {
  addWall(editor, [0, 5000 * index], [5000, 5000 * index]);
}

/** No solids of the scene's model have been built. */
function createLimitedScene(wallCount) {
  const editor = createSceneEditor();
  Array.from({ length: wallCount }).forEach((_value, index) => addSeparateWall(editor, index));
  const { document } = editor.store.getState();
  return createTestScene(createTestEditor(document), estimateSceneBytes(MAXIMUM_ELEMENT_COUNT));
}

function countShownElements({ builder, updateScene }) {
  updateScene();
  return builder.summary.elementCount;
}

afterEach(() => jest.restoreAllMocks());

describe('the memory budget of the scene', () => {
  it('shows a model that just fits', () => {
    expect(countShownElements(createLimitedScene(3))).toBe(3);
  });

  it('holds back a larger model without building its solids', () => {
    const { builder, updateScene } = createLimitedScene(4);
    const buildSolids = jest.spyOn(getElementDefinition('wall'), 'buildSolids');

    updateScene();

    expect(builder.isHeldBack).toBe(true);
    expect(buildSolids).not.toHaveBeenCalled();
  });

  it('frees the chunks of a model that outgrows it', () => {
    const { editor, renderer, updateScene } = createLimitedScene(3);
    updateScene();

    addSeparateWall(editor, 3);
    updateScene();

    expect(renderer.listShownNodes()).toEqual([]);
  });

  it('shows the model again when that edit is undone', () => {
    const scene = createLimitedScene(3);
    addSeparateWall(scene.editor, 3);
    scene.updateScene();

    scene.editor.undo();

    expect(countShownElements(scene)).toBe(3);
  });

  it('builds only the elements in the section box of a larger model', () => {
    // A step that exceeds its time budget starts again, which would count as a second call.
    jest.spyOn(Date, 'now').mockReturnValue(0);
    const scene = createLimitedScene(4);
    const buildSolids = jest.spyOn(getElementDefinition('wall'), 'buildSolids');
    scene.updateScene();

    setRecordFields(scene.editor, 'views', VIEW_ID, { sectionBox: BOX_AROUND_FIRST_WALL });

    expect(countShownElements(scene)).toBe(1);
    expect(buildSolids).toHaveBeenCalledTimes(1);
  });

  it('holds back a few elements that have too many vertices', () => {
    const { editor, builder, updateScene } = createLimitedScene(0);
    [0, 5000, 10_000].forEach(x => addComponent(editor, 'diningSet', [x, 0]));

    updateScene();

    expect(builder.isHeldBack).toBe(true);
  });

  it.each([
    [2e9, 5e8],
    [16e9, 1e9],
  ])('gives a device with %d bytes a budget of %d', (totalBytes, expected) => {
    expect(getSceneBudgetBytes(totalBytes)).toBe(expected);
  });
});
