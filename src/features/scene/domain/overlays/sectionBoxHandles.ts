import type { Size } from '#features/canvas/domain';
import type { Camera } from '#features/model/domain';
import { BOX_SIDES, getCameraFrame, type BoxSide } from '#features/views/domain';
import { findMinimumBy } from '#shared/domain/collections';
import {
  add3,
  dot2,
  dot3,
  getBoundsCorners,
  getDistance2,
  getLength2,
  subtract2,
} from '#shared/domain/geometry';
import type { Bounds3, Point2, Vector2 } from '#shared/domain/geometry';
import { getMmPerPoint, projectPoint } from '../camera/cameraProjection';
import { clipEdges } from '../mesh/clipEdges';
import { getBoundsCentre } from '../sceneCoordinates';

const PICK_RADIUS_POINTS = 26;
const NEAR_DISTANCE_MM = 100;

/** A side that moves almost along the line of sight would jump at the slightest drag. */
const MINIMUM_FORESHORTENING = 0.1;

interface BoxHandle {
  readonly side: BoxSide;
  /** The centre of the side on screen. */
  readonly position: Point2;
  /** How far `position` moves when the side moves outwards by 1 mm. */
  readonly pointsPerMm: Vector2;
}

export function listBoxHandles(box: Bounds3, camera: Camera, size: Size): BoxHandle[] {
  const minimumLength = MINIMUM_FORESHORTENING / getMmPerPoint(camera, size);
  return BOX_SIDES.flatMap(side => {
    const centre = { ...getBoundsCentre(box), [side.axis]: box[side.key] };
    const position = projectPoint(camera, size, centre);
    const movedPosition = projectPoint(camera, size, add3(centre, side.normal));
    return position && movedPosition
      ? { side, position, pointsPerMm: subtract2(movedPosition, position) }
      : [];
  }).filter(handle => getLength2(handle.pointsPerMm) > minimumLength);
}

export function pickBoxHandle(
  handles: readonly BoxHandle[],
  position: Point2,
): BoxHandle | undefined {
  const getDistance = (handle: BoxHandle): number => getDistance2(handle.position, position);
  const nearbyHandles = handles.filter(handle => getDistance(handle) <= PICK_RADIUS_POINTS);
  return findMinimumBy(nearbyHandles, getDistance);
}

/** Returns how far outwards, in mm, a drag of `translation` points moves the side of `handle`. */
export function getDragOffset({ pointsPerMm }: BoxHandle, translation: Vector2): number {
  return dot2(translation, pointsPerMm) / dot2(pointsPerMm, pointsPerMm);
}

/** Returns the ends of the edges of `box` on screen, in pairs. */
export function projectBoxEdges(box: Bounds3, camera: Camera, size: Size): Point2[] {
  const [bottom, top] = [box.minZ, box.maxZ].map(z =>
    getBoundsCorners(box).map(corner => ({ ...corner, z })),
  );
  const points = bottom.flatMap((corner, index) => {
    const nextIndex = (index + 1) % bottom.length;
    return [corner, top[index], corner, bottom[nextIndex], top[index], top[nextIndex]];
  });
  const { zAxis } = getCameraFrame(camera);
  const nearPlane = { normal: zAxis, distance: dot3(zAxis, camera.eye) - NEAR_DISTANCE_MM };
  const shownPoints = camera.projection === 'perspective' ? clipEdges(points, nearPlane) : points;
  return shownPoints.flatMap(point => projectPoint(camera, size, point) ?? []);
}
