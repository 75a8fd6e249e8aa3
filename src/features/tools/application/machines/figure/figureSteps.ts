import { JOIN_TOLERANCE_MM, type Point2 } from '#shared/domain/geometry';
import type { ShapeValue } from '../../../domain';
import { applyTypedValue, markAsLast, type ValueEvent } from '../applyTypedValue';
import type { FigureContext, FigureProgress } from './FigureContext';
import { continueChain, getPreviewPoints } from './figurePoints';

export function listPreviewValues(
  { host, tool }: FigureContext,
  points: readonly Point2[],
): ShapeValue[] {
  return points.length > 1
    ? tool.getShape().listValues(points, host.getEnvironment().mmPerPoint)
    : [];
}

export function listLastValues({ host, figures }: FigureContext): ShapeValue[] {
  const { mmPerPoint } = host.getEnvironment();
  return markAsLast(
    figures.slice(-1).flatMap(({ shape, points }) => shape.listValues(points, mmPerPoint)),
  );
}

/** Returns the first size of a figure that neither the cursor nor the keypad has given. */
export function findMissingValue(values: readonly ShapeValue[]): ShapeValue | undefined {
  return values.find(({ isSize, value }) => isSize && value < JOIN_TOLERANCE_MM);
}

/** Picks the previewed point, and places the figure if that was its last point. */
export function pickPoint(context: FigureContext): Partial<FigureProgress> {
  const shape = context.tool.getShape();
  const points = getPreviewPoints(context);
  if (findMissingValue(listPreviewValues(context, points))) {
    return {};
  }
  const dragStart = context.cursor?.dragStart;
  const isSameChain = context.points.length > 0 && (!dragStart || dragStart === context.points[0]);
  const figures = isSameChain ? context.figures : [];
  const isDrawingByDrag = dragStart !== undefined || (isSameChain && context.isDrawingByDrag);
  if (points.length < shape.promptKeys.length) {
    return {
      points,
      figures,
      undoneFigures: [],
      cursor: undefined,
      typedValues: {},
      isDrawingByDrag,
    };
  }
  const figure = context.tool.placeFigure({ shape, points });
  return figure ? { ...continueChain([...figures, figure]), isDrawingByDrag } : {};
}

/** Applies a value of the figure in progress. A confirmed value picks the point that it gives. */
export function typeValue(context: FigureContext, event: ValueEvent): Partial<FigureProgress> {
  const previewPoints = getPreviewPoints(context);
  const points = applyTypedValue(context.host, listPreviewValues(context, previewPoints), event);
  if (!points) {
    return {};
  }
  const pickedPoints = points.slice(0, -1);
  if (pickedPoints.some((point, index) => point !== previewPoints[index])) {
    return { points: pickedPoints, cursor: undefined, typedValues: {} };
  }
  const typedValues = { ...context.typedValues, [event.key]: event.value };
  return event.isFinal && !findMissingValue(listPreviewValues(context, points))
    ? pickPoint({ ...context, typedValues })
    : { typedValues };
}

export function correctLastFigure(
  context: FigureContext,
  event: ValueEvent,
): Partial<FigureProgress> {
  const lastFigure = context.figures[context.figures.length - 1];
  const points = applyTypedValue(context.host, listLastValues(context), event);
  const figure = points && lastFigure.replaceWith({ shape: lastFigure.shape, points });
  return figure ? continueChain([...context.figures.slice(0, -1), figure]) : {};
}
