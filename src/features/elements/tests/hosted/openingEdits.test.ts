import {
  createLinearArray,
  moveHandle,
  setElementType,
  setParameter,
} from '#features/editor/application';
import { getSectionFrame } from '#features/views/domain';
import {
  createReflection,
  createRotation,
  createTranslation,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import { moveRecords, transformInPlan } from '#test/builders/commands';
import { commitCommand } from '#test/builders/createTestEditor';
import { addDoor, addWindow, getParameterValue } from '#test/builders/elements';
import { addWall, createEditorWithWall } from '#test/builders/walls';
import { buildPlanSymbol } from '../buildPlanSymbol';

const ELEVATION_FRAME = getSectionFrame({
  sectionLine: [
    { x: 0, y: -1000 },
    { x: 1, y: -1000 },
  ],
});

/** The door spans x = 550 to 1450, is hinged at 550 and opens to +y. */
function createEditorWithDoor() {
  const { editor, wallId } = createEditorWithWall();
  return { editor, wallId, doorId: addDoor(editor, wallId, 1000, { isFacingFlipped: false }) };
}

/** Returns `[x, y]` of the free end of the open leaf, which gives the hinge and the swing side. */
function getOpenLeafEnd(editor, doorId) {
  const [arcs] = buildPlanSymbol(editor, doorId, { detailLevel: 'coarse' });
  const { x, y } = arcs.contours[0][0];
  return [Math.round(x), Math.round(y)];
}

function createReflectionAboutX(x) {
  return createReflection({ x, y: 0 }, { x, y: 1 });
}

describe('the swing of a door', () => {
  it('does not change when its wall is flipped', () => {
    const { editor, wallId, doorId } = createEditorWithDoor();

    commitCommand(editor, setParameter([wallId], 'flip', true));

    expect(getOpenLeafEnd(editor, doorId)).toEqual([550, 1000]);
  });

  it('is mirrored with its wall', () => {
    const { editor, wallId, doorId } = createEditorWithDoor();

    commitCommand(editor, transformInPlan([wallId], createReflectionAboutX(6000)));

    expect(getOpenLeafEnd(editor, doorId)).toEqual([11450, 1000]);
  });

  it.each([
    ['moved obliquely', createTranslation({ x: 2000, y: 700 }), [2550, 1000]],
    ['mirrored across the wall', createReflectionAboutX(2000), [3450, 1000]],
    ['mirrored in the wall', createReflection({ x: 0, y: 0 }, { x: 1, y: 0 }), [550, -1000]],
    ['rotated by 180°', createRotation({ x: 1000, y: 0 }, Math.PI), [1450, -1000]],
  ])('stays in the wall when only the door is %s', (_name, plan, expectedEnd) => {
    const { editor, doorId } = createEditorWithDoor();

    commitCommand(editor, transformInPlan([doorId], plan));

    expect(getOpenLeafEnd(editor, doorId)).toEqual(expectedEnd);
  });

  it('keeps its direction when the door moves into a wall that runs the other way', () => {
    const { editor, doorId } = createEditorWithDoor();
    addWall(editor, [5000, 3000], [0, 3000]);

    commitCommand(editor, moveRecords([doorId], [0, 3000]));

    expect(getOpenLeafEnd(editor, doorId)).toEqual([550, 4000]);
  });

  it.each([
    ['flipHand', [1450, 1000]],
    ['flipFacing', [550, -1000]],
    ['position', [2550, 1000]],
  ])('follows the %s handle', (handleKey, expectedEnd) => {
    const { editor, doorId } = createEditorWithDoor();
    const position = { x: 3000, y: 0, z: 0 };

    commitCommand(editor, moveHandle({ id: doorId, handleKey, position, viewFrame: WORLD_FRAME }));

    expect(getOpenLeafEnd(editor, doorId)).toEqual(expectedEnd);
  });
});

describe('a window', () => {
  it.each([
    ['sill', { sillHeight: 1500, height: 1200 }],
    ['head', { sillHeight: 900, height: 600 }],
  ])('has a %s handle in an elevation', (handleKey, expectedFields) => {
    const { editor, wallId } = createEditorWithWall();
    const id = addWindow(editor, wallId, 2000);
    const position = { x: 2000, y: 0, z: 1500 };

    commitCommand(editor, moveHandle({ id, handleKey, position, viewFrame: ELEVATION_FRAME }));

    expect(editor.model.getRecord('elements', id)).toMatchObject(expectedFields);
  });

  it('takes the size of a new type and keeps its sill', () => {
    const { editor, wallId } = createEditorWithWall();
    const id = addWindow(editor, wallId, 2000, { sillHeight: 700 });

    commitCommand(editor, setElementType([id], 'window-double'));

    expect(editor.model.getRecord('elements', id)).toMatchObject({ width: 2000, sillHeight: 700 });
  });

  it('gives each of its copies a new mark', () => {
    const { editor, wallId } = createEditorWithWall();
    const ids = [addWindow(editor, wallId, 1000)];

    const copyIds = commitCommand(
      editor,
      createLinearArray({ ids, count: 3, step: { x: 1500, y: 0, z: 0 } }),
    );

    expect(copyIds.map(id => getParameterValue(editor.model, id, 'mark'))).toEqual(['2', '3']);
  });
});
