import { translateBounds3 } from '../bounds/bounds';
import { add3, normalize3, type Vector3 } from '../coordinates/point3';
import { createSolid, type Solid } from './solid';
import type { Transform2 } from '../coordinates/transform2';

/** An invertible map in plan, with `z' = scaleZ z + offsetZ`. `scaleZ` must be positive. */
export interface SolidTransform {
  readonly plan: Transform2;
  readonly scaleZ: number;
  readonly offsetZ: number;
}

/** The result shares the faces of `solid`. */
export function translateSolid({ vertices, faces, bounds }: Solid, offset: Vector3): Solid {
  return {
    vertices: vertices.map(vertex => add3(vertex, offset)),
    faces,
    bounds: translateBounds3(bounds, offset),
  };
}

export function transformSolid(solid: Solid, { plan, scaleZ, offsetZ }: SolidTransform): Solid {
  const { a, b, c, d, e, f } = plan;
  const determinant = a * d - b * c;
  return createSolid(
    solid.vertices.map(({ x, y, z }) => ({
      x: a * x + c * y + e,
      y: b * x + d * y + f,
      z: scaleZ * z + offsetZ,
    })),
    solid.faces.map(({ loops, normal: { x, y, z }, isCurved }) => ({
      loops: determinant < 0 ? loops.map(loop => loop.slice().reverse()) : loops,
      // Normals map by the inverse transpose.
      normal: normalize3({
        x: (d * x - b * y) / determinant,
        y: (a * y - c * x) / determinant,
        z: z / scaleZ,
      }),
      isCurved,
    })),
  );
}
