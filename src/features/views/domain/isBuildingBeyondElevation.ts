import type { ModelReader, View } from '#features/model/domain';
import { JOIN_TOLERANCE_MM, PARALLEL_TOLERANCE } from '#shared/domain/geometry';
import { calculateModelBounds } from './calculateModelBounds';
import { getSectionFrame } from './getViewFrame';
import { getSectionRange } from './sectionLine';

/**
 * Tells whether the building passes the plane or an end of an elevation like those of a template:
 * one that looks along an axis, without a crop box or far clip.
 */
export function isBuildingBeyondElevation(model: ModelReader, view: View): boolean {
  if (view.kind !== 'elevation' || view.cropBox || view.farClip) {
    return false;
  }
  const frame = getSectionFrame(view);
  const isAlongAxis = Math.abs(frame.zAxis.x * frame.zAxis.y) < PARALLEL_TOLERANCE;
  const { minX, maxX, maxZ } = calculateModelBounds(model, frame);
  const range = getSectionRange(view.sectionLine);
  return isAlongAxis && Math.max(maxZ, range.minX - minX, maxX - range.maxX) > JOIN_TOLERANCE_MM;
}
