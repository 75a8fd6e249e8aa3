import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { createTestTextContext } from '#test/builders/createTestTextContext';
import { addDoor } from '#test/builders/elements';
import { buildTestTable, listColumnTexts } from '#test/builders/schedules';
import { addCurtainWall } from '#test/builders/structure';
import { createEditorWithWall } from '#test/builders/walls';
import { createSchedule, duplicateSchedule, setCellValue } from '../application';

function createDoorRow() {
  const { editor, wallId } = createEditorWithWall();
  const doorId = addDoor(editor, wallId, 1000);
  return { editor, doorId, row: buildTestTable(editor, 'door').rows[0] };
}

describe('setCellValue', () => {
  it('writes to the element', () => {
    const { editor, doorId, row } = createDoorRow();

    commitCommand(editor, setCellValue(row, 'width', 1000));

    expect(editor.model.getRecord('elements', doorId).width).toBe(1000);
  });

  it('is one undo step', () => {
    const { editor, doorId, row } = createDoorRow();
    commitCommand(editor, setCellValue(row, 'width', 1000));

    editor.undo();

    expect(editor.model.getRecord('elements', doorId).width).toBe(900);
  });

  it('refuses a door that is wider than its wall', () => {
    const { editor, row } = createDoorRow();

    const result = editor.runTransaction(setCellValue(row, 'width', 6000));

    expect(result).toMatchObject({ isSuccess: false, error: { code: 'openingDoesNotFit' } });
  });

  it('marks one door of a curtain wall without its other doors', () => {
    const editor = createTestEditor();
    addCurtainWall(editor, [0, 0], [2000, 0], {
      gridU: 1000,
      gridV: 3000,
      panelTypeId: 'panel-door',
    });
    const [row] = buildTestTable(editor, 'door').rows;

    commitCommand(editor, setCellValue(row, 'mark', 'E1'));

    expect(listColumnTexts(buildTestTable(editor, 'door'), 'mark')).toEqual(['E1', '']);
  });
});

describe('duplicateSchedule', () => {
  it('gives the copy a name of its own', () => {
    const editor = createTestEditor();
    const scheduleId = commitCommand(
      editor,
      createSchedule('room', createTestTextContext().translate),
    );

    const copyId = commitCommand(editor, duplicateSchedule(scheduleId));

    expect(editor.model.getRecord('schedules', copyId).name).toBe('Room schedule (2)');
  });
});
