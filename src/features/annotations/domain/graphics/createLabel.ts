import type { AnnotationStyle } from '#features/model/domain';
import { createPolygon, type Primitive, type TextPrimitive } from '#shared/domain/display-list';
import {
  calculateBounds2,
  createRotation,
  expandBounds2,
  getBoundsCorners,
  PARALLEL_TOLERANCE,
  scale2,
  transformPoint,
} from '#shared/domain/geometry';
import type { Bounds2, Ring, Vector2 } from '#shared/domain/geometry';
import { FONT_METRICS, layOutText, measureText, type TextLayout } from '#shared/domain/text';
import type { PaperStyle } from '../AnnotationContext';
import { getStyleColour } from './strokes';

/** In em. It also covers the descenders. */
const MASK_MARGIN = 0.22;

export interface Label {
  readonly primitives: readonly Primitive[];
  /** The area that the label covers, counterclockwise. For a text it starts at the bottom left. */
  readonly ring: Ring;
}

export type LabelLayout = Omit<TextLayout, 'size' | 'scale'>;

/** Returns text in `style`, on a patch of paper if the style is masking. It is centred by default. */
export function createLabel(
  { rotation = 0, ...layout }: LabelLayout,
  { style, scale }: PaperStyle,
): Label {
  const emSize = style.textSize * scale;
  const runs = layOutText({
    size: style.textSize,
    scale,
    colour: getStyleColour(style),
    weight: style.isBold ? 'semiBold' : 'regular',
    alignment: 'centre',
    verticalAlignment: 'middle',
    ...layout,
  });
  const bounds = runs.length > 0 ? getRunBounds(runs, emSize) : calculateBounds2([layout.position]);
  const transform = createRotation(layout.position, rotation);
  const ring = getBoundsCorners(expandBounds2(bounds, MASK_MARGIN * emSize)).map(corner =>
    transformPoint(transform, corner),
  );
  const rotatedRuns = runs.map(run => ({
    ...run,
    rotation,
    position: transformPoint(transform, run.position),
  }));
  return { primitives: [...createMask(ring, style).primitives, ...rotatedRuns], ring };
}

/** Returns a patch of paper, which paints nothing unless the style is masking. */
export function createMask(ring: Ring, { isMasking }: AnnotationStyle): Label {
  return {
    primitives: isMasking ? [createPolygon([ring], { fill: { colour: 'paper' } })] : [],
    ring,
  };
}

function getRunBounds(runs: readonly TextPrimitive[], emSize: number): Bounds2 {
  return calculateBounds2(
    runs.flatMap(({ position, text, font }) => [
      position,
      {
        x: position.x + measureText(text, font) * emSize,
        y: position.y + FONT_METRICS.capHeight * emSize,
      },
    ]),
  );
}

/** Returns the size of a label with its margins, in view mm. */
export function measureLabel(text: string, paper: PaperStyle): { width: number; height: number } {
  const { minX, minY, maxX, maxY } = calculateBounds2(
    createLabel({ text, position: { x: 0, y: 0 } }, paper).ring,
  );
  return { width: maxX - minX, height: maxY - minY };
}

/** Returns `direction` or its reverse, so that text along it reads from the bottom or the right. */
export function getReadingDirection(direction: Vector2): Vector2 {
  const isVertical = Math.abs(direction.x) < PARALLEL_TOLERANCE;
  return (isVertical ? direction.y : direction.x) > 0 ? direction : scale2(direction, -1);
}
