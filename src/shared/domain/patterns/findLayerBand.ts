import { findMinimumBy } from '../collections';
import {
  addScaled2,
  cross2,
  getDirection2,
  getDistance2,
  getLeftNormal,
  POINT_TOLERANCE_MM,
  subtract2,
} from '../geometry';
import type { Curve, Point2, Region, Ring } from '../geometry';

export interface LayerBand {
  readonly thickness: number;
  /** In view coordinates. The band continues beyond its ends. */
  readonly centreLine: Curve;
}

export type PatternLayer = Pick<LayerBand, 'thickness'> & Partial<LayerBand>;

/** An oblique cut widens a layer. Beyond this ratio the cut runs along the layer, not across it. */
const MAXIMUM_WIDTH_RATIO = 3;

/**
 * Without a given centre line, returns the band along an edge of `region` whose width is closest
 * to the layer's thickness.
 */
export function findLayerBand(
  [ring]: Region,
  { thickness, centreLine }: PatternLayer,
): LayerBand | undefined {
  if (centreLine) {
    return { thickness, centreLine };
  }
  const bands = ring
    .map((start, index) => ({ start, end: ring[(index + 1) % ring.length] }))
    .filter(({ start, end }) => getDistance2(start, end) > POINT_TOLERANCE_MM)
    .map(({ start, end }) => getEnclosingBand(ring, start, end))
    .filter(band => band.thickness <= MAXIMUM_WIDTH_RATIO * thickness);
  return findMinimumBy(bands, band => Math.abs(band.thickness - thickness));
}

function getEnclosingBand(ring: Ring, start: Point2, end: Point2): LayerBand {
  const direction = getDirection2(start, end);
  const normal = getLeftNormal(direction);
  const offsets = ring.map(point => cross2(direction, subtract2(point, start)));
  const minimum = Math.min(...offsets);
  const maximum = Math.max(...offsets);
  const centreOffset = (minimum + maximum) / 2;
  return {
    thickness: maximum - minimum,
    centreLine: {
      start: addScaled2(start, normal, centreOffset),
      end: addScaled2(end, normal, centreOffset),
    },
  };
}
