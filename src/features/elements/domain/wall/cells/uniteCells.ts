import { POINT_TOLERANCE_MM, removeCollinearPoints, type Region } from '#shared/domain/geometry';
import type { Cell } from './cell';
import { mergeLoops, nestLoops } from './loops';
import { weldCells } from './weldCells';

/** Returns the area that `cells` cover in plan. They must not overlap. */
export function uniteCells(cells: readonly Cell[]): Region[] {
  const { points, loops } = weldCells(cells);
  return nestLoops(mergeLoops(loops), index => points[index])
    .map(region => region.map(loop => loop.map(index => points[index])))
    .map(region => region.map(ring => removeCollinearPoints(ring, POINT_TOLERANCE_MM)))
    .map(region => region.filter(ring => ring.length >= 3))
    .filter(region => region.length > 0);
}
