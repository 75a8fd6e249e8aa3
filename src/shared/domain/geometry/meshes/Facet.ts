import { cross3, getLength3, scale3, subtract3 } from '../coordinates/point3';
import type { Point3, Vector3 } from '../coordinates/point3';

/** A triangle of a mesh. Its `loop` also has the vertices that lie on its edges. */
export interface Facet {
  /** Unique within the mesh, and less than its facet count. */
  readonly id: number;
  readonly loop: readonly number[];
  /** The zero vector if the vertices are collinear. */
  readonly normal: Vector3;
  readonly area: number;
}

export function createFacet(
  id: number,
  loop: readonly number[],
  vertices: readonly Point3[],
): Facet {
  const origin = vertices[loop[0]];
  const cross = cross3(subtract3(vertices[loop[1]], origin), subtract3(vertices[loop[2]], origin));
  const length = getLength3(cross);
  return { id, loop, normal: length > 0 ? scale3(cross, 1 / length) : cross, area: length / 2 };
}

export function forEachEdge(
  loop: readonly number[],
  visit: (start: number, end: number) => void,
): void {
  for (let index = 0; index < loop.length; index++) {
    visit(loop[index], loop[(index + 1) % loop.length]);
  }
}
