import type { ElementGeometry, ElementSolid } from '#features/elements/domain';
import type { Id } from '#features/model/domain';
import { hasBoundsOverlap2 } from '#shared/domain/geometry';
import type { Projection } from './Projection';
import { FACES_PER_BATCH, projectSolid, type SolidProjection } from './projectSolid';
import { projectBounds, type ViewBounds } from './viewBounds';
import type { ElementBody, FaceOwner } from './ViewFace';

/** A solid, or one batch of the faces of a large one. */
export interface ProjectedSolid {
  readonly part: ElementSolid;
  readonly bounds: ViewBounds;
  getProjection(): SolidProjection;
}

/** An element's solids in a view. They are projected on first use, since most stay hidden. */
export interface ProjectedElement {
  readonly id: Id;
  readonly geometry: ElementGeometry;
  readonly isContinuedAbove: boolean | undefined;
  readonly bounds: ViewBounds;
  getSolids(): readonly ProjectedSolid[];
}

/** Returns undefined if `geometry` is outside the view. */
export function projectElement(
  projection: Projection,
  { elementId, geometry, isContinuedAbove }: ElementBody,
): ProjectedElement | undefined {
  const bounds = projectBounds(projection, geometry.bounds);
  if (!bounds || !hasBoundsOverlap2(bounds, projection.cropBounds)) {
    return undefined;
  }
  let solids: ProjectedSolid[] | undefined;
  return {
    id: elementId,
    geometry,
    isContinuedAbove,
    bounds,
    getSolids: () =>
      (solids ??= listProjectedSolids(projection, { elementId, geometry, isContinuedAbove })),
  };
}

function listProjectedSolids(
  projection: Projection,
  { elementId, geometry, isContinuedAbove }: ElementBody,
): ProjectedSolid[] {
  const solids: ProjectedSolid[] = [];
  geometry.solids.forEach(part => {
    const owner = { elementId, geometry, isContinuedAbove, part };
    const bounds = projectBounds(projection, part.solid.bounds);
    for (let index = 0; bounds && index * FACES_PER_BATCH < part.solid.faces.length; index++) {
      solids.push(createProjectedSolid(projection, owner, bounds, index));
    }
  });
  return solids;
}

function createProjectedSolid(
  projection: Projection,
  owner: FaceOwner,
  bounds: ViewBounds,
  batchIndex: number,
): ProjectedSolid {
  let result: SolidProjection | undefined;
  return {
    part: owner.part,
    bounds,
    getProjection: () => (result ??= projectSolid(projection, owner, bounds, batchIndex)),
  };
}
