import { isPlanView } from '#features/views/domain';
import type { Point2 } from '#shared/domain/geometry';
import { createCutPatternLines, findLayerBand, type PatternLayer } from '#shared/domain/patterns';
import type { ViewFace } from '../projection/ViewFace';
import type { ViewSetup } from '../ViewSetup';
import { getVisibleRegions, type VisibleFace } from '../visibility/VisibleFace';
import { getCutWeight } from './getCutWeight';

/** In paper mm. The outline of a thinner layer covers its pattern. */
const MINIMUM_PATTERN_THICKNESS = 0.4;

export function drawCutPattern(visibleFace: VisibleFace, setup: ViewSetup): Point2[][] {
  const { face } = visibleFace;
  const { scale } = setup.view;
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

/** The band comes from the whole cut, so that it does not depend on which part is visible. */
function findPatternLayer(
  { owner, rings }: ViewFace,
  { view }: ViewSetup,
): PatternLayer | undefined {
  const { layer } = owner.part;
  return layer && findLayerBand(rings, isPlanView(view) ? layer : { thickness: layer.thickness });
}
