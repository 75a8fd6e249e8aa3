import {
  addScaled2,
  getLength3,
  getPlaneZ,
  getRegionArea,
  getTotalArea,
  getTotalLoopLength,
  LENGTH_PRECISION_MM,
  offsetPlane,
  subtract3,
  uniteRegions,
} from '#shared/domain/geometry';
import type { DirectedEdge, Point3, Region } from '#shared/domain/geometry';
import { FACE_TOLERANCE_MM } from '../RoofFace';
import type { MitredFace } from './mitreFaces';

/** Tells whether the faces that meet along an edge of the underside also meet all along its top. */
export function hasClosedTop(faces: readonly MitredFace[], thickness: number): boolean {
  const tops = faces.map(face => getTopLoops(face, thickness));
  const joints = faces.flatMap((face, index) => listJoints(face, tops[index]));
  const isNear = (a: Point3, b: Point3): boolean => getLength3(subtract3(a, b)) < FACE_TOLERANCE_MM;
  return (
    !tops.some(isSelfCrossing) &&
    joints.every(({ start, end }) =>
      joints.some(other => isNear(start, other.end) && isNear(end, other.start)),
    )
  );
}

function getTopLoops({ plane, loops }: MitredFace, thickness: number): Point3[][] {
  const topPlane = offsetPlane(plane, thickness);
  return loops.map(loop =>
    loop
      .map(({ point, drift }) => addScaled2(point, drift, thickness))
      .map(point => ({ ...point, z: getPlaneZ(topPlane, point) })),
  );
}

function listJoints({ loops }: MitredFace, topLoops: readonly Point3[][]): DirectedEdge<Point3>[] {
  return topLoops.flatMap((points, loopIndex) =>
    points
      .map((start, index) => ({ start, end: points[(index + 1) % points.length] }))
      .filter((_edge, index) => !loops[loopIndex][index].isFreeEdge),
  );
}

/** A part that is turned inside out reduces the signed area, and increases that of the union. */
function isSelfCrossing(region: Region): boolean {
  const excessArea = getTotalArea(uniteRegions([region])) - getRegionArea(region);
  return excessArea > LENGTH_PRECISION_MM * getTotalLoopLength(region);
}
