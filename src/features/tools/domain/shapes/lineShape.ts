import {
  addScaled2,
  convertToDegrees,
  convertToRadians,
  createUnitVector,
  getDirection2,
  getDistance2,
  getVectorAngle,
  normalizeAngle,
  roundToStep,
  type Point2,
} from '#shared/domain/geometry';
import { DIMENSION_OFFSET, measureDimension } from '../overlay/dimensions';
import { UNSET_LENGTH_MM, type Shape, type ShapeValue } from './Shape';
import { validateTypedLength } from './validateTypedLength';

/** Keeps rounding noise just below 0° from showing as 360°. */
const ANGLE_PRECISION = 1e-7;

export const LINE_SHAPE: Shape = {
  promptKeys: ['tools:prompts.startPoint', 'tools:prompts.nextPoint'],
  isChained: true,
  getSnapOptions: ([anchor]) => ({ anchor }),
  getDefaultPoint: ([start], direction = { x: 1, y: 0 }) =>
    addScaled2(start, direction, UNSET_LENGTH_MM),
  createCurves: ([start, end]) => [{ start, end }],
  listValues: listLineValues,
};

export const SINGLE_LINE_SHAPE: Shape = {
  ...LINE_SHAPE,
  promptKeys: ['tools:prompts.startPoint', 'tools:prompts.endPoint'],
  isChained: false,
};

function listLineValues([start, end]: readonly Point2[], mmPerPoint: number): ShapeValue[] {
  const direction = getDirection2(start, end);
  const offset = DIMENSION_OFFSET * mmPerPoint;
  return [
    {
      ...measureDimension({ start, end }, offset),
      key: 'length',
      isSize: true,
      labelKey: 'tools:values.length',
      applyValue: length => {
        validateTypedLength(length);
        return [start, addScaled2(start, direction, length)];
      },
    },
    {
      key: 'angle',
      kind: 'angle',
      labelKey: 'tools:values.angle',
      value: convertToDegrees(
        normalizeAngle(roundToStep(getVectorAngle(direction), ANGLE_PRECISION)),
      ),
      position: measureDimension({ start, end }, -offset).position,
      applyValue: degrees => [
        start,
        addScaled2(start, createUnitVector(convertToRadians(degrees)), getDistance2(start, end)),
      ],
    },
  ];
}
