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
import { projectInterval } from './parallelOverlap';
import { sortByDescendingLength, uniteHeightRanges, type ScannedWall } from './ScannedWall';

/** A face that is lower than its neighbour by more than this is a parapet or a knee wall. */
const HEIGHT_TOLERANCE_MM = 400;
const MINIMUM_COLLINEAR_COSINE = 0.9;

/** How a face lies on the line of a longer one. */
interface CollinearPair {
  readonly longer: ScannedWall;
  readonly shorter: ScannedWall;
  /** Negative if they overlap. */
  readonly gap: number;
  readonly isLongerFirst: boolean;
  readonly isOpposite: boolean;
}

/** Merges repeated scans of a face, and its pieces on both sides of a partition that meets it. */
export function mergeCollinearFaces(faces: readonly ScannedWall[]): ScannedWall[] {
  return mergePairs(faces, ({ longer, shorter, gap, isLongerFirst, isOpposite }) => {
    const { curve } = isLongerFirst ? longer : shorter;
    const isRecess = gap > SAME_FACE_TOLERANCE_MM && isBeforeRecess(curve, faces);
    const isRepeated = gap < -SCAN_JOIN_TOLERANCE_MM;
    return !isOpposite && (isRepeated || (canContinue(longer, shorter) && !isRecess));
  });
}

/**
 * RoomPlan can reduce a partition to one plane whose pieces face different rooms. Thickened to
 * opposite sides, they would touch in only one point.
 */
export function mergeOpposedPieces(walls: readonly ScannedWall[]): ScannedWall[] {
  return mergePairs(
    walls,
    ({ longer, shorter, gap }) =>
      !longer.thickness &&
      !shorter.thickness &&
      Math.abs(gap) <= SAME_FACE_TOLERANCE_MM &&
      canContinue(longer, shorter),
  );
}

function mergePairs(
  faces: readonly ScannedWall[],
  shouldMerge: (pair: CollinearPair) => boolean,
): ScannedWall[] {
  const mergedFaces: ScannedWall[] = [];
  for (const face of sortByDescendingLength(faces)) {
    const index = mergedFaces.findIndex(longer => {
      const pair = findCollinearPair(longer, face);
      return pair !== undefined && shouldMerge(pair);
    });
    if (index < 0) {
      mergedFaces.push(face);
    } else {
      mergedFaces[index] = mergePair(mergedFaces[index], face);
    }
  }
  // A face that has grown may now reach another.
  return mergedFaces.length < faces.length ? mergePairs(mergedFaces, shouldMerge) : mergedFaces;
}

function findCollinearPair(longer: ScannedWall, shorter: ScannedWall): CollinearPair | undefined {
  const { curve } = shorter;
  const positions = [curve.start, curve.end, getCurveMidpoint(curve)].map(point =>
    projectOntoCurve(longer.curve, point),
  );
  if (positions.some(({ leftOffset }) => Math.abs(leftOffset) > SAME_FACE_TOLERANCE_MM)) {
    return undefined;
  }
  const { start, end } = projectInterval(longer.curve, curve);
  const gap = Math.max(start - getCurveLength(longer.curve), -end);
  const isOpposite = positions[0].distanceAlong > positions[1].distanceAlong;
  const isParallel = end - start > MINIMUM_COLLINEAR_COSINE * getCurveLength(curve);
  return isParallel && gap <= MAXIMUM_PARTITION_THICKNESS_MM
    ? { longer, shorter, gap, isLongerFirst: start > 0, isOpposite }
    : undefined;
}

function canContinue(a: ScannedWall, b: ScannedWall): boolean {
  return (
    !a.curve.bulge &&
    Math.abs(a.top - b.top) <= HEIGHT_TOLERANCE_MM &&
    Math.abs(a.bottom - b.bottom) <= HEIGHT_TOLERANCE_MM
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
    Math.min(start.distanceAlong, end.distanceAlong, 0),
    Math.max(start.distanceAlong, end.distanceAlong, length),
  );
  return {
    ...uniteHeightRanges(longer, shorter),
    curve: offsetCurve(span, (weight * (start.leftOffset + end.leftOffset)) / 2),
  };
}
