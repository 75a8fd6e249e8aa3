import { setParameter } from '#features/editor/application';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { addWindow, getParameterValue } from '#test/builders/elements';
import { addWallRectangle, createEditorWithWall, getBaseLineEnds } from '#test/builders/walls';
import { createWall } from '../../application';
import { getElementDefinition, getElementGeometry } from '../../domain';

function getReferenceCurve({ model }, wallId, feature) {
  return getElementDefinition('wall')
    .getReferences(model.getRecord('elements', wallId), model)
    .find(reference => reference.feature === feature).curve;
}

describe('createWall', () => {
  it.each([
    ['wallTooShort', 9, {}],
    ['wallTooShort', 0, {}],
    ['wallTooShort', 0, { bulge: 1 }],
    ['wallTooLow', 1000, { height: 0 }],
    ['wallTooLow', 1000, { baseOffset: 3500 }],
    ['arcRadiusTooSmall', 200, { bulge: 1 }],
    ['valueOutOfRange', 5000, { bulge: 1e6 }],
  ])('refuses with %s a length of %d and %j', (code, length, fields) => {
    const baseLine = [
      { x: 0, y: 0 },
      { x: length, y: 0 },
    ];

    const result = createTestEditor().runTransaction(
      createWall({ levelId: 'level-1', typeId: 'wall-200', baseLine, ...fields }),
    );

    expect(result).toMatchObject({ isSuccess: false, error: { code } });
  });
});

describe('the parameters of a wall', () => {
  it('let a new wall follow the level above', () => {
    const { editor, wallId } = createEditorWithWall();

    commitCommand(editor, setParameter(['level-2'], 'elevation', 3400));

    expect(getParameterValue(editor.model, wallId, 'height')).toBe(3400);
  });

  it('disconnect the top when a height is entered', () => {
    const { editor, wallId } = createEditorWithWall();

    commitCommand(editor, setParameter([wallId], 'height', 2500));

    expect(getParameterValue(editor.model, wallId, 'topConstraint')).toBe('unconnected');
    expect(getElementGeometry(editor.model, wallId).bounds.maxZ).toBe(2500);
  });

  it.each(['unconnected', 'level-1'])('keep the height when the top becomes %s', top => {
    const { editor, wallId } = createEditorWithWall({ baseOffset: 200 });

    commitCommand(editor, setParameter([wallId], 'topConstraint', top));

    expect(getParameterValue(editor.model, wallId, 'height')).toBe(2800);
  });

  it('keep the height when the base moves to the level of the top', () => {
    const { editor, wallId } = createEditorWithWall();

    commitCommand(editor, setParameter([wallId], 'level', 'level-2'));

    expect(getElementGeometry(editor.model, wallId).bounds).toMatchObject({
      minZ: 3000,
      maxZ: 6000,
    });
  });

  it('give the area without openings', () => {
    const { editor, wallId } = createEditorWithWall();
    addWindow(editor, wallId, 2000);

    expect(getParameterValue(editor.model, wallId, 'area')).toBeCloseTo(5000 * 3000 - 1200 * 1200);
  });

  it.each([1, 4])(
    'leave a room in place when %d of its walls get another location line',
    wallCount => {
      const editor = createTestEditor();
      const wallIds = addWallRectangle(editor, [0, 0], [4000, 3000]);

      commitCommand(editor, setParameter(wallIds.slice(0, wallCount), 'locationLine', 'finishInt'));

      expect(getElementGeometry(editor.model, wallIds[0]).bounds).toMatchObject({
        minY: -100,
        maxY: 100,
      });
      expect(getBaseLineEnds(editor, wallIds[0])[1]).toEqual(
        getBaseLineEnds(editor, wallIds[1])[0],
      );
    },
  );
});

describe('the face references of a wall', () => {
  it('end at the joined corners', () => {
    const editor = createTestEditor();
    const [southId] = addWallRectangle(editor, [0, 0], [4000, 3000]);

    const { start, end } = getReferenceCurve(editor, southId, 'leftFace');

    expect([start.x, end.x]).toEqual([expect.closeTo(100), expect.closeTo(3900)]);
  });

  it('stay on their side when the wall is flipped', () => {
    const { editor, wallId } = createEditorWithWall({ typeId: 'wall-cavity' });

    commitCommand(editor, setParameter([wallId], 'flip', true));

    expect(getReferenceCurve(editor, wallId, 'leftFace').start.y).toBe(175);
  });
});
