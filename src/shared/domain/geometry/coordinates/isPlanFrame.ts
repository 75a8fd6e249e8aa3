import type { Frame3 } from './frame3';
import { PARALLEL_TOLERANCE } from '../tolerances';

/** Tells whether a view with this frame looks straight down or up. */
export function isPlanFrame(frame: Frame3): boolean {
  return Math.abs(frame.zAxis.z) > 1 - PARALLEL_TOLERANCE;
}
