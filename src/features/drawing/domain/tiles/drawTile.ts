import { createDisplayGroup, PAINT_ORDER } from '#shared/domain/display-list';
import type { DisplayGroup } from '#shared/domain/display-list';
import type { Bounds2 } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import { createUnderlayGroup } from '../graphics/createUnderlayGroup';
import { cropPrimitives } from '../graphics/cropPrimitives';
import { drawCutFills, drawShadedFills } from '../graphics/drawFills';
import { drawLines, drawOpenCuts } from '../graphics/drawLines';
import { drawPatternGroup } from '../graphics/drawPatternGroup';
import type { ProjectedElement } from '../projection/projectElement';
import { getCutDepth } from '../projection/viewCoordinates';
import { isCutFace } from '../projection/ViewFace';
import type { TileSurfaces } from '../realistic/sunlight/drawTileShade';
import { drawRealisticSurfaces } from '../realistic/surfaces/drawRealisticSurfaces';
import { findRealisticFaces } from '../realistic/surfaces/findRealisticFaces';
import { isSunlit, type ViewSetup } from '../ViewSetup';
import { findVisibleFaces } from '../visibility/findVisibleFaces';
import type { VisibleFace } from '../visibility/VisibleFace';
import { findExaminedArea } from './findExaminedArea';
import type { Tile } from './Tile';

/** `cut` is a quick first picture, without patterns or anything beyond the cut. */
export type DrawingStage = 'cut' | 'complete';

export interface TileDrawing {
  readonly visibleFaces: readonly VisibleFace[];
  readonly groups: readonly DisplayGroup[];
  /** Present in a complete realistic drawing. */
  readonly surfaces?: TileSurfaces;
}

export function* drawTile(
  tile: Tile<ProjectedElement>,
  setup: ViewSetup,
  stage: DrawingStage,
): Job<TileDrawing> {
  const elements = Array.from(tile.items);
  const area = findExaminedArea(elements, tile.outerBounds, setup.projection);
  if (!area) {
    return { visibleFaces: [], groups: [] };
  }
  const maximumDepth = stage === 'cut' ? getCutDepth(setup.projection) : Infinity;
  const realisticFaces =
    isSunlit(setup) && stage === 'complete'
      ? yield* findRealisticFaces(elements, area, setup)
      : undefined;
  const visibleFaces =
    realisticFaces?.visibleFaces ?? (yield* findVisibleFaces(elements, area, maximumDepth));
  const uncroppedLines = yield* drawLines(visibleFaces, setup);
  const lines = cropPrimitives([...uncroppedLines, drawOpenCuts(elements, setup)], tile.bounds);
  if (setup.isUnderlay) {
    return { visibleFaces, groups: [createUnderlayGroup(lines, setup.view.scale)] };
  }
  const lineGroup = createDisplayGroup(PAINT_ORDER.cutLine, lines, setup.view.scale);
  yield;
  const areaGroups = yield* drawAreas(visibleFaces, tile.bounds, setup, stage);
  const groups = [...areaGroups, lineGroup];
  if (!realisticFaces) {
    return { visibleFaces, groups };
  }
  const realistic = yield* drawRealisticSurfaces(realisticFaces, tile.bounds, setup);
  return { visibleFaces, groups: groups.concat(realistic.groups), surfaces: realistic.surfaces };
}

function* drawAreas(
  visibleFaces: readonly VisibleFace[],
  tileBounds: Bounds2,
  setup: ViewSetup,
  stage: DrawingStage,
): Job<DisplayGroup[]> {
  const { scale, style, detailLevel } = setup.view;
  const cuts = visibleFaces.filter(({ face }) => isCutFace(face));
  const surfaces = visibleFaces.filter(({ face }) => !isCutFace(face));
  const cutFills = yield* drawCutFills(cuts, setup);
  const groups = [createDisplayGroup(PAINT_ORDER.cutFill, cutFills, scale)];
  if (stage === 'cut') {
    return groups;
  }
  if (style === 'shaded') {
    const surfaceFills = yield* drawShadedFills(surfaces, setup);
    groups.push(createDisplayGroup(PAINT_ORDER.surfaceFill, surfaceFills, scale));
  }
  if (detailLevel === 'fine') {
    groups.push(yield* drawPatternGroup('cutPattern', cuts, tileBounds, setup));
  }
  const plainSurfaces = surfaces.filter(
    ({ face }) => !setup.textures.has(face.owner.part.materialId),
  );
  groups.push(yield* drawPatternGroup('surfacePattern', plainSurfaces, tileBounds, setup));
  return groups;
}
