import { drawView } from '#features/drawing/domain';
import { writeSvg } from '#features/export/domain';
import type { ModelReader } from '#features/model/domain';
import { PAINT_ORDER, type TextContext } from '#shared/domain/display-list';
import { isEmptyBounds } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import { createThumbnailView } from './createThumbnailView';
import { simplifyDisplayList } from './simplifyDisplayList';

/** The drawing is fitted to this paper size, at which standard line widths suit a card. */
const PAPER_WIDTH_MM = 150;
const PAPER_HEIGHT_MM = 95;

/** Keeps the SVG below about 200 KB. */
const MAXIMUM_POINT_COUNT = 12_000;

const OMITTED_PAINT_ORDERS: readonly number[] = [PAINT_ORDER.surfacePattern, PAINT_ORDER.datum];

/** Returns an SVG picture, or an empty string if the model shows nothing. */
export function* drawThumbnail(model: ModelReader, text: TextContext): Job<string> {
  const drawing = yield* drawView(model, createThumbnailView(model), text);
  const plainGroups = drawing.groups.filter(
    group => !OMITTED_PAINT_ORDERS.includes(group.paintOrder),
  );
  const { bounds, groups } = yield* simplifyDisplayList(
    { ...drawing, groups: plainGroups },
    MAXIMUM_POINT_COUNT,
  );
  if (isEmptyBounds(bounds)) {
    return '';
  }
  const scale = Math.max(
    (bounds.maxX - bounds.minX) / PAPER_WIDTH_MM,
    (bounds.maxY - bounds.minY) / PAPER_HEIGHT_MM,
  );
  return yield* writeSvg({ bounds, groups, scale }, '', { isTransparent: true });
}
