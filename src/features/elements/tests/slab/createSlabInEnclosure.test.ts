import { getElementGeometry } from '#features/elements/domain';
import { sumValues } from '#shared/domain/collections';
import { createFzkHaus } from '#test/builders/buildings/createFzkHaus';
import { createTestEditor } from '#test/builders/createTestEditor';
import { addSlabInEnclosure, getParameterValue } from '#test/builders/elements';
import { createRenovation, demolishElement } from '#test/builders/renovations';
import { addWall, addWallRectangle } from '#test/builders/walls';

/** The centre lines are on the rectangle from (0, 0) to (6000, 4000), with the exterior outside. */
function createEnclosedEditor(fields = {}) {
  const editor = createTestEditor();
  addWallRectangle(editor, [0, 0], [6000, 4000], { flip: true, ...fields });
  return editor;
}

function getSlabBounds(editor, point, fields = {}) {
  return getElementGeometry(editor.model, addSlabInEnclosure(editor, point, fields)).bounds;
}

describe('createSlabInEnclosure', () => {
  it('ends a ceiling at the interior faces', () => {
    const bounds = getSlabBounds(createEnclosedEditor(), [1000, 1000], { category: 'ceiling' });

    expect(bounds).toMatchObject({ minX: 100, minY: 100, maxX: 5900, maxY: 3900 });
  });

  it('ends a floor at the outer face of the structure of an exterior wall', () => {
    const bounds = getSlabBounds(createEnclosedEditor({ typeId: 'wall-cavity' }), [1000, 1000]);

    expect(bounds).toMatchObject({ minX: 175 - 150, maxX: 6000 - 175 + 150 });
  });

  it('ends an upper floor at the centre of an unclad wall below it', () => {
    const bounds = getSlabBounds(createEnclosedEditor({ height: 6000 }), [1000, 1000], {
      levelId: 'level-2',
    });

    expect(bounds).toMatchObject({ minX: 0, maxX: 6000 });
  });

  it('ends the floor of an extension at that of the room into which it opens', () => {
    const { editor, existing } = createRenovation();
    addWallRectangle(existing, [0, 0], [9000, 4000]);
    const removedWallId = addWall(existing, [6000, 0], [6000, 4000]);
    addSlabInEnclosure(existing, [1000, 1000]);
    demolishElement(editor, removedWallId);

    expect(getSlabBounds(editor, [8000, 1000]).minX).toBe(6000);
  });

  it('lets the floors of two rooms meet under the wall between them', () => {
    const editor = createEnclosedEditor();
    addWall(editor, [2500, 0], [2500, 4000]);

    const leftBounds = getSlabBounds(editor, [1000, 1000]);
    const rightBounds = getSlabBounds(editor, [5000, 1000]);

    expect([leftBounds.maxX, rightBounds.minX]).toEqual([2500, 2500]);
  });

  it('tiles the footprint of a house with the floors of its rooms', () => {
    const { editor } = createFzkHaus();

    const areas = [
      [9500, 7000],
      [5700, 8000],
      [2000, 8000],
      [6000, 2000],
    ]
      .map(point => addSlabInEnclosure(editor, point))
      .map(id => getParameterValue(editor.model, id, 'area') / 1e6);

    expect(sumValues(areas)).toBeCloseTo(12 * 10, 4);
  });

  it('gives a floor one vertex at each oblique corner between walls of unequal thickness', () => {
    const editor = createTestEditor();
    addWall(editor, [0, 0], [8000, 0], { typeId: 'wall-300' });
    addWall(editor, [8000, 0], [5000, 3000], { typeId: 'wall-100' });
    addWall(editor, [5000, 3000], [2000, 3000], { typeId: 'wall-300' });
    addWall(editor, [2000, 3000], [0, 0]);

    const id = addSlabInEnclosure(editor, [4000, 1000]);

    expect(editor.model.getRecord('elements', id).boundary.map(loop => loop.length)).toEqual([4]);
  });

  it('continues a floor under a free-standing wall', () => {
    const editor = createEnclosedEditor();
    addWall(editor, [3000, 1000], [3500, 3000]);

    const id = addSlabInEnclosure(editor, [1000, 1000]);

    expect(editor.model.getRecord('elements', id).boundary.map(loop => loop.length)).toEqual([4]);
  });

  it.each(['floor', 'ceiling'])('gives a %s one arc along an arc wall', category => {
    const editor = createTestEditor();
    addWall(editor, [-3000, 0], [3000, 0]);
    addWall(editor, [3000, 0], [-3000, 0], { bulge: 0.8 });

    const id = addSlabInEnclosure(editor, [0, 1000], { category });

    const [loop] = editor.model.getRecord('elements', id).boundary;
    expect(loop.map(vertex => vertex.bulge > 0).sort()).toEqual([false, true]);
  });

  it('refuses an open space', () => {
    expect(() => addSlabInEnclosure(createEnclosedEditor(), [9000, 1000])).toThrow(
      expect.objectContaining({ code: 'notEnclosed' }),
    );
  });

  it('refuses a second floor at the same height', () => {
    const editor = createEnclosedEditor();
    addSlabInEnclosure(editor, [1000, 1000]);

    expect(() => addSlabInEnclosure(editor, [2000, 2000])).toThrow(
      expect.objectContaining({ code: 'slabAlreadyPlaced' }),
    );
  });
});
