import { getLevelElevation } from '#features/model/domain';
import { isPlanView } from '#features/views/domain';
import type { Point2, Point3 } from '#shared/domain/geometry';
import { convertToDepth, getPlaneDepth, unprojectPoint } from '../projection/viewCoordinates';
import { probeFacesAtPoint, type ElementSource } from './ElementSource';

/** Where no surface is visible, the point lies on the cut plane or at a perspective's target. */
export function convertToModelPoint(source: ElementSource, point: Point2): Point3 {
  const { view, projection } = source.setup;
  if (isPlanView(view)) {
    return { x: point.x, y: point.y, z: getLevelElevation(source.model, view.levelId) };
  }
  const depths = probeFacesAtPoint(source, point).map(({ face }) =>
    Math.max(face.nearestDepth, getPlaneDepth(face, point)),
  );
  const depth =
    depths.length > 0
      ? Math.min(...depths)
      : convertToDepth(projection, projection.focalLength ?? 0);
  return unprojectPoint(projection, point, depth);
}
