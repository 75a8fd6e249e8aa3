import { deleteRecords, setParameter } from '#features/editor/application';
import { completeJob } from '#shared/domain/job';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { createTestTextContext } from '#test/builders/createTestTextContext';
import { addDoor, addRoom, addWindow } from '#test/builders/elements';
import { addRoof, addRoofElement } from '#test/builders/roofs';
import { buildTestTable, createTestSchedule, listColumnTexts } from '#test/builders/schedules';
import { addWall, addWallRectangle, createEditorWithWall } from '#test/builders/walls';
import { createRowReader, drawSchedule } from '../domain';

function createEditorWithDoors(marks) {
  const { editor, wallId } = createEditorWithWall();
  const doorIds = marks.map((mark, index) => {
    const doorId = addDoor(editor, wallId, 1000 * (index + 1));
    commitCommand(editor, setParameter([doorId], 'mark', mark));
    return doorId;
  });
  return { editor, doorIds };
}

/** The interior is 4000 by 5000. A 200 thick partition divides it into 1000 and 2800. */
function createEditorWithTwoRooms() {
  const editor = createTestEditor();
  addWallRectangle(editor, [0, 0], [4200, 5200]);
  const partitionId = addWall(editor, [1200, 0], [1200, 5200]);
  addRoom(editor, [600, 2500]);
  addRoom(editor, [3000, 2500]);
  return { editor, partitionId };
}

function getTotal({ columns }, key) {
  return columns.find(column => column.key === key).totalText;
}

describe('buildScheduleTable', () => {
  it('sorts the numbers in a text by their value', () => {
    const { editor } = createEditorWithDoors(['D10', 'd9', 'D2']);

    expect(listColumnTexts(buildTestTable(editor, 'door'), 'mark')).toEqual(['D2', 'd9', 'D10']);
  });

  it('keeps empty cells last in descending order', () => {
    const { editor } = createEditorWithDoors(['', 'A', 'B']);

    const table = buildTestTable(editor, 'door', { sort: { param: 'mark', isDescending: true } });

    expect(listColumnTexts(table, 'mark')).toEqual(['B', 'A', '']);
  });

  it('filters by a parameter that is not a column', () => {
    const { editor } = createEditorWithDoors(['A', 'B', 'C']);
    const filter = [{ param: 'offsetAlong', op: 'greaterThan', value: 2000 }];

    expect(listColumnTexts(buildTestTable(editor, 'door', { filter }), 'mark')).toEqual(['C']);
  });

  it('sums areas', () => {
    const { editor } = createEditorWithTwoRooms();

    expect(getTotal(buildTestTable(editor, 'room'), 'area')).toBe('19.00 m²');
  });

  it('counts the area of rooms that share an enclosure once', () => {
    const { editor, partitionId } = createEditorWithTwoRooms();
    commitCommand(editor, deleteRecords([partitionId]));

    const table = buildTestTable(editor, 'room');

    expect(listColumnTexts(table, 'area')).toEqual(['20.00 m²', 'Duplicate room']);
    expect(getTotal(table, 'area')).toBe('20.00 m²');
  });

  it('lists the windows of walls, roofs and dormers in one sequence', () => {
    const { editor, wallId } = createEditorWithWall();
    addWindow(editor, wallId, 2000);
    const corners = [
      { x: 0, y: 0 },
      { x: 20000, y: 0 },
      { x: 20000, y: 12000 },
      { x: 0, y: 12000 },
    ];
    const roofId = addRoof(editor, [corners], { form: 'gable', slope: 45 });
    addRoofElement(editor, 'roofWindow', roofId, [7000, 2000]);
    addRoofElement(editor, 'dormer', roofId, [11000, 1000]);

    const table = buildTestTable(editor, 'window', { columns: ['mark', 'category'] });

    expect(listColumnTexts(table, 'category')).toEqual(['Window', 'Roof window', 'Dormer']);
    expect(listColumnTexts(table, 'mark')).toEqual(['1', '2', '3']);
  });
});

describe('createRowReader', () => {
  it('keeps the cached row of an element that an edit does not affect', () => {
    const { editor, doorIds } = createEditorWithDoors(['A', 'B']);
    const readRows = createRowReader(['mark', 'type', 'level'], createTestTextContext());
    const rows = editor.model.derive(readRows, doorIds[0]);

    commitCommand(editor, setParameter([doorIds[1]], 'mark', 'C'));

    expect(editor.model.derive(readRows, doorIds[0])).toBe(rows);
  });
});

describe('drawSchedule', () => {
  function drawTexts(marks) {
    const { editor } = createEditorWithDoors(marks);
    const schedule = createTestSchedule('door', { columns: ['mark', 'level'] });
    const { groups } = completeJob(drawSchedule(editor.model, schedule, createTestTextContext()));
    return groups.flatMap(group => group.primitives).filter(({ kind }) => kind === 'text');
  }

  it('draws the title, the headings, the rows and the total', () => {
    expect(drawTexts(['A']).map(({ text }) => text)).toEqual([
      'Door schedule',
      'Mark',
      'Level',
      'A',
      'Level 1',
      'Total: 1',
    ]);
  });

  it('sizes a column to its longest text', () => {
    const [, firstHeading, secondHeading] = drawTexts(['A'.repeat(40)]);

    // Each character is 1.25 mm wide, and each side has 2 mm of padding.
    expect(secondHeading.position.x - firstHeading.position.x).toBeCloseTo(40 * 1.25 + 4);
  });
});
