import { createDisplayGroup, PAINT_ORDER, type DisplayGroup } from '#shared/domain/display-list';
import type { Bounds2 } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import { isCutFace } from '../../projection/ViewFace';
import type { ViewSetup } from '../../ViewSetup';
import type { VisibleFace } from '../../visibility/VisibleFace';
import { cropRings } from '../../graphics/clipRings';
import type { TileSurfaces } from '../sunlight/drawTileShade';
import { drawMaterialFills } from './drawMaterialFills';
import type { RealisticFaces } from './findRealisticFaces';
import { drawGlass, drawReflection, hasClearGlass, isGlass } from './glass';

interface RealisticSurfaces {
  readonly groups: readonly DisplayGroup[];
  readonly surfaces: TileSurfaces;
}

/** Draws the part of the realistic style that does not depend on the sun. */
export function* drawRealisticSurfaces(
  { visibleFaces, facesWithoutClearGlass }: RealisticFaces,
  tileBounds: Bounds2,
  setup: ViewSetup,
): Job<RealisticSurfaces> {
  const { scale } = setup.view;
  const isPane = ({ face }: VisibleFace): boolean => isGlass(face.owner.part, setup);
  const clearPanes = listSurfaces(visibleFaces).filter(
    surface => isPane(surface) && hasClearGlass(surface.face.owner.geometry, setup),
  );
  const shadowReceivers = listSurfaces(facesWithoutClearGlass);
  yield;
  const fills = yield* drawMaterialFills(
    shadowReceivers.filter(surface => !isPane(surface)),
    setup,
  );
  const mirroredPanes = shadowReceivers.filter(isPane);
  if (mirroredPanes.length > 0) {
    fills.push(drawReflection(mirroredPanes));
  }
  // Translucent fills must not overlap those of the next tile.
  const glassFills = (yield* drawGlass(mirroredPanes, setup))
    .concat(yield* drawGlass(clearPanes, setup))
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
