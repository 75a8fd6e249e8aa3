import type { ElementSolid } from '#features/elements/domain';
import {
  calculateBounds2,
  convertToLocalPoint,
  dot3,
  getLength3,
  subtract3,
} from '#shared/domain/geometry';
import type { Face, Frame3, Point3 } from '#shared/domain/geometry';
import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';
import { clipLoop } from './clipRing';
import type { Projection } from './Projection';
import { convertToDepth, projectPlane, projectPoint } from './viewCoordinates';
import type { FaceOwner, ViewFace } from './ViewFace';

/** A face at a smaller angle to the line of sight, in radians, has no area in the picture. */
const EDGE_ON_ANGLE = 1e-4;

/** A front face is turned to the viewer, or is a face of an open mesh that is turned away. */
export function createFrontFaceTest(
  { frame, focalLength }: Projection,
  { solid, isOpen = false }: ElementSolid,
): (face: Face) => boolean {
  const { x, y, z } = frame.zAxis;
  return face => {
    const { normal } = face;
    const sine = focalLength
      ? getSineToEye(face, solid.vertices, frame.origin)
      : normal.x * x + normal.y * y + normal.z * z;
    return sine > EDGE_ON_ANGLE || (isOpen && sine < -EDGE_ON_ANGLE);
  };
}

function getSineToEye({ normal, loops }: Face, vertices: readonly Point3[], eye: Point3): number {
  const lineOfSight = subtract3(eye, vertices[loops[0][0]]);
  return dot3(normal, lineOfSight) / getLength3(lineOfSight);
}

/** Returns undefined if no part of `source` is within the depth range. */
export function projectFace(
  projection: Projection,
  owner: FaceOwner,
  source: Face,
): ViewFace | undefined {
  const { frame, nearDistance, farDistance, focalLength } = projection;
  const { vertices } = owner.part.solid;
  const { minimum, maximum } = getDistanceRange(frame, vertices, source.loops[0]);
  if (
    maximum < nearDistance - DRAWING_TOLERANCE_MM ||
    minimum > farDistance + DRAWING_TOLERANCE_MM
  ) {
    return undefined;
  }
  let loops = source.loops.map(loop =>
    loop.map(index => convertToLocalPoint(frame, vertices[index])),
  );
  const normal = {
    x: dot3(source.normal, frame.xAxis),
    y: dot3(source.normal, frame.yAxis),
    z: dot3(source.normal, frame.zAxis),
  };
  const { slopeX, slopeY, offset } = projectPlane(projection, {
    normal,
    distance: dot3(normal, loops[0][0]),
  });
  if (minimum < nearDistance) {
    loops = loops.map(loop => clipLoop(loop, -nearDistance, 1));
  }
  if (maximum > farDistance) {
    loops = loops.map(loop => clipLoop(loop, -farDistance, -1));
  }
  const rings = focalLength
    ? loops.map(loop => loop.map(point => projectPoint(projection, point)))
    : loops;
  const bounds = calculateBounds2(rings[0]);
  const nearestDepth = convertToDepth(projection, Math.max(minimum, nearDistance));
  return {
    owner,
    source: source.isCut ? undefined : source,
    rings,
    bounds,
    slopeX,
    slopeY,
    offset,
    nearestDepth,
  };
}

function getDistanceRange(
  { origin, zAxis }: Frame3,
  vertices: readonly Point3[],
  loop: readonly number[],
): { minimum: number; maximum: number } {
  const { x, y, z } = zAxis;
  const originDistance = dot3(zAxis, origin);
  let minimum = Infinity;
  let maximum = -Infinity;
  for (const index of loop) {
    const vertex = vertices[index];
    const distance = originDistance - (x * vertex.x + y * vertex.y + z * vertex.z);
    minimum = distance < minimum ? distance : minimum;
    maximum = distance > maximum ? distance : maximum;
  }
  return { minimum, maximum };
}
