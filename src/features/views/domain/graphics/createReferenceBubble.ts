import {
  createCircle,
  createPolyline,
  getLineWidth,
  TEXT_SIZES,
} from '#shared/domain/display-list';
import type { Primitive } from '#shared/domain/display-list';
import { addScaled2, type Point2 } from '#shared/domain/geometry';
import { layOutText, measureText } from '#shared/domain/text';
import type { SheetReference } from '../sheetQueries';
import type { Bubble } from './createBubble';

/** In paper mm. */
export const REFERENCE_BUBBLE_RADIUS = 5;
const MAXIMUM_LABEL_WIDTH = 7.4;

/** Returns a divided circle with the number of a view above the number of its sheet. */
export function createReferenceBubble(
  reference: SheetReference,
  centre: Point2,
  scale: number,
): Bubble {
  const stroke = { colour: 'ink', width: getLineWidth('fine', scale) } as const;
  const getPoint = (x: number, y: number): Point2 => addScaled2(centre, { x, y }, scale);
  const layOutLabel = (text: string, y: number, size: number): Primitive[] =>
    layOutText({
      text,
      position: getPoint(0, y),
      size: Math.min(size, MAXIMUM_LABEL_WIDTH / measureText(text, 'Inter-Regular')),
      scale,
      alignment: 'centre',
      verticalAlignment: 'middle',
    });
  const radius = REFERENCE_BUBBLE_RADIUS;
  const circle = createCircle(centre, radius * scale, { stroke, fill: { colour: 'paper' } });
  return {
    primitives: [
      circle,
      createPolyline([getPoint(-radius, 0), getPoint(radius, 0)], stroke),
      ...layOutLabel(String(reference.viewNumber), 2.3, TEXT_SIZES.large),
      ...layOutLabel(reference.sheetNumber, -1.7, TEXT_SIZES.normal),
    ],
    region: circle.contours,
  };
}
