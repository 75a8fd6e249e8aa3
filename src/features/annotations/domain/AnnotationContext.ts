import type {
  Annotation,
  AnnotationStyle,
  ModelReader,
  PlanView,
  SectionView,
} from '#features/model/domain';
import { isDrawingView } from '#features/views/domain';
import type { TextContext } from '#shared/domain/display-list';
import { createAnnotationError } from './annotationErrors';

/** What an annotation is measured in. */
export interface AnnotationContext {
  readonly model: ModelReader;
  readonly view: PlanView | SectionView;
}

export interface PaperStyle {
  readonly style: AnnotationStyle;
  /** View mm per paper mm. */
  readonly scale: number;
}

export interface DrawingContext extends AnnotationContext, PaperStyle {
  readonly text: TextContext;
}

export function getAnnotationContext(
  model: ModelReader,
  { viewId }: Pick<Annotation, 'viewId'>,
): AnnotationContext {
  const view = model.getRecord('views', viewId);
  if (!isDrawingView(view)) {
    throw createAnnotationError(
      'drawingRequired',
      `view "${viewId}" must be a drawing, but its kind is "${view.kind}"`,
    );
  }
  return { model, view };
}
