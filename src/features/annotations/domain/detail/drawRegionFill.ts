import {
  createPolygon,
  createPolylines,
  getLineWidth,
  type Fill,
} from '#shared/domain/display-list';
import type { Region } from '#shared/domain/geometry';
import { createCutPatternLines } from '#shared/domain/patterns';
import type { PaperStyle } from '../AnnotationContext';
import type { AnnotationFigure } from '../AnnotationDefinition';
import { getStyleColour, getStyleStroke } from '../graphics/strokes';

/** A solid fill that does not mask is a tint, through which the model shows. */
const TINT_OPACITY = 0.25;

export function drawRegionFill(
  regions: readonly Region[],
  { style, scale }: PaperStyle,
): AnnotationFigure {
  const colour = getStyleColour(style);
  const mask: Fill | undefined = style.isMasking ? { colour: 'paper' } : undefined;
  const area = createPolygon(regions.flat(), {
    fill:
      style.fillPattern === 'solid'
        ? { colour, opacity: style.isMasking ? 1 : TINT_OPACITY }
        : mask,
    stroke: style.hasOutline ? getStyleStroke(style) : undefined,
  });
  const patternLines = createCutPatternLines({ pattern: style.fillPattern, regions, scale });
  const pattern = createPolylines(patternLines, { colour, width: getLineWidth('fine', scale) });
  return {
    lines: [],
    labels: [],
    fill: { primitives: patternLines.length > 0 ? [area, pattern] : [area], regions },
  };
}
