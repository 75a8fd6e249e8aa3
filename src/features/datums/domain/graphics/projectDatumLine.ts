import type { SectionView } from '#features/model/domain';
import { DATUM_OVERHANG, getSectionFrame } from '#features/views/domain';
import { convertToLocalPoint, JOIN_TOLERANCE_MM } from '#shared/domain/geometry';
import type { Bounds2, Curve } from '#shared/domain/geometry';

/**
 * Returns the vertical line, from top to bottom, of a datum that `view` sees edge-on. A section
 * also shows an oblique datum where it cuts it.
 */
export function projectDatumLine(
  line: Curve,
  view: SectionView,
  extent: Bounds2,
): Curve | undefined {
  const frame = getSectionFrame(view);
  const start = convertToLocalPoint(frame, { ...line.start, z: 0 });
  const end = convertToLocalPoint(frame, { ...line.end, z: 0 });
  const isInDepth =
    Math.min(start.z, end.z) <= 0 && Math.max(start.z, end.z) >= -(view.farClip ?? Infinity);
  const isEdgeOn = Math.abs(end.x - start.x) <= JOIN_TOLERANCE_MM;
  const isCut =
    view.kind === 'section' && start.z * end.z < 0 && Math.abs(end.z - start.z) > JOIN_TOLERANCE_MM;
  if (!isInDepth || !(isEdgeOn || isCut)) {
    return undefined;
  }
  const x = isEdgeOn ? start.x : start.x + ((end.x - start.x) * start.z) / (start.z - end.z);
  const isWidthLimited = view.kind === 'section' || view.cropBox !== null;
  if (isWidthLimited && (x < extent.minX || x > extent.maxX)) {
    return undefined;
  }
  const overhang = DATUM_OVERHANG * view.scale;
  return { start: { x, y: extent.maxY + overhang }, end: { x, y: extent.minY - overhang } };
}
