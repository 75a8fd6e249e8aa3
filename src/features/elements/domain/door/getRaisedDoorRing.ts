import { getBoundsCorners, type Ring } from '#shared/domain/geometry';
import { convertToPlanPoint, type FillingLayout } from '../filling/getFillingLayout';

/** Returns the area in plan that an open overhead door covers under the ceiling. */
export function getRaisedDoorRing(layout: FillingLayout): Ring {
  const { width, height, wallThickness } = layout.shape;
  const face = wallThickness / 2;
  const area = { minX: -width / 2, minY: face, maxX: width / 2, maxY: face + height };
  return getBoundsCorners(area).map(({ x, y }) => convertToPlanPoint(layout, x, y));
}
