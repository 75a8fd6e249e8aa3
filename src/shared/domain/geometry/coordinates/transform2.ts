import type { Curve } from '../curves/curve';
import { getDirection2, type Point2, type Vector2 } from './point2';

/** The affine map `x' = a x + c y + e`, `y' = b x + d y + f`, with SVG's coefficient names. */
export interface Transform2 {
  readonly a: number;
  readonly b: number;
  readonly c: number;
  readonly d: number;
  readonly e: number;
  readonly f: number;
}

export function createTranslation(offset: Vector2): Transform2 {
  return { a: 1, b: 0, c: 0, d: 1, e: offset.x, f: offset.y };
}

export function createRotation(centre: Point2, radians: number): Transform2 {
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return createTransformAbout(centre, { a: cosine, b: sine, c: -sine, d: cosine });
}

export function createScaling(centre: Point2, factor: number): Transform2 {
  return createTransformAbout(centre, { a: factor, b: 0, c: 0, d: factor });
}

export function createReflection(axisStart: Point2, axisEnd: Point2): Transform2 {
  const { x, y } = getDirection2(axisStart, axisEnd);
  const cosine = x * x - y * y;
  const sine = 2 * x * y;
  return createTransformAbout(axisStart, { a: cosine, b: sine, c: sine, d: -cosine });
}

function createTransformAbout(
  { x, y }: Point2,
  { a, b, c, d }: Omit<Transform2, 'e' | 'f'>,
): Transform2 {
  return { a, b, c, d, e: x - a * x - c * y, f: y - b * x - d * y };
}

export function isReflection({ a, b, c, d }: Transform2): boolean {
  return a * d - b * c < 0;
}

export function transformPoint({ a, b, c, d, e, f }: Transform2, { x, y }: Point2): Point2 {
  return { x: a * x + c * y + e, y: b * x + d * y + f };
}

export function transformPoints(transform: Transform2, points: readonly Point2[]): Point2[] {
  return points.map(point => transformPoint(transform, point));
}

/** `transform` must preserve angles, so that an arc stays an arc. */
export function transformCurve(transform: Transform2, { start, end, bulge }: Curve): Curve {
  return {
    start: transformPoint(transform, start),
    end: transformPoint(transform, end),
    bulge: bulge && isReflection(transform) ? -bulge : bulge,
  };
}
