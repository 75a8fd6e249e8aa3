import isEqual from 'fast-deep-equal';
import { formatSvgPathData } from '#shared/domain/display-list';
import type { DisplayList, PathPaint, Stroke, TextPrimitive } from '#shared/domain/display-list';
import type { Bounds2, Point2 } from '#shared/domain/geometry';
import { getLineScale } from './getLineScale';
import { convertToPosition, type Size, type Viewport } from './Viewport';

interface PathShape extends PathPaint {
  readonly kind: 'path';
  pathData: string;
}

/** A primitive whose coordinates, widths and sizes are all in screen points, y down. */
export type FittedShape = PathShape | TextPrimitive;

/** Returns undefined if `bounds` is empty or `size` leaves no room for it. */
export function fitPicture(bounds: Bounds2, size: Size, padding: number): Viewport | undefined {
  const mmPerPoint = Math.max(
    (bounds.maxX - bounds.minX) / (size.width - 2 * padding),
    (bounds.maxY - bounds.minY) / (size.height - 2 * padding),
  );
  if (Math.min(size.width, size.height) <= 2 * padding || mmPerPoint <= 0) {
    return undefined;
  }
  const centreX = (bounds.minX + bounds.maxX) / 2;
  const centreY = (bounds.minY + bounds.maxY) / 2;
  return { centreX, centreY, mmPerPoint };
}

/** Centres `displayList` in `size`. Consecutive paths with only an equal stroke become one shape. */
export function createFittedShapes(
  { bounds, groups, scale }: DisplayList,
  size: Size,
  padding: number,
): FittedShape[] {
  const viewport = fitPicture(bounds, size, padding);
  if (!viewport) {
    return [];
  }
  const { mmPerPoint } = viewport;
  const projectPoint = (point: Point2): Point2 => convertToPosition(point, viewport, size);
  const pointsPerPaperMm = scale / mmPerPoint;

  const shapes: FittedShape[] = [];
  for (const { paintOrder, primitives } of groups) {
    const widthFactor = getLineScale(paintOrder, scale, mmPerPoint) / mmPerPoint;
    for (const primitive of primitives) {
      if (primitive.kind === 'text') {
        const position = projectPoint(primitive.position);
        shapes.push({ ...primitive, position, size: primitive.size * pointsPerPaperMm });
      } else {
        appendPathShape(shapes, {
          kind: 'path',
          pathData: formatSvgPathData(primitive, projectPoint),
          fill: primitive.fill,
          stroke: primitive.stroke && scaleStroke(primitive.stroke, widthFactor, pointsPerPaperMm),
        });
      }
    }
  }
  return shapes;
}

function scaleStroke(stroke: Stroke, widthFactor: number, dashFactor: number): Stroke {
  const dashes = stroke.dashes?.map(length => length * Math.max(widthFactor, dashFactor));
  return { ...stroke, width: stroke.width * widthFactor, dashes };
}

function appendPathShape(shapes: FittedShape[], shape: PathShape): void {
  const last = shapes[shapes.length - 1];
  if (last?.kind === 'path' && !last.fill && !shape.fill && isEqual(last.stroke, shape.stroke)) {
    last.pathData += shape.pathData;
  } else {
    shapes.push(shape);
  }
}
