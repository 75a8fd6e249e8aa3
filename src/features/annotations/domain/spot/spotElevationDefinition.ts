import type { Draft } from 'immer';
import type { AnnotationOf } from '#features/model/domain';
import { formatElevation, isPlanView } from '#features/views/domain';
import {
  add2,
  isPointInBounds2,
  subtract2,
  transformPoint,
  type Point2,
} from '#shared/domain/geometry';
import {
  ANNOTATION_BEHAVIOUR,
  createHandleGetter,
  getViewTransform,
  type AnnotationHandle,
} from '../annotationBehaviour';
import {
  getAnnotationContext,
  type AnnotationContext,
  type DrawingContext,
} from '../AnnotationContext';
import type { AnnotationDefinition, AnnotationFigure } from '../AnnotationDefinition';
import { COMMON_PARAMETERS, SUFFIX_PARAMETER } from '../annotationParameters';
import { roundMeasuredLength } from '../roundMeasuredLength';
import { drawSpotSymbol } from './drawSpotSymbol';
import { getSpotPoint, listSpotReferences } from './spotPosition';
import { getPlanElevation } from './surfaceHeights';

type SpotElevation = AnnotationOf<'spotElevation'>;

/** In paper mm. It keeps the label's handle apart from that of the point. */
const LABEL_HANDLE_OFFSET = 7;

function getElevation(spot: SpotElevation, context: AnnotationContext): number {
  const { model, view } = context;
  const point = getSpotPoint(context, spot);
  return isPlanView(view) ? getPlanElevation(model, view, point) : point.y;
}

function drawSpotElevation(
  spot: SpotElevation,
  context: DrawingContext,
): AnnotationFigure | undefined {
  const { view } = context;
  const point = getSpotPoint(context, spot);
  if (view.cropBox && !isPointInBounds2(point, view.cropBox)) {
    return undefined;
  }
  const elevation = roundMeasuredLength(getElevation(spot, context));
  const text = `${formatElevation(elevation, context.text)} ${spot.text}`.trim();
  return drawSpotSymbol(
    { point, labelOffset: spot.geometry[1], text, isInPlan: isPlanView(view) },
    context,
  );
}

function movePoint(draft: Draft<SpotElevation>, point: Point2, context: AnnotationContext): void {
  draft.geometry[0] = point;
  draft.refs = listSpotReferences(
    context,
    point,
    draft.refs.map(({ elementId }) => elementId),
  );
}

function listHandles(
  spot: SpotElevation,
  context: AnnotationContext,
): AnnotationHandle<SpotElevation>[] {
  const point = getSpotPoint(context, spot);
  const labelOffset = spot.geometry[1];
  const handleOffset = LABEL_HANDLE_OFFSET * context.view.scale;
  const labelOrigin = {
    x: point.x + (labelOffset.x < 0 ? -handleOffset : handleOffset),
    y: point.y,
  };
  return [
    {
      key: 'point',
      kind: 'point',
      point,
      moveTo: (draft, target) => movePoint(draft, target, context),
    },
    {
      key: 'label',
      kind: 'point',
      point: add2(labelOrigin, labelOffset),
      moveTo: (draft, target) => {
        const { x, y } = subtract2(target, point);
        // The offset keeps a length of 1, since its sign chooses the side.
        draft.geometry[1] = { x: Math.sign(x) * Math.max(1, Math.abs(x) - handleOffset), y };
      },
    },
  ];
}

export const spotElevationDefinition: AnnotationDefinition<SpotElevation> = {
  ...ANNOTATION_BEHAVIOUR,
  labelKey: 'annotations:kinds.spotElevation',
  parameters: [
    ...COMMON_PARAMETERS,
    SUFFIX_PARAMETER,
    {
      key: 'measuredElevation',
      labelKey: 'annotations:values.elevation',
      group: 'dimensions',
      kind: 'length',
      getValue: (spot, model) => getElevation(spot, getAnnotationContext(model, spot)),
    },
  ],
  drawFigure: drawSpotElevation,
  getHandles: createHandleGetter(listHandles),
  transform: (draft, transform, { model, transformedIds }) => {
    const context = getAnnotationContext(model, draft);
    const point = transformPoint(getViewTransform(transform), getSpotPoint(context, draft));
    if (draft.refs.some(({ elementId }) => transformedIds.has(elementId))) {
      draft.geometry[0] = point;
    } else {
      movePoint(draft, point, context);
    }
  },
};
