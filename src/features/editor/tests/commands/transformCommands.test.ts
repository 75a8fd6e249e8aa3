import { getElementGeometry } from '#features/elements/domain';
import {
  createReflection,
  createRotation,
  createScaling,
  createTranslation,
} from '#shared/domain/geometry';
import { moveRecords, transformInPlan } from '#test/builders/commands';
import { commitCommand } from '#test/builders/createTestEditor';
import { addDoor } from '#test/builders/elements';
import { createEditorWithWall, getBaseLineEnds } from '#test/builders/walls';
import {
  alignRecord,
  setElementType,
  setParameter,
  setPinned,
  transformRecords,
} from '../../application';

const ORIGIN = { x: 0, y: 0 };
const LEFT_FACE = { start: { x: 0, y: 100 }, end: { x: 5000, y: 100 } };

/** The door spans x = 550 to 1450, is hinged at 550 and opens to positive y. */
function createWallWithDoor() {
  const { editor, wallId } = createEditorWithWall({ typeId: 'wall-cavity' });
  const doorId = addDoor(editor, wallId, 1000, { isHandFlipped: false, isFacingFlipped: false });
  return { editor, wallId, doorId };
}

/** For a door in a wall that is parallel to the x axis. */
function describeSwing(editor, doorId) {
  const door = editor.model.getRecord('elements', doorId);
  const [[startX], [endX]] = getBaseLineEnds(editor, door.hostWallId);
  const directionX = Math.sign(endX - startX);
  return {
    hingeX:
      startX + directionX * (door.offsetAlong + ((door.isHandFlipped ? 1 : -1) * door.width) / 2),
    swingY: door.isFacingFlipped ? -directionX : directionX,
  };
}

function getBrickMinimumY(editor, wallId) {
  return getElementGeometry(editor.model, wallId).solids[0].solid.bounds.minY;
}

describe('transformRecords', () => {
  it('mirrors the hinge of a door and keeps the sides of its swing and of the layers', () => {
    const { editor, wallId, doorId } = createWallWithDoor();
    const plan = createReflection({ x: 6000, y: 0 }, { x: 6000, y: 1 });

    commitCommand(editor, transformInPlan([wallId], plan));

    expect(describeSwing(editor, doorId)).toEqual({ hingeX: 11450, swingY: 1 });
    expect(getBrickMinimumY(editor, wallId)).toBeCloseTo(75);
  });

  it('rotates a wall about a centre', () => {
    const { editor, wallId } = createEditorWithWall();

    commitCommand(editor, transformInPlan([wallId], createRotation(ORIGIN, Math.PI / 2)));

    expect(getBaseLineEnds(editor, wallId)[1]).toEqual([0, 5000]);
  });

  it('scales the position of a door but not its size', () => {
    const { editor, wallId, doorId } = createWallWithDoor();

    commitCommand(editor, transformInPlan([wallId], createScaling(ORIGIN, 2)));

    expect(editor.model.getRecord('elements', doorId)).toMatchObject({
      offsetAlong: 2000,
      width: 900,
    });
  });

  it('moves a door once when it is selected with its wall', () => {
    const { editor, wallId, doorId } = createWallWithDoor();

    commitCommand(editor, moveRecords([doorId, wallId], [700, 0]));

    expect(describeSwing(editor, doorId).hingeX).toBe(1250);
  });

  it('moves the base and the top of a wall vertically', () => {
    const { editor, wallId } = createWallWithDoor();

    commitCommand(
      editor,
      transformRecords([wallId], { plan: createTranslation(ORIGIN), offsetZ: 400 }),
    );

    expect(getElementGeometry(editor.model, wallId).bounds).toMatchObject({
      minZ: 400,
      maxZ: 3400,
    });
  });
});

describe('flipping a wall', () => {
  it('reverses only its layers', () => {
    const { editor, wallId, doorId } = createWallWithDoor();

    commitCommand(editor, setParameter([wallId], 'flip', true));

    expect(describeSwing(editor, doorId)).toEqual({ hingeX: 550, swingY: 1 });
    expect(getBrickMinimumY(editor, wallId)).toBeCloseTo(-175);
  });
});

describe('alignRecord', () => {
  it('moves a face onto a parallel line of the opposite direction', () => {
    const { editor, wallId } = createEditorWithWall();
    const target = { start: { x: 9000, y: 800 }, end: { x: 8000, y: 800 } };

    commitCommand(editor, alignRecord({ id: wallId, source: LEFT_FACE, target }));

    expect(getBaseLineEnds(editor, wallId)).toEqual([
      [0, 700],
      [5000, 700],
    ]);
  });

  it('rotates a face onto an oblique line', () => {
    const { editor, wallId } = createEditorWithWall();
    const target = { start: ORIGIN, end: { x: 4000, y: 3000 } };

    commitCommand(editor, alignRecord({ id: wallId, source: LEFT_FACE, target }));

    const offsets = getBaseLineEnds(editor, wallId).map(([x, y]) => 0.8 * y - 0.6 * x);
    expect(offsets).toEqual([expect.closeTo(-100), expect.closeTo(-100)]);
  });

  it('refuses a line and an arc', () => {
    const { editor, wallId } = createEditorWithWall();

    const result = editor.runTransaction(
      alignRecord({ id: wallId, source: LEFT_FACE, target: { ...LEFT_FACE, bulge: 1 } }),
    );

    expect(result).toMatchObject({ error: { code: 'curvesNotAlignable' } });
  });
});

describe('setPinned', () => {
  it.each([true, false])('with %s on a door decides whether its wall can move', isPinned => {
    const { editor, wallId, doorId } = createWallWithDoor();
    commitCommand(editor, setPinned([doorId], isPinned));

    const result = editor.runTransaction(moveRecords([wallId], [0, 100]));

    expect(result.isSuccess).toBe(!isPinned);
  });
});

describe('setElementType', () => {
  it('gives a door the size of its type and skips other categories', () => {
    const { editor, wallId } = createEditorWithWall();
    const doorId = addDoor(editor, wallId, 2000, { typeId: 'door-double-glazed', width: 1800 });

    commitCommand(editor, setElementType([wallId, doorId], 'door-900'));

    expect(editor.model.getRecord('elements', doorId)).toMatchObject({
      typeId: 'door-900',
      width: 900,
    });
    expect(editor.model.getRecord('elements', wallId).typeId).toBe('wall-200');
  });
});
