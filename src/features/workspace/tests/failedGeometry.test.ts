import { drawView } from '#features/drawing/domain';
import { deleteRecords } from '#features/editor/application';
import { SceneBuilder } from '#features/scene/application';
import { updateFilter } from '#features/views/application';
import { listParameterRows, readWarnings } from '#features/workspace/domain';
import { completeJob } from '#shared/domain/job';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { createTestTextContext } from '#test/builders/createTestTextContext';
import { openVersion1Project } from '#test/builders/releasedFiles';
import { drawTestSheet } from '#test/builders/sheets';
import { injectGeometryFailure } from '#test/fakes/injectGeometryFailure';

function createDocumentWithVolumeFilter() {
  const editor = openVersion1Project();
  const rule = { param: 'volume', op: 'greaterThan', value: 0 };
  commitCommand(editor, updateFilter(editor.model.listRecords('filters')[0].id, { rule }));
  return editor.store.getState().document;
}

const document = createDocumentWithVolumeFilter();

describe.each(['wall', 'floor', 'roof', 'stair', 'column', 'component', 'mesh'])(
  'a project in which the solids of one %s cannot be built',
  category => {
    const { id } = document.elements.find(element => element.category === category);
    let editor;

    beforeEach(() => {
      injectGeometryFailure(category, id);
      editor = createTestEditor(document);
    });

    afterEach(() => jest.restoreAllMocks());

    it('draws every view', () => {
      const { model } = editor;

      const emptyViews = model
        .listRecords('views')
        .filter(view => !completeJob(drawView(model, view, createTestTextContext())).groups.length);

      expect(emptyViews).toEqual([]);
    });

    it('draws its sheet with both placements', () => {
      const [sheet] = editor.model.listRecords('sheets');

      expect(drawTestSheet(editor, sheet.id).layouts).toHaveLength(2);
    });

    it('builds its 3D scene', () => {
      const view = editor.model.listRecords('views').find(({ kind }) => kind === 'threeD');

      expect(completeJob(new SceneBuilder(editor, view.id).buildUpdate()).chunks).not.toEqual([]);
    });

    it('reports the failure when the element is selected', () => {
      const warnings = completeJob(readWarnings(editor, [editor.model.locateRecord(id)]));

      expect(warnings).toMatchObject([{ code: 'geometryFailed' }]);
    });

    it('lists the properties of the element', () => {
      const { model, definitions } = editor;

      expect(listParameterRows(model, definitions, [model.locateRecord(id)])).not.toEqual([]);
    });

    // The mesh is part of a reference model, which is deleted as a whole.
    if (category !== 'mesh') {
      it('lets the element be deleted', () => {
        commitCommand(editor, ({ model, putRecord }) =>
          putRecord('elements', { ...model.getRecord('elements', id), pinned: false }),
        );

        expect(editor.runTransaction(deleteRecords([id])).isSuccess).toBe(true);
      });
    }
  },
);
