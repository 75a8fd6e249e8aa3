import { convertToWorldPoint, convertToWorldVector, type Frame3 } from '../coordinates/frame3';
import { cross3, dot3, normalize3, scale3, type Point3 } from '../coordinates/point3';
import { createSolid, type Solid } from '../solids/solid';

/** An invertible affine map, as 12 numbers: its x, y and z axes, and then its origin. */
export type AffineMatrix = readonly number[];

function getColumns(matrix: AffineMatrix): Record<'xAxis' | 'yAxis' | 'zAxis' | 'origin', Point3> {
  const getColumn = (offset: number): Point3 => ({
    x: matrix[offset],
    y: matrix[offset + 1],
    z: matrix[offset + 2],
  });
  return { xAxis: getColumn(0), yAxis: getColumn(3), zAxis: getColumn(6), origin: getColumn(9) };
}

/** The axes of `frame` may be scaled or left-handed. */
export function convertFrameToMatrix({ xAxis, yAxis, zAxis, origin }: Frame3): number[] {
  const matrix: number[] = [];
  [xAxis, yAxis, zAxis, origin].forEach(({ x, y, z }) => matrix.push(x, y, z));
  return matrix;
}

/** Returns the map that applies `inner` and then `outer`. */
export function multiplyMatrices(outer: AffineMatrix, inner: AffineMatrix): number[] {
  const frame = getColumns(outer);
  const { xAxis, yAxis, zAxis, origin } = getColumns(inner);
  return convertFrameToMatrix({
    xAxis: convertToWorldVector(frame, xAxis),
    yAxis: convertToWorldVector(frame, yAxis),
    zAxis: convertToWorldVector(frame, zAxis),
    origin: convertToWorldPoint(frame, origin),
  });
}

/** Returns the map from world coordinates to those of the orthonormal `frame`. */
export function invertFrame({ xAxis, yAxis, zAxis, origin }: Frame3): number[] {
  const axes = [xAxis, yAxis, zAxis];
  return (['x', 'y', 'z'] as const)
    .flatMap(coordinate => axes.map(axis => axis[coordinate]))
    .concat(axes.map(axis => -dot3(axis, origin)));
}

export function applyMatrixToPoints(matrix: AffineMatrix, points: readonly Point3[]): Point3[] {
  const columns = getColumns(matrix);
  return points.map(point => convertToWorldPoint(columns, point));
}

export function applyMatrixToSolid(matrix: AffineMatrix, { vertices, faces }: Solid): Solid {
  const { xAxis, yAxis, zAxis, origin } = getColumns(matrix);
  const sign = dot3(xAxis, cross3(yAxis, zAxis)) < 0 ? -1 : 1;
  // Normals map by the inverse transpose, which is proportional to the cofactors.
  const cofactors = {
    origin,
    xAxis: scale3(cross3(yAxis, zAxis), sign),
    yAxis: scale3(cross3(zAxis, xAxis), sign),
    zAxis: scale3(cross3(xAxis, yAxis), sign),
  };
  return createSolid(
    applyMatrixToPoints(matrix, vertices),
    faces.map(({ loops, normal, isCurved }) => ({
      loops: sign < 0 ? loops.map(loop => loop.slice().reverse()) : loops,
      normal: normalize3(convertToWorldVector(cofactors, normal)),
      isCurved,
    })),
  );
}
