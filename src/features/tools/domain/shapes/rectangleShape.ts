import {
  calculateBounds2,
  getBoundsCorners,
  getLoopCurves,
  type Point2,
} from '#shared/domain/geometry';
import { DIMENSION_OFFSET, measureDimension } from '../overlay/dimensions';
import { UNSET_LENGTH_MM, type Shape, type ShapeValue } from './Shape';
import { validateTypedLength } from './validateTypedLength';

export const RECTANGLE_SHAPE: Shape = {
  promptKeys: ['tools:prompts.firstCorner', 'tools:prompts.oppositeCorner'],
  isChained: false,
  getSnapOptions: ([anchor]) => ({ anchor, isOppositeCorner: true }),
  getDefaultPoint: ([{ x, y }]) => ({ x: x + UNSET_LENGTH_MM, y: y + UNSET_LENGTH_MM }),
  // Clockwise, so that the left of each side, which is a wall's exterior, is outside.
  createCurves: points => getLoopCurves(getBoundsCorners(calculateBounds2(points)).reverse()),
  listValues: listRectangleValues,
};

function listRectangleValues(points: readonly Point2[], mmPerPoint: number): ShapeValue[] {
  const [start, end] = points;
  const [bottomLeft, bottomRight, , topLeft] = getBoundsCorners(calculateBounds2(points));
  const offset = DIMENSION_OFFSET * mmPerPoint;
  const resizeAlong = (axis: 'x' | 'y', length: number): Point2[] => {
    validateTypedLength(length);
    return [start, { ...end, [axis]: start[axis] + (end[axis] < start[axis] ? -length : length) }];
  };
  return [
    {
      ...measureDimension({ start: bottomRight, end: bottomLeft }, offset),
      key: 'width',
      isSize: true,
      labelKey: 'tools:values.width',
      applyValue: width => resizeAlong('x', width),
    },
    {
      ...measureDimension({ start: bottomLeft, end: topLeft }, offset),
      key: 'depth',
      isSize: true,
      labelKey: 'tools:values.depth',
      applyValue: depth => resizeAlong('y', depth),
    },
  ];
}
