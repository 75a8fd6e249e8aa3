import type { Face, Point2, Point3 } from '#shared/domain/geometry';

/** Drops the coordinate along which the face's normal is longest. Loops keep their winding. */
export function projectOntoFace({ x, y, z }: Point3, { normal }: Face): Point2 {
  if (Math.abs(normal.z) >= Math.max(Math.abs(normal.x), Math.abs(normal.y))) {
    return { x: Math.sign(normal.z) * x, y };
  }
  return Math.abs(normal.x) >= Math.abs(normal.y)
    ? { x: Math.sign(normal.x) * y, y: z }
    : { x: -Math.sign(normal.y) * x, y: z };
}
