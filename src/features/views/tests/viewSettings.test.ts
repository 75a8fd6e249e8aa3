import { deleteRecords, setParameter } from '#features/editor/application';
import { completeJob } from '#shared/domain/job';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { findPlanAppearance } from '#test/builders/renovations';
import { addWall } from '#test/builders/walls';
import {
  assignViewTemplate,
  createFilter,
  createViewTemplate,
  updateFilter,
  updateView,
  updateViewTemplate,
} from '../application';
import { countFilterMatches } from '../domain';

describe('view filters', () => {
  function createFilteredWalls() {
    const editor = createTestEditor();
    const wallIds = [2000, 5000].map(length => addWall(editor, [0, length], [length, length]));
    const [longId, anyId] = ['#FF0000', '#0000FF'].map(colour =>
      commitCommand(editor, createFilter({ name: 'Filter', colour })),
    );
    commitCommand(
      editor,
      updateFilter(longId, { rule: { param: 'length', op: 'greaterThan', value: 3000 } }),
    );
    commitCommand(editor, updateView('plan-1', { filterIds: [longId, anyId] }));
    const listColours = () => wallIds.map(id => findPlanAppearance(editor, id)?.override.colour);
    return { editor, longId, listColours };
  }

  it('colours an element by the first filter that it matches', () => {
    expect(createFilteredWalls().listColours()).toEqual(['#0000FF', '#FF0000']);
  });

  it('hides the matches of a hiding filter', () => {
    const { editor, longId, listColours } = createFilteredWalls();
    commitCommand(editor, updateFilter(longId, { overrides: { colour: null, hidden: true } }));
    expect(listColours()).toEqual(['#0000FF', undefined]);
  });

  it('counts the matches', () => {
    const {
      editor: { model },
      longId,
    } = createFilteredWalls();
    const job = countFilterMatches(
      model,
      model.getRecord('views', 'plan-1'),
      model.getRecord('filters', longId),
    );
    expect(completeJob(job)).toBe(1);
  });

  it('removes a deleted filter from views and templates', () => {
    const { editor, longId, listColours } = createFilteredWalls();
    commitCommand(editor, createViewTemplate({ viewId: 'plan-1', name: 'Template' }));
    commitCommand(editor, deleteRecords([longId]));
    expect(listColours()).toEqual(['#0000FF', '#0000FF']);
  });
});

describe('view templates', () => {
  function createAssignedViews() {
    const editor = createTestEditor();
    const templateId = commitCommand(
      editor,
      createViewTemplate({ viewId: 'plan-1', name: 'Template' }),
    );
    commitCommand(editor, assignViewTemplate({ viewId: 'plan-2', templateId }));
    const listScales = () =>
      ['plan-1', 'plan-2'].map(id => editor.model.getRecord('views', id).scale);
    return { editor, templateId, listScales };
  }

  it('changes every assigned view', () => {
    const { editor, templateId, listScales } = createAssignedViews();
    commitCommand(editor, updateViewTemplate(templateId, { scale: 50 }));
    expect(listScales()).toEqual([50, 50]);
  });

  it('leaves a detached view alone', () => {
    const { editor, templateId, listScales } = createAssignedViews();
    commitCommand(editor, assignViewTemplate({ viewId: 'plan-2', templateId: null }));
    commitCommand(editor, updateViewTemplate(templateId, { scale: 50 }));
    expect(listScales()).toEqual([50, 100]);
  });

  it('refuses a change to a controlled setting', () => {
    const result = createAssignedViews().editor.runTransaction(
      setParameter(['plan-1'], 'scale', '50'),
    );
    expect(result.error.code).toBe('controlledByTemplate');
  });

  it('detaches its views when it is deleted', () => {
    const { editor, templateId } = createAssignedViews();
    commitCommand(editor, deleteRecords([templateId]));
    expect(editor.model.getRecord('views', 'plan-2').templateId).toBeNull();
  });
});
