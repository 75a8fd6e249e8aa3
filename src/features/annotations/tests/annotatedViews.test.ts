import { createViewDrawing } from '#features/drawing/application';
import {
  copyToClipboard,
  deleteRecords,
  pasteClipboard,
  setElementType,
} from '#features/editor/application';
import { loadProjectFile, serializeProjectFile } from '#features/model/domain';
import { duplicateView } from '#features/views/application';
import { PAINT_ORDER } from '#shared/domain/display-list';
import { createRotation } from '#shared/domain/geometry';
import { completeJob } from '#shared/domain/job';
import {
  addAnnotation,
  addSection,
  listAnnotationRecords,
  listAnnotationTexts,
} from '#test/builders/annotations';
import { transformInPlan } from '#test/builders/commands';
import { commitCommand, createTestEditor } from '#test/builders/createTestEditor';
import { createTestTextContext } from '#test/builders/createTestTextContext';
import { createRectangleLoop } from '#test/builders/elements';
import { addWall } from '#test/builders/walls';

let editor;

beforeEach(() => {
  editor = createTestEditor();
});

function addMeasuredLine() {
  const lineId = addAnnotation(editor, 'detailLine', {
    points: [
      [0, 0],
      [3000, 4000],
    ],
  });
  addAnnotation(editor, 'dimension', {
    refs: [
      [lineId, 'baseLine@start'],
      [lineId, 'baseLine@end'],
    ],
    points: [[0, 2000]],
  });
}

function addMeasuredWall(x) {
  const id = addWall(editor, [x, 0], [x, 3000]);
  addAnnotation(editor, 'dimension', {
    refs: [
      [id, 'leftFace'],
      [id, 'rightFace'],
    ],
    points: [[x, 1000]],
  });
  return id;
}

it('deletes the annotations of a view with it', () => {
  addMeasuredLine();

  commitCommand(editor, deleteRecords(['plan-1']));

  expect(listAnnotationRecords(editor)).toEqual([]);
});

it('gives a duplicated view annotations that do not depend on the originals', () => {
  addMeasuredLine();
  commitCommand(editor, duplicateView({ viewId: 'plan-1' }));

  commitCommand(editor, deleteRecords(['plan-1']));

  expect(listAnnotationTexts(editor)).toEqual([[], ['5000']]);
});

it('pastes an annotation into another plan', () => {
  const clipboard = copyToClipboard(editor, [
    addAnnotation(editor, 'text', { text: 'Note', points: [[0, 0]] }),
  ]);

  commitCommand(
    editor,
    pasteClipboard({ clipboard, levelId: 'level-2', viewId: 'plan-2', offset: { x: 0, y: 0 } }),
  );

  expect(listAnnotationRecords(editor).map(({ viewId }) => viewId)).toEqual(['plan-1', 'plan-2']);
});

it('keeps an annotation at its model position when its section is reversed', () => {
  const viewId = addSection(editor, 0);
  addAnnotation(editor, 'text', { viewId, text: 'Note', points: [[2000, 500]] });

  commitCommand(editor, transformInPlan([viewId], createRotation({ x: 0, y: 0 }, Math.PI)));

  expect(listAnnotationRecords(editor)[0].geometry).toEqual([{ x: -2000, y: 500 }]);
});

it('reads every kind back from a project file', () => {
  addMeasuredLine();
  addAnnotation(editor, 'tag', { refs: [[addMeasuredWall(0), 'centre']], points: [[0, 500]] });
  addAnnotation(editor, 'text', {
    text: 'Příčka\n隔墙',
    points: [
      [0, 0],
      [900, 900],
    ],
  });
  addAnnotation(editor, 'spotElevation', {
    points: [
      [0, 0],
      [0, 0],
    ],
  });
  addAnnotation(editor, 'filledRegion', { boundary: [createRectangleLoop([0, 0], [900, 900])] });
  const fileText = completeJob(
    serializeProjectFile({ document: editor.store.getState().document, revisionId: 'first' }),
  );

  const loaded = completeJob(loadProjectFile(fileText, editor.definitions));

  expect(listAnnotationRecords(loaded)).toEqual(listAnnotationRecords(editor));
});

it('redraws only the annotations that an edit affects', () => {
  const [wallId] = Array.from({ length: 20 }, (_, index) => addMeasuredWall(index * 10_000));
  const drawing = createViewDrawing({
    model: editor.model,
    viewId: 'plan-1',
    text: createTestTextContext(),
  });
  const previousGroups = completeJob(drawing.updateDisplayList()).groups;

  commitCommand(editor, setElementType([wallId], 'wall-300'));

  const redrawnTexts = completeJob(drawing.updateDisplayList())
    .groups.filter(
      group => group.paintOrder === PAINT_ORDER.annotationLabel && !previousGroups.includes(group),
    )
    .flatMap(group => group.primitives.flatMap(({ text }) => text ?? []));
  expect(redrawnTexts).toEqual(['300']);
});
