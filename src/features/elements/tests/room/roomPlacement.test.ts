import { deleteRecords, setParameter } from '#features/editor/application';
import { createRoom } from '#features/elements/application';
import { createTranslation } from '#shared/domain/geometry';
import { transformInPlan } from '#test/builders/commands';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { addRoom, getParameterValue } from '#test/builders/elements';
import { addWall, addWallRectangle } from '#test/builders/walls';
import { buildPlanSymbol } from '../buildPlanSymbol';

/** Two spaces of 4 x 5 m side by side, with a room in the left one. */
function createTwoSpaces() {
  const editor = createTestEditor();
  addWallRectangle(editor, [-100, -100], [8300, 5100]);
  const partitionId = addWall(editor, [4100, -100], [4100, 5100]);
  return { editor, partitionId, roomId: addRoom(editor, [2000, 2000], { name: 'Kitchen' }) };
}

describe('a room', () => {
  it('is refused in an enclosure that has a room', () => {
    const { editor } = createTwoSpaces();

    const result = editor.runTransaction(
      createRoom({ levelId: 'level-1', point: { x: 500, y: 500 }, name: 'Hall' }),
    );

    expect(result).toMatchObject({ error: { code: 'roomAlreadyPlaced' } });
  });

  it('cannot be moved into the enclosure of another room', () => {
    const { editor } = createTwoSpaces();
    const roomId = addRoom(editor, [6000, 1000]);
    const plan = createTranslation({ x: -4000, y: 0 });

    const result = editor.runTransaction(transformInPlan([roomId], plan));

    expect(result).toMatchObject({ error: { code: 'roomAlreadyPlaced' } });
  });

  it('takes the number after the highest one on any level', () => {
    const { editor, roomId } = createTwoSpaces();
    commitCommand(editor, setParameter([roomId], 'number', '104'));

    const nextId = addRoom(editor, [0, 0], { levelId: 'level-2' });

    expect(getParameterValue(editor.model, nextId, 'number')).toBe('105');
  });
});

describe('the label of a room', () => {
  it('has the name in semibold and the area muted', () => {
    const { editor, roomId } = createTwoSpaces();

    expect(buildPlanSymbol(editor, roomId)).toMatchObject([
      { text: 'Kitchen', font: 'Inter-SemiBold' },
      { text: '20.00 m²', colour: 'muted' },
    ]);
  });

  it('has the area in ink on the textured floor of a realistic plan', () => {
    const { editor, roomId } = createTwoSpaces();

    expect(buildPlanSymbol(editor, roomId, { style: 'realistic' })[1].colour).toBe('ink');
  });

  it('wraps a name that is wider than its space', () => {
    const { editor } = createTwoSpaces();

    const roomId = addRoom(editor, [6000, 2000], {
      name: 'Otorhinolaryngological electroencephalography',
    });

    expect(buildPlanSymbol(editor, roomId).map(({ text }) => text)).toEqual([
      'Otorhinolaryngological',
      'electroencephalography',
      '20.00 m²',
    ]);
  });

  it('runs along a room that is too narrow for its name', () => {
    const { editor } = createTwoSpaces();
    addWallRectangle(editor, [20_000, 0], [21_000, 4000]);

    const roomId = addRoom(editor, [20_500, 2000], { name: 'Passageway' });

    expect(buildPlanSymbol(editor, roomId)[0].rotation).toBeCloseTo(Math.PI / 2);
  });

  it('moves off the wall that its point is next to', () => {
    const { editor } = createTwoSpaces();
    addWallRectangle(editor, [20_000, 0], [24_000, 4000]);

    const roomId = addRoom(editor, [20_150, 2000]);

    expect(buildPlanSymbol(editor, roomId)[1].position.x).toBeGreaterThan(20_100);
  });

  it('says "Not enclosed" outside the walls', () => {
    const { editor } = createTwoSpaces();

    const roomId = addRoom(editor, [12000, 2000]);

    expect(buildPlanSymbol(editor, roomId)[1].text).toBe('Not enclosed');
  });

  it('warns after the wall between two rooms is deleted', () => {
    const { editor, partitionId, roomId } = createTwoSpaces();
    addRoom(editor, [6000, 2000]);

    commitCommand(editor, deleteRecords([partitionId]));

    expect(buildPlanSymbol(editor, roomId)[2].text).toBe('Duplicate room');
  });

  it('is absent from the plan of another level', () => {
    const { editor, roomId } = createTwoSpaces();

    expect(buildPlanSymbol(editor, roomId, { levelId: 'level-2' })).toEqual([]);
  });
});
