import { tessellateCurve, type Curve } from '../curves/curve';
import type { Point2 } from '../coordinates/point2';

/** A vertex of a path or sketch loop. `bulge` belongs to the edge that starts here. */
export interface PathVertex extends Point2 {
  readonly bulge?: number;
}

/** Returns the edges of the closed loop through `vertices`. */
export function getLoopCurves(vertices: readonly PathVertex[]): Curve[] {
  return vertices.map(({ x, y, bulge }, index) => {
    const next = vertices[(index + 1) % vertices.length];
    return { start: { x, y }, end: { x: next.x, y: next.y }, bulge };
  });
}

export function tessellateLoop(vertices: readonly PathVertex[]): Point2[] {
  return getLoopCurves(vertices).flatMap(curve => tessellateCurve(curve).slice(0, -1));
}

/** Returns the edges of the open path through `vertices`. */
export function getPathCurves(vertices: readonly PathVertex[]): Curve[] {
  return getLoopCurves(vertices).slice(0, -1);
}
