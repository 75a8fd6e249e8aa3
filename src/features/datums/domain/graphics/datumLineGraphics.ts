import type { Grid, ReferencePlane } from '#features/model/domain';
import { BUBBLE_RADIUS, createBubble, type ViewGraphic } from '#features/views/domain';
import { DASH_PATTERNS, TEXT_SIZES } from '#shared/domain/display-list';
import {
  getCurveLength,
  getCurvePoint,
  getDirection2,
  getVectorAngle,
  reverseCurve,
  type Curve,
} from '#shared/domain/geometry';
import { layOutText } from '#shared/domain/text';
import { isVerticalLine } from '../gridLayout';
import { createLineGraphic, getAxisStroke } from './createLineGraphic';

/** In paper mm. */
const NAME_OFFSET = 1;

/** Returns `line` starting at its top end if it is vertical, and otherwise at its left end. */
function orientFromTopLeft(line: Curve): Curve {
  const isReversed = isVerticalLine(line) ? line.start.y < line.end.y : line.start.x > line.end.x;
  return isReversed ? reverseCurve(line) : line;
}

export function buildGridGraphic(grid: Grid, viewLine: Curve, scale: number): ViewGraphic {
  const line = orientFromTopLeft(viewLine);
  const topLeft = getCurvePoint(line, -BUBBLE_RADIUS * scale);
  const bottomRight = getCurvePoint(line, getCurveLength(line) + BUBBLE_RADIUS * scale);
  const centres = { topLeft: [topLeft], bottomRight: [bottomRight], both: [topLeft, bottomRight] };
  const bubbles = centres[grid.bubbles].map(centre =>
    createBubble(grid.name, centre, scale, 'muted'),
  );
  return createLineGraphic({
    recordId: grid.id,
    line,
    stroke: getAxisStroke(scale),
    headPrimitives: bubbles.flatMap(bubble => bubble.primitives),
    headRegions: bubbles.map(bubble => bubble.region),
  });
}

export function buildReferencePlaneGraphic(
  plane: ReferencePlane,
  viewLine: Curve,
  scale: number,
): ViewGraphic {
  const line = orientFromTopLeft(viewLine);
  const isVertical = isVerticalLine(line);
  // Vertical text reads from bottom to top.
  const textLine = isVertical ? reverseCurve(line) : line;
  return createLineGraphic({
    recordId: plane.id,
    line,
    stroke: { ...getAxisStroke(scale), dashes: DASH_PATTERNS.dashed },
    headPrimitives: layOutText({
      text: plane.name,
      position: getCurvePoint(textLine, isVertical ? getCurveLength(line) : 0, NAME_OFFSET * scale),
      size: TEXT_SIZES.normal,
      scale,
      alignment: isVertical ? 'right' : 'left',
      rotation: getVectorAngle(getDirection2(textLine.start, textLine.end)),
      colour: 'muted',
    }),
    headRegions: [],
  });
}
