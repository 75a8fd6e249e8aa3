import { IFC4 } from 'web-ifc';
import { normalize3, PARALLEL_TOLERANCE, type Point3, type Vector3 } from '#shared/domain/geometry';
import type { StepEntity } from '../StepFile';

/** Returns the `IfcDirection` in the attribute `name` as a unit vector. */
export function findDirection(owner: StepEntity | undefined, name: string): Vector3 | undefined {
  const [x = 0, y = 0, z = 0] = owner?.findEntity(name)?.listNumbers('DirectionRatios') ?? [];
  return Math.hypot(x, y, z) > 0 ? normalize3({ x, y, z }) : undefined;
}

export function isAlongXAxis({ y, z }: Vector3): boolean {
  return Math.hypot(y, z) < PARALLEL_TOLERANCE;
}

export function createDirection(ratios: readonly number[]): IFC4.IfcDirection {
  return new IFC4.IfcDirection(ratios.map(ratio => new IFC4.IfcReal(ratio)));
}

export function createPoint(coordinates: readonly number[]): IFC4.IfcCartesianPoint {
  return new IFC4.IfcCartesianPoint(coordinates.map(value => new IFC4.IfcLengthMeasure(value)));
}

/** Returns the points of an `IfcCartesianPointList2D` or `IfcCartesianPointList3D`. */
export function listCoordinatePoints(pointList: StepEntity | undefined): Point3[] {
  const coordinates = pointList?.listNumbers('CoordList') ?? [];
  const stride = pointList?.getClassName() === 'IfcCartesianPointList3D' ? 3 : 2;
  return Array.from({ length: coordinates.length / stride }, (_, index) => {
    const [x, y, z = 0] = coordinates.slice(stride * index, stride * (index + 1));
    return { x, y, z };
  });
}
