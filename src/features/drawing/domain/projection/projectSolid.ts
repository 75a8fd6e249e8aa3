import { groupRings, calculateBounds2, type Point2, type Region } from '#shared/domain/geometry';
import { cutSolid } from './cutSolid';
import { createFrontFaceTest, projectFace } from './projectFace';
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
  const { solid } = owner.part;
  const cutDepth = getCutDepth(projection);
  const cut = batchIndex === 0 && bounds.nearestDepth <= cutDepth && cutSolid(solid, projection);
  const faces = cut
    ? groupRings(cut.rings).map(region => createCutFace(owner, region, cutDepth))
    : [];

  const sources = solid.faces;
  const endIndex = Math.min((batchIndex + 1) * FACES_PER_BATCH, sources.length);
  const isFrontFace = createFrontFaceTest(projection, owner.part);
  for (let index = batchIndex * FACES_PER_BATCH; index < endIndex; index++) {
    const face = isFrontFace(sources[index]) && projectFace(projection, owner, sources[index]);
    if (face) {
      faces[faces.length] = face;
    }
  }
  return { faces, cutPolylines: cut ? cut.polylines : [] };
}

function createCutFace(owner: FaceOwner, region: Region, depth: number): ViewFace {
  return {
    owner,
    source: undefined,
    rings: region,
    bounds: calculateBounds2(region[0]),
    slopeX: 0,
    slopeY: 0,
    offset: depth,
    nearestDepth: depth,
  };
}
