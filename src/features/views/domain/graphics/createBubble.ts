import { createCircle, getLineWidth, TEXT_SIZES } from '#shared/domain/display-list';
import type { Colour, Primitive } from '#shared/domain/display-list';
import type { Point2, Region } from '#shared/domain/geometry';
import { layOutText, measureText } from '#shared/domain/text';

/** In paper mm. */
export const BUBBLE_RADIUS = 3.5;

const MAXIMUM_LABEL_WIDTH = 1.6 * BUBBLE_RADIUS;

export interface Bubble {
  readonly primitives: readonly Primitive[];
  readonly region: Region;
}

/** Returns a circle around `label`, whose text shrinks to fit. `colour` is that of the circle. */
export function createBubble(label: string, centre: Point2, scale: number, colour: Colour): Bubble {
  const circle = createCircle(centre, BUBBLE_RADIUS * scale, {
    stroke: { colour, width: getLineWidth('fine', scale) },
    fill: { colour: 'paper' },
  });
  const text = layOutText({
    text: label,
    position: centre,
    size: Math.min(TEXT_SIZES.large, MAXIMUM_LABEL_WIDTH / measureText(label, 'Inter-Regular')),
    scale,
    alignment: 'centre',
    verticalAlignment: 'middle',
  });
  return { primitives: [circle, ...text], region: circle.contours };
}
