import type { Bounds3 } from '#shared/domain/geometry';
import { MINIMUM_VIEW_SIZE_MM } from '../definition/validateView';
import type { BoxSide } from './boxSides';

/** Moves `side` outwards by `offset` mm. It stops short of the opposite side. */
export function moveBoxSide(box: Bounds3, side: BoxSide, offset: number): Bounds3 {
  const { key, oppositeKey, axis, normal } = side;
  const size = Math.max(MINIMUM_VIEW_SIZE_MM, Math.abs(box[key] - box[oppositeKey]) + offset);
  return { ...box, [key]: box[oppositeKey] + normal[axis] * size };
}
