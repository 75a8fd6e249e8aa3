import {
  addScaled2,
  getBoundsCorners,
  listRadialDirections,
  type Bounds2,
  type Point2,
} from '../geometry';
import type { PathPrimitive } from './displayList';
import { DASH_PATTERNS, getLineWidth, type Stroke } from './paint';

const CIRCLE_SEGMENT_COUNT = 48;

export type PathPaint = Pick<PathPrimitive, 'stroke' | 'fill'>;

export function createPolylines(
  contours: PathPrimitive['contours'],
  stroke: Stroke,
): PathPrimitive {
  return { kind: 'path', contours, isClosed: false, stroke };
}

export function createPolyline(points: readonly Point2[], stroke: Stroke): PathPrimitive {
  return createPolylines([points], stroke);
}

/** A ring inside another ring is a hole. */
export function createPolygon(rings: PathPrimitive['contours'], paint: PathPaint): PathPrimitive {
  return { kind: 'path', contours: rings, isClosed: true, ...paint };
}

/** `radius` is in view mm. */
export function createCircle(centre: Point2, radius: number, paint: PathPaint): PathPrimitive {
  const ring = listRadialDirections(CIRCLE_SEGMENT_COUNT).map(direction =>
    addScaled2(centre, direction, radius),
  );
  return createPolygon([ring], paint);
}

/** Stands in for something that cannot be drawn. `scale` is view mm per paper mm. */
export function createFailureMarker(bounds: Bounds2, scale: number): PathPrimitive {
  const width = getLineWidth('visible', scale);
  return createPolygon([getBoundsCorners(bounds)], {
    stroke: { colour: 'error', width, dashes: DASH_PATTERNS.dashed },
  });
}
