import type { ModelReader, View } from '#features/model/domain';
import { JOIN_TOLERANCE_MM, PARALLEL_TOLERANCE } from '#shared/domain/geometry';
import { calculateModelBounds } from './calculateModelBounds';
import { getSectionFrame } from './getViewFrame';

/**
 * Tells whether the building has outgrown an elevation like those of a template: one that looks
 * along an axis, without a crop box or far clip.
 */
export function isBuildingBehindElevation(model: ModelReader, view: View): boolean {
  if (view.kind !== 'elevation' || view.cropBox || view.farClip) {
    return false;
  }
  const frame = getSectionFrame(view);
  const isAlongAxis = Math.abs(frame.zAxis.x * frame.zAxis.y) < PARALLEL_TOLERANCE;
  return isAlongAxis && calculateModelBounds(model, frame).maxZ > JOIN_TOLERANCE_MM;
}
