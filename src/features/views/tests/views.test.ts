import { deleteRecords, setParameter } from '#features/editor/application';
import {
  createLevelPlan,
  duplicateView,
  hideCategories,
  hideElements,
  renameView,
  unhideAll,
} from '#features/views/application';
import { formatScale, isElementVisible } from '#features/views/domain';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { createEditorWithWall } from '#test/builders/walls';

function isVisibleInView({ model }, viewId, elementId) {
  return isElementVisible(
    model,
    model.getRecord('views', viewId),
    model.getRecord('elements', elementId),
  );
}

describe('visibility', () => {
  it('hides an element in one view only', () => {
    const { editor, wallId } = createEditorWithWall({ length: 5000 });

    commitCommand(editor, hideElements({ viewId: 'plan-1', elementIds: [wallId] }));

    expect(['plan-1', 'plan-2'].map(id => isVisibleInView(editor, id, wallId))).toEqual([
      false,
      true,
    ]);
  });

  it('hides the elements of a category', () => {
    const { editor, wallId } = createEditorWithWall({ length: 5000 });

    commitCommand(editor, hideCategories({ viewId: 'plan-1', categories: ['wall'] }));

    expect(isVisibleInView(editor, 'plan-1', wallId)).toBe(false);
  });

  it('unhides elements and categories together', () => {
    const { editor, wallId } = createEditorWithWall({ length: 5000 });
    commitCommand(editor, hideElements({ viewId: 'plan-1', elementIds: [wallId] }));
    commitCommand(editor, hideCategories({ viewId: 'plan-1', categories: ['wall'] }));

    commitCommand(editor, unhideAll('plan-1'));

    expect(isVisibleInView(editor, 'plan-1', wallId)).toBe(true);
  });

  it('removes the reference to a hidden element that is deleted', () => {
    const { editor, wallId } = createEditorWithWall({ length: 5000 });
    commitCommand(editor, hideElements({ viewId: 'plan-1', elementIds: [wallId] }));

    commitCommand(editor, deleteRecords([wallId]));

    expect(editor.model.getRecord('views', 'plan-1').hiddenElementIds).toEqual([]);
  });
});

describe('plan views', () => {
  it('removes the reference to an underlay level that is deleted', () => {
    const editor = createTestEditor();
    commitCommand(editor, setParameter(['plan-2'], 'underlayLevel', 'level-1'));

    commitCommand(editor, deleteRecords(['level-1']));

    expect(editor.model.getRecord('views', 'plan-2').underlayLevelId).toBeNull();
  });

  it('refuses to delete the last plan', () => {
    const result = createTestEditor().runTransaction(deleteRecords(['plan-1', 'plan-2']));

    expect(result.error.code).toBe('lastPlanView');
  });

  it('duplicates a view with its settings under a free name', () => {
    const editor = createTestEditor();
    commitCommand(editor, setParameter(['plan-1'], 'scale', '50'));

    const viewId = commitCommand(editor, duplicateView({ viewId: 'plan-1' }));

    expect(editor.model.getRecord('views', viewId)).toMatchObject({
      name: 'Level 1 (2)',
      scale: 50,
    });
  });

  it.each([
    ['Level 2', 'duplicateName'],
    ['  ', 'emptyName'],
  ])('refuses the name "%s"', (name, expectedCode) => {
    const result = createTestEditor().runTransaction(renameView({ viewId: 'plan-1', name }));

    expect(result.error.code).toBe(expectedCode);
  });

  it('raises the top of the range with the cut', () => {
    const editor = createTestEditor();

    commitCommand(editor, setParameter(['plan-1'], 'rangeCut', 2800));

    expect(editor.model.getRecord('views', 'plan-1').viewRange.top).toBe(2800);
  });

  it('refuses a range whose bottom is above the cut', () => {
    const result = createTestEditor().runTransaction(setParameter(['plan-1'], 'rangeBottom', 1300));

    expect(result.error.code).toBe('invalidViewRange');
  });

  it('starts with a crop box 1500 mm around the building', () => {
    const { editor } = createEditorWithWall({ length: 5000 });

    commitCommand(editor, setParameter(['plan-1'], 'isCropped', true));

    expect(editor.model.getRecord('views', 'plan-1').cropBox).toMatchObject({
      minY: -1600,
      maxY: 1600,
    });
  });

  it('gives a new plan an imperial scale in a project in feet and inches', () => {
    const editor = createTestEditor();
    commitCommand(editor, ({ model, putRecord }) =>
      putRecord('project', { ...model.getProject(), units: 'ft-in' }),
    );

    const viewId = commitCommand(editor, createLevelPlan({ levelId: 'level-1', kind: 'plan' }));

    expect(formatScale(editor.model.getRecord('views', viewId).scale, 'ft-in')).toBe(
      `1/8" = 1'-0"`,
    );
  });
});
