import { POINT_TOLERANCE_MM } from '../tolerances';

export interface Point2 {
  readonly x: number;
  readonly y: number;
}

export type Vector2 = Point2;

export function add2(a: Point2, b: Vector2): Point2 {
  return { x: a.x + b.x, y: a.y + b.y };
}

export function subtract2(a: Point2, b: Point2): Vector2 {
  return { x: a.x - b.x, y: a.y - b.y };
}

export function scale2(vector: Vector2, factor: number): Vector2 {
  return { x: vector.x * factor, y: vector.y * factor };
}

/** Returns `point + vector * factor`. */
export function addScaled2(point: Point2, vector: Vector2, factor: number): Point2 {
  return { x: point.x + vector.x * factor, y: point.y + vector.y * factor };
}

export function dot2(a: Vector2, b: Vector2): number {
  return a.x * b.x + a.y * b.y;
}

export function cross2(a: Vector2, b: Vector2): number {
  return a.x * b.y - a.y * b.x;
}

export function getLength2(vector: Vector2): number {
  return Math.sqrt(vector.x * vector.x + vector.y * vector.y);
}

export function getDistance2(a: Point2, b: Point2): number {
  const deltaX = b.x - a.x;
  const deltaY = b.y - a.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** Returns the unit vector from `start` to `end`, or the zero vector if they are equal. */
export function getDirection2(start: Point2, end: Point2): Vector2 {
  const distance = getDistance2(start, end) || 1;
  return { x: (end.x - start.x) / distance, y: (end.y - start.y) / distance };
}

/** Returns `vector` rotated by 90° counterclockwise. */
export function getLeftNormal(vector: Vector2): Vector2 {
  return { x: -vector.y, y: vector.x };
}

export function interpolate2(start: Point2, end: Point2, ratio: number): Point2 {
  return { x: start.x + (end.x - start.x) * ratio, y: start.y + (end.y - start.y) * ratio };
}

export function isSamePoint2(a: Point2, b: Point2, tolerance = POINT_TOLERANCE_MM): boolean {
  return getDistance2(a, b) <= tolerance;
}
