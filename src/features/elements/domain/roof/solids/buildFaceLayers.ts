import { getTotalThickness, type LayeredType } from '#features/model/domain';
import {
  addScaled2,
  createSolid,
  cross3,
  dot2,
  getPlaneZ,
  getSlopeFactor,
  isSamePoint2,
  LENGTH_PRECISION_MM,
  normalize3,
  offsetPlane,
  orientPlane,
} from '#shared/domain/geometry';
import type { Face, Point3, SlopedPlane, Solid, Vector3 } from '#shared/domain/geometry';
import type { ElementSolid } from '../../ElementDefinition';
import type { MitredCorner, MitredFace } from './mitreFaces';

/** The cosine of 16°. Arcs are tessellated in steps of at most 15°. */
const CHORD_MINIMUM_COSINE = 0.96;

/** Calls `buildSolids` for each layer, with its offsets from the far side of the last layer. */
export function buildLayers(
  type: LayeredType,
  buildSolids: (minOffset: number, maxOffset: number) => Solid[],
): ElementSolid[] {
  return type.layers.flatMap(({ materialId, thickness, function: layerFunction }, index) => {
    const minOffset = getTotalThickness({ layers: type.layers.slice(index + 1) });
    const maxOffset = getTotalThickness({ layers: type.layers.slice(index) });
    const layer = { thickness, function: layerFunction };
    return buildSolids(minOffset, maxOffset).map(solid => ({
      solid,
      materialId,
      layer,
    }));
  });
}

export function buildFaceLayers(faces: readonly MitredFace[], type: LayeredType): ElementSolid[] {
  return buildLayers(type, (minOffset, maxOffset) =>
    faces.map(face => buildLayerSolid(face, minOffset, maxOffset)),
  );
}

export function buildLayerSolid(face: MitredFace, minOffset: number, maxOffset: number): Solid {
  const { plane, topPlane = plane, loops, isCurved = false } = face;
  const vertices: Point3[] = [];

  /** Returns a vertex index for each corner. The ends of an edge without length share one. */
  function addLoop(
    loop: readonly MitredCorner[],
    basePlane: SlopedPlane,
    offset: number,
  ): number[] {
    const layerPlane = offsetPlane(basePlane, offset);
    const points = loop.map(({ point, drift }) => addScaled2(point, drift, offset));
    const firstIndex = vertices.length;
    const indices = points.map((point, index) => {
      const vertexIndex = vertices.length;
      if (!isSamePoint2(point, points[(index + 1) % points.length], LENGTH_PRECISION_MM / 2)) {
        vertices.push({ x: point.x, y: point.y, z: getPlaneZ(layerPlane, point) });
      }
      return vertexIndex;
    });
    return indices.map(index => (index < vertices.length ? index : firstIndex));
  }

  const createFace = (indexLoops: number[][], normal: Vector3): Face => ({
    loops: indexLoops.map(indices => Array.from(new Set(indices))),
    normal,
    isCurved,
  });
  const bottomLoops = loops.map(loop => addLoop(loop, plane, minOffset));
  const topLoops = loops.map(loop => addLoop(loop, topPlane, maxOffset));
  const sides = loops.flatMap((loop, loopIndex) =>
    loop.map((corner, index) => {
      const nextIndex = (index + 1) % loop.length;
      const bottom = bottomLoops[loopIndex];
      const top = topLoops[loopIndex];
      const indices = [bottom[index], bottom[nextIndex], top[nextIndex], top[index]];
      const isChord = [loop[(index + loop.length - 1) % loop.length], loop[nextIndex]].some(
        adjacent => dot2(adjacent.direction, corner.direction) > CHORD_MINIMUM_COSINE,
      );
      return {
        ...createFace([indices], getSideNormal(face, corner)),
        isCurved: isCurved || isChord,
      };
    }),
  );
  const faces = [
    ...sides,
    createFace(topLoops, orientPlane(topPlane, 1).normal),
    createFace(
      bottomLoops.map(loop => loop.slice().reverse()),
      orientPlane(plane, -1).normal,
    ),
  ];
  return createSolid(
    vertices,
    faces.filter(solidFace => solidFace.loops[0].length > 2),
  );
}

function getSideNormal({ plane }: MitredFace, { direction, drift }: MitredCorner): Vector3 {
  const alongEdge = { x: direction.x, y: direction.y, z: dot2(plane.gradient, direction) };
  const upward = { x: drift.x, y: drift.y, z: dot2(plane.gradient, drift) + getSlopeFactor(plane) };
  return normalize3(cross3(alongEdge, upward));
}
