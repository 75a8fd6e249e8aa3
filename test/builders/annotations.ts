import { createAnnotations } from '#features/annotations/application';
import { buildAnnotationGraphics, createAnnotationDraft } from '#features/annotations/domain';
import { createSectionView } from '#features/views/domain';
import { commitCommand } from './createTestEditor';
import { createTestTextContext } from './createTestTextContext';

const text = createTestTextContext();

/** `refs` are `[elementId, feature]` and `points` are `[x, y]`. */
export function addAnnotation(
  editor,
  kind,
  { viewId = 'plan-1', refs = [], points = [], ...fields } = {},
) {
  const draft = {
    ...createAnnotationDraft(editor.model, kind, viewId),
    refs: refs.map(([elementId, feature]) => ({ elementId, feature })),
    geometry: points.map(([x, y]) => ({ x, y })),
    ...fields,
  };
  return commitCommand(editor, createAnnotations([draft]))[0];
}

/** Adds a section at `y` that looks north, so its view coordinates are the model's x and z. */
export function addSection(editor, y) {
  const sectionLine = [-5000, 15_000].map(x => ({ x, y }));
  const view = createSectionView({
    id: 'section',
    kind: 'section',
    name: 'Section A',
    phaseId: 'phase-new',
    sectionLine,
  });
  commitCommand(editor, transaction => transaction.putRecord('views', view));
  return view.id;
}

/** In the order of their creation. */
export function listAnnotationRecords({ model }) {
  return model.listRecords('annotations').sort((a, b) => a.id.localeCompare(b.id));
}

export function listAnnotationPrimitives({ model }, id) {
  const annotation = model.getRecord('annotations', id);
  const view = model.getRecord('views', annotation.viewId);
  return buildAnnotationGraphics(annotation, { model, view, text }).flatMap(
    graphic => graphic.primitives,
  );
}

export function listAnnotationRuns(editor, id) {
  return listAnnotationPrimitives(editor, id).filter(({ kind }) => kind === 'text');
}

/** Returns the texts that each annotation shows, in the order of their creation. */
export function listAnnotationTexts(editor) {
  return listAnnotationRecords(editor).map(({ id }) =>
    listAnnotationRuns(editor, id).map(run => run.text),
  );
}
