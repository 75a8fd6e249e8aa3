import type { ElementGeometry, ElementSolid } from '#features/elements/domain';
import type { Id } from '#features/model/domain';
import { hasBoundsOverlap2 } from '#shared/domain/geometry';
import type { Projection } from './Projection';
import { projectSolid, type SolidProjection } from './projectSolid';
import { projectBounds, type ViewBounds } from './viewBounds';
import type { ElementBody, FaceOwner } from './ViewFace';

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
      (solids ??= geometry.solids
        .map(part =>
          createProjectedSolid(projection, { elementId, geometry, isContinuedAbove, part }),
        )
        .filter(solid => solid !== undefined)),
  };
}

function createProjectedSolid(
  projection: Projection,
  owner: FaceOwner,
): ProjectedSolid | undefined {
  const bounds = projectBounds(projection, owner.part.solid.bounds);
  let result: SolidProjection | undefined;
  return (
    bounds && {
      part: owner.part,
      bounds,
      getProjection: () => (result ??= projectSolid(projection, owner, bounds)),
    }
  );
}
