import { POINT_TOLERANCE_MM, type Region, type Ring } from '#shared/domain/geometry';
import type { Cell } from './cell';
import { createHalfPlane, getSignedDistance } from './halfPlane';
import { mergeLoops, nestLoops } from './loops';
import { weldCells } from './weldCells';

/** Returns the area that `cells` cover in plan. They must not overlap. */
export function uniteCells(cells: readonly Cell[]): Region[] {
  const { points, loops } = weldCells(cells);
  return nestLoops(mergeLoops(loops), index => points[index])
    .map(region => region.map(loop => removeCollinearPoints(loop.map(index => points[index]))))
    .map(region => region.filter(ring => ring.length >= 3))
    .filter(region => region.length > 0);
}

function removeCollinearPoints(ring: Ring): Ring {
  const points = ring.slice();
  for (let index = points.length - 1; index >= 0; index--) {
    const previous = points[(index + points.length - 1) % points.length];
    const line = createHalfPlane(previous, points[(index + 1) % points.length]);
    if (Math.abs(getSignedDistance(line, points[index])) <= POINT_TOLERANCE_MM) {
      points.splice(index, 1);
    }
  }
  return points;
}
