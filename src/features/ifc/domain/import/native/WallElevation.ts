import type { Recess } from '#features/model/domain';
import { calculateBounds2, isPointInBounds2, isPointInRegions } from '#shared/domain/geometry';
import type { Bounds2, Point2, Region } from '#shared/domain/geometry';
import { listDistinctValues } from './coverWithRectangles';
import { SHAPE_TOLERANCE_MM } from './isSameShape';
import { listWallFaces, type WallFace } from './listWallFaces';
import type { MeasuredWall } from './measureWall';

interface ProjectedFace extends WallFace {
  readonly region: Region;
  readonly bounds: Bounds2;
}

const SIDE_SIGNS = { left: 1, right: -1 };
const EDGE_ON_MAXIMUM_NORMAL_Y = 0.01;
const PARALLEL_MINIMUM_NORMAL_Y = 0.9999;

/** The body of a wall, seen from its sides. x runs along the centre line, and y is the elevation. */
export class WallElevation {
  readonly points: readonly Point2[];
  private readonly faces: readonly ProjectedFace[];
  private readonly thickness: number;

  constructor(wall: MeasuredWall) {
    this.thickness = wall.thickness;
    this.faces = listWallFaces(wall)
      .filter(({ normal }) => Math.abs(normal.y) > EDGE_ON_MAXIMUM_NORMAL_Y)
      .map(face => {
        const region = face.loops.map(loop => loop.map(({ x, z }) => ({ x, y: z })));
        return { ...face, region, bounds: calculateBounds2(region[0]) };
      });
    this.points = this.faces.flatMap(({ region }) => region.flat());
  }

  /** Returns the distance from the face on `side` to the body, or Infinity where there is none. */
  measureDepth(point: Point2, side: Recess['side']): number {
    const depths = this.faces
      .filter(face => isOnFace(point, face))
      .map(({ loops: [[origin]], normal }) => {
        const rise = normal.x * (point.x - origin.x) + normal.z * (point.y - origin.z);
        return this.convertToDepth(origin.y - rise / normal.y, side);
      });
    return Math.min(...depths);
  }

  isEmptyAt(point: Point2): boolean {
    return !this.faces.some(face => isOnFace(point, face));
  }

  /** Returns the depths of the faces that point to `side` from inside the wall's thickness. */
  listInnerDepths(side: Recess['side']): number[] {
    return listDistinctValues(
      this.faces
        .filter(({ normal }) => normal.y * SIDE_SIGNS[side] > PARALLEL_MINIMUM_NORMAL_Y)
        .map(({ loops }) => this.convertToDepth(loops[0][0].y, side))
        .filter(depth => depth > SHAPE_TOLERANCE_MM),
    );
  }

  private convertToDepth(leftOffset: number, side: Recess['side']): number {
    return this.thickness / 2 - leftOffset * SIDE_SIGNS[side];
  }
}

function isOnFace(point: Point2, { bounds, region }: ProjectedFace): boolean {
  return isPointInBounds2(point, bounds) && isPointInRegions(point, [region]);
}
