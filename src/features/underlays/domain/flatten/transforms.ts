import {
  convertToWorldPoint,
  convertToWorldVector,
  cross3,
  getLength3,
  normalize3,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { Frame3, Point3, Transform2, Vector3 } from '#shared/domain/geometry';

/** An affine map, as the images of the origin and the axes. It can scale, shear and mirror. */
export type Transform3 = Frame3;

export const UNIT_SCALE: Vector3 = { x: 1, y: 1, z: 1 };

const ARBITRARY_AXIS_LIMIT = 1 / 64;
const CONFORMAL_TOLERANCE = 1e-9;

/** Returns the object coordinate system of `normal`, by the DXF arbitrary axis algorithm. */
export function getObjectFrame(normal: Vector3): Frame3 {
  if (getLength3(normal) === 0) {
    return WORLD_FRAME;
  }
  const zAxis = normalize3(normal);
  const isNearPole = Math.max(Math.abs(zAxis.x), Math.abs(zAxis.y)) < ARBITRARY_AXIS_LIMIT;
  const xAxis = normalize3(cross3(isNearPole ? WORLD_FRAME.yAxis : WORLD_FRAME.zAxis, zAxis));
  return { origin: WORLD_FRAME.origin, xAxis, yAxis: cross3(zAxis, xAxis), zAxis };
}

/** Returns the map that scales, then rotates about z, then moves the origin to `origin`. */
export function createPlacement(origin: Point3, rotation = 0, scale = UNIT_SCALE): Transform3 {
  const cosine = Math.cos(rotation);
  const sine = Math.sin(rotation);
  return {
    origin,
    xAxis: { x: cosine * scale.x, y: sine * scale.x, z: 0 },
    yAxis: { x: -sine * scale.y, y: cosine * scale.y, z: 0 },
    zAxis: { x: 0, y: 0, z: scale.z },
  };
}

/** The last of `transforms` applies first. */
export function composeTransforms(...transforms: Transform3[]): Transform3 {
  return transforms.reduce((outer, inner) => ({
    origin: convertToWorldPoint(outer, inner.origin),
    xAxis: convertToWorldVector(outer, inner.xAxis),
    yAxis: convertToWorldVector(outer, inner.yAxis),
    zAxis: convertToWorldVector(outer, inner.zAxis),
  }));
}

/** Returns the map from the xy plane of `transform` to the plan. */
export function projectTransform({ origin, xAxis, yAxis }: Transform3): Transform2 {
  return { a: xAxis.x, b: xAxis.y, c: yAxis.x, d: yAxis.y, e: origin.x, f: origin.y };
}

/** Returns the map to the plan from the plane at `elevation` along `normal`. */
export function projectObjectPlane(
  transform: Transform3,
  normal: Vector3,
  elevation: number,
): Transform2 {
  const plane = createPlacement({ x: 0, y: 0, z: elevation });
  return projectTransform(composeTransforms(transform, getObjectFrame(normal), plane));
}

/** Tells whether `transform` maps circles to circles. */
export function isConformal({ a, b, c, d }: Transform2): boolean {
  const xSquared = a * a + b * b;
  const deviation = Math.abs(xSquared - c * c - d * d) + Math.abs(a * c + b * d);
  return deviation <= xSquared * CONFORMAL_TOLERANCE;
}
