import type { Bounds3, Plane, Vector3 } from '#shared/domain/geometry';

export interface BoxSide {
  readonly key: keyof Bounds3;
  readonly oppositeKey: keyof Bounds3;
  readonly axis: keyof Vector3;
  /** Points out of the box. */
  readonly normal: Vector3;
}

export const BOX_SIDES: readonly BoxSide[] = [
  { key: 'minX', oppositeKey: 'maxX', axis: 'x', normal: { x: -1, y: 0, z: 0 } },
  { key: 'maxX', oppositeKey: 'minX', axis: 'x', normal: { x: 1, y: 0, z: 0 } },
  { key: 'minY', oppositeKey: 'maxY', axis: 'y', normal: { x: 0, y: -1, z: 0 } },
  { key: 'maxY', oppositeKey: 'minY', axis: 'y', normal: { x: 0, y: 1, z: 0 } },
  { key: 'minZ', oppositeKey: 'maxZ', axis: 'z', normal: { x: 0, y: 0, z: -1 } },
  { key: 'maxZ', oppositeKey: 'minZ', axis: 'z', normal: { x: 0, y: 0, z: 1 } },
];

function getSidePlane(box: Bounds3, { key, axis, normal }: BoxSide): Plane {
  return { normal, distance: normal[axis] * box[key] };
}

/** Returns the planes of the sides of `box` that `bounds` reaches beyond. */
export function listCuttingPlanes(box: Bounds3 | null, bounds: Bounds3): Plane[] {
  if (!box) {
    return [];
  }
  return BOX_SIDES.filter(
    side => getSidePlane(bounds, side).distance > getSidePlane(box, side).distance,
  ).map(side => getSidePlane(box, side));
}
