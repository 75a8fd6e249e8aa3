import type { Bounds2, Point2 } from '#shared/domain/geometry';
import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';

/** A directed line. `normalX * x + normalY * y + offset` is a point's distance to its left. */
export interface Line {
  readonly normalX: number;
  readonly normalY: number;
  readonly offset: number;
}

/** Returns the line `a x + b y + c = 0`, with the positive values on its left. */
export function createLine(a: number, b: number, c: number): Line {
  const length = Math.sqrt(a * a + b * b);
  return { normalX: a / length, normalY: b / length, offset: c / length };
}

export function createLineThrough(start: Point2, end: Point2): Line {
  const a = start.y - end.y;
  const b = end.x - start.x;
  return createLine(a, b, -a * start.x - b * start.y);
}

export function createPerpendicularBisector(start: Point2, end: Point2): Line {
  const a = end.x - start.x;
  const b = end.y - start.y;
  return createLine(a, b, -(a * (start.x + end.x) + b * (start.y + end.y)) / 2);
}

export function hasPartOnLeft(bounds: Bounds2, { normalX, normalY, offset }: Line): boolean {
  const x = normalX > 0 ? bounds.maxX : bounds.minX;
  const y = normalY > 0 ? bounds.maxY : bounds.minY;
  return normalX * x + normalY * y + offset > DRAWING_TOLERANCE_MM;
}

export function hasPartOnRight(bounds: Bounds2, { normalX, normalY, offset }: Line): boolean {
  const x = normalX > 0 ? bounds.minX : bounds.maxX;
  const y = normalY > 0 ? bounds.minY : bounds.maxY;
  return normalX * x + normalY * y + offset < -DRAWING_TOLERANCE_MM;
}
