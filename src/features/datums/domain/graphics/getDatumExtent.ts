import type { SectionView } from '#features/model/domain';
import { getSectionRange, type ViewGraphicContext } from '#features/views/domain';
import { isEmptyBounds, type Bounds2 } from '#shared/domain/geometry';

/** Returns the rectangle in which a section or elevation shows datums. */
export function getDatumExtent({
  model,
  view,
  contentBounds,
}: ViewGraphicContext<SectionView>): Bounds2 {
  if (view.cropBox) {
    return view.cropBox;
  }
  const { minX, maxX } =
    view.kind === 'section' || isEmptyBounds(contentBounds)
      ? getSectionRange(view.sectionLine)
      : contentBounds;
  const elevations = model.listRecords('levels').map(level => level.elevation);
  return {
    minX,
    // Level heads start beyond `maxX`, where the ground line must not cross them.
    maxX: Math.max(maxX, ...view.groundLine.map(({ x }) => x)),
    minY: Math.min(contentBounds.minY, ...elevations),
    maxY: Math.max(contentBounds.maxY, ...elevations),
  };
}
