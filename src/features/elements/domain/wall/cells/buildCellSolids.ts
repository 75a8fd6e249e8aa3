import { BoundedCache } from '#shared/domain/collections';
import { createSolid, extrudeRegion } from '#shared/domain/geometry';
import type { Face, Point3, Solid } from '#shared/domain/geometry';
import { buildComponentFaces, type CurvedEdgeTest } from './buildComponentFaces';
import type { Cell } from './cell';
import { findCellComponents } from './findCellComponents';
import { listElevations } from './span';
import { VertexGrid } from './VertexGrid';

const MAXIMUM_FACE_LIST_COUNT = 256;

const sharedFaceLists = new BoundedCache<readonly Face[]>(MAXIMUM_FACE_LIST_COUNT);

/** Returns one closed solid for each connected part of `cells`, with coplanar faces merged. */
export function buildCellSolids(cells: readonly Cell[], isCurvedEdge: CurvedEdgeTest): Solid[] {
  if (cells.length === 1) {
    const { ring, spans } = cells[0];
    return spans.map(({ minZ, maxZ }) => extrudeRegion([ring], { minZ, maxZ, isCurvedEdge }));
  }
  return findCellComponents(cells).flatMap(component => {
    if (component.cells.length === 1) {
      return buildCellSolids([component.cells[0].cell], isCurvedEdge);
    }
    const elevations = listElevations(component.cells.flatMap(({ cell }) => cell.spans));
    const grid = new VertexGrid(component.points, elevations);
    return createMinimalSolid(grid, buildComponentFaces(component.cells, grid, isCurvedEdge));
  });
}

/** Drops each vertex that only two loops use: it lies inside the straight edge between them. */
function createMinimalSolid(grid: VertexGrid, faces: readonly Face[]): Solid {
  const loopCounts = new Uint8Array(grid.vertexCount);
  faces.forEach(face => face.loops.forEach(loop => loop.forEach(index => loopCounts[index]++)));

  const vertices: Point3[] = [];
  const newIndices = new Uint32Array(grid.vertexCount);
  for (let index = 0; index < loopCounts.length; index++) {
    if (loopCounts[index] > 2) {
      newIndices[index] = vertices.push(grid.getVertex(index)) - 1;
    }
  }
  const minimalFaces = faces.map(({ loops, normal, isCurved }) => ({
    loops: loops
      .map(loop => loop.filter(index => loopCounts[index] > 2).map(index => newIndices[index]))
      .filter(loop => loop.length >= 3),
    normal,
    isCurved,
  }));
  return createSolid(vertices, internFaces(minimalFaces.filter(face => face.loops.length > 0)));
}

/** Faces take most of a solid's memory, and are equal in parallel layers and in similar walls. */
function internFaces(faces: readonly Face[]): readonly Face[] {
  const key = JSON.stringify(faces);
  return sharedFaceLists.getValue(key, () => JSON.parse(key));
}
