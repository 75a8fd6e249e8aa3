import { groupBy } from '#shared/domain/collections';
import { dot2, POINT_TOLERANCE_MM, type Face, type Point2 } from '#shared/domain/geometry';
import type { CellSide, LinkedCell } from './findCellComponents';
import { createHalfPlane, getSignedDistance, type HalfPlane } from './halfPlane';
import { mergeLoops, nestLoops, type Loop } from './loops';
import type { Span } from './span';
import type { VertexGrid } from './VertexGrid';

/** Tells whether the edge from `start` to `end` is a chord of an arc. */
export type CurvedEdgeTest = (start: Point2, end: Point2) => boolean;

interface VerticalPlane {
  /** The solid is to its left. */
  readonly line: HalfPlane;
  readonly isCurved: boolean;
  readonly loops: Loop[];
}

/** Returns the boundary of connected `cells`. The loops refer to the vertices of `grid`. */
export function buildComponentFaces(
  cells: readonly LinkedCell[],
  grid: VertexGrid,
  isCurvedEdge: CurvedEdgeTest,
): Face[] {
  const exposedSides = cells.flatMap(({ sides }) =>
    sides.filter(side => side.exposedSpans.length > 0),
  );
  return groupSidesByPlane(exposedSides, grid, isCurvedEdge)
    .flatMap(plane => buildVerticalFaces(plane, grid))
    .concat(buildHorizontalFaces(cells, grid, 'maxZ'), buildHorizontalFaces(cells, grid, 'minZ'));
}

function groupSidesByPlane(
  sides: readonly CellSide[],
  grid: VertexGrid,
  isCurvedEdge: CurvedEdgeTest,
): VerticalPlane[] {
  const planes: VerticalPlane[] = [];
  sides.forEach(side => {
    const start = grid.points[side.startIndex];
    const end = grid.points[side.endIndex];
    const loops = side.exposedSpans.map(span => createSideLoop(side, span, grid));
    const plane = findPlane(planes, start, end);
    if (plane) {
      plane.loops.push(...loops);
    } else {
      planes.push({ line: createHalfPlane(start, end), isCurved: isCurvedEdge(start, end), loops });
    }
  });
  return planes;
}

/** An arc has a plane for each facet, so most planes are rejected without a function call. */
function findPlane(
  planes: readonly VerticalPlane[],
  start: Point2,
  end: Point2,
): VerticalPlane | undefined {
  const { x, y } = start;
  const planeCount = planes.length;
  for (let index = 0; index < planeCount; index++) {
    const { line } = planes[index];
    const { origin, direction } = line;
    const startDistance = direction.x * (y - origin.y) - direction.y * (x - origin.x);
    if (
      startDistance <= POINT_TOLERANCE_MM &&
      startDistance >= -POINT_TOLERANCE_MM &&
      Math.abs(getSignedDistance(line, end)) <= POINT_TOLERANCE_MM &&
      direction.x * (end.x - x) + direction.y * (end.y - y) > 0
    ) {
      return planes[index];
    }
  }
  return undefined;
}

/** The vertical edges have a vertex at every elevation, so they cancel those of adjacent sides. */
function createSideLoop(side: CellSide, { minZ, maxZ }: Span, grid: VertexGrid): Loop {
  const bottomEndIndex = grid.getIndex(side.endIndex, minZ);
  const topStartIndex = grid.getIndex(side.startIndex, maxZ);
  const stepCount = grid.getIndex(side.endIndex, maxZ) - bottomEndIndex;
  const loop: number[] = [];
  for (let step = 0; step <= stepCount; step++) {
    loop.push(bottomEndIndex + step);
  }
  for (let step = 0; step <= stepCount; step++) {
    loop.push(topStartIndex - step);
  }
  return loop;
}

function buildVerticalFaces({ line, isCurved, loops }: VerticalPlane, grid: VertexGrid): Face[] {
  const normal = { x: line.direction.y, y: -line.direction.x, z: 0 };
  const projectVertex = (index: number): Point2 => {
    const vertex = grid.getVertex(index);
    return { x: dot2(line.direction, vertex), y: vertex.z };
  };
  return nestLoops(mergeLoops(loops), projectVertex).map(faceLoops => ({
    loops: faceLoops,
    normal,
    isCurved,
  }));
}

function buildHorizontalFaces(
  cells: readonly LinkedCell[],
  grid: VertexGrid,
  spanEnd: keyof Span,
): Face[] {
  const isTop = spanEnd === 'maxZ';
  const normal = { x: 0, y: 0, z: isTop ? 1 : -1 };
  const cellLoops = cells.flatMap(({ cell, loop }) =>
    cell.spans.map(span => loop.map(pointIndex => grid.getIndex(pointIndex, span[spanEnd]))),
  );
  return Array.from(groupBy(cellLoops, loop => grid.getVertex(loop[0]).z).values())
    .flatMap(loops => nestLoops(mergeLoops(loops), index => grid.getVertex(index)))
    .map(loops => ({
      loops: isTop ? loops : loops.map(loop => loop.slice().reverse()),
      normal,
      isCurved: false,
    }));
}
