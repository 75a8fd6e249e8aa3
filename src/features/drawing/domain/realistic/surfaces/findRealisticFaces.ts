import type { Bounds2 } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import type { ProjectedElement } from '../../projection/projectElement';
import type { ViewSetup } from '../../ViewSetup';
import { createPartition } from '../../visibility/Cell';
import { insertElements } from '../../visibility/insertElements';
import { traceBorders } from '../../visibility/traceBorders';
import type { VisibleFace } from '../../visibility/VisibleFace';
import { isGlass, removeClearGlass } from './glass';

export interface RealisticFaces {
  /** What is visible if all glass is opaque. Lines come from these. */
  readonly visibleFaces: readonly VisibleFace[];
  readonly facesWithoutClearGlass: readonly VisibleFace[];
}

/** Adds clear glass last, so that one partition gives what is visible without it and with it. */
export function* findRealisticFaces(
  elements: readonly ProjectedElement[],
  area: Bounds2,
  setup: ViewSetup,
): Job<RealisticFaces> {
  const isGlazed = ({ geometry }: ProjectedElement): boolean =>
    removeClearGlass(geometry, setup) !== geometry;
  const selectSolids = (element: ProjectedElement, isPane: boolean): ProjectedElement => ({
    ...element,
    getSolids: () => element.getSolids().filter(({ part }) => isGlass(part, setup) === isPane),
  });

  const partition = createPartition(area);
  yield* insertElements(
    partition,
    elements.map(element => (isGlazed(element) ? selectSolids(element, false) : element)),
  );
  const facesWithoutClearGlass = yield* traceBorders(partition);
  const panes = elements.filter(isGlazed).map(element => selectSolids(element, true));
  if (panes.length === 0) {
    return { visibleFaces: facesWithoutClearGlass, facesWithoutClearGlass };
  }
  yield* insertElements(partition, panes);
  return { visibleFaces: yield* traceBorders(partition), facesWithoutClearGlass };
}
