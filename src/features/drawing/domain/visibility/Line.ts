import type { Point2 } from '#shared/domain/geometry';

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

export function createPerpendicular({ normalX, normalY }: Line, point: Point2): Line {
  return { normalX: normalY, normalY: -normalX, offset: normalX * point.y - normalY * point.x };
}
