import { groupBy } from '../collections';
import {
  addScaled2,
  createUnitVector,
  EMPTY_BOUNDS,
  expandBounds2,
  getLeftNormal,
  mergeBounds2,
  type Bounds2,
  type Point2,
} from '../geometry';
import { FONT_METRICS, measureText } from '../text';
import type {
  DisplayGroup,
  DisplayList,
  PathPrimitive,
  Primitive,
  TextPrimitive,
} from './displayList';

const PAGE_MARGIN_MM = 10;

/** `scale` is view mm per paper mm. It gives text its extent in the group's bounds. */
export function createDisplayGroup(
  paintOrder: number,
  primitives: readonly Primitive[],
  scale: number,
): DisplayGroup {
  const bounds = primitives
    .map(primitive =>
      calculateContourBounds(
        primitive.kind === 'path' ? primitive.contours : [getTextCorners(primitive, scale)],
      ),
    )
    .reduce(mergeBounds2, EMPTY_BOUNDS);
  return { paintOrder, bounds, primitives };
}

/** A pattern has thousands of two-point contours, so nothing is allocated for each. */
function calculateContourBounds(contours: PathPrimitive['contours']): Bounds2 {
  let { minX, minY, maxX, maxY } = EMPTY_BOUNDS;
  for (let contourIndex = 0; contourIndex < contours.length; contourIndex++) {
    const points = contours[contourIndex];
    for (let index = 0; index < points.length; index++) {
      const { x, y } = points[index];
      minX = x < minX ? x : minX;
      minY = y < minY ? y : minY;
      maxX = x > maxX ? x : maxX;
      maxY = y > maxY ? y : maxY;
    }
  }
  return { minX, minY, maxX, maxY };
}

/** Returns the bounds that a display list of `groups` has. */
export function calculateGroupBounds(groups: readonly DisplayGroup[]): Bounds2 {
  return groups.reduce<Bounds2>(
    (bounds, group) => (group.primitives.length > 0 ? mergeBounds2(bounds, group.bounds) : bounds),
    EMPTY_BOUNDS,
  );
}

/** Drops empty groups. Groups with equal `paintOrder` keep their order. */
export function createDisplayList(groups: readonly DisplayGroup[], scale: number): DisplayList {
  const filledGroups = groups.filter(group => group.primitives.length > 0);
  const groupsByOrder = groupBy(filledGroups, group => group.paintOrder);
  return {
    scale,
    bounds: calculateGroupBounds(filledGroups),
    groups: Array.from(groupsByOrder.keys())
      .sort((a, b) => a - b)
      .flatMap(paintOrder => groupsByOrder.get(paintOrder) ?? []),
  };
}

/** Returns the edges of the paper, in view coordinates. */
export function getPageBounds({ bounds, scale, isWholePage }: DisplayList): Bounds2 {
  return isWholePage ? bounds : expandBounds2(bounds, PAGE_MARGIN_MM * scale);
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
