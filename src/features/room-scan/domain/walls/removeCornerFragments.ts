import { findMinimumBy } from '#shared/domain/collections';
import {
  cross2,
  getCurveDistance,
  getCurveLength,
  getNearestTangent,
} from '#shared/domain/geometry';
import type { Point2, Vector2 } from '#shared/domain/geometry';
import { SAME_FACE_TOLERANCE_MM, SCAN_JOIN_TOLERANCE_MM } from '../scanTolerances';
import type { ScannedWall } from './ScannedWall';

/** The gap that a fragment leaves must be one that joining closes. */
const MAXIMUM_FRAGMENT_LENGTH_MM = 0.8 * SCAN_JOIN_TOLERANCE_MM;
const MINIMUM_CORNER_SINE = 0.5;

/** RoomPlan closes a corner that it did not see with a short diagonal. A step in a wall stays. */
export function removeCornerFragments(faces: readonly ScannedWall[]): ScannedWall[] {
  const longFaces = faces.filter(({ curve }) => getCurveLength(curve) > MAXIMUM_FRAGMENT_LENGTH_MM);
  return faces.filter(face => longFaces.includes(face) || !isAcrossCorner(face, longFaces));
}

function isAcrossCorner({ curve }: ScannedWall, faces: readonly ScannedWall[]): boolean {
  const before = findFaceDirection(curve.start, faces);
  const after = findFaceDirection(curve.end, faces);
  return (
    before !== undefined &&
    after !== undefined &&
    Math.abs(cross2(before, after)) >= MINIMUM_CORNER_SINE
  );
}

function findFaceDirection(point: Point2, faces: readonly ScannedWall[]): Vector2 | undefined {
  const face = findMinimumBy(faces, ({ curve }) => getCurveDistance(curve, point));
  return face && getCurveDistance(face.curve, point) <= SAME_FACE_TOLERANCE_MM
    ? getNearestTangent(face.curve, point)
    : undefined;
}
