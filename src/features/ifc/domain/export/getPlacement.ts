import { createPlanFrame, getOpeningPlacement, listWorldSwings } from '#features/elements/domain';
import { getLevelElevation, type Element, type RecordReader } from '#features/model/domain';
import {
  addScaled2,
  convertToRadians,
  createUnitVector,
  getDirection2,
  getLeftNormal,
} from '#shared/domain/geometry';
import type { Frame3, Point2, Vector2 } from '#shared/domain/geometry';

export function createPlacement(
  z: number,
  point: Point2 = { x: 0, y: 0 },
  direction: Vector2 = { x: 1, y: 0 },
): Frame3 {
  return { ...createPlanFrame(point, direction), origin: { x: point.x, y: point.y, z } };
}

/** Returns an upright frame that moves with the element, so that equal elements have equal bodies. */
export function getPlacement(records: RecordReader, element: Element): Frame3 {
  if ('hostWallId' in element) {
    // IFC's convention: x runs along the width, and a door opens towards positive y.
    const { centreLine, host, sillElevation } = getOpeningPlacement(element, records);
    const isReversed = element.category !== 'opening' && element.isFacingFlipped;
    const [start, end] = isReversed
      ? [centreLine.end, centreLine.start]
      : [centreLine.start, centreLine.end];
    const direction = getDirection2(start, end);
    const corner = addScaled2(start, getLeftNormal(direction), -host.thickness / 2);
    return createPlacement(sillElevation, corner, direction);
  }
  const elevation = getLevelElevation(records, element.levelId);
  const [swing] = element.category === 'mesh' ? listWorldSwings(element, records) : [];
  if (swing) {
    const direction = getLeftNormal(getDirection2(swing.openLatch, swing.hinge));
    return createPlacement(elevation, swing.hinge, direction);
  }
  if ('baseLine' in element) {
    return createPlacement(elevation, element.baseLine[0], getDirection2(...element.baseLine));
  }
  if ('point' in element) {
    const rotation = 'rotation' in element ? convertToRadians(element.rotation) : 0;
    return createPlacement(elevation, element.point, createUnitVector(rotation));
  }
  return createPlacement(elevation);
}
