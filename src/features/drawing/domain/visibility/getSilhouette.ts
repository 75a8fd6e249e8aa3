import { groupRings, expandBounds2, type Region } from '#shared/domain/geometry';
import { completeJob } from '#shared/domain/job';
import { chainSegments } from '../chainSegments';
import type { ProjectedElement } from '../projection/projectElement';
import { findVisibleFaces } from './findVisibleFaces';

const silhouettes = new WeakMap<ProjectedElement, Region[]>();

/** Returns the area that `element` would cover if it were alone in the view. */
export function getSilhouette(element: ProjectedElement): Region[] {
  const silhouette = silhouettes.get(element) ?? traceSilhouette(element);
  silhouettes.set(element, silhouette);
  return silhouette;
}

function traceSilhouette(element: ProjectedElement): Region[] {
  const borders = completeJob(findVisibleFaces([element], expandBounds2(element.bounds, 1)))
    .flatMap(visibleFace => visibleFace.borders)
    .filter(border => !border.neighbour);
  return groupRings(chainSegments(borders).rings);
}
