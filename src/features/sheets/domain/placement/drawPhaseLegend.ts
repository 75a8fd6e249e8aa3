import { findOverrideFill, overrideStroke } from '#features/drawing/domain';
import type { PhaseLegendEntry } from '#features/views/domain';
import {
  createPolygon,
  TEXT_SIZES,
  type Primitive,
  type Translate,
} from '#shared/domain/display-list';
import { getBoundsCorners } from '#shared/domain/geometry';
import { layOutText } from '#shared/domain/text';

/** In paper mm. */
const SWATCH = { width: 9, height: 2.2 };
const ROW_PITCH = 3.8;
const LABEL_GAP = 2;
const STROKE = { colour: 'ink', width: 0.35 } as const;

/** Draws one row for each entry from `startX`, vertically centred on y = 0. */
export function drawPhaseLegend(
  startX: number,
  entries: readonly PhaseLegendEntry[],
  translate: Translate,
): Primitive[] {
  return entries.flatMap(({ status, override }, index) => {
    const y = ((entries.length - 1) / 2 - index) * ROW_PITCH;
    const maxX = startX + SWATCH.width;
    const ring = getBoundsCorners({
      minX: startX,
      maxX,
      minY: y - SWATCH.height / 2,
      maxY: y + SWATCH.height / 2,
    });
    return [
      createPolygon([ring], {
        stroke: overrideStroke(STROKE, override),
        fill: { colour: findOverrideFill(override) ?? 'paper' },
      }),
      ...layOutText({
        text: translate(`sheets:phaseLegend.${status}`),
        position: { x: maxX + LABEL_GAP, y },
        size: TEXT_SIZES.normal,
        scale: 1,
        verticalAlignment: 'middle',
      }),
    ];
  });
}
