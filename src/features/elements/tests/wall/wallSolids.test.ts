import { createFzkHaus } from '#test/builders/buildings/createFzkHaus';
import { createTestDocument } from '#test/builders/createTestDocument';
import { createTestEditor } from '#test/builders/createTestEditor';
import { addDoor, addOpening, addWindow } from '#test/builders/elements';
import { addWall, createEditorWithWall, getVolumeM3 } from '#test/builders/walls';
import { getElementGeometry } from '../../domain';
import { listMaterialsAt, listOpenEdges, listSolids } from './measureWalls';

describe('the layers of a wall', () => {
  it.each([
    ['center', false, 75],
    ['center', true, -175],
    ['finishExt', false, -100],
    ['finishExt', true, 0],
    ['finishInt', false, 250],
    ['finishInt', true, -350],
  ])(
    'with location line %s and flip %s have the exterior one from y = %d',
    (locationLine, flip, expectedY) => {
      const { editor, wallId } = createEditorWithWall({
        typeId: 'wall-cavity',
        locationLine,
        flip,
      });

      expect(listSolids(editor.model, [wallId], 'brick')[0].bounds.minY).toBeCloseTo(expectedY);
    },
  );

  it('describe their thickness and centre line for cut patterns', () => {
    const { editor, wallId } = createEditorWithWall({ typeId: 'wall-cavity' });

    expect(getElementGeometry(editor.model, wallId).solids[1].layer).toMatchObject({
      thickness: 100,
      function: 'insulation',
      centreLine: { start: { x: 0, y: 25 }, end: { x: 5000, y: 25 } },
    });
  });
});

describe('an arc wall', () => {
  it('has the volume of its part of a ring, less its opening', () => {
    const { editor, wallId } = createEditorWithWall({ length: 6000, bulge: 1 });
    addOpening(editor, wallId, 3000);

    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo((3 * Math.PI * 3 - 1 * 2.1) * 0.2, 1);
  });

  it('has only its two ends, top and base as flat faces', () => {
    const { editor, wallId } = createEditorWithWall({ bulge: 0.5 });

    const [{ faces }] = listSolids(editor.model, [wallId]);

    expect(faces.filter(face => !face.isCurved)).toHaveLength(4);
  });
});

describe('an opening', () => {
  it('at the base of a basement wall leaves a closed solid with no face under it', () => {
    const levels = [
      { id: 'basement', name: 'Basement', elevation: -2800, order: -1, pinned: false },
    ];
    const editor = createTestEditor(createTestDocument({ levels }));
    const wallId = addWall(editor, [0, 0], [4000, 0], { levelId: 'basement', height: 2600 });
    addDoor(editor, wallId, 2000);

    const [solid] = listSolids(editor.model, [wallId]);

    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo((4 * 2.6 - 0.9 * 2.1) * 0.2, 6);
    expect(listOpenEdges(solid)).toEqual([]);
    expect(solid.faces.filter(face => face.normal.z > 0)).toHaveLength(1);
  });

  it('for a window is a hole in a single face on each side', () => {
    const { editor, wallId } = createEditorWithWall();
    addWindow(editor, wallId, 2000);

    const [{ faces }] = listSolids(editor.model, [wallId]);

    const sideFaces = faces.filter(face => Math.abs(face.normal.y) > 0.5);
    expect(sideFaces.map(face => face.loops.map(loop => loop.length))).toEqual([
      [4, 4],
      [4, 4],
    ]);
  });

  it('cuts every layer', () => {
    const { editor, wallId } = createEditorWithWall({ typeId: 'wall-cavity' });
    addWindow(editor, wallId, 2000);

    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo((5 * 3 - 1.2 * 1.2) * 0.35, 6);
  });

  it('cuts the layer of a branch that enters its host', () => {
    const { editor, wallId } = createEditorWithWall({ typeId: 'wall-cavity' });
    const branchId = addWall(editor, [2000, 0], [2000, 3000]);
    addWindow(editor, wallId, 2000);

    const materials = [500, 1500].map(z =>
      listMaterialsAt(editor.model, [branchId], [2010, 100, z]),
    );

    expect(materials).toEqual([['concrete'], []]);
  });

  it('of the full height divides the wall into two solids', () => {
    const { editor, wallId } = createEditorWithWall();
    addOpening(editor, wallId, 2000, { height: 3000 });

    expect(listSolids(editor.model, [wallId])).toHaveLength(2);
  });

  it('that touches another at a corner leaves the solid closed', () => {
    const { editor, wallId } = createEditorWithWall();
    addOpening(editor, wallId, 2000, { sillHeight: 500, height: 1000 });
    addOpening(editor, wallId, 3000, { sillHeight: 1500, height: 1000 });

    expect(listSolids(editor.model, [wallId]).flatMap(listOpenEdges)).toEqual([]);
    expect(getVolumeM3(editor.model, [wallId])).toBeCloseTo((5 * 3 - 2) * 0.2, 6);
  });
});

describe('the ground floor of the FZK-Haus', () => {
  it.each([
    ['as drawn', point => point],
    [
      'rotated and 500 km from the origin',
      ([x, y]) => [5e8 + 0.6 * x - 0.8 * y, 0.8 * x + 0.6 * y],
    ],
  ])('has the net wall volume of the Archicad model, %s', (_description, transformPoint) => {
    const { editor, wallIds } = createFzkHaus(transformPoint);

    expect(getVolumeM3(editor.model, wallIds)).toBeCloseTo(39.302, 3);
  });
});
