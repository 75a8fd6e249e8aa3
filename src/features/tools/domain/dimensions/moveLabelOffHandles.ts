import { addScaled2, getDirection2, getLeftNormal, type Point2 } from '#shared/domain/geometry';
import type { ToolValue } from '../values/ValueLabel';

/** In screen points: half of a label's touch target, and a margin for the handle. */
const CLEARANCE = { x: 40, y: 32 };
const SHIFT_STEP = 12;
const MAXIMUM_STEP_COUNT = 9;

/** A label is a button above the canvas, so it would take the touches of a handle below it. */
export function moveLabelOffHandles<Value extends ToolValue>(
  value: Value,
  handlePoints: readonly Point2[],
  mmPerPoint: number,
): Value {
  const { position, dimension } = value;
  if (!position) {
    return value;
  }
  const normal = dimension
    ? getLeftNormal(getDirection2(dimension.start, dimension.end))
    : { x: 0, y: 1 };
  const isCovering = ({ x, y }: Point2): boolean =>
    handlePoints.some(
      point =>
        Math.abs(point.x - x) < CLEARANCE.x * mmPerPoint &&
        Math.abs(point.y - y) < CLEARANCE.y * mmPerPoint,
    );
  const step = (dimension && dimension.leftOffset < 0 ? -SHIFT_STEP : SHIFT_STEP) * mmPerPoint;
  const shifts = Array.from({ length: MAXIMUM_STEP_COUNT }, (_value, index) => index * step);
  const shift = shifts.find(candidate => !isCovering(addScaled2(position, normal, candidate))) ?? 0;
  return {
    ...value,
    position: addScaled2(position, normal, shift),
    dimension: dimension && { ...dimension, leftOffset: dimension.leftOffset + shift },
  };
}
