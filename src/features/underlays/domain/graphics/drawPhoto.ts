import { createPolygon, type ImageSource, type Primitive } from '#shared/domain/display-list';
import { subtract2, type Point2 } from '#shared/domain/geometry';

/** `corners` run counterclockwise from the bottom left of the image. */
export function drawPhoto(
  image: ImageSource,
  corners: readonly Point2[],
  opacity: number,
): Primitive {
  const [bottomLeft, , topRight, topLeft] = corners;
  const across = subtract2(topRight, topLeft);
  const down = subtract2(bottomLeft, topLeft);
  const matrix = [across.x, down.x, topLeft.x, across.y, down.y, topLeft.y, 0, 0, 1];
  return createPolygon([corners], {
    fill: { colour: 'paper', opacity, texture: { image, matrix, isLineArt: true } },
  });
}
