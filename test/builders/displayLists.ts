import {
  createDisplayGroup,
  createDisplayList,
  createPolygon,
  PAINT_ORDER,
} from '#shared/domain/display-list';
import { getBoundsCorners } from '#shared/domain/geometry';
import { layOutText } from '#shared/domain/text';

const SCALE = 100;

/** A rectangle with a corner at the origin, filled with ink unless `paint` is given. */
export function createTestRectangle(width, height, paint = { fill: { colour: 'ink' } }) {
  return createPolygon([getBoundsCorners({ minX: 0, minY: 0, maxX: width, maxY: height })], paint);
}

export function createTestText(text) {
  return layOutText({ text, position: { x: 0, y: 0 }, size: 2.5, scale: SCALE });
}

export function createTestGroup(primitives) {
  return createDisplayGroup(PAINT_ORDER.cutLine, primitives, SCALE);
}

/** One group at 1:100. */
export function createTestDisplayList(primitives) {
  return createDisplayList([createTestGroup(primitives)], SCALE);
}
