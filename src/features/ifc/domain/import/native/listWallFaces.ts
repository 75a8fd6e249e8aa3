import { cross2, dot2, getCurveTangent, type Point3, type Vector3 } from '#shared/domain/geometry';
import { isSlopedFace } from './isSameShape';
import { convertToWallPoints, type MeasuredWall } from './measureWall';

/** x runs along the centre line, y to its left and z up. */
export interface WallFace {
  readonly loops: readonly (readonly Point3[])[];
  readonly normal: Vector3;
  readonly isSloped: boolean;
}

export function listWallFaces({ shape, centreLine }: MeasuredWall): WallFace[] {
  return shape.solids.flatMap(({ vertices, faces }) => {
    const points = convertToWallPoints(centreLine, vertices);
    return faces.map(face => {
      const { loops, normal } = face;
      const tangent = getCurveTangent(centreLine, points[loops[0][0]].x);
      return {
        loops: loops.map(loop => loop.map(index => points[index])),
        normal: { x: dot2(tangent, normal), y: cross2(tangent, normal), z: normal.z },
        isSloped: isSlopedFace(face, vertices),
      };
    });
  });
}
