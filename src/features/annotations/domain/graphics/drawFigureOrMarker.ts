import { getElementDefinition } from '#features/elements/domain';
import type { Annotation } from '#features/model/domain';
import { getViewFrame, selectViewScope } from '#features/views/domain';
import { createFailureMarker, type TextContext } from '#shared/domain/display-list';
import type { RuleError } from '#shared/domain/errors';
import {
  calculateBounds2,
  convertToLocalPoint,
  expandBounds2,
  getBoundsCentre2,
  type Point2,
} from '#shared/domain/geometry';
import type { AnnotationContext, DrawingContext } from '../AnnotationContext';
import type { AnnotationDefinition, AnnotationFigure } from '../AnnotationDefinition';
import { ANNOTATION_DEFINITIONS } from '../annotationDefinitions';
import { createAnnotationError } from '../annotationErrors';

/** In paper mm. */
const MARKER_SIZE = 8;

interface FigureOutcome {
  readonly figure?: AnnotationFigure;
  readonly error?: RuleError;
}

/** A stored annotation that throws is shown as a marker, which can be selected and deleted. */
export function drawFigureOrMarker(
  annotation: Annotation,
  { model, view }: AnnotationContext,
  text: TextContext,
): FigureOutcome {
  const style = model.getRecord('annotationStyles', annotation.styleId);
  const context = { model: selectViewScope(model, view), view, text, style, scale: view.scale };
  const definition: Pick<AnnotationDefinition<Annotation>, 'drawFigure'> = ANNOTATION_DEFINITIONS[
    annotation.kind
  ];
  try {
    return { figure: definition.drawFigure(annotation, context) };
  } catch (error) {
    const { id } = annotation;
    const isStored = model.findRecord('annotations', id) !== undefined;
    return {
      figure: isStored ? drawMarker(annotation, context) : undefined,
      error: createAnnotationError(
        'figureFailed',
        `cannot draw annotation "${id}": ${String(error)}`,
      ),
    };
  }
}

function drawMarker(annotation: Annotation, context: DrawingContext): AnnotationFigure {
  const { scale } = context;
  const centreBounds = calculateBounds2([getMarkerCentre(annotation, context)]);
  const marker = createFailureMarker(expandBounds2(centreBounds, (MARKER_SIZE * scale) / 2), scale);
  return { lines: [], labels: [{ primitives: [marker], ring: marker.contours[0] }] };
}

function getMarkerCentre(annotation: Annotation, { model, view }: DrawingContext): Point2 {
  if (annotation.kind !== 'tag') {
    return annotation.kind === 'filledRegion' ? annotation.boundary[0][0] : annotation.geometry[0];
  }
  const element = model.getRecord('elements', annotation.refs[0].elementId);
  const bounds = getElementDefinition(element.category).getBounds(element, model);
  const z = (bounds.minZ + bounds.maxZ) / 2;
  return convertToLocalPoint(getViewFrame(view, model), { ...getBoundsCentre2(bounds), z });
}
