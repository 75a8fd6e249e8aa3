import type { RecordOutline } from '#features/views/domain';
import { getSegmentDistance, isPointInBounds2, isPointInRegions } from '#shared/domain/geometry';
import type { Bounds2, Point2 } from '#shared/domain/geometry';
import { cropPolylines } from '../graphics/cropPolylines';

export type SelectionMode = 'window' | 'crossing';

export function getPolylineDistance(point: Point2, polylines: RecordOutline['polylines']): number {
  let distance = Infinity;
  polylines.forEach(polyline => {
    for (let index = 1; index < polyline.length; index++) {
      distance = Math.min(
        distance,
        getSegmentDistance(point, polyline[index - 1], polyline[index]),
      );
    }
  });
  return distance;
}

export function isPointInOutline(point: Point2, { regions }: RecordOutline): boolean {
  return isPointInRegions(point, regions);
}

export function isOutlineSelected(
  outline: RecordOutline,
  bounds: Bounds2,
  mode: SelectionMode,
): boolean {
  const polylines = [
    ...outline.polylines,
    ...outline.regions.flat().map(ring => ring.concat(ring[0])),
  ];
  if (mode === 'window') {
    return polylines.length > 0 && polylines.flat().every(point => isPointInBounds2(point, bounds));
  }
  return (
    cropPolylines(polylines, bounds).length > 0 ||
    isPointInOutline({ x: bounds.minX, y: bounds.minY }, outline)
  );
}
