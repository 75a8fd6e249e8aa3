import { groupRings, calculateBounds2, type Point2 } from '#shared/domain/geometry';
import { cutSolid } from './cutSolid';
import { listFrontFaces, projectFace } from './projectFace';
import type { Projection } from './Projection';
import type { ViewBounds } from './viewBounds';
import { getCutDepth } from './viewCoordinates';
import type { FaceOwner, ViewFace } from './ViewFace';

export interface SolidProjection {
  readonly faces: readonly ViewFace[];
  /** Where the cut passes through an open mesh without enclosing an area. */
  readonly cutPolylines: readonly (readonly Point2[])[];
}

/** A larger mesh is projected in several batches, so that no job step depends on its size. */
export const FACES_PER_BATCH = 400;

/** Returns the front faces of a batch, clipped to the depth range. Batch 0 also has the cut. */
export function projectSolid(
  projection: Projection,
  owner: FaceOwner,
  bounds: ViewBounds,
  batchIndex: number,
): SolidProjection {
  const startIndex = batchIndex * FACES_PER_BATCH;
  const batch = owner.part.solid.faces.slice(startIndex, startIndex + FACES_PER_BATCH);
  const faces = listFrontFaces(projection, owner, batch)
    .map(source => projectFace(projection, owner, source))
    .filter(face => face !== undefined);
  const cutDepth = getCutDepth(projection);
  if (batchIndex > 0 || bounds.nearestDepth > cutDepth) {
    return { faces, cutPolylines: [] };
  }
  const { rings, polylines } = cutSolid(owner.part.solid, projection);
  const cutFaces = groupRings(rings).map((region): ViewFace => ({
    owner,
    source: undefined,
    rings: region,
    bounds: calculateBounds2(region[0]),
    slopeX: 0,
    slopeY: 0,
    offset: cutDepth,
    nearestDepth: cutDepth,
  }));
  return { faces: cutFaces.concat(faces), cutPolylines: polylines };
}
