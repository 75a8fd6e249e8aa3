import type { Point2 } from './point2';

export interface Point3 {
  readonly x: number;
  readonly y: number;
  readonly z: number;
}

export type Vector3 = Point3;

/** The points `p` with `dot3(normal, p) === distance`. `normal` is a unit vector. */
export interface Plane {
  readonly normal: Vector3;
  readonly distance: number;
}

/** V8 gives each `{ ...point, z }` its own hidden class, which slows every function that reads it. */
export function addZ({ x, y }: Point2, z: number): Point3 {
  return { x, y, z };
}

export function add3(a: Point3, b: Vector3): Point3 {
  return { x: a.x + b.x, y: a.y + b.y, z: a.z + b.z };
}

export function subtract3(a: Point3, b: Point3): Vector3 {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

export function scale3(vector: Vector3, factor: number): Vector3 {
  return { x: vector.x * factor, y: vector.y * factor, z: vector.z * factor };
}

export function dot3(a: Vector3, b: Vector3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function cross3(a: Vector3, b: Vector3): Vector3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function getLength3(vector: Vector3): number {
  return Math.sqrt(dot3(vector, vector));
}

/** Returns the unit vector along `vector`, or the zero vector if its length is 0. */
export function normalize3(vector: Vector3): Vector3 {
  return scale3(vector, 1 / (getLength3(vector) || 1));
}
