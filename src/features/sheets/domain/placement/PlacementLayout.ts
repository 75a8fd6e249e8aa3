import type { SheetPlacement } from '#features/model/domain';
import { findMinimumBy } from '#shared/domain/collections';
import { transformBounds, transformGroup, type DisplayGroup } from '#shared/domain/display-list';
import {
  getBoundsCentre2,
  getDistance2,
  isEmptyBounds,
  isPointInBounds2,
  mergeBounds2,
} from '#shared/domain/geometry';
import type { Bounds2, Point2 } from '#shared/domain/geometry';
import { drawCaption, type CaptionContext } from './drawCaption';
import type { SchedulePart } from './flowSchedules';

/** In paper mm. */
const CAPTION_OFFSET = 11;
const EMPTY_VIEW_BOUNDS: Bounds2 = { minX: 0, minY: 0, maxX: 60, maxY: 40 };

/** What a placement occupies on its sheet, in paper mm. */
export interface PlacementLayout {
  readonly placement: SheetPlacement;
  readonly contentBounds: Bounds2;
  readonly caption: DisplayGroup | undefined;
  /** Covers the content and the caption. */
  readonly bounds: Bounds2;
  /** `bounds`, followed by those of the further columns of a schedule. */
  readonly partBounds: readonly Bounds2[];
}

/** `viewBounds` is the extent of the placed drawing in its own coordinates. */
export function layOutPlacement(
  placement: SheetPlacement,
  viewBounds: Bounds2,
  context: CaptionContext,
): PlacementLayout {
  const contentBounds = isEmptyBounds(viewBounds)
    ? transformBounds(EMPTY_VIEW_BOUNDS, { factor: 1, offset: placement.origin })
    : transformBounds(viewBounds, { factor: 1 / placement.scale, offset: placement.origin });
  const offset = { x: contentBounds.minX, y: contentBounds.minY - CAPTION_OFFSET };
  const captionAtOrigin = drawCaption(placement, context);
  const caption = captionAtOrigin && transformGroup(captionAtOrigin, { factor: 1, offset });
  const bounds = caption ? mergeBounds2(contentBounds, caption.bounds) : contentBounds;
  return { placement, contentBounds, caption, bounds, partBounds: [bounds] };
}

export function layOutScheduleParts(
  placement: SheetPlacement,
  parts: readonly SchedulePart[],
): PlacementLayout {
  const partBounds = parts.filter(part => part.pageIndex === 0).map(part => part.bounds);
  const [bounds] = partBounds;
  return { placement, contentBounds: bounds, caption: undefined, bounds, partBounds };
}

/** Of overlapping placements, picks the one whose centre is nearest to `point`. */
export function pickPlacement(
  layouts: readonly PlacementLayout[],
  point: Point2,
): PlacementLayout | undefined {
  const getCentreDistance = ({ bounds }: PlacementLayout): number =>
    getDistance2(getBoundsCentre2(bounds), point);
  const containingLayouts = layouts.filter(({ partBounds }) =>
    partBounds.some(bounds => isPointInBounds2(point, bounds)),
  );
  return findMinimumBy(containingLayouts, getCentreDistance);
}
