import type { Handle, ModelRecord } from '#features/model/domain';
import { findMinimumBy } from '#shared/domain/collections';
import {
  convertToLocalPoint,
  dot3,
  getDirection2,
  getDistance2,
  isSamePoint2,
} from '#shared/domain/geometry';
import type { Frame3, Point2, Vector2 } from '#shared/domain/geometry';

/** In screen points. Closer than this, a bulge handle would leave no room to drag its record. */
const BULGE_HANDLE_CLEARANCE = 32;

/** A `Handle` with its position and direction in view coordinates. */
export interface ViewHandle extends Handle<ModelRecord> {
  readonly point: Point2;
  readonly axis?: Vector2;
}

export function projectHandles(
  handles: readonly Handle<ModelRecord>[],
  frame: Frame3,
  mmPerPoint: number,
): ViewHandle[] {
  const viewHandles = handles.map(handle => projectHandle(handle, frame));
  const isNearPointHandle = ({ point }: ViewHandle): boolean =>
    viewHandles.some(
      other =>
        other.kind === 'point' &&
        isSamePoint2(other.point, point, BULGE_HANDLE_CLEARANCE * mmPerPoint),
    );
  return viewHandles.filter(
    handle => !(handle.kind === 'bulge' || handle.isSecondary) || !isNearPointHandle(handle),
  );
}

export function findClosestHandle(
  handles: readonly ViewHandle[],
  point: Point2,
  toleranceMm: number,
): ViewHandle | undefined {
  const nearbyHandles = handles.filter(handle => isSamePoint2(handle.point, point, toleranceMm));
  return findMinimumBy(nearbyHandles, handle => getDistance2(handle.point, point));
}

function projectHandle(handle: Handle<ModelRecord>, frame: Frame3): ViewHandle {
  const { position, direction } = handle;
  const { x, y } = convertToLocalPoint(frame, position);
  const axis =
    direction &&
    getDirection2(
      { x: 0, y: 0 },
      { x: dot3(direction, frame.xAxis), y: dot3(direction, frame.yAxis) },
    );
  return { ...handle, point: { x, y }, axis };
}
