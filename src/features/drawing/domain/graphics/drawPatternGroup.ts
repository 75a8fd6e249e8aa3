import { createPolylines, PAINT_ORDER } from '#shared/domain/display-list';
import type { DisplayGroup } from '#shared/domain/display-list';
import {
  calculateBounds2,
  EMPTY_BOUNDS,
  expandBounds2,
  mergeBounds2,
} from '#shared/domain/geometry';
import type { Bounds2, Point2, Region } from '#shared/domain/geometry';
import { runInBatches, type Job } from '#shared/domain/job';
import type { ViewSetup } from '../ViewSetup';
import { getVisibleRegions, type VisibleFace } from '../visibility/VisibleFace';
import { cropRings } from './clipRings';
import { drawCutPattern, hasCutPattern } from './drawCutPattern';
import { createInkStroke } from './drawLines';
import { drawSurfacePattern, hasSurfacePattern } from './drawSurfacePattern';

const FACES_PER_STEP = 2;

/** In line widths: the length of line that has the area of a round cap. */
const CAP_LENGTH = Math.PI / 8;

const PATTERN_KINDS = {
  cutPattern: { hasPattern: hasCutPattern, drawPattern: drawCutPattern, opacity: 0.65 },
  surfacePattern: { hasPattern: hasSurfacePattern, drawPattern: drawSurfacePattern, opacity: 0.3 },
};

export function* drawPatternGroup(
  kind: keyof typeof PATTERN_KINDS,
  visibleFaces: readonly VisibleFace[],
  tileBounds: Bounds2,
  setup: ViewSetup,
): Job<DisplayGroup> {
  const { hasPattern, drawPattern, opacity } = PATTERN_KINDS[kind];
  const { scale } = setup.view;
  const stroke = { ...createInkStroke('fine', scale), opacity };
  // Translucent caps that overlapped those of the next tile would mark the border between them.
  const cropBounds = expandBounds2(tileBounds, -CAP_LENGTH * stroke.width * scale);
  const patternedFaces = visibleFaces.filter(
    ({ face }) => hasPattern(face, setup) && !face.owner.part.override,
  );
  const lineLists: Point2[][][] = [];
  let bounds: Bounds2 = EMPTY_BOUNDS;
  const addLines = (visibleFace: VisibleFace): void => {
    const regions = cropRegions(getVisibleRegions(visibleFace), cropBounds);
    for (const region of regions) {
      bounds = mergeBounds2(bounds, calculateBounds2(region[0]));
    }
    lineLists.push(drawPattern(visibleFace.face, regions, setup));
  };
  yield* runInBatches(patternedFaces, addLines, FACES_PER_STEP);
  const lines = ([] as Point2[][]).concat(...lineLists);
  const primitives = lines.length > 0 ? [createPolylines(lines, stroke)] : [];
  return { paintOrder: PAINT_ORDER[kind], bounds, primitives };
}

function cropRegions(regions: readonly Region[], bounds: Bounds2): Region[] {
  return regions.map(region => cropRings(region, bounds)).filter(region => region.length > 0);
}
