import { isPlanView } from '#features/views/domain';
import type { Point2, Region } from '#shared/domain/geometry';
import { createCutPatternLines, findLayerBand } from '#shared/domain/patterns';
import type { CutPattern, PatternLayer } from '#shared/domain/patterns';
import type { ViewFace } from '../projection/ViewFace';
import type { ViewSetup } from '../ViewSetup';
import { getCutWeight } from './getCutWeight';

/** In paper mm. The outline of a thinner layer covers its pattern. */
const MINIMUM_PATTERN_THICKNESS = 0.4;

/** In paper mm: the long side of A0. */
const LARGEST_SHEET_SIZE = 1189;
const FINEST_UNCROPPED_SCALE = 20;

export function hasCutPattern(face: ViewFace, setup: ViewSetup): boolean {
  if (getPattern(face, setup) === 'none') {
    return false;
  }
  const scale = getPatternScale(setup);
  const { layer } = face.owner.part;
  return layer
    ? layer.thickness >= MINIMUM_PATTERN_THICKNESS * scale
    : getCutWeight(face, scale) === 'cut';
}

/** `regions` are the parts of `face` to cover. */
export function drawCutPattern(face: ViewFace, regions: Region[], setup: ViewSetup): Point2[][] {
  const pattern = getPattern(face, setup);
  return createCutPatternLines({
    pattern,
    regions,
    scale: getPatternScale(setup),
    layer: pattern === 'insulation' ? findPatternLayer(face, setup) : undefined,
  });
}

function getPattern({ owner }: ViewFace, { materials }: ViewSetup): CutPattern {
  return materials.get(owner.part.materialId)?.cutPattern ?? 'none';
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
