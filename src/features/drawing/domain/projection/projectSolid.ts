import {
  calculateBounds2,
  clamp,
  convertToLocalPoint,
  dot3,
  getLength3,
  interpolate2,
} from '#shared/domain/geometry';
import type { Face, Point2, Point3, Ring } from '#shared/domain/geometry';
import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';
import { groupRings } from '../groupRings';
import { cutSolid } from './cutSolid';
import type { Projection } from './Projection';
import {
  convertToDepth,
  getCutDepth,
  projectPlane,
  projectPoint,
  type DepthPlane,
} from './viewCoordinates';
import type { FaceOwner, ViewFace } from './ViewFace';

/** A face at a smaller angle to the line of sight, in radians, has no area in the picture. */
const EDGE_ON_ANGLE = 1e-4;

export interface SolidProjection {
  readonly faces: readonly ViewFace[];
  /** Where the cut passes through an open mesh without enclosing an area. */
  readonly cutPolylines: readonly (readonly Point2[])[];
}

/** Returns the cut through a solid and its front faces, clipped to the depth range. */
export function projectSolid(projection: Projection, owner: FaceOwner): SolidProjection {
  const { solid } = owner.part;
  const vertices = solid.vertices.map(vertex => convertToLocalPoint(projection.frame, vertex));
  const faces: ViewFace[] = [];
  for (let index = 0; index < solid.faces.length; index++) {
    const face = projectFace(projection, owner, solid.faces[index], vertices);
    if (face) {
      faces.push(face);
    }
  }

  const cutZ = -projection.nearDistance;
  if (vertices.every(vertex => vertex.z <= cutZ + DRAWING_TOLERANCE_MM)) {
    return { faces, cutPolylines: [] };
  }
  const { rings, polylines } = cutSolid(vertices, solid.faces, cutZ);
  const projectChain = (points: readonly Point2[]): Point2[] =>
    points.map(({ x, y }) => projectPoint(projection, { x, y, z: cutZ }));
  const depth = getCutDepth(projection);
  const plane = { slopeX: 0, slopeY: 0, offset: depth };
  const cutFaces = groupRings(rings.map(projectChain)).map(region =>
    createViewFace(owner, undefined, region, plane, depth),
  );
  return { faces: cutFaces.concat(faces), cutPolylines: polylines.map(projectChain) };
}

function projectFace(
  projection: Projection,
  owner: FaceOwner,
  source: Face,
  vertices: readonly Point3[],
): ViewFace | undefined {
  const { frame, focalLength } = projection;
  const firstVertex = vertices[source.loops[0][0]];
  const normal = {
    x: dot3(source.normal, frame.xAxis),
    y: dot3(source.normal, frame.yAxis),
    z: dot3(source.normal, frame.zAxis),
  };
  const distance = dot3(normal, firstVertex);
  const facingSine = focalLength ? -distance / getLength3(firstVertex) : normal.z;
  if ((owner.part.isOpen ? Math.abs(facingSine) : facingSine) < EDGE_ON_ANGLE) {
    return undefined;
  }

  const loops = source.loops.map(loop =>
    clipToDepthRange(
      projection,
      loop.map(index => vertices[index]),
    ),
  );
  if (loops[0].length === 0) {
    return undefined;
  }
  const nearestZ = loops[0].reduce((z, vertex) => (vertex.z > z ? vertex.z : z), -Infinity);
  return createViewFace(
    owner,
    source,
    loops.map(loop => loop.map(vertex => projectPoint(projection, vertex))),
    projectPlane(projection, { normal, distance }),
    convertToDepth(projection, -nearestZ),
  );
}

function createViewFace(
  owner: FaceOwner,
  source: Face | undefined,
  rings: readonly Ring[],
  { slopeX, slopeY, offset }: DepthPlane,
  nearestDepth: number,
): ViewFace {
  const bounds = calculateBounds2(rings[0]);
  return { owner, source, rings, bounds, slopeX, slopeY, offset, nearestDepth };
}

function clipToDepthRange({ nearDistance, farDistance }: Projection, loop: Point3[]): Point3[] {
  return clipLoop(clipLoop(loop, -nearDistance, 1), -farDistance, -1);
}

/**
 * Removes the part of `loop` on the `side` of `limitZ`. The pieces of a concave loop stay connected
 * by overlapping edges, which cancel under the even-odd rule.
 */
function clipLoop(loop: Point3[], limitZ: number, side: 1 | -1): Point3[] {
  const isOutside = (vertex: Point3): boolean => (vertex.z - limitZ) * side > DRAWING_TOLERANCE_MM;
  if (!loop.some(isOutside)) {
    return loop;
  }
  const clippedLoop: Point3[] = [];
  loop.forEach((start, index) => {
    const end = loop[(index + 1) % loop.length];
    if (!isOutside(start)) {
      clippedLoop.push(start);
    }
    if (isOutside(start) !== isOutside(end)) {
      const { x, y } = interpolate2(
        start,
        end,
        clamp((limitZ - start.z) / (end.z - start.z), 0, 1),
      );
      clippedLoop.push({ x, y, z: limitZ });
    }
  });
  return clippedLoop;
}
