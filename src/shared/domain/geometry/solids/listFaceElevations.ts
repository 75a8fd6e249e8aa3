import { dot2, subtract2, type Point2 } from '../coordinates/point2';
import { isPointInRegion } from '../regions/region';
import type { Face, Solid } from './solid';

/** Returns the z at which a vertical line through `point` meets `faces`, which must not be vertical. */
export function listFaceElevations(
  { vertices }: Solid,
  faces: readonly Face[],
  point: Point2,
): number[] {
  return faces.flatMap(({ loops, normal }) => {
    const region = loops.map(loop => loop.map(index => vertices[index]));
    const [[corner]] = region;
    return isPointInRegion(point, region)
      ? corner.z - dot2(normal, subtract2(point, corner)) / normal.z
      : [];
  });
}
