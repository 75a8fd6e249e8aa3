import { mergeRegions } from '#features/elements/domain';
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

export const BOX_VERTEX_COUNT = 8;

const HORIZONTAL_MINIMUM_NORMAL_Z = 0.9999;

/** The geometry that a file gives a product, in model coordinates. */
export interface SourceShape {
  readonly solids: readonly Solid[];
  readonly vertices: readonly Point3[];
  readonly bounds: Bounds3;
}

export function buildSourceShape({ parts }: SourceProduct): SourceShape {
  const solids = parts.map(buildPartSolid);
  const vertices =
    solids.length === 1 ? solids[0].vertices : solids.flatMap(solid => solid.vertices);
  return { solids, vertices, bounds: calculateBounds3(vertices) };
}

export function buildPartSolid({ mesh, matrix }: Pick<SourcePart, 'mesh' | 'matrix'>): Solid {
  return applyMatrixToSolid(matrix, mesh.solid);
}

export function listPartVertices({ mesh, matrix }: SourcePart): Point3[] {
  return applyMatrixToPoints(matrix, mesh.solid.vertices);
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
  let longestEdge = { length: 0, direction: { x: 1, y: 0 } };
  for (const { vertices, faces } of solids) {
    const measureEdge = (start: number, index: number, loop: readonly number[]): void => {
      const end = loop[(index + 1) % loop.length];
      const length = getDistance2(vertices[start], vertices[end]);
      if (length > longestEdge.length) {
        longestEdge = { length, direction: getDirection2(vertices[start], vertices[end]) };
      }
    };
    faces.forEach(({ loops }) => loops.forEach(loop => loop.forEach(measureEdge)));
  }
  return longestEdge.direction;
}
