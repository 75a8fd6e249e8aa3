import type { TextPrimitive } from '#shared/domain/display-list';
import type { Bounds2 } from '#shared/domain/geometry';
import {
  layOutText,
  LINE_HEIGHT,
  measureText,
  wrapText,
  type TextLayout,
} from '#shared/domain/text';

const SHRINK_FACTOR = 0.94;

export type TextStyle = Pick<TextLayout, 'size' | 'weight' | 'colour'>;

/** Wraps `text` from the top left of `bounds`, in paper mm, and shrinks it until all of it fits. */
export function fitText(text: string, bounds: Bounds2, style: TextStyle): TextPrimitive[] {
  const font = style.weight === 'semiBold' ? 'Inter-SemiBold' : 'Inter-Regular';
  const isWithinWidth = (line: string): boolean =>
    measureText(line.trim(), font) * style.size <= bounds.maxX - bounds.minX;
  const lines = wrapText(text, isWithinWidth);
  const height = (1 + (lines.length - 1) * LINE_HEIGHT) * style.size;
  if (height > bounds.maxY - bounds.minY || !lines.every(isWithinWidth)) {
    return fitText(text, bounds, { ...style, size: style.size * SHRINK_FACTOR });
  }
  const position = { x: bounds.minX, y: bounds.maxY };
  return layOutText({
    ...style,
    text: lines.join('\n'),
    position,
    scale: 1,
    verticalAlignment: 'top',
  });
}
