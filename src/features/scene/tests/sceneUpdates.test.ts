import fc from 'fast-check';
import { deleteRecords } from '#features/editor/application';
import { createWall } from '#features/elements/application';
import { completeJob } from '#shared/domain/job';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { addWall } from '#test/builders/walls';
import { CAMERA, createTestScene, setRecordFields, VIEW_ID } from './createTestScene';

const EMPTY_UPDATE = { chunks: [], removedChunkKeys: [] };

const createBaseLine = (y, length = 5000) => [0, length].map(x => ({ x, y }));
const createWallCommand = baseLine =>
  createWall({ levelId: 'level-1', typeId: 'wall-200', baseLine });

/** The walls are parallel and 1 m apart. */
function createSceneWithWalls(wallCount) {
  const scene = createTestScene();
  const wallIds = Array.from({ length: wallCount }, (_value, index) =>
    addWall(scene.editor, [0, 1000 * index], [5000, 1000 * index]),
  );
  scene.updateScene();
  return { ...scene, wallIds };
}

function serializeScene({ renderer, updateScene }) {
  updateScene();
  return renderer
    .listShownNodes()
    .flatMap(({ name, vertices }) => vertices.map(({ x, y, z }) => `${name} ${x} ${y} ${z}`))
    .sort();
}

describe('scene updates', () => {
  it('shows the same after random edits as a cold build does', () => {
    const coordinate = fc.integer({ min: 0, max: 3 }).map(value => 4000 * value);
    const point = fc.record({ x: coordinate, y: coordinate }, { noNullPrototype: true });
    const edit = fc.oneof(fc.tuple(point, point), fc.tuple(point, point), fc.constant('undo'));
    fc.assert(
      fc.property(fc.array(edit, { minLength: 4, maxLength: 10 }), edits => {
        const scene = createTestScene();
        for (const baseLine of edits) {
          if (baseLine === 'undo') {
            scene.editor.undo();
          } else {
            scene.editor.runTransaction(createWallCommand(baseLine));
          }
          scene.updateScene();
        }

        const coldScene = createTestScene(createTestEditor(scene.editor.store.getState().document));
        expect(serializeScene(scene)).toEqual(serializeScene(coldScene));
      }),
      { numRuns: 25 },
    );
  });

  it('rewrites only the two chunks of its cell when a wall is edited', () => {
    const { editor, wallIds, updateScene } = createSceneWithWalls(100);

    setRecordFields(editor, 'elements', wallIds[5], { baseLine: createBaseLine(5200) });

    expect(updateScene().chunks).toHaveLength(2);
  });

  it('rewrites only the edges of a wall whose seam with the wall above changes', () => {
    const { editor, updateScene } = createSceneWithWalls(1);
    const upperId = addWall(editor, [0, 0], [5000, 0], { levelId: 'level-2', height: 3000 });
    updateScene();

    setRecordFields(editor, 'elements', upperId, { baseLine: createBaseLine(0, 4000) });

    const lowerChunks = updateScene().chunks.filter(({ key }) => key.startsWith('level-1'));
    expect(lowerChunks.flatMap(chunk => chunk.nodeNames)).toEqual(['edges']);
  });

  it('keeps the number of loaded chunks flat over 500 edits', () => {
    const { editor, renderer, wallIds, updateScene } = createSceneWithWalls(100);

    for (let editIndex = 0; editIndex < 500; editIndex++) {
      const wallIndex = editIndex % 100;
      const baseLine = createBaseLine(1000 * wallIndex, 4000 + editIndex);
      editor.setSelection([wallIds[wallIndex]]);
      setRecordFields(editor, 'elements', wallIds[wallIndex], { baseLine });
      updateScene();
    }

    // The surfaces and edges of ten cells, the selection and the ground.
    expect(renderer.chunks.size).toBeLessThanOrEqual(2 * 10 + 2);
  });

  it.each([1, 2, 3, 4, 5])(
    'includes an edit that is made after step %d of the update',
    stepCount => {
      const { editor, builder, renderer } = createTestScene();
      const wallId = addWall(editor, [0, 0], [5000, 0]);
      const job = builder.buildUpdate();
      Array.from({ length: stepCount }).forEach(() => job.next());

      setRecordFields(editor, 'elements', wallId, { baseLine: createBaseLine(0, 7000) });
      renderer.applyUpdate(completeJob(job));

      expect(renderer.getShownBounds().maxX).toBe(7000);
    },
  );

  it('shrinks the ground when the outermost element is deleted', () => {
    const { editor, builder, updateScene } = createSceneWithWalls(2);
    const { ground } = builder.summary;
    addWall(editor, [0, 50_000], [5000, 50_000]);
    updateScene();

    editor.undo();
    updateScene();

    expect(builder.summary.ground).toEqual(ground);
  });

  it('releases every chunk when the last element is deleted', () => {
    const { editor, renderer, wallIds, updateScene } = createSceneWithWalls(1);

    commitCommand(editor, deleteRecords(wallIds));
    updateScene();

    expect(renderer.chunks.size).toBe(0);
  });

  it('leaves out an element that the view hides', () => {
    const { editor, renderer, wallIds, updateScene } = createSceneWithWalls(2);

    setRecordFields(editor, 'views', VIEW_ID, { hiddenElementIds: [wallIds[1]] });
    updateScene();

    expect(renderer.getShownBounds().maxY).toBe(100);
  });

  it('replaces only the palette when a colour changes', () => {
    const { editor, updateScene } = createSceneWithWalls(2);

    setRecordFields(editor, 'materials', 'concrete', { colour: '#AA0000' });

    expect(updateScene()).toEqual({ ...EMPTY_UPDATE, palette: expect.anything() });
  });

  it('rewrites nothing when the camera is stored', () => {
    const { editor, updateScene } = createSceneWithWalls(2);

    setRecordFields(editor, 'views', VIEW_ID, { camera: { ...CAMERA, fov: 50 } });

    expect(updateScene()).toEqual(EMPTY_UPDATE);
  });

  it('moves the highlight with the selection', () => {
    const { editor, renderer, wallIds, updateScene } = createSceneWithWalls(100);
    editor.setSelection([wallIds[0]]);
    updateScene();

    editor.setSelection([wallIds[50]]);
    updateScene();

    expect(renderer.getShownBounds('selection')).toMatchObject({ minY: 49900, maxY: 50100 });
  });
});

describe('command preview', () => {
  it('shows the wall that the command would create', () => {
    const { builder, renderer, updateScene } = createSceneWithWalls(1);

    builder.setPreviewCommand(createWallCommand(createBaseLine(2000, 3400)));
    updateScene();

    expect(renderer.getShownBounds('preview')).toMatchObject({ minY: 1900, maxX: 3400 });
  });

  it('shows nothing for a command that would be refused', () => {
    const { builder, updateScene } = createSceneWithWalls(1);

    builder.setPreviewCommand(createWallCommand(createBaseLine(2000, 5)));

    expect(updateScene()).toEqual(EMPTY_UPDATE);
  });

  it('disappears when the command is committed', () => {
    const { editor, builder, renderer, updateScene } = createSceneWithWalls(1);
    const command = createWallCommand(createBaseLine(2000));
    builder.setPreviewCommand(command);
    updateScene();

    commitCommand(editor, command);
    updateScene();

    expect(renderer.listShownVertices('preview')).toEqual([]);
  });
});
