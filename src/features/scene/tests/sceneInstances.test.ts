import fc from 'fast-check';
import {
  createElementGeometry,
  findElementInstance,
  getElementGeometry,
  sumSolidVolumes,
} from '#features/elements/domain';
import { extrudeRegion, getBoundsCorners } from '#shared/domain/geometry';
import { addComponent } from '#test/builders/components';
import { createTestEditor } from '#test/builders/createTestEditor';
import { addDoor } from '#test/builders/elements';
import { addWall } from '#test/builders/walls';
import { SeamTable } from '../domain';
import { calculateVolumeM3, createTestScene, setRecordFields, VIEW_ID } from './createTestScene';

function getPrototype({ model }, id) {
  return findElementInstance(model, model.getRecord('elements', id)).prototype;
}

function serializeVertices({ renderer, updateScene }) {
  updateScene();
  return ['material:', 'edges'].map(name =>
    renderer
      .listShownVertices(name)
      .map(point => JSON.stringify(point))
      .sort(),
  );
}

/** Both are 1000 mm wide, 600 mm deep and 2000 mm high, and centred at x = 0 and x = 5000. */
function createSceneWithWardrobes() {
  const scene = createTestScene();
  const size = { width: 1000, depth: 600, height: 2000 };
  return { ...scene, ids: [0, 5000].map(x => addComponent(scene.editor, 'storage', [x, 0], size)) };
}

describe('instances in the scene', () => {
  it('gives equal components one prototype', () => {
    const { editor, ids } = createSceneWithWardrobes();

    expect(getPrototype(editor, ids[1])).toBe(getPrototype(editor, ids[0]));
  });

  it('shows the volume of every instance', () => {
    const { editor, ids, renderer, updateScene } = createSceneWithWardrobes();
    const solids = ids.flatMap(id => getElementGeometry(editor.model, id).solids);

    updateScene();

    expect(calculateVolumeM3(renderer.listShownVertices())).toBeCloseTo(
      sumSolidVolumes(solids) / 1e9,
      2,
    );
  });

  it('resizes only the edited instance', () => {
    const { editor, ids, renderer, updateScene } = createSceneWithWardrobes();
    updateScene();

    setRecordFields(editor, 'elements', ids[1], { width: 2000 });
    updateScene();

    expect(renderer.getShownBounds()).toMatchObject({ minX: -500, maxX: 6000 });
  });

  it('picks the instance that the ray meets', () => {
    const { builder, ids, updateScene } = createSceneWithWardrobes();
    updateScene();

    const ray = {
      origin: { x: 5000, y: 0, z: 9000 },
      direction: { x: 0, y: 0, z: -1 },
      minimumDistance: 0,
    };

    expect(builder.pickElement(ray)).toBe(ids[1]);
  });

  it('cuts an instance at the side of the section box', () => {
    const { editor, renderer, updateScene } = createSceneWithWardrobes();
    const sectionBox = { minX: -900, minY: -900, minZ: -900, maxX: 5100, maxY: 900, maxZ: 3000 };

    setRecordFields(editor, 'views', VIEW_ID, { sectionBox });
    updateScene();

    expect(renderer.getShownBounds()).toMatchObject({ minX: -500, maxX: 5100 });
  });

  it('moves a door with its level', () => {
    const scene = createTestScene();
    const { editor } = scene;
    addDoor(editor, addWall(editor, [0, 0], [5000, 0]), 2500);
    setRecordFields(editor, 'views', VIEW_ID, { hiddenCategories: ['wall'] });
    scene.updateScene();

    setRecordFields(editor, 'levels', 'level-1', { elevation: 250 });
    scene.updateScene();

    expect(scene.renderer.getShownBounds().minZ).toBe(250);
  });

  it('shows the same after random moves of touching instances as a cold build does', () => {
    const move = fc.tuple(fc.nat(1), fc.constantFrom(0, 500, 1000, 2000));
    fc.assert(
      fc.property(fc.array(move, { minLength: 2, maxLength: 5 }), moves => {
        const scene = createSceneWithWardrobes();
        for (const [index, x] of moves) {
          scene.updateScene();
          setRecordFields(scene.editor, 'elements', scene.ids[index], { point: { x, y: 0 } });
        }

        const coldScene = createTestScene(createTestEditor(scene.editor.store.getState().document));
        expect(serializeVertices(scene)).toEqual(serializeVertices(coldScene));
      }),
      { numRuns: 20 },
    );
  });
});

describe('seams between instances', () => {
  const ring = getBoundsCorners({ minX: 0, minY: 0, maxX: 1000, maxY: 200 });
  const solid = extrudeRegion([ring], { minZ: 0, maxZ: 900 });
  const geometry = createElementGeometry([{ solid, materialId: 'oak' }]);
  const countEdges = (seams, id) => seams.listDrawnPoints(id).flat().length / 2;

  function createRow() {
    const seams = new SeamTable();
    ['west', 'middle', 'east'].forEach((id, index) =>
      seams.replaceElement(id, { groupKey: '', geometry, offset: { x: 1000 * index, y: 0, z: 0 } }),
    );
    return seams;
  }

  it('omits both ends of the middle box in a row', () => {
    expect(countEdges(createRow(), 'middle')).toBe(12 - 2 * 4);
  });

  it('restores the end that a removed neighbour covered', () => {
    const seams = createRow();

    seams.replaceElement('east', undefined);

    expect(countEdges(seams, 'middle')).toBe(12 - 4);
  });
});
