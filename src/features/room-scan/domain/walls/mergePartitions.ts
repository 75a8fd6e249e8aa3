import { findMaximumBy } from '#shared/domain/collections';
import { getCurveMidpoint, offsetCurve, sliceCurve, type Curve } from '#shared/domain/geometry';
import { MAXIMUM_PARTITION_THICKNESS_MM, SAME_FACE_TOLERANCE_MM } from '../scanTolerances';
import { findParallelOverlap, listRemainders, projectInterval } from './parallelOverlap';
import type { ParallelOverlap } from './parallelOverlap';
import {
  getBandDistance,
  getMeasuredBand,
  roundThickness,
  sortByDescendingLength,
  uniteHeightRanges,
  type ScannedWall,
} from './ScannedWall';

interface BackFace {
  readonly face: ScannedWall;
  readonly overlap: ParallelOverlap;
}

/** Replaces each two faces that stand back to back by one wall that fills the space between them. */
export function mergePartitions(faces: readonly ScannedWall[]): ScannedWall[] {
  const walls: ScannedWall[] = [];
  let pendingFaces = sortByDescendingLength(faces);
  while (pendingFaces.length > 0) {
    const [face, ...candidates] = pendingFaces;
    const back = findBackFace(face, candidates);
    const others = candidates.filter(candidate => candidate !== back?.face);
    const [wall, ...remainders] = back ? mergePair(face, back, others) : [face];
    walls.push(wall);
    pendingFaces = [...remainders, ...others];
  }
  return sortByDescendingLength(walls).filter(
    (wall, index, sorted) => !sorted.slice(0, index).some(longer => isPartOf(wall, longer)),
  );
}

function findBackFace(front: ScannedWall, faces: readonly ScannedWall[]): BackFace | undefined {
  const backFaces = faces.flatMap(face => {
    const overlap = findParallelOverlap(front.curve, face.curve);
    const isBehind =
      overlap?.isOpposite &&
      overlap.end - overlap.start > SAME_FACE_TOLERANCE_MM &&
      overlap.leftOffset >= -SAME_FACE_TOLERANCE_MM &&
      overlap.leftOffset <= MAXIMUM_PARTITION_THICKNESS_MM;
    return isBehind ? [{ face, overlap }] : [];
  });
  return findMaximumBy(backFaces, ({ overlap }) => overlap.end - overlap.start);
}

/**
 * Returns the partition, then the parts of both faces that back onto one of `others`. The partition
 * continues along any other part that only one of the faces has.
 */
function mergePair(
  front: ScannedWall,
  { face: back, overlap }: BackFace,
  others: readonly ScannedWall[],
): ScannedWall[] {
  const parts = [...listPartsBeyond(front, back.curve), ...listPartsBeyond(back, front.curve)];
  const remainders = parts.filter(part => findBackFace(part, others));
  const extensions = parts
    .filter(part => !remainders.includes(part))
    .map(part => projectInterval(front.curve, part.curve));
  const span = sliceCurve(
    front.curve,
    Math.min(overlap.start, ...extensions.map(({ start }) => start)),
    Math.max(overlap.end, ...extensions.map(({ end }) => end)),
  );
  const thickness = roundThickness(overlap.leftOffset);
  const curve = offsetCurve(span, (overlap.leftOffset - thickness) / 2);
  return [{ ...uniteHeightRanges(front, back), curve, thickness }, ...remainders];
}

function listPartsBeyond(face: ScannedWall, other: Curve): ScannedWall[] {
  return listRemainders(face.curve, [projectInterval(face.curve, other)], 1).map(
    ({ start, end }) => ({ ...face, curve: sliceCurve(face.curve, start, end) }),
  );
}

/** True for the narrow face at the free end of `partition`, and for a pier's second pair of faces. */
function isPartOf({ curve }: ScannedWall, partition: ScannedWall): boolean {
  return (
    partition.thickness !== undefined &&
    [curve.start, curve.end, getCurveMidpoint(curve)].every(
      point => getBandDistance(getMeasuredBand(partition), point) <= SAME_FACE_TOLERANCE_MM,
    )
  );
}
