import { isPlanView } from '#features/views/domain';
import type { Point2 } from '#shared/domain/geometry';
import { createCutPatternLines, findLayerBand, type PatternLayer } from '#shared/domain/patterns';
import type { ViewFace } from '../projection/ViewFace';
import type { ViewSetup } from '../ViewSetup';
import { getVisibleRegions, type VisibleFace } from '../visibility/VisibleFace';
import { getCutWeight } from './getCutWeight';

/** In paper mm. The outline of a thinner layer covers its pattern. */
const MINIMUM_PATTERN_THICKNESS = 0.4;

/** In paper mm: the long side of A0. */
const LARGEST_SHEET_SIZE = 1189;
const FINEST_UNCROPPED_SCALE = 20;

export function drawCutPattern(visibleFace: VisibleFace, setup: ViewSetup): Point2[][] {
  const { face } = visibleFace;
  const scale = getPatternScale(setup);
  const { materialId, layer } = face.owner.part;
  const pattern = setup.materials.get(materialId)?.cutPattern ?? 'none';
  const isTooThin = layer
    ? layer.thickness < MINIMUM_PATTERN_THICKNESS * scale
    : getCutWeight(face, scale) !== 'cut';
  if (pattern === 'none' || isTooThin) {
    return [];
  }
  return createCutPatternLines({
    pattern,
    regions: getVisibleRegions(visibleFace),
    scale,
    layer: pattern === 'insulation' ? findPatternLayer(face, setup) : undefined,
  });
}

/** Without a limit, a whole building at 1:1 would have millions of hatch lines. */
function getPatternScale({ view, projection }: ViewSetup): number {
  const { minX, minY, maxX, maxY } = projection.cropBounds;
  const fittingScale = Math.max(maxX - minX, maxY - minY) / LARGEST_SHEET_SIZE;
  return Math.max(view.scale, Math.min(fittingScale, FINEST_UNCROPPED_SCALE));
}

/** The band comes from the whole cut, so that it does not depend on which part is visible. */
function findPatternLayer(
  { owner, rings }: ViewFace,
  { view }: ViewSetup,
): PatternLayer | undefined {
  const { layer } = owner.part;
  return layer && findLayerBand(rings, isPlanView(view) ? layer : { thickness: layer.thickness });
}
