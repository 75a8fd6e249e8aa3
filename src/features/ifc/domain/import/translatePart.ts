import type { Vector3 } from '#shared/domain/geometry';
import type { SourcePart } from './SourceModel';

export function translatePart(part: SourcePart, offset: Vector3): SourcePart {
  const [x, y, z] = part.matrix.slice(9);
  return {
    ...part,
    matrix: [...part.matrix.slice(0, 9), x + offset.x, y + offset.y, z + offset.z],
  };
}
