import { getTextureCoordinates, type TextureMapping } from '#features/elements/domain';
import type { Matrix3 } from '#shared/domain/display-list';
import { add3, convertToLocalPoint, scale3, subtract3, type Point3 } from '#shared/domain/geometry';
import type { Projection } from '../../projection/Projection';

/**
 * Returns the matrix of the repeat that starts nearest to `point`. A distant repeat would lose
 * precision in Skia's 32-bit matrices, and could lie behind the camera.
 */
export function getTextureMatrix(
  mapping: TextureMapping,
  point: Point3,
  { frame, focalLength }: Projection,
): Matrix3 {
  const { x, y } = getTextureCoordinates(mapping, point);
  const offset = add3(scale3(mapping.uEdge, Math.round(x)), scale3(mapping.vEdge, Math.round(y)));
  const corner = add3(mapping.origin, offset);
  const origin = convertToLocalPoint(frame, corner);
  const edges = [mapping.uEdge, mapping.vEdge].map(edge =>
    subtract3(convertToLocalPoint(frame, add3(corner, edge)), origin),
  );
  const columns = [...edges, origin];
  const weights = focalLength ? columns.map(column => -column.z / focalLength) : [0, 0, 1];
  return [...columns.map(column => column.x), ...columns.map(column => column.y), ...weights];
}
