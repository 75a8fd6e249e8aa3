import type { Bounds2 } from '#shared/domain/geometry';
import { divideIntoColumns, type FillingPart, type FillingShape } from '../filling/FillingPart';

const BAR_WIDTH_MM = 24;
const BAR_PROJECTION_MM = 8;

/** Returns the bars that divide `pane` into equal parts. The vertical ones run through. */
export function buildGlazingBars(
  { outline, minZ, maxZ }: FillingPart,
  { verticalBarCount, horizontalBarCount }: FillingShape,
): FillingPart[] {
  const height = outline.maxY - outline.minY;
  const barWidth = Math.min(
    BAR_WIDTH_MM,
    (outline.maxX - outline.minX) / (2 * verticalBarCount + 1),
    height / (2 * horizontalBarCount + 1),
  );
  const columns = divideIntoColumns(outline, verticalBarCount + 1, barWidth);
  const rowPitch = (height + barWidth) / (horizontalBarCount + 1);
  const verticalBars = columns
    .slice(1)
    .map(({ minX }) => ({ ...outline, minX: minX - barWidth, maxX: minX }));
  const horizontalBars = columns.flatMap(column =>
    Array.from({ length: horizontalBarCount }, (_value, index): Bounds2 => {
      const maxY = outline.minY + (index + 1) * rowPitch;
      return { ...column, minY: maxY - barWidth, maxY };
    }),
  );
  return [...verticalBars, ...horizontalBars].map(bar => ({
    role: 'bar',
    slot: 'frame',
    outline: bar,
    minZ: minZ - BAR_PROJECTION_MM,
    maxZ: maxZ + BAR_PROJECTION_MM,
  }));
}
