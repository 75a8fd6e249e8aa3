import { tagElements } from '#features/annotations/application';
import { ANNOTATION_DEFINITIONS, createAnnotationDraft } from '#features/annotations/domain';
import { createViewDrawing } from '#features/drawing/application';
import { readWarnings } from '#features/workspace/domain';
import { completeJob } from '#shared/domain/job';
import { commitCommand } from '#test/builders/createTestEditor';
import { createTestTextContext } from '#test/builders/createTestTextContext';
import { createEditorWithWall } from '#test/builders/walls';

const text = createTestTextContext();

describe('the tag of a wall that cannot be drawn', () => {
  let editor;
  let tagId;
  let drawing;

  beforeEach(() => {
    const project = createEditorWithWall({ length: 5000 });
    editor = project.editor;
    const draft = createAnnotationDraft(editor.model, 'tag', 'plan-1');
    [tagId] = commitCommand(editor, tagElements(draft, [project.wallId], createTestTextContext()));
    drawing = createViewDrawing({ model: editor.model, viewId: 'plan-1', text });
    jest.spyOn(ANNOTATION_DEFINITIONS.tag, 'drawFigure').mockImplementation(() => {
      throw new TypeError('injected failure');
    });
  });

  afterEach(() => jest.restoreAllMocks());

  it('is drawn as one marker', () => {
    const primitives = completeJob(drawing.updateDisplayList()).groups.flatMap(
      group => group.primitives,
    );

    expect(primitives.filter(({ stroke }) => stroke?.colour === 'error')).toHaveLength(1);
  });

  it('can be picked at the middle of the wall', () => {
    expect(drawing.context.pickRecords({ x: 2500, y: 300 }, 10)).toEqual([tagId]);
  });

  it('reports the failure when it is selected', () => {
    const warnings = completeJob(readWarnings(editor, [editor.model.locateRecord(tagId)], text));

    expect(warnings).toMatchObject([{ code: 'figureFailed' }]);
  });
});
