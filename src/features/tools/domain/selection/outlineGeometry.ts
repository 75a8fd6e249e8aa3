import type { RecordOutline } from '#features/views/domain';
import { calculateBounds2, transformPoint } from '#shared/domain/geometry';
import type { Point2, Transform2 } from '#shared/domain/geometry';

export function transformOutline(
  { regions, polylines }: RecordOutline,
  transform: Transform2,
): RecordOutline {
  const transformPoints = (points: readonly Point2[]): Point2[] =>
    points.map(point => transformPoint(transform, point));
  return {
    regions: regions.map(region => region.map(transformPoints)),
    polylines: polylines.map(transformPoints),
  };
}

/** Returns the centre of the bounds of `outlines`, or undefined if all of them are empty. */
export function findOutlineCentre(outlines: readonly RecordOutline[]): Point2 | undefined {
  const points = outlines.flatMap(({ regions, polylines }) =>
    regions.flat(2).concat(polylines.flat()),
  );
  const { minX, minY, maxX, maxY } = calculateBounds2(points);
  return points.length > 0 ? { x: (minX + maxX) / 2, y: (minY + maxY) / 2 } : undefined;
}
