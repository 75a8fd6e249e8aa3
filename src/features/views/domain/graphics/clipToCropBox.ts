import type { View } from '#features/model/domain';
import { expandBounds2, getBoundsCorners, type Curve } from '#shared/domain/geometry';
import { clipPolyline } from '#shared/domain/patterns';

/** How far a datum or section line extends beyond the drawing, in paper mm. */
export const DATUM_OVERHANG = 6;

/** Returns the part of a straight line that a cropped view shows, with its overhang. */
export function clipToCropBox(line: Curve, { cropBox, scale }: View): Curve | undefined {
  if (!cropBox) {
    return line;
  }
  const points = [line.start, line.end];
  if (clipPolyline(points, [getBoundsCorners(cropBox)]).length === 0) {
    return undefined;
  }
  const [[start, end]] = clipPolyline(points, [
    getBoundsCorners(expandBounds2(cropBox, DATUM_OVERHANG * scale)),
  ]);
  return { start, end };
}
