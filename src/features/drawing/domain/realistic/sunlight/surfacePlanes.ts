import { dot3, scale3, subtract3, type Plane, type Vector3 } from '#shared/domain/geometry';
import { runInBatches, type Job } from '#shared/domain/job';
import type { Projection } from '../../projection/Projection';
import type { ViewFace } from '../../projection/ViewFace';
import type { VisibleFace } from '../../visibility/VisibleFace';

const NORMAL_STEP_COUNT = 1e5;

/** Keeps the round distances that buildings have away from the limits of a key's range. */
const DISTANCE_OFFSET_MM = 0.37;

/** Returns the normal of the side of `face` that `projection` shows. */
export function getVisibleNormal(face: ViewFace, projection: Projection): Vector3 {
  return getVisiblePlane(face, projection).normal;
}

/** A plane of the model has the same key in every projection that shows the same side of it. */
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
  return `${x} ${y} ${z} ${Math.floor(distance + DISTANCE_OFFSET_MM)}`;
}

function getVisiblePlane({ source, owner }: ViewFace, { frame, focalLength }: Projection): Plane {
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
