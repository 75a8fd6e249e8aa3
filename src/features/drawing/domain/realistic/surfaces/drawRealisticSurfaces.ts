import { createDisplayGroup, PAINT_ORDER, type DisplayGroup } from '#shared/domain/display-list';
import type { Bounds2 } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import { projectElement, type ProjectedElement } from '../../projection/projectElement';
import { isCutFace } from '../../projection/ViewFace';
import type { ViewSetup } from '../../ViewSetup';
import { findVisibleFaces } from '../../visibility/findVisibleFaces';
import type { VisibleFace } from '../../visibility/VisibleFace';
import { cropRings } from '../clipRings';
import type { TileSurfaces } from '../sunlight/drawTileShade';
import { drawMaterialFills } from './drawMaterialFills';
import { canSeeThroughGlass, drawGlass, drawReflection, isGlass } from './glass';

interface TileContent {
  readonly elements: readonly ProjectedElement[];
  /** Found within `area`, with opaque glass. */
  readonly visibleFaces: readonly VisibleFace[];
  readonly area: Bounds2;
  readonly tileBounds: Bounds2;
}

interface RealisticSurfaces {
  readonly groups: readonly DisplayGroup[];
  readonly surfaces: TileSurfaces;
}

/** Draws the part of the realistic style that does not depend on the sun. */
export function* drawRealisticSurfaces(
  { elements, visibleFaces, area, tileBounds }: TileContent,
  setup: ViewSetup,
): Job<RealisticSurfaces> {
  const { scale } = setup.view;
  const isPane = ({ face }: VisibleFace): boolean => isGlass(face.owner.part, setup);
  const panes = listSurfaces(visibleFaces).filter(isPane);
  const shadowReceivers = listSurfaces(
    panes.length > 0 && canSeeThroughGlass(setup)
      ? yield* findVisibleFaces(
          elements.flatMap(element => removeGlass(element, setup) ?? []),
          area,
        )
      : visibleFaces,
  );
  const fills = yield* drawMaterialFills(
    shadowReceivers.filter(surface => !isPane(surface)),
    setup,
  );
  if (panes.length > 0 && !canSeeThroughGlass(setup)) {
    fills.push(drawReflection(panes));
  }
  // Translucent fills must not overlap those of the next tile.
  const glassFills = (yield* drawGlass(panes, setup))
    .map(path => ({ ...path, contours: cropRings(path.contours, tileBounds) }))
    .filter(path => path.contours.length > 0);
  const groups = [
    createDisplayGroup(PAINT_ORDER.surfaceFill, fills, scale),
    createDisplayGroup(PAINT_ORDER.glass, glassFills, scale),
  ];
  return { groups, surfaces: { faces: shadowReceivers, tileBounds } };
}

function listSurfaces(visibleFaces: readonly VisibleFace[]): VisibleFace[] {
  return visibleFaces.filter(({ face }) => !isCutFace(face));
}

function removeGlass(element: ProjectedElement, setup: ViewSetup): ProjectedElement | undefined {
  const { id: elementId, geometry } = element;
  const solids = geometry.solids.filter(part => !isGlass(part, setup));
  return solids.length === geometry.solids.length
    ? element
    : projectElement(setup.projection, { elementId, geometry: { ...geometry, solids } });
}
