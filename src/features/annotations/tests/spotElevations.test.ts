import { deleteRecords, setParameter } from '#features/editor/application';
import { createPlanView } from '#features/views/domain';
import { addAnnotation, addSection, listAnnotationTexts } from '#test/builders/annotations';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { addSlab, createRectangleLoop } from '#test/builders/elements';
import { getAnnotationContext, listSpotReferences } from '../domain';

const BOUNDARY = [createRectangleLoop([0, 0], [4000, 4000])];

let editor;
let floorId;

beforeEach(() => {
  editor = createTestEditor();
  floorId = addSlab(editor, BOUNDARY, { heightOffset: 300 });
});

function addSpot(viewId, [x, y]) {
  const references = listSpotReferences(getAnnotationContext(editor.model, { viewId }), { x, y });
  const refs = references.map(({ elementId, feature }) => [elementId, feature]);
  addAnnotation(editor, 'spotElevation', {
    viewId,
    refs,
    points: [
      [x, y],
      [0, 0],
    ],
  });
}

it('follows the floor below it in a plan', () => {
  addSpot('plan-1', [1000, 1500]);

  commitCommand(editor, setParameter([floorId], 'heightOffset', 450));

  expect(listAnnotationTexts(editor)).toEqual([['+450']]);
});

it('reads the level where a plan has no surface', () => {
  addSpot('plan-2', [9000, 9000]);

  expect(listAnnotationTexts(editor)).toEqual([['+3000']]);
});

it('reads the underside of a ceiling in a ceiling plan', () => {
  addSlab(editor, BOUNDARY, { category: 'ceiling', typeId: 'ceiling-20', heightOffset: 2550 });
  const view = createPlanView({
    id: 'ceiling',
    kind: 'ceilingPlan',
    name: 'Ceiling',
    levelId: 'level-1',
    phaseId: 'phase-new',
  });
  commitCommand(editor, ({ putRecord }) => putRecord('views', view));

  addSpot(view.id, [1000, 1500]);

  expect(listAnnotationTexts(editor)).toEqual([['+2550']]);
});

it('stays on its edge of a floor that is raised in a section', () => {
  const viewId = addSection(editor, 2000);
  addSpot(viewId, [1000, 300]);
  addSpot(viewId, [1000, 100]);

  commitCommand(editor, setParameter([floorId], 'heightOffset', 900));

  expect(listAnnotationTexts(editor)).toEqual([['+900'], ['+700']]);
});

it('follows a level in a section', () => {
  addSpot(addSection(editor, 2000), [8000, 3000]);

  commitCommand(editor, setParameter(['level-2'], 'elevation', 3200));

  expect(listAnnotationTexts(editor)).toEqual([['+3200']]);
});

it('keeps its position when its element is deleted', () => {
  addSpot(addSection(editor, 2000), [1000, 300]);

  commitCommand(editor, deleteRecords([floorId]));

  expect(listAnnotationTexts(editor)).toEqual([['+300']]);
});
