import {
  createDisplayGroup,
  createDisplayList,
  PAINT_ORDER,
  type DisplayGroup,
  type DisplayList,
} from '#shared/domain/display-list';
import {
  calculateBounds2,
  getBoundsCentre2,
  getLongestSide,
  hasBoundsOverlap2,
} from '#shared/domain/geometry';
import { scaleProgress, type Job } from '#shared/domain/job';
import type { CadDrawing } from '../cad';
import { getUnderlayCorners, readChunkBatches } from '../record';
import { drawBatches } from './drawBatches';

/** The drawing is shown as 20 m at 1:150, whatever its unit, where line widths suit a dialog. */
const PREVIEW_SIDE_MM = 20_000;
const NORMAL_SCALE = 150;
/** A large drawing gets lines thinner than a pixel, which Skia draws many times faster. */
const HAIRLINE_SCALE = 55;
const LARGE_CHUNK_COUNT = 40;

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
  const scale = chunks.length >= LARGE_CHUNK_COUNT ? HAIRLINE_SCALE : NORMAL_SCALE;
  const shownChunks = chunks.filter(({ bounds }) => hasBoundsOverlap2(bounds, mainBounds));
  const groups: DisplayGroup[] = [];
  for (const [index, chunk] of shownChunks.entries()) {
    const job = drawBatches(readChunkBatches(chunk), { underlay, scale });
    const progress = index / shownChunks.length;
    const { fills, lines } = yield* scaleProgress(job, progress, progress);
    groups.push(
      createDisplayGroup(PAINT_ORDER.underlayFill, fills, scale),
      createDisplayGroup(PAINT_ORDER.underlayLine, lines, scale),
    );
    yield;
  }
  const bounds = calculateBounds2(getUnderlayCorners(underlay));
  return { ...createDisplayList(groups, scale), bounds };
}
