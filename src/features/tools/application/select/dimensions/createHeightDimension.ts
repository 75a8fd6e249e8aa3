import { moveHandle } from '#features/editor/application';
import { getWallLayout } from '#features/elements/domain';
import type { Wall } from '#features/model/domain';
import { convertToLocalPoint, getCurveMidpoint } from '#shared/domain/geometry';
import { DIMENSION_OFFSET, measureDimension } from '../../../domain';
import type { DimensionContext, TemporaryDimension } from '../../../domain';

/** A typed height moves the top handle, so a top that is attached to a level stays attached. */
export function createHeightDimension(
  { model, frame, mmPerPoint }: DimensionContext,
  wall: Wall,
): TemporaryDimension {
  const { curve, baseElevation, topElevation } = getWallLayout(wall, model);
  const midpoint = getCurveMidpoint(curve);
  const [start, end] = [baseElevation, topElevation].map(z =>
    convertToLocalPoint(frame, { ...midpoint, z }),
  );
  return {
    ...measureDimension({ start, end }, DIMENSION_OFFSET * mmPerPoint),
    key: 'height',
    labelKey: 'elements:parameters.height',
    applyValue: height =>
      moveHandle({
        id: wall.id,
        handleKey: 'top',
        position: { ...midpoint, z: baseElevation + height },
        viewFrame: frame,
      }),
  };
}
