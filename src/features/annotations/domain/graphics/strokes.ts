import type { AnnotationStyle } from '#features/model/domain';
import {
  createCircle,
  createPolygon,
  createPolyline,
  DASH_PATTERNS,
} from '#shared/domain/display-list';
import type { Colour, PathPrimitive, Stroke } from '#shared/domain/display-list';
import {
  add2,
  addScaled2,
  getDirection2,
  getLeftNormal,
  isSamePoint2,
} from '#shared/domain/geometry';
import type { Point2, Vector2 } from '#shared/domain/geometry';
import type { PaperStyle } from '../AnnotationContext';

const DASHES = { ...DASH_PATTERNS, solid: undefined, dotted: [0.1, 0.9] };

/** In paper mm. */
export const ARROW_LENGTH = 2.2;
const ARROW_HALF_WIDTH = 0.4;
const DOT_RADIUS = 0.4;
const TICK_REACH = 0.7;
const TICK_EXTRA_WIDTH = 0.22;

export function getStyleColour({ colour }: AnnotationStyle): Colour {
  return colour ?? 'ink';
}

export function getStyleStroke(style: AnnotationStyle): Stroke {
  return {
    colour: getStyleColour(style),
    width: style.lineWidth,
    dashes: DASHES[style.linePattern],
  };
}

/** `direction` is the unit vector along which the line arrives at `tip`. */
export function drawTerminator(
  tip: Point2,
  direction: Vector2,
  { style, scale }: PaperStyle,
  terminator = style.terminator,
): PathPrimitive {
  const colour = getStyleColour(style);
  const normal = getLeftNormal(direction);
  switch (terminator) {
    case 'tick': {
      const ends = [-1, 1].map(sign =>
        addScaled2(tip, add2(direction, normal), sign * TICK_REACH * scale),
      );
      return createPolyline(ends, { colour, width: style.lineWidth + TICK_EXTRA_WIDTH });
    }
    case 'arrow': {
      const base = addScaled2(tip, direction, -ARROW_LENGTH * scale);
      const corners = [1, -1].map(sign =>
        addScaled2(base, normal, sign * ARROW_HALF_WIDTH * scale),
      );
      return createPolygon([[tip, ...corners]], { fill: { colour } });
    }
    case 'dot':
      return createCircle(tip, DOT_RADIUS * scale, { fill: { colour } });
  }
}

/** `points` start at the tip. */
export function drawLeader(
  points: readonly Point2[],
  paper: PaperStyle,
  terminator = paper.style.terminator,
): PathPrimitive[] {
  const [tip, next] = points;
  return isSamePoint2(tip, next)
    ? []
    : [
        createPolyline(points, getStyleStroke(paper.style)),
        drawTerminator(tip, getDirection2(next, tip), paper, terminator),
      ];
}
