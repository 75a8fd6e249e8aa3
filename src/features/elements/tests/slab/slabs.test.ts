import { getElementGeometry } from '#features/elements/domain';
import { createReflection } from '#shared/domain/geometry';
import { dragHandle, transformInPlan } from '#test/builders/commands';
import { createLayeredType, createTestDocument } from '#test/builders/createTestDocument';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import {
  addSlab,
  createLoop,
  createRectangleLoop,
  getParameterValue,
} from '#test/builders/elements';
import { getVolumeM3 } from '#test/builders/walls';

const RECTANGLE = createRectangleLoop([0, 0], [6000, 4000]);
const STAIRWELL = createRectangleLoop([1000, 1000], [3000, 2000]);
const SEMICIRCLE = createLoop([
  [-2000, 0],
  [2000, 0, 1],
]);

describe('a slab', () => {
  it('stacks the layers of a floor down from its height offset', () => {
    const type = createLayeredType('floor-timber', 'floor', [
      ['timber', 20, 'finish'],
      ['concrete', 200],
    ]);
    const editor = createTestEditor(createTestDocument({ elementTypes: [type] }));

    const id = addSlab(editor, [RECTANGLE], {
      levelId: 'level-2',
      typeId: type.id,
      heightOffset: -50,
    });

    const { solids } = getElementGeometry(editor.model, id);
    expect(
      solids.map(({ materialId, solid: { bounds } }) => [materialId, bounds.minZ, bounds.maxZ]),
    ).toEqual([
      ['timber', 2930, 2950],
      ['concrete', 2730, 2930],
    ]);
  });

  it('puts the underside of a ceiling at its height offset', () => {
    const editor = createTestEditor();

    const id = addSlab(editor, [RECTANGLE], { category: 'ceiling', heightOffset: 2600 });

    expect(getElementGeometry(editor.model, id).bounds).toMatchObject({ minZ: 2600, maxZ: 2620 });
  });

  it('cuts an inner loop out of its solids, in whatever order the loops come', () => {
    const editor = createTestEditor();

    const id = addSlab(editor, [STAIRWELL, RECTANGLE]);

    expect(getVolumeM3(editor.model, [id])).toBeCloseTo((24 - 2) * 0.2, 6);
  });

  it('reports its net area and volume, and the length of all its edges', () => {
    const editor = createTestEditor();

    const id = addSlab(editor, [RECTANGLE, STAIRWELL]);

    const values = ['area', 'volume', 'perimeter'].map(key =>
      getParameterValue(editor.model, id, key),
    );
    expect(values).toEqual([22e6, 22e6 * 200, 20000 + 6000]);
  });

  it('reports the exact area of an arc', () => {
    const editor = createTestEditor();

    const id = addSlab(editor, [SEMICIRCLE]);

    expect(getParameterValue(editor.model, id, 'area')).toBeCloseTo((Math.PI * 2000 ** 2) / 2, 3);
  });

  it('marks only the faces along an arc as curved', () => {
    const editor = createTestEditor();

    const [{ solid }] = getElementGeometry(editor.model, addSlab(editor, [SEMICIRCLE])).solids;

    expect(solid.faces.filter(face => !face.isCurved)).toHaveLength(3);
  });

  it('mirrors its arcs', () => {
    const editor = createTestEditor();
    const id = addSlab(editor, [SEMICIRCLE]);
    const plan = createReflection({ x: 0, y: 0 }, { x: 1, y: 0 });

    commitCommand(editor, transformInPlan([id], plan));

    expect(getElementGeometry(editor.model, id).bounds.minY).toBeCloseTo(-2000, -1);
  });
});

describe('the handles of a slab', () => {
  it('move an edge along its sloping neighbours', () => {
    const editor = createTestEditor();
    const id = addSlab(editor, [
      createLoop([
        [0, 0],
        [4000, 0],
        [2000, 2000],
      ]),
    ]);

    editor.runTransaction(dragHandle(id, 'edge:0:0', [500, 1000]));

    expect(editor.model.getRecord('elements', id).boundary).toEqual([
      createLoop([
        [1000, 1000],
        [3000, 1000],
        [2000, 2000],
      ]),
    ]);
  });

  it('bend an edge through the dragged point', () => {
    const editor = createTestEditor();
    const id = addSlab(editor, [RECTANGLE]);

    editor.runTransaction(dragHandle(id, 'bulge:0:0', [3000, -3000]));

    expect(getParameterValue(editor.model, id, 'area') / 1e6).toBeCloseTo(
      24 + (Math.PI * 9) / 2,
      6,
    );
  });

  it('cannot drag a vertex across an edge', () => {
    const editor = createTestEditor();
    const id = addSlab(editor, [RECTANGLE]);

    const result = editor.runTransaction(dragHandle(id, 'vertex:0:0', [8000, 2000]));

    expect(result).toMatchObject({ error: { code: 'sketchCrossesItself' } });
  });
});
