import { copyLevel, createLevel } from '#features/datums/application';
import { listLevelElements, listLevelsByOrder, reorderLevel } from '#features/datums/domain';
import { copyRecords, deleteRecords, setParameter, setPinned } from '#features/editor/application';
import { createRoom, insertHostedElement } from '#features/elements/application';
import { getElementGeometry } from '#features/elements/domain';
import { createLevelPlan, renameView } from '#features/views/application';
import { createTranslation } from '#shared/domain/geometry';
import { NUMBER_SEPARATORS, translateError } from '#shared/i18n';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { createTestTextContext } from '#test/builders/createTestTextContext';
import { addWallRectangle } from '#test/builders/walls';

const { translate } = createTestTextContext();

function createEditorWithStorey() {
  const editor = createTestEditor();
  const [wallId] = addWallRectangle(editor, [0, 0], [6000, 4000]);
  commitCommand(
    editor,
    insertHostedElement({ category: 'window', hostWallId: wallId, offsetAlong: 2000 }),
  );
  commitCommand(
    editor,
    createRoom({ levelId: 'level-1', point: { x: 900, y: 900 }, name: 'Hall' }),
  );
  return { editor, wallId };
}

function listDependentValues(editor, levelId, field) {
  return editor.model
    .listDependents(levelId)
    .flatMap(({ record }) => record[field] ?? [])
    .sort();
}

describe('new levels', () => {
  it('adds a level one storey above the highest', () => {
    const editor = createTestEditor();

    const id = commitCommand(editor, createLevel({ translate }));

    expect(editor.model.getRecord('levels', id)).toMatchObject({
      name: 'Level 3',
      elevation: 6000,
    });
  });

  it('lists a basement first', () => {
    const editor = createTestEditor();

    commitCommand(editor, createLevel({ elevation: -2800, translate }));

    expect(listLevelsByOrder(editor.model).map(level => level.elevation)).toEqual([-2800, 0, 3000]);
  });

  it('names the new plan and ceiling plan like the existing ones', () => {
    const editor = createTestEditor();
    const viewId = commitCommand(
      editor,
      createLevelPlan({ levelId: 'level-1', kind: 'ceilingPlan' }),
    );
    commitCommand(editor, renameView({ viewId, name: 'Level 1 RCP' }));

    const id = commitCommand(editor, createLevel({ translate }));

    expect(listDependentValues(editor, id, 'name')).toEqual(['Level 3', 'Level 3 RCP']);
  });

  it('gives the new plans the scale of the existing ones', () => {
    const editor = createTestEditor();
    commitCommand(editor, setParameter(['plan-1', 'plan-2'], 'scale', '50'));

    const id = commitCommand(editor, createLevel({ translate }));

    expect(listDependentValues(editor, id, 'scale')).toEqual([50, 50]);
  });

  it('gives a level that is copied in a section its plan and ceiling plan', () => {
    const editor = createTestEditor();
    const transform = { plan: createTranslation({ x: 0, y: 0 }), offsetZ: 2800 };

    const [id] = commitCommand(editor, copyRecords(['level-2'], transform));

    expect(listDependentValues(editor, id, 'kind')).toEqual(['ceilingPlan', 'plan']);
  });

  it.each([
    [true, ['room', 'wall', 'wall', 'wall', 'wall', 'window']],
    [false, []],
  ])('copies a level with shouldCopyElements %s', (shouldCopyElements, expectedCategories) => {
    const { editor } = createEditorWithStorey();

    const id = commitCommand(
      editor,
      copyLevel({ levelId: 'level-1', shouldCopyElements, translate }),
    );

    expect(
      listLevelElements(editor.model, id)
        .map(element => element.category)
        .sort(),
    ).toEqual(expectedCategories);
  });
});

describe('editing levels', () => {
  it('moves the walls of a level with its elevation', () => {
    const { editor, wallId } = createEditorWithStorey();

    commitCommand(editor, setParameter(['level-1'], 'elevation', -450));

    expect(getElementGeometry(editor.model, wallId).bounds.minZ).toBe(-450);
  });

  it('refuses to move a pinned level', () => {
    const editor = createTestEditor();
    commitCommand(editor, setPinned(['level-2'], true));

    const result = editor.runTransaction(setParameter(['level-2'], 'elevation', 3200));

    expect(result.error.code).toBe('recordPinned');
  });

  it('reorders levels without changing their elevations', () => {
    const editor = createTestEditor();

    commitCommand(editor, reorderLevel({ levelId: 'level-2', index: 0 }));

    expect(listLevelsByOrder(editor.model).map(level => level.elevation)).toEqual([3000, 0]);
  });

  it.each([
    ['Level 1', 'Ground'],
    ['Level 1 furniture', 'Ground furniture'],
    ['Level 10', 'Level 10'],
  ])('names the plan "%s" "%s" after Level 1 becomes Ground', (name, expectedName) => {
    const editor = createTestEditor();
    commitCommand(editor, renameView({ viewId: 'plan-1', name }));

    commitCommand(editor, setParameter(['level-1'], 'name', 'Ground'));

    expect(editor.model.getRecord('views', 'plan-1').name).toBe(expectedName);
  });
});

describe('deleting levels', () => {
  it('deletes the plans of an unused level', () => {
    const editor = createTestEditor();

    commitCommand(editor, deleteRecords(['level-2']));

    expect(editor.model.findRecord('views', 'plan-2')).toBeUndefined();
  });

  it('says what uses a level', () => {
    const { editor } = createEditorWithStorey();

    const { error } = editor.runTransaction(deleteRecords(['level-1']));

    expect(translateError(error, translate, { units: 'mm', ...NUMBER_SEPARATORS.en })).toBe(
      'It cannot be deleted while it is used by: Walls (4), Window (1), Room (1)',
    );
  });

  it('keeps the last level', () => {
    const result = createTestEditor().runTransaction(deleteRecords(['level-1', 'level-2']));

    expect(result.error.code).toBe('lastPlanView');
  });
});
