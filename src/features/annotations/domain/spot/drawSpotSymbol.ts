import { createCircle, createPolygon, createPolylines } from '#shared/domain/display-list';
import { add2, addScaled2, getLength2, type Point2, type Vector2 } from '#shared/domain/geometry';
import type { PaperStyle } from '../AnnotationContext';
import type { AnnotationFigure } from '../AnnotationDefinition';
import { createLabel } from '../graphics/createLabel';
import { getStyleStroke } from '../graphics/strokes';

/** In em. */
const TARGET_RADIUS = 0.36;
const CROSS_REACH = 0.56;
const TRIANGLE_HALF_WIDTH = 0.5;
const TRIANGLE_HEIGHT = 0.86;
const TEXT_OFFSET = 0.9;
const SECTION_TEXT_HEIGHT = 0.75;

interface SpotSymbol {
  readonly point: Point2;
  /** From `point` to the end of the leader. The text is left of it if `x` is negative. */
  readonly labelOffset: Vector2;
  readonly text: string;
  readonly isInPlan: boolean;
}

/** Draws a target in plan, and a triangle that stands on the point in other views. */
export function drawSpotSymbol(
  { point, labelOffset, text, isInPlan }: SpotSymbol,
  paper: PaperStyle,
): AnnotationFigure {
  const emSize = paper.style.textSize * paper.scale;
  const stroke = getStyleStroke(paper.style);
  const paint = { stroke, fill: { colour: 'paper' } } as const;
  const getPoint = (x: number, y: number): Point2 => addScaled2(point, { x, y }, emSize);
  const marker = isInPlan
    ? createCircle(point, TARGET_RADIUS * emSize, paint)
    : createPolygon(
        [
          [
            point,
            getPoint(TRIANGLE_HALF_WIDTH, TRIANGLE_HEIGHT),
            getPoint(-TRIANGLE_HALF_WIDTH, TRIANGLE_HEIGHT),
          ],
        ],
        paint,
      );
  const cross = createPolylines(
    [
      [getPoint(-CROSS_REACH, 0), getPoint(CROSS_REACH, 0)],
      [getPoint(0, -CROSS_REACH), getPoint(0, CROSS_REACH)],
    ],
    stroke,
  );
  const isOnLeft = labelOffset.x < 0;
  const position = add2(
    getPoint(isOnLeft ? -TEXT_OFFSET : TEXT_OFFSET, isInPlan ? 0 : SECTION_TEXT_HEIGHT),
    labelOffset,
  );
  return {
    lines: getLength2(labelOffset) > emSize ? [createPolylines([[point, position]], stroke)] : [],
    labels: [
      createLabel({ text, position, alignment: isOnLeft ? 'right' : 'left' }, paper),
      { primitives: isInPlan ? [marker, cross] : [marker], ring: marker.contours[0] },
    ],
  };
}
