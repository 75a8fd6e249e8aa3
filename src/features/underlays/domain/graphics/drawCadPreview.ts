import {
  createDisplayGroup,
  createDisplayList,
  PAINT_ORDER,
  type DisplayGroup,
  type DisplayList,
} from '#shared/domain/display-list';
import { calculateBounds2, getBoundsCentre2, hasBoundsOverlap2 } from '#shared/domain/geometry';
import { scaleProgress, type Job } from '#shared/domain/job';
import type { CadDrawing } from '../cad';
import { getLongestSide, getUnderlayCorners, readChunkBatches } from '../record';
import { drawBatches } from './drawBatches';

/** The drawing is shown as 20 m at 1:150, whatever its unit, where line widths suit a dialog. */
const PREVIEW_SIDE_MM = 20_000;
const PREVIEW_SCALE = 150;

export function* drawCadPreview({ mainBounds, layers, chunks }: CadDrawing): Job<DisplayList> {
  const underlay = {
    layers: layers.slice(),
    extents: mainBounds,
    basePoint: getBoundsCentre2(mainBounds),
    origin: { x: 0, y: 0 },
    rotation: 0,
    mmPerUnit: PREVIEW_SIDE_MM / (getLongestSide(mainBounds) || 1),
    isHalftone: false,
    opacity: 1,
  };
  const shownChunks = chunks.filter(({ bounds }) => hasBoundsOverlap2(bounds, mainBounds));
  const groups: DisplayGroup[] = [];
  for (const [index, chunk] of shownChunks.entries()) {
    const job = drawBatches(readChunkBatches(chunk), { underlay, scale: PREVIEW_SCALE });
    const progress = index / shownChunks.length;
    const { fills, lines } = yield* scaleProgress(job, progress, progress);
    groups.push(
      createDisplayGroup(PAINT_ORDER.underlayFill, fills, PREVIEW_SCALE),
      createDisplayGroup(PAINT_ORDER.underlayLine, lines, PREVIEW_SCALE),
    );
    yield;
  }
  const bounds = calculateBounds2(getUnderlayCorners(underlay));
  return { ...createDisplayList(groups, PREVIEW_SCALE), bounds };
}
