import { setEditedOption, updateView } from '#features/views/application';
import { createTestDriver } from '#test/builders/createTestDriver';
import { commitCommand } from '#test/builders/createTestEditor';
import { addDoor, addWindow } from '#test/builders/elements';
import { addOptionSet, createRenovation, demolishElement } from '#test/builders/renovations';
import { addWall } from '#test/builders/walls';

describe('tools in a renovation', () => {
  it.each(['wall', 'roomSeparator'])(
    'create a %s in the phase and edited option of the view',
    toolId => {
      const { editor } = createRenovation();
      const driver = createTestDriver({ editor });
      const [, rival] = addOptionSet(editor);
      driver.session.activateTool(toolId);
      commitCommand(editor, updateView('plan-1', { phaseId: 'phase-existing' }));
      commitCommand(editor, setEditedOption(rival.id));

      driver.dragThrough([
        [0, 0],
        [5000, 0],
      ]);

      expect(driver.listElements(toolId)).toMatchObject([
        { phaseCreatedId: 'phase-existing', designOptionId: rival.id },
      ]);
    },
  );

  it('paste an altered wall as new work, without its demolished window', () => {
    const { editor, existing } = createRenovation();
    const driver = createTestDriver({ editor });
    const wallId = addWall(existing, [0, 0], [5000, 0]);
    demolishElement(editor, addWindow(existing, wallId, 2500));
    addDoor(editor, wallId, 2500);
    editor.setSelection([wallId]);
    driver.session.activateTool('copyToClipboard');
    driver.session.activateTool('paste');

    driver.dragThrough([[2500, 4000]]);

    expect(
      driver
        .listElements('wall')
        .map(wall => wall.phaseCreatedId)
        .sort(),
    ).toEqual(['phase-existing', 'phase-new']);
    expect(driver.listElements('door')).toHaveLength(2);
    expect(driver.listElements('window')).toHaveLength(1);
  });
});
