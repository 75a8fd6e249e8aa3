import { createDisplayGroup, createPolylines, PAINT_ORDER } from '#shared/domain/display-list';
import type { DisplayGroup } from '#shared/domain/display-list';
import { expandBounds2, isBoundsInside2, type Bounds2, type Point2 } from '#shared/domain/geometry';
import { runInBatches, type Job } from '#shared/domain/job';
import type { ViewSetup } from '../ViewSetup';
import type { VisibleFace } from '../visibility/VisibleFace';
import { cropPolylines } from './cropPolylines';
import { drawCutPattern } from './drawCutPattern';
import { createInkStroke } from './drawLines';
import { drawSurfacePattern } from './drawSurfacePattern';

const FACES_PER_STEP = 2;

/** In line widths: the length of line that has the area of a round cap. */
const CAP_LENGTH = Math.PI / 8;

const PATTERN_KINDS = {
  cutPattern: { drawPattern: drawCutPattern, opacity: 0.65 },
  surfacePattern: { drawPattern: drawSurfacePattern, opacity: 0.3 },
};

export function* drawPatternGroup(
  kind: keyof typeof PATTERN_KINDS,
  visibleFaces: readonly VisibleFace[],
  tileBounds: Bounds2,
  setup: ViewSetup,
): Job<DisplayGroup> {
  const { drawPattern, opacity } = PATTERN_KINDS[kind];
  const { scale } = setup.view;
  const stroke = { ...createInkStroke('fine', scale), opacity };
  // Translucent caps that overlapped those of the next tile would mark the border between them.
  const cropBounds = expandBounds2(tileBounds, -CAP_LENGTH * stroke.width * scale);
  const patternedFaces = visibleFaces.filter(
    ({ face }) =>
      !face.owner.part.override &&
      setup.materials.get(face.owner.part.materialId)?.[kind] !== 'none',
  );
  const lines: (readonly Point2[])[] = [];
  const addLines = (visibleFace: VisibleFace): void => {
    const faceLines = drawPattern(visibleFace, setup);
    const isInTile = isBoundsInside2(visibleFace.face.bounds, cropBounds);
    const croppedLines = isInTile ? faceLines : cropPolylines(faceLines, cropBounds);
    for (let index = 0; index < croppedLines.length; index++) {
      lines[lines.length] = croppedLines[index];
    }
  };
  yield* runInBatches(patternedFaces, addLines, FACES_PER_STEP);
  return createDisplayGroup(
    PAINT_ORDER[kind],
    lines.length > 0 ? [createPolylines(lines, stroke)] : [],
    scale,
  );
}
