import type { Vector2 } from './point2';

export const FULL_TURN = 2 * Math.PI;

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function convertToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the equivalent of `radians` in [0, 2π). */
export function normalizeAngle(radians: number): number {
  return ((radians % FULL_TURN) + FULL_TURN) % FULL_TURN;
}

/** Returns the counterclockwise angle of `vector` from the x axis, in radians. */
export function getVectorAngle(vector: Vector2): number {
  return Math.atan2(vector.y, vector.x);
}

export function createUnitVector(radians: number): Vector2 {
  return { x: Math.cos(radians), y: Math.sin(radians) };
}

/** Returns `count` unit vectors at equal angles, anticlockwise from the x axis. */
export function listRadialDirections(count: number): Vector2[] {
  return Array.from({ length: count }, (_, index) => createUnitVector((FULL_TURN * index) / count));
}
