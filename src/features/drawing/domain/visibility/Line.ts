import type { Point2 } from '#shared/domain/geometry';

/** A directed line. `normalX * x + normalY * y + offset` is a point's distance to its left. */
export interface Line {
  readonly normalX: number;
  readonly normalY: number;
  readonly offset: number;
}

/** The line through an edge of a face. */
export interface EdgeLine extends Line {
  readonly edgeLength: number;
}

/** Returns the line `a x + b y + c = 0`, with the positive values on its left. */
export function createLine(a: number, b: number, c: number): Line {
  const length = Math.sqrt(a * a + b * b);
  return { normalX: a / length, normalY: b / length, offset: c / length };
}

export function createEdgeLine(start: Point2, end: Point2): EdgeLine {
  const { x, y } = start;
  const a = y - end.y;
  const b = end.x - x;
  const edgeLength = Math.sqrt(a * a + b * b);
  const normalX = a / edgeLength;
  const normalY = b / edgeLength;
  return { normalX, normalY, offset: -normalX * x - normalY * y, edgeLength };
}

export function createPerpendicular({ normalX, normalY }: Line, point: Point2): Line {
  return { normalX: normalY, normalY: -normalX, offset: normalX * point.y - normalY * point.x };
}
