import type { RecordOutline } from '#features/views/domain';
import { calculateBounds2, getBoundsCentre2, transformPoints } from '#shared/domain/geometry';
import type { Point2, Transform2 } from '#shared/domain/geometry';

export function transformOutline(
  { regions, polylines }: RecordOutline,
  transform: Transform2,
): RecordOutline {
  return {
    regions: regions.map(region => region.map(ring => transformPoints(transform, ring))),
    polylines: polylines.map(polyline => transformPoints(transform, polyline)),
  };
}

/** Returns the centre of the bounds of `outlines`, or undefined if all of them are empty. */
export function findOutlineCentre(outlines: readonly RecordOutline[]): Point2 | undefined {
  const points = outlines.flatMap(({ regions, polylines }) =>
    regions.flat(2).concat(polylines.flat()),
  );
  return points.length > 0 ? getBoundsCentre2(calculateBounds2(points)) : undefined;
}
