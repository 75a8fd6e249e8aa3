import { getMeshSolid, mergeRegions } from '#features/elements/domain';
import { findMaximumBy } from '#shared/domain/collections';
import {
  applyMatrixToPoints,
  applyMatrixToSolid,
  calculateBounds3,
  createRegion,
  getDirection2,
  getDistance2,
  POINT_TOLERANCE_MM,
  removeCollinearPoints,
} from '#shared/domain/geometry';
import type { Bounds3, Point3, Region, Solid, Vector2 } from '#shared/domain/geometry';
import type { SourcePart, SourceProduct } from '../SourceModel';

const HORIZONTAL_MINIMUM_NORMAL_Z = 0.9999;

/** The geometry that a file gives a product, in model coordinates. */
export interface SourceShape {
  readonly solids: readonly Solid[];
  readonly vertices: readonly Point3[];
  readonly bounds: Bounds3;
}

export function buildSourceShape({ parts }: SourceProduct): SourceShape {
  const solids = parts.map(({ triangles, matrix }) =>
    applyMatrixToSolid(matrix, getMeshSolid(triangles).solid),
  );
  const vertices = solids.flatMap(solid => solid.vertices);
  return { solids, vertices, bounds: calculateBounds3(vertices) };
}

export function listPartVertices({ triangles: { positions }, matrix }: SourcePart): Point3[] {
  const vertices: Point3[] = [];
  for (let offset = 0; offset < positions.length; offset += 3) {
    vertices.push({ x: positions[offset], y: positions[offset + 1], z: positions[offset + 2] });
  }
  return applyMatrixToPoints(matrix, vertices);
}

/** Returns the union in plan of the horizontal faces that point down. */
export function getFootprint({ solids }: SourceShape): Region[] {
  const regions = solids.flatMap(({ vertices, faces }) =>
    faces
      .filter(({ normal }) => -normal.z > HORIZONTAL_MINIMUM_NORMAL_Z)
      .map(({ loops }) => loops.map(loop => loop.map(index => vertices[index])))
      .map(([outline, ...holes]) => createRegion(outline, holes)),
  );
  return regions.length === 1
    ? [regions[0].map(ring => removeCollinearPoints(ring, 2 * POINT_TOLERANCE_MM))]
    : mergeRegions(regions);
}

/** Returns the direction of the edge that is longest in plan. */
export function getMainDirection({ solids }: SourceShape): Vector2 {
  const edges = solids.flatMap(({ vertices, faces }) =>
    faces
      .flatMap(face => face.loops)
      .flatMap(loop =>
        loop.map((start, index) => ({
          start: vertices[start],
          end: vertices[loop[(index + 1) % loop.length]],
        })),
      ),
  );
  const edge = findMaximumBy(edges, ({ start, end }) => getDistance2(start, end));
  return edge ? getDirection2(edge.start, edge.end) : { x: 1, y: 0 };
}
