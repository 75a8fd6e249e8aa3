import { dot3, scale3, subtract3, type Plane } from '#shared/domain/geometry';
import { runInBatches, type Job } from '#shared/domain/job';
import { DRAWING_TOLERANCE_MM } from '../../drawingTolerance';
import type { Projection } from '../../projection/Projection';
import type { ViewFace } from '../../projection/ViewFace';
import type { VisibleFace } from '../../visibility/VisibleFace';

const NORMAL_STEP_COUNT = 1e5;

/** Groups coplanar faces, between which shade must have no seam. */
export function* groupByPlane(
  surfaces: readonly VisibleFace[],
  projection: Projection,
): Job<Map<string, VisibleFace[]>> {
  const groups = new Map<string, VisibleFace[]>();
  yield* runInBatches(surfaces, surface => {
    const key = formatPlaneKey(getVisiblePlane(surface.face, projection));
    const members = groups.get(key) ?? [];
    members.push(surface);
    groups.set(key, members);
  });
  return groups;
}

function formatPlaneKey({ normal, distance }: Plane): string {
  const x = Math.round(normal.x * NORMAL_STEP_COUNT);
  const y = Math.round(normal.y * NORMAL_STEP_COUNT);
  const z = Math.round(normal.z * NORMAL_STEP_COUNT);
  return `${x} ${y} ${z} ${Math.round(distance / DRAWING_TOLERANCE_MM)}`;
}

/** The normal is that of the side of the face that the projection shows. */
export function getVisiblePlane(
  { source, owner }: ViewFace,
  { frame, focalLength }: Projection,
): Plane {
  if (!source) {
    throw new TypeError(`face of element "${owner.elementId}" must be a surface, received a cut`);
  }
  const point = owner.part.solid.vertices[source.loops[0][0]];
  const isReversed =
    owner.part.isOpen &&
    dot3(source.normal, focalLength ? subtract3(frame.origin, point) : frame.zAxis) < 0;
  const normal = isReversed ? scale3(source.normal, -1) : source.normal;
  return { normal, distance: dot3(normal, point) };
}
