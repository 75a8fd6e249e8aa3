import type { Point3, Vector3 } from './point3';

/** An orthonormal coordinate system. */
export interface Frame3 {
  readonly origin: Point3;
  readonly xAxis: Vector3;
  readonly yAxis: Vector3;
  readonly zAxis: Vector3;
}

export const WORLD_FRAME: Frame3 = {
  origin: { x: 0, y: 0, z: 0 },
  xAxis: { x: 1, y: 0, z: 0 },
  yAxis: { x: 0, y: 1, z: 0 },
  zAxis: { x: 0, y: 0, z: 1 },
};

export function convertToWorldVector(
  { xAxis, yAxis, zAxis }: Frame3,
  { x, y, z }: Vector3,
): Vector3 {
  return {
    x: xAxis.x * x + yAxis.x * y + zAxis.x * z,
    y: xAxis.y * x + yAxis.y * y + zAxis.y * z,
    z: xAxis.z * x + yAxis.z * y + zAxis.z * z,
  };
}

export function convertToWorldPoint(frame: Frame3, localPoint: Point3): Point3 {
  const { x, y, z } = convertToWorldVector(frame, localPoint);
  return { x: x + frame.origin.x, y: y + frame.origin.y, z: z + frame.origin.z };
}

export function convertToLocalPoint(
  { origin, xAxis, yAxis, zAxis }: Frame3,
  point: Point3,
): Point3 {
  const x = point.x - origin.x;
  const y = point.y - origin.y;
  const z = point.z - origin.z;
  return {
    x: xAxis.x * x + xAxis.y * y + xAxis.z * z,
    y: yAxis.x * x + yAxis.y * y + yAxis.z * z,
    z: zAxis.x * x + zAxis.y * y + zAxis.z * z,
  };
}
