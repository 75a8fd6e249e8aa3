import {
  dot2,
  expandBounds2,
  getDistance2,
  hasBoundsOverlap2,
  isSamePoint2,
  POINT_TOLERANCE_MM,
  subtract2,
  type Point2,
} from '#shared/domain/geometry';
import type { Cell } from './cell';
import { createHalfPlane, getSignedDistance } from './halfPlane';
import type { Loop } from './loops';

interface WeldedCells {
  readonly points: readonly Point2[];
  /** The ring of each cell, as indices into `points`. */
  readonly loops: readonly Loop[];
}

/** Gives cells common vertices, so that two cells that touch have the same edge in reverse. */
export function weldCells(cells: readonly Cell[]): WeldedCells {
  const points: Point2[] = [];
  const loops: Loop[] = [];
  // For each cell, the vertices of the cells whose bounds touch it.
  const nearIndices: number[][] = cells.map(() => []);
  cells.forEach((cell, cellIndex) => {
    const bounds = expandBounds2(cell.bounds, POINT_TOLERANCE_MM);
    const earlierCellIndices: number[] = [];
    for (let otherIndex = 0; otherIndex < cellIndex; otherIndex++) {
      if (hasBoundsOverlap2(bounds, cells[otherIndex].bounds)) {
        earlierCellIndices.push(otherIndex);
        nearIndices[cellIndex] = nearIndices[cellIndex].concat(loops[otherIndex]);
      }
    }
    const loop = cell.ring.map(
      point =>
        nearIndices[cellIndex].find(index => isSamePoint2(points[index], point)) ??
        points.push(point) - 1,
    );
    loops.push(loop);
    earlierCellIndices.forEach(otherIndex => {
      nearIndices[otherIndex] = nearIndices[otherIndex].concat(loop);
    });
  });
  return {
    points,
    loops: loops.map((loop, cellIndex) => splitEdges(loop, nearIndices[cellIndex], points)),
  };
}

/** Inserts the vertices of `nearIndices` that lie on an edge of `loop`, and drops empty edges. */
function splitEdges(loop: Loop, nearIndices: readonly number[], points: readonly Point2[]): Loop {
  const candidates = nearIndices.filter(
    (index, position) => !loop.includes(index) && nearIndices.indexOf(index) === position,
  );
  const splitLoop: number[] = [];
  loop.forEach((startIndex, position) => {
    const start = points[startIndex];
    const end = points[loop[(position + 1) % loop.length]];
    if (start === end) {
      return;
    }
    const line = createHalfPlane(start, end);
    const getDistanceAlong = (index: number): number =>
      dot2(line.direction, subtract2(points[index], start));
    const innerIndices = candidates.filter(
      index =>
        Math.abs(getSignedDistance(line, points[index])) <= POINT_TOLERANCE_MM &&
        getDistanceAlong(index) > 0 &&
        getDistanceAlong(index) < getDistance2(start, end),
    );
    splitLoop.push(startIndex);
    if (innerIndices.length > 0) {
      splitLoop.push(...innerIndices.sort((a, b) => getDistanceAlong(a) - getDistanceAlong(b)));
    }
  });
  return splitLoop;
}
