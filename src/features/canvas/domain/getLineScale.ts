import { PAINT_ORDER } from '#shared/domain/display-list';
import { clamp } from '#shared/domain/geometry';

// A 0.5 mm cut line stays between 1.25 and 2.5 points wide on screen.
const MINIMUM_POINTS_PER_PAPER_MM = 2.5;
const MAXIMUM_POINTS_PER_PAPER_MM = 5;

const ZOOM_STEPS_PER_DOUBLING = 2;

/** Rounds `mmPerPoint` to a zoom step. Line widths are recalculated once per step. */
export function quantizeZoom(mmPerPoint: number): number {
  'worklet';
  const stepIndex = Math.round(Math.log2(mmPerPoint) * ZOOM_STEPS_PER_DOUBLING);
  return Math.pow(2, stepIndex / ZOOM_STEPS_PER_DOUBLING);
}

/** Returns the view mm per paper mm of stroke widths on screen: `scale`, within legible limits. */
export function getLineScale(paintOrder: number, scale: number, mmPerPoint: number): number {
  // Widened hatch lines would merge into a solid fill. At their true width they fade to a tone.
  const isPattern =
    paintOrder === PAINT_ORDER.cutPattern || paintOrder === PAINT_ORDER.surfacePattern;
  const minimum = isPattern ? 0 : MINIMUM_POINTS_PER_PAPER_MM * mmPerPoint;
  return clamp(scale, minimum, MAXIMUM_POINTS_PER_PAPER_MM * mmPerPoint);
}
