import type { ModelReader, View } from '#features/model/domain';
import {
  calculateBounds2,
  INFINITE_BOUNDS,
  JOIN_TOLERANCE_MM,
  PARALLEL_TOLERANCE,
} from '#shared/domain/geometry';
import { calculateBuildingBounds } from './calculateModelBounds';
import { getSectionFrame } from './getViewFrame';

/**
 * Tells whether the building passes the plane or the ground line's ends of an elevation like those
 * of a template: one that looks along an axis, without a crop box or far clip.
 */
export function isBuildingBeyondElevation(model: ModelReader, view: View): boolean {
  if (view.kind !== 'elevation' || view.cropBox || view.farClip) {
    return false;
  }
  const frame = getSectionFrame(view);
  const isAlongAxis = Math.abs(frame.zAxis.x * frame.zAxis.y) < PARALLEL_TOLERANCE;
  const { minX, maxX, maxZ } = calculateBuildingBounds(model, frame);
  const range = view.groundLine.length > 0 ? calculateBounds2(view.groundLine) : INFINITE_BOUNDS;
  return isAlongAxis && Math.max(maxZ, range.minX - minX, maxX - range.maxX) > JOIN_TOLERANCE_MM;
}
