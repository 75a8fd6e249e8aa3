import {
  addZ,
  extrudeRegion,
  getDirection2,
  POINT_TOLERANCE_MM,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { Point2, Region, Solid } from '#shared/domain/geometry';
import type { WallLayout } from '../getWallLayout';
import type { Strip } from '../joins/FacetedCurve';

/** In `region`, x is the distance along the straight base line and y the elevation. */
export function extrudeAcrossWall(
  { curve }: WallLayout,
  region: Region,
  { leftOffset, rightOffset }: Strip,
): Solid {
  const direction = getDirection2(curve.start, curve.end);
  const frame = {
    origin: addZ(curve.start, 0),
    xAxis: addZ(direction, 0),
    yAxis: WORLD_FRAME.zAxis,
    zAxis: { x: direction.y, y: -direction.x, z: 0 },
  };
  return extrudeRegion(region, {
    frame,
    minZ: -leftOffset,
    maxZ: -rightOffset,
    // Only neighbours at a flat angle are drawn as one surface, so a straight slope keeps its edges.
    isCurvedEdge: isSlanted,
  });
}

function isSlanted(start: Point2, end: Point2): boolean {
  return Math.min(Math.abs(end.x - start.x), Math.abs(end.y - start.y)) > POINT_TOLERANCE_MM;
}
