import {
  getCurveLength,
  getCurveTangent,
  getDirection2,
  isSamePoint2,
  JOIN_TOLERANCE_MM,
  type Point2,
} from '#shared/domain/geometry';
import { getToleranceMm, type SnapLine, type SnapOptions } from '../../../domain';
import { snapPointer } from '../../snapPointer';
import type { ToolPointer } from '../../Tool';
import type { FigureContext, FigureProgress, PlacedFigure } from './FigureContext';

export function trackPointer(
  context: FigureContext,
  pointer: ToolPointer,
): Partial<FigureProgress> {
  const dragStart = context.cursor?.dragStart ?? findDragStart(context, pointer);
  const points = dragStart ? [dragStart] : context.points;
  const snap = snapPointer(context.host, pointer, getSnapOptions(context, points));
  if (points.length === 0) {
    return { cursor: { snap, isOnPreviousPoint: false } };
  }
  const previousPoint = points[points.length - 1];
  const isOnPreviousPoint = isSamePoint2(
    previousPoint,
    snap.point,
    getToleranceMm('drag', pointer),
  );
  // A stylus also hovers on its way to a label, so its direction must not outlast the hover.
  const isStylusHovering = pointer.phase === 'hover' && pointer.kind === 'stylus';
  const hasDirection = pointer.phase === 'hover' && !isStylusHovering && !isOnPreviousPoint;
  return {
    cursor: { snap, dragStart, isOnPreviousPoint, isStylusHovering },
    direction: hasDirection ? getDirection2(previousPoint, snap.point) : context.direction,
  };
}

function findDragStart(context: FigureContext, pointer: ToolPointer): Point2 | undefined {
  const { points, figures, isDrawingByDrag } = context;
  const isLongDrag = !isSamePoint2(
    pointer.downPoint,
    pointer.point,
    getToleranceMm('pointAdjustment', pointer),
  );
  const canLeaveChain = isDrawingByDrag || (isLongDrag && figures.length > 0);
  if (!pointer.isDrag || points.length > (canLeaveChain ? 1 : 0)) {
    return undefined;
  }
  const chainEnd = points.find(point =>
    isSamePoint2(point, pointer.downPoint, getToleranceMm('snap', pointer)),
  );
  return (
    chainEnd ??
    snapPointer(context.host, { ...pointer, point: pointer.downPoint }, getSnapOptions(context, []))
      .point
  );
}

function getSnapOptions({ tool, figures }: FigureContext, points: readonly Point2[]): SnapOptions {
  // The chain attracts the pointer at any distance, and before the view has drawn it.
  const extraLines = figures
    .flatMap(figure => figure.shape.createCurves(figure.points))
    .map((curve): SnapLine => ({ kind: 'baseLine', curve }));
  const shapeOptions = points.length > 0 ? tool.getShape().getSnapOptions(points) : {};
  return { extraLines, ...tool.getSnapOptions?.(), ...shapeOptions };
}

/** Returns the picked points followed by the point that the cursor and the typed values give. */
export function getPreviewPoints({
  host,
  tool,
  points,
  cursor,
  typedValues,
  direction,
}: FigureContext): readonly Point2[] {
  const pickedPoints = cursor?.dragStart ? [cursor.dragStart] : points;
  if (pickedPoints.length === 0) {
    return cursor ? [cursor.snap.point] : [];
  }
  const shape = tool.getShape();
  const { mmPerPoint } = host.getEnvironment();
  const nextPoint =
    cursor && !cursor.isOnPreviousPoint
      ? cursor.snap.point
      : shape.getDefaultPoint(pickedPoints, direction);
  const rawPoints = [...pickedPoints, nextPoint];
  return Object.entries(typedValues).reduce(
    (currentPoints, [key, value]) =>
      shape
        .listValues(currentPoints, mmPerPoint)
        .find(candidate => candidate.key === key)
        ?.applyValue(value) ?? currentPoints,
    shape.adjustPoints?.(rawPoints, mmPerPoint) ?? rawPoints,
  );
}

/** Returns the progress after `figures`: the chain continues from its end unless it is closed. */
export function continueChain(figures: readonly PlacedFigure[]): Partial<FigureProgress> {
  const { shape, points } = figures[figures.length - 1];
  const [curve] = shape.createCurves(points);
  const isOpen =
    shape.isChained &&
    !figures.some(figure => isSamePoint2(figure.points[0], curve.end, JOIN_TOLERANCE_MM));
  return {
    figures,
    undoneFigures: [],
    points: isOpen ? [curve.end] : [],
    direction: isOpen ? getCurveTangent(curve, getCurveLength(curve)) : undefined,
    cursor: undefined,
    typedValues: {},
  };
}

/** Moves the end of the chain back or forward after an undo or a redo. */
export function followHistory(context: FigureContext): Partial<FigureProgress> {
  const allFigures = [...context.figures, ...context.undoneFigures];
  const figures = allFigures.filter(figure => figure.isCurrent());
  if (figures.length === context.figures.length) {
    return {};
  }
  const undoneFigures = allFigures.filter(figure => !figures.includes(figure));
  if (figures.length > 0) {
    return { ...continueChain(figures), undoneFigures };
  }
  const [{ shape, points }] = undoneFigures;
  return {
    figures,
    undoneFigures,
    points: shape.isChained ? [points[0]] : [],
    cursor: undefined,
    typedValues: {},
  };
}
