import { drawView } from '#features/drawing/domain';
import { createEditor, setParameter } from '#features/editor/application';
import { loadProjectFile } from '#features/model/domain';
import { SceneBuilder } from '#features/scene/application';
import { listParameterRows } from '#features/workspace/domain';
import { completeJob } from '#shared/domain/job';
import { createI18n } from '#shared/i18n';
import { createSequentialId } from '#test/builders/createTestEditor';
import { createTestTextContext } from '#test/builders/createTestTextContext';
import { createProjectTaskContext, serializeDocument } from '#test/builders/projects';
import { createStartingDocument } from '../application/createStartingDocument';
import { RECORD_DEFINITIONS } from '../domain';

describe('a file whose dormer breaks a current rule', () => {
  const fields = {
    templateId: 'sampleHouse',
    name: 'House',
    units: 'mm',
    translate: createI18n('en').t,
  };
  const fileText = serializeDocument(
    completeJob(createStartingDocument(fields, createProjectTaskContext())),
  ).replace(/("category":"dormer".*"overhang":)"\d+"/, '$1"-1"');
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
