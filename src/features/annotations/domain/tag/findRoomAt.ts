import { findRoomEnclosure } from '#features/elements/domain';
import type { Room } from '#features/model/domain';
import { getViewFrame } from '#features/views/domain';
import {
  convertToWorldPoint,
  extrudeBounds,
  INFINITE_BOUNDS,
  isPointInRegion,
  type Point2,
} from '#shared/domain/geometry';
import type { AnnotationContext } from '../AnnotationContext';

/** Returns the room that the view cuts at `viewPoint`. */
export function findRoomAt(
  { model, view }: AnnotationContext,
  viewPoint: Point2,
): Room | undefined {
  const point = convertToWorldPoint(getViewFrame(view, model), { ...viewPoint, z: 0 });
  return model
    .searchElements(extrudeBounds(INFINITE_BOUNDS, point.z, point.z), ['room'])
    .find(({ id }) => {
      const region = findRoomEnclosure(model, id)?.region;
      return region && isPointInRegion(point, region);
    });
}
