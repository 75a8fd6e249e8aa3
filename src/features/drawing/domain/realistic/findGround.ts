import { isCameraView } from '#features/views/domain';
import { expandBounds2, intersectBounds2, isEmptyBounds } from '#shared/domain/geometry';
import type { Bounds2, Bounds3 } from '#shared/domain/geometry';
import type { ViewSetup } from '../ViewSetup';
import type { Ground } from './sunlight/drawGroundShadow';

/** A plan whose view range ends within this distance of elevation 0 shows the ground. */
const GROUND_FLOOR_RANGE_MM = 1500;

/** The ground around an uncropped parallel view, as a fraction of the drawing's longer side. */
const MARGIN_RATIOS = { lawn: 0.15, shadowOnly: 1 };
const MINIMUM_MARGIN_MM = 3000;

/** The ground is level with the lowest point of `modelBounds`. Sections see it edge-on. */
export function findGround(
  { view, projection, groundElevation }: ViewSetup,
  modelBounds: Bounds3,
  contentBounds: Bounds2,
): Ground | undefined {
  const elevation = modelBounds.minZ;
  const isShown =
    isCameraView(view) || (view.kind === 'plan' && Math.abs(elevation) <= GROUND_FLOOR_RANGE_MM);
  if (!isShown || isEmptyBounds(modelBounds)) {
    return undefined;
  }
  if (projection.focalLength) {
    return projection.frame.origin.z > elevation
      ? { elevation, bounds: projection.cropBounds }
      : undefined;
  }
  if (isEmptyBounds(contentBounds) || projection.frame.zAxis.z <= 0) {
    return undefined;
  }
  const { minX, minY, maxX, maxY } = contentBounds;
  const ratio = MARGIN_RATIOS[groundElevation === undefined ? 'shadowOnly' : 'lawn'];
  const margin = Math.max(MINIMUM_MARGIN_MM, ratio * Math.max(maxX - minX, maxY - minY));
  const bounds =
    view.cropBox ?? intersectBounds2(expandBounds2(contentBounds, margin), projection.cropBounds);
  return bounds && { elevation, bounds };
}
