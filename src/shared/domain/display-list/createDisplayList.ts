import {
  addScaled2,
  calculateBounds2,
  createUnitVector,
  EMPTY_BOUNDS,
  getLeftNormal,
  mergeBounds2,
  type Bounds2,
  type Point2,
} from '../geometry';
import { FONT_METRICS, measureText } from '../text';
import type { DisplayGroup, DisplayList, Primitive, TextPrimitive } from './displayList';

/** `scale` is view mm per paper mm. It gives text its extent in the group's bounds. */
export function createDisplayGroup(
  paintOrder: number,
  primitives: readonly Primitive[],
  scale: number,
): DisplayGroup {
  let bounds: Bounds2 = EMPTY_BOUNDS;
  for (const primitive of primitives) {
    const contours =
      primitive.kind === 'path' ? primitive.contours : [getTextCorners(primitive, scale)];
    for (let index = 0; index < contours.length; index++) {
      bounds = mergeBounds2(bounds, calculateBounds2(contours[index]));
    }
  }
  return { paintOrder, bounds, primitives };
}

/** Drops empty groups. Groups with equal `paintOrder` keep their order. */
export function createDisplayList(groups: readonly DisplayGroup[], scale: number): DisplayList {
  const filledGroups = groups.filter(group => group.primitives.length > 0);
  const paintOrders = [...new Set(filledGroups.map(group => group.paintOrder))];
  return {
    scale,
    bounds: filledGroups.map(group => group.bounds).reduce(mergeBounds2, EMPTY_BOUNDS),
    groups: paintOrders
      .sort((a, b) => a - b)
      .flatMap(paintOrder => filledGroups.filter(group => group.paintOrder === paintOrder)),
  };
}

/** Returns the corners of the text's line box in view coordinates, counterclockwise. */
export function getTextCorners(primitive: TextPrimitive, scale: number): Point2[] {
  const emSize = primitive.size * scale;
  const width = measureText(primitive.text, primitive.font) * emSize;
  const direction = createUnitVector(primitive.rotation);
  const normal = getLeftNormal(direction);
  const bottom = addScaled2(primitive.position, normal, -FONT_METRICS.descent * emSize);
  const top = addScaled2(primitive.position, normal, FONT_METRICS.ascent * emSize);
  return [bottom, addScaled2(bottom, direction, width), addScaled2(top, direction, width), top];
}
