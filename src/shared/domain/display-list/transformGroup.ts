import {
  addScaled2,
  calculateBounds2,
  getBoundsCorners,
  type Bounds2,
  type Point2,
} from '../geometry';
import type { DisplayGroup, Primitive } from './displayList';
import type { Matrix3 } from './texturePaint';

/** Maps a point to `point × factor + offset`. Line widths and text sizes stay as they are. */
interface DisplayTransform {
  readonly factor: number;
  readonly offset: Point2;
}

export function transformGroup(group: DisplayGroup, transform: DisplayTransform): DisplayGroup {
  return {
    ...group,
    bounds: transformBounds(group.bounds, transform),
    primitives: group.primitives.map(primitive => transformPrimitive(primitive, transform)),
  };
}

/** `bounds` must not be empty. */
export function transformBounds(bounds: Bounds2, { factor, offset }: DisplayTransform): Bounds2 {
  return calculateBounds2(getBoundsCorners(bounds).map(point => addScaled2(offset, point, factor)));
}

function transformPrimitive(primitive: Primitive, transform: DisplayTransform): Primitive {
  const { factor, offset } = transform;
  const mapPoint = ({ x, y }: Point2): Point2 => ({
    x: x * factor + offset.x,
    y: y * factor + offset.y,
  });
  if (primitive.kind === 'text') {
    return { ...primitive, position: mapPoint(primitive.position) };
  }
  const { fill } = primitive;
  const contours = primitive.contours.map(contour => contour.map(mapPoint));
  if (!fill?.texture) {
    return { ...primitive, contours };
  }
  const texture = { ...fill.texture, matrix: transformMatrix(fill.texture.matrix, transform) };
  return { ...primitive, contours, fill: { ...fill, texture } };
}

function transformMatrix(matrix: Matrix3, { factor, offset }: DisplayTransform): Matrix3 {
  const weights = matrix.slice(6);
  return [
    ...weights.map((weight, column) => matrix[column] * factor + weight * offset.x),
    ...weights.map((weight, column) => matrix[3 + column] * factor + weight * offset.y),
    ...weights,
  ];
}
