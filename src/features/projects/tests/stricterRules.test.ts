import { drawView } from '#features/drawing/domain';
import { createEditor, setParameter } from '#features/editor/application';
import { listLevels, loadProjectFile } from '#features/model/domain';
import { SceneBuilder } from '#features/scene/application';
import { listParameterRows } from '#features/workspace/domain';
import { completeJob } from '#shared/domain/job';
import { createI18n } from '#shared/i18n';
import { createSequentialId, createTestEditor } from '#test/builders/createTestEditor';
import { createTestTextContext } from '#test/builders/createTestTextContext';
import { createRectangleLoop } from '#test/builders/elements';
import { createProjectTaskContext, serializeDocument } from '#test/builders/projects';
import { addRoof, addRoofElement } from '#test/builders/roofs';
import { createStartingDocument } from '../application/createStartingDocument';
import { RECORD_DEFINITIONS } from '../domain';

function createDormerDocument() {
  const fields = {
    templateId: 'metric',
    name: 'House',
    units: 'mm',
    translate: createI18n('en').t,
  };
  const editor = createTestEditor(
    completeJob(createStartingDocument(fields, createProjectTaskContext())),
  );
  const [{ id: levelId }] = listLevels(editor.model);
  const boundary = [createRectangleLoop([0, 0], [12_000, 9000])];
  const roofId = addRoof(editor, boundary, { levelId, form: 'gable', slope: 45 });
  addRoofElement(editor, 'dormer', roofId, [4000, 500]);
  return editor.store.getState().document;
}

describe('a file whose dormer breaks a current rule', () => {
  const fileText = serializeDocument(createDormerDocument()).replace(
    /("category":"dormer".*"overhang":)"\d+"/,
    '$1"-1"',
  );
  const { model } = completeJob(loadProjectFile(fileText, RECORD_DEFINITIONS));
  const editor = createEditor(model, createSequentialId);
  const dormer = model.listRecords('elements').find(element => element.overhang === -1);
  const findView = kind => model.listRecords('views').find(view => view.kind === kind);

  it('draws its plan', () => {
    expect(() =>
      completeJob(drawView(model, findView('plan'), createTestTextContext())),
    ).not.toThrow();
  });

  it('builds its 3D view', () => {
    expect(() =>
      completeJob(new SceneBuilder(editor, findView('threeD').id).buildUpdate()),
    ).not.toThrow();
  });

  it('lists the properties of the dormer', () => {
    expect(
      listParameterRows(model, RECORD_DEFINITIONS, [model.locateRecord(dormer.id)]),
    ).not.toEqual([]);
  });

  it('accepts the edit that corrects the dormer', () => {
    expect(editor.runTransaction(setParameter([dormer.id], 'overhang', 200)).isSuccess).toBe(true);
  });
});
