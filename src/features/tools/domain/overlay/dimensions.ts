import { createPolylines, type Primitive } from '#shared/domain/display-list';
import { getCurvePoint, getDistance2, type Curve } from '#shared/domain/geometry';
import type { Dimension, ToolValue } from '../values/ValueLabel';

/** In screen points. It keeps a label's touch target clear of the line that it measures. */
export const DIMENSION_OFFSET = 44;
const TICK_HALF_LENGTH = 6;

/** Returns the length of the chord of `curve`, labelled in the middle of its dimension line. */
export function measureDimension(
  { start, end }: Curve,
  leftOffset: number,
): Omit<ToolValue, 'key' | 'labelKey'> {
  const value = getDistance2(start, end);
  const position = getCurvePoint({ start, end }, value / 2, leftOffset);
  return { kind: 'length', value, position, dimension: { start, end, leftOffset } };
}

export function drawDimension(
  { start, end, leftOffset }: Dimension,
  mmPerPoint: number,
): Primitive {
  const line = { start, end };
  const distances = [0, getDistance2(start, end)];
  const tickOffsets = [-1, 1].map(sign => leftOffset + sign * TICK_HALF_LENGTH * mmPerPoint);
  return createPolylines(
    [
      distances.map(distance => getCurvePoint(line, distance, leftOffset)),
      ...distances.map(distance =>
        tickOffsets.map(offset => getCurvePoint(line, distance, offset)),
      ),
    ],
    { colour: 'accent', width: 1 },
  );
}
