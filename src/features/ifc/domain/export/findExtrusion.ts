import {
  convertToLocalPoint,
  cross3,
  dot3,
  getLength3,
  normalize3,
  POINT_TOLERANCE_MM,
  roundLength,
  subtract3,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { Face, Point3, Solid, Vector3 } from '#shared/domain/geometry';
import type { ExportedExtrusion } from './IfcExportData';

type Polyhedron = Pick<Solid, 'vertices' | 'faces'>;

const DIRECTION_STEP_COUNT = 1e10;

/** Rounding makes the bodies of equal elements equal, wherever the elements stand. */
export function roundPoint({ x, y, z }: Point3): Point3 {
  return { x: roundLength(x), y: roundLength(y), z: roundLength(z) };
}

function roundDirection(vector: Vector3): Vector3 {
  const [x, y, z] = [vector.x, vector.y, vector.z].map(
    value => Math.round(value * DIRECTION_STEP_COUNT) / DIRECTION_STEP_COUNT,
  );
  return { x, y, z };
}

/** Returns the vector that all edges into `cap` share, if they have one. */
function findSweepVector({ vertices, faces }: Polyhedron, cap: Face): Vector3 | undefined {
  const capIndices = new Set(cap.loops.flat());
  const vectors: Vector3[] = [];
  for (const loop of faces.flatMap(face => face.loops)) {
    loop.forEach((start, index) => {
      const end = loop[(index + 1) % loop.length];
      if (!capIndices.has(start) && capIndices.has(end)) {
        vectors.push(subtract3(vertices[end], vertices[start]));
      }
    });
  }
  const isSweep =
    vectors.length === capIndices.size &&
    dot3(vectors[0], cap.normal) > POINT_TOLERANCE_MM &&
    vectors.every(vector => getLength3(subtract3(vector, vectors[0])) < POINT_TOLERANCE_MM);
  return isSweep ? vectors[0] : undefined;
}

function createExtrusion({ vertices }: Polyhedron, cap: Face, vector: Vector3): ExportedExtrusion {
  const zAxis = roundDirection(cap.normal);
  const otherAxis = Math.abs(zAxis.z) > Math.SQRT1_2 ? WORLD_FRAME.yAxis : WORLD_FRAME.zAxis;
  const xAxis = normalize3(cross3(otherAxis, zAxis));
  const capFrame = { origin: vertices[cap.loops[0][0]], xAxis, yAxis: cross3(zAxis, xAxis), zAxis };
  return {
    kind: 'extrusion',
    frame: { ...capFrame, origin: roundPoint(subtract3(capFrame.origin, vector)) },
    profile: cap.loops.map(loop =>
      loop.map(index => {
        const { x, y } = roundPoint(convertToLocalPoint(capFrame, vertices[index]));
        return { x, y };
      }),
    ),
    vector: roundPoint(convertToLocalPoint({ ...capFrame, origin: WORLD_FRAME.origin }, vector)),
  };
}

/** Returns undefined unless the closed `solid` is a prism. A box is swept along `preferredAxis`. */
export function findExtrusion(
  solid: Polyhedron,
  preferredAxis: Vector3,
): ExportedExtrusion | undefined {
  const capVertexCount = solid.vertices.length / 2;
  if (solid.faces.length !== capVertexCount + 2) {
    return undefined;
  }
  const caps = solid.faces
    .filter(face => face.loops.flat().length === capVertexCount)
    .sort((a, b) => dot3(b.normal, preferredAxis) - dot3(a.normal, preferredAxis));
  for (const cap of caps) {
    const vector = findSweepVector(solid, cap);
    if (vector) {
      return createExtrusion(solid, cap, vector);
    }
  }
  return undefined;
}
