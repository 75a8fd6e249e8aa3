import {
  convertToWorldPoint,
  convertToWorldVector,
  WORLD_FRAME,
  type Frame3,
} from '../coordinates/frame3';
import { getDirection2, type Point2 } from '../coordinates/point2';
import { scale3, type Point3 } from '../coordinates/point3';
import type { Region } from '../regions/region';
import { getPrismLoops } from './getPrismLoops';
import { createSolid, type Face, type Solid } from './solid';

export interface ExtrusionOptions {
  readonly minZ: number;
  readonly maxZ: number;
  /** The right-handed coordinate system of the region and of `minZ` and `maxZ`. */
  readonly frame?: Frame3;
  /** Tells whether the edge from `start` to `end` is a chord of an arc. */
  readonly isCurvedEdge?: (start: Point2, end: Point2) => boolean;
}

/** Returns the closed prism of `region` along the z axis of `frame`. */
export function extrudeRegion(
  region: Region,
  { minZ, maxZ, frame = WORLD_FRAME, isCurvedEdge }: ExtrusionOptions,
): Solid {
  const { sides, top, bottom } = getPrismLoops(region.map(ring => ring.length));
  const vertices: Point3[] = [];
  const faces: Face[] = [];
  region.forEach(ring =>
    ring.forEach((start, index) => {
      const end = ring[(index + 1) % ring.length];
      const direction = getDirection2(start, end);
      vertices.push(
        convertToWorldPoint(frame, { x: start.x, y: start.y, z: minZ }),
        convertToWorldPoint(frame, { x: start.x, y: start.y, z: maxZ }),
      );
      faces.push({
        loops: sides[faces.length],
        normal: convertToWorldVector(frame, { x: direction.y, y: -direction.x, z: 0 }),
        isCurved: isCurvedEdge?.(start, end) ?? false,
      });
    }),
  );
  faces.push(
    { loops: top, normal: frame.zAxis, isCurved: false },
    { loops: bottom, normal: scale3(frame.zAxis, -1), isCurved: false },
  );
  return createSolid(vertices, faces);
}
