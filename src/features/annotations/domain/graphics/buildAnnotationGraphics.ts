import type { Annotation, ModelReader, View } from '#features/model/domain';
import { isDrawingView, type ViewGraphic } from '#features/views/domain';
import { PAINT_ORDER, type TextContext } from '#shared/domain/display-list';
import type { RuleError } from '#shared/domain/errors';
import { getAnnotationContext } from '../AnnotationContext';
import { listViewReferences } from '../references/listViewReferences';
import { drawFigureOrMarker } from './drawFigureOrMarker';

interface GraphicsContext {
  readonly model: ModelReader;
  /** It can differ from the stored view, as in the scale that a sheet gives it. */
  readonly view: View;
  readonly text: TextContext;
}

/** Returns the fill, the lines and the labels of `annotation`. It need not be in the model. */
export function buildAnnotationGraphics(
  annotation: Annotation,
  { model, view, text }: GraphicsContext,
): ViewGraphic[] {
  if (!isDrawingView(view) || annotation.viewId !== view.id) {
    return [];
  }
  const { figure } = drawFigureOrMarker(annotation, { model, view }, text);
  if (!figure) {
    return [];
  }
  const { lines, labels, marks = [], fill } = figure;
  const recordId = annotation.id;
  const graphics: ViewGraphic[] = [
    {
      recordId,
      paintOrder: PAINT_ORDER.annotation,
      primitives: lines,
      outline: {
        regions: [],
        polylines: lines.flatMap(line => (line.isClosed ? [] : line.contours)),
      },
      snapCandidates: listViewReferences({ model, view }, recordId).map(reference => ({
        ...reference,
        recordId,
      })),
    },
    {
      recordId,
      paintOrder: PAINT_ORDER.annotationLabel,
      primitives: labels.flatMap(label => label.primitives).concat(marks),
      outline: { regions: labels.map(label => [label.ring]), polylines: [] },
      snapCandidates: [],
    },
    {
      recordId,
      paintOrder: PAINT_ORDER.filledRegion,
      primitives: fill?.primitives ?? [],
      outline: { regions: fill?.regions ?? [], polylines: [] },
      snapCandidates: [],
    },
  ];
  return graphics.filter(graphic => graphic.primitives.length > 0);
}

/** Returns why `annotation` is drawn as a marker, if it is. */
export function findAnnotationError(
  annotation: Annotation,
  model: ModelReader,
  text: TextContext,
): RuleError | undefined {
  return drawFigureOrMarker(annotation, getAnnotationContext(model, annotation), text).error;
}
