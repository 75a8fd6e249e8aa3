import {
  getCurveLength,
  getCurveMidpoint,
  isSamePoint2,
  offsetCurve,
  projectOntoCurve,
  sliceCurve,
  type Curve,
} from '#shared/domain/geometry';
import {
  MAXIMUM_PARTITION_THICKNESS_MM,
  SAME_FACE_TOLERANCE_MM,
  SCAN_JOIN_TOLERANCE_MM,
} from '../scanTolerances';
import { sortByDescendingLength, uniteHeightRanges, type ScannedWall } from './ScannedWall';

/** A face that is lower than its neighbour by more than this is a parapet or a knee wall. */
const HEIGHT_TOLERANCE_MM = 400;

/** Merges repeated scans of a face, and its pieces on both sides of a partition that meets it. */
export function mergeCollinearFaces(faces: readonly ScannedWall[]): ScannedWall[] {
  const mergedFaces: ScannedWall[] = [];
  for (const face of sortByDescendingLength(faces)) {
    const index = mergedFaces.findIndex(longer => isSameFace(longer, face, faces));
    if (index < 0) {
      mergedFaces.push(face);
    } else {
      mergedFaces[index] = mergePair(mergedFaces[index], face);
    }
  }
  // A face that has grown may now reach another.
  return mergedFaces.length < faces.length ? mergeCollinearFaces(mergedFaces) : mergedFaces;
}

function isSameFace(
  longer: ScannedWall,
  shorter: ScannedWall,
  faces: readonly ScannedWall[],
): boolean {
  const { curve } = shorter;
  const positions = [curve.start, curve.end, getCurveMidpoint(curve)].map(point =>
    projectOntoCurve(longer.curve, point),
  );
  const [start, end] = positions.map(position => position.distanceAlong);
  const isCollinear =
    end - start > 0.9 * getCurveLength(curve) &&
    positions.every(({ leftOffset }) => Math.abs(leftOffset) <= SAME_FACE_TOLERANCE_MM);
  const gap = Math.max(start - getCurveLength(longer.curve), -end);
  if (!isCollinear || gap > MAXIMUM_PARTITION_THICKNESS_MM) {
    return false;
  }
  if (gap < -SCAN_JOIN_TOLERANCE_MM) {
    return true;
  }
  return (
    !longer.curve.bulge &&
    Math.abs(longer.top - shorter.top) <= HEIGHT_TOLERANCE_MM &&
    Math.abs(longer.bottom - shorter.bottom) <= HEIGHT_TOLERANCE_MM &&
    (gap <= SAME_FACE_TOLERANCE_MM || !isBeforeRecess(start > 0 ? longer.curve : curve, faces))
  );
}

function isBeforeRecess(curve: Curve, faces: readonly ScannedWall[]): boolean {
  return faces.some(
    ({ curve: next }) =>
      isSamePoint2(next.start, curve.end, SAME_FACE_TOLERANCE_MM) &&
      projectOntoCurve(curve, next.end).leftOffset > SAME_FACE_TOLERANCE_MM,
  );
}

/** The result keeps the direction of `longer`, so a squared face stays square. */
function mergePair(longer: ScannedWall, shorter: ScannedWall): ScannedWall {
  const length = getCurveLength(longer.curve);
  const start = projectOntoCurve(longer.curve, shorter.curve.start);
  const end = projectOntoCurve(longer.curve, shorter.curve.end);
  const weight = 1 - length / (length + getCurveLength(shorter.curve));
  const span = sliceCurve(
    longer.curve,
    Math.min(start.distanceAlong, 0),
    Math.max(end.distanceAlong, length),
  );
  return {
    ...uniteHeightRanges(longer, shorter),
    curve: offsetCurve(span, (weight * (start.leftOffset + end.leftOffset)) / 2),
  };
}
