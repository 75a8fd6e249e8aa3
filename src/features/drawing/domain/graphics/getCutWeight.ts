import { isRemoval } from '#features/views/domain';
import { sumBy } from '#shared/domain/collections';
import { getLineWidth, type LineWeight } from '#shared/domain/display-list';
import { getRegionArea, getRingPerimeter } from '#shared/domain/geometry';
import type { ViewFace } from '../projection/ViewFace';

/** Thinner parts, such as frames and door leaves, are joinery and not construction. */
const MINIMUM_HEAVY_THICKNESS_MM = 60;

/** Returns the weight of the outline of a cut face. `scale` is view mm per paper mm. */
export function getCutWeight({ owner, rings }: ViewFace, scale: number): LineWeight {
  if (isRemoval(owner.part.override)) {
    return 'visible';
  }
  if (owner.part.layer) {
    return 'cut';
  }
  const perimeter = sumBy(rings, getRingPerimeter);
  const thickness = (2 * getRegionArea(rings)) / perimeter;
  if (thickness >= MINIMUM_HEAVY_THICKNESS_MM) {
    return 'cut';
  }
  // The lines on opposite sides must leave a gap of at least their own width.
  return thickness > 2 * getLineWidth('visible', scale) * scale ? 'visible' : 'fine';
}
