import { getLevelElevation } from '#features/model/domain';
import { isPlanView } from '#features/views/domain';
import type { Point2, Point3 } from '#shared/domain/geometry';
import { convertToDepth, getPlaneDepth, unprojectPoint } from '../projection/viewCoordinates';
import { getBoundsAround, probeVisibleFaces, type ElementSource } from './ElementSource';

/** A point that was snapped to an edge belongs to the nearer of the faces on its two sides. */
const PROBE_RADIUS_MM = 0.5;

/** Where no surface is visible, the point lies on the cut plane or at a perspective's target. */
export function convertToModelPoint(source: ElementSource, point: Point2): Point3 {
  const { view, projection } = source.setup;
  if (isPlanView(view)) {
    return { x: point.x, y: point.y, z: getLevelElevation(source.model, view.levelId) };
  }
  const depths = probeVisibleFaces(source, getBoundsAround(point, PROBE_RADIUS_MM)).map(
    ({ face }) => Math.max(face.nearestDepth, getPlaneDepth(face, point)),
  );
  const depth =
    depths.length > 0
      ? Math.min(...depths)
      : convertToDepth(projection, projection.focalLength ?? 0);
  return unprojectPoint(projection, point, depth);
}
