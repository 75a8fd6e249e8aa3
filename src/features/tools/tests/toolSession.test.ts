import { deleteRecords, setParameter } from '#features/editor/application';
import { driverStepsSchema, TOOL_TABLE } from '#features/tools/application';
import { createI18n } from '#shared/i18n';
import { createTestDriver, openSouthElevation } from '#test/builders/createTestDriver';
import { commitCommand } from '#test/builders/createTestEditor';
import { addDoor } from '#test/builders/elements';
import { addWall } from '#test/builders/walls';

describe('the tool table', () => {
  it('has no shortcut twice', () => {
    const shortcuts = TOOL_TABLE.flatMap(entry => entry.shortcut ?? []);

    expect(new Set(shortcuts).size).toBe(shortcuts.length);
  });

  it('has a label for every entry', () => {
    const i18n = createI18n('en');

    expect(TOOL_TABLE.filter(entry => !i18n.exists(entry.labelKey))).toEqual([]);
  });
});

describe('a shortcut', () => {
  it('works in lower case and after a stray key', () => {
    expect(createTestDriver({ shortcut: 'qwa' }).getState().toolId).toBe('wall');
  });

  it('does nothing in a view where its tool does not work', () => {
    expect(createTestDriver({ shortcut: 'LL' }).getState().toolId).toBe('select');
  });

  it('that starts with a digit works while a length could be typed', () => {
    const driver = createTestDriver({ shortcut: 'WA' });
    driver.tapPoints([0, 0]);

    driver.typeKeys('3d');

    expect([driver.requests, driver.getState().entry]).toEqual([
      [{ type: 'openThreeDView' }],
      null,
    ]);
  });

  it('with the command key asks the workspace to save', () => {
    const driver = createTestDriver();

    driver.pressKey('s', { hasCommandModifier: true });

    expect(driver.requests).toEqual([{ type: 'save' }]);
  });
});

describe('Escape', () => {
  it('closes the entry, then cancels the step, then leaves the tool', () => {
    const driver = createTestDriver({ shortcut: 'WA' });
    driver.tapPoints([0, 0]);
    driver.typeKeys('12');

    const states = [1, 2, 3].map(() => {
      driver.pressKey('Escape');
      return driver.getState();
    });

    expect(states).toMatchObject([
      { entry: null, promptKey: 'tools:prompts.nextPoint' },
      { toolId: 'wall', promptKey: 'tools:prompts.startPoint' },
      { toolId: 'select' },
    ]);
  });
});

describe('the options of a tool', () => {
  it('are remembered while another tool is active', () => {
    const driver = createTestDriver({ shortcut: 'DR' });
    driver.session.setDraftParameter('width', 1010);

    driver.typeKeys('WADR');

    expect(driver.getState().draft.width).toBe(1010);
  });

  it('carry over to another level, except for the levels that they name', () => {
    const driver = createTestDriver({ shortcut: 'WA' });
    driver.session.setDraftType('wall-300');
    driver.session.setDraftParameter('topConstraint', 'level-2');

    driver.openView('plan-2');

    expect(driver.getState().draft).toMatchObject({
      typeId: 'wall-300',
      levelId: 'level-2',
      topConstraint: { kind: 'height' },
    });
  });

  it('fall back to the previous type when theirs is deleted', () => {
    const driver = createTestDriver({ shortcut: 'WA' });
    driver.session.setDraftType('wall-300');

    commitCommand(driver.editor, deleteRecords(['wall-300']));

    expect(driver.getState().draft.typeId).toBe('wall-200');
  });
});

describe('the session', () => {
  function selectWall() {
    const driver = createTestDriver();
    const wallId = addWall(driver.editor, [0, 0], [5000, 0]);
    driver.tapPoints([4000, 50]);
    return { driver, wallId };
  }

  it('highlights the selection', () => {
    const { driver } = selectWall();

    expect(driver.getState().highlight[0].contours[0]).toContainEqual({ x: 5000, y: 100 });
  });

  it('asks before it deletes a wall with a door', () => {
    const { driver, wallId } = selectWall();
    addDoor(driver.editor, wallId, 1000);

    driver.pressKey('Delete');

    expect(driver.requests).toEqual([{ type: 'confirmDelete', ids: [wallId], hostedCount: 1 }]);
  });

  it('refuses to delete a pinned wall with a door without asking', () => {
    const { driver, wallId } = selectWall();
    addDoor(driver.editor, wallId, 1000);
    commitCommand(driver.editor, setParameter([wallId], 'pinned', true));

    expect(() => driver.pressKey('Delete')).toThrow(/pinned/);
    expect(driver.requests).toEqual([]);
  });

  it.each([
    ['EH', { hiddenElementIds: [expect.any(String)] }],
    ['VH', { hiddenCategories: ['wall'] }],
    ['EHEU', { hiddenElementIds: [] }],
  ])('changes what the view hides on %s', (shortcuts, expectedFields) => {
    const { driver } = selectWall();

    driver.typeKeys(shortcuts);

    expect(driver.editor.model.getRecord('views', 'plan-1')).toMatchObject(expectedFields);
  });

  it('leaves a tool that does not work in the new view', () => {
    const driver = createTestDriver({ shortcut: 'WA' });

    openSouthElevation(driver);

    expect(driver.getState().toolId).toBe('select');
  });
});

describe('the measure tool', () => {
  it('shows a diagonal with its components', () => {
    const driver = createTestDriver();
    driver.session.activateTool('measure');

    driver.tapPoints([0, 0], [4000, 3000]);

    expect(['length', 'width', 'depth'].map(key => driver.getValue(`last.${key}`))).toEqual([
      5000, 4000, 3000,
    ]);
  });
});

describe('EditorDriver', () => {
  it('runs every kind of step', () => {
    const driver = createTestDriver();
    const steps = driverStepsSchema.parse([
      { view: 'Level 2' },
      { keySequence: 'WA' },
      { elementType: 'wall-300' },
      { tap: [0, 0] },
      { hover: [0, 100] },
      { keySequence: '5000' },
      { key: 'Enter' },
      { key: 'Escape' },
      {
        drag: [
          [2000, 0],
          [3000, 0],
        ],
      },
    ]);

    steps.forEach(step => driver.runStep(step));

    expect(driver.listElements('wall')).toMatchObject([
      { levelId: 'level-2', typeId: 'wall-300', baseLine: [{ y: 0 }, { x: 0, y: 5000 }] },
      { baseLine: [{ x: 2000 }, { x: 3000 }] },
    ]);
  });

  it('refuses a name that the project does not have', () => {
    expect(() => createTestDriver().runStep({ view: 'Attic' })).toThrow(
      expect.objectContaining({ code: 'nameNotFound' }),
    );
  });
});
