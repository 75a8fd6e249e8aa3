import type { ModelReader } from '#features/model/domain';
import { cross2, dot2, JOIN_TOLERANCE_MM } from '#shared/domain/geometry';
import {
  createEndArm,
  getDepth,
  getEndIndex,
  isNearlyParallel,
  type Arm,
  type EndPair,
} from './arm';
import { compareLengths } from './compareWalls';
import { findJunction } from './findJunction';
import { compareDirectionProducts } from './rankEnds';
import { traceSeam, type Seam } from './traceSeam';

/** Two wall ends that continue each other. */
export interface Corner {
  readonly pair: EndPair;
  /** Absent if the walls are so nearly in line that their faces do not cross near the junction. */
  readonly seam?: Seam;
}

/** The cosine of about 78°. It leaves right angles clear of the threshold. */
const ACUTE_CORNER_MINIMUM_COSINE = 0.2;

/** Of the pairs that can be joined, prefers the thickest, then one type, then the straightest. */
export function findCorner(model: ModelReader, rankedEnds: readonly Arm[]): Corner | undefined {
  let corner: Corner | undefined;
  rankedEnds.forEach((first, index) =>
    rankedEnds.slice(index + 1).forEach(second => {
      if (!corner || comparePairs([first, second], corner.pair) < 0) {
        corner = joinPair(model, [first, second]) ?? corner;
      }
    }),
  );
  return corner;
}

function comparePairs(a: EndPair, b: EndPair): number {
  return (
    compareLengths(b[1].shape.layout.thickness, a[1].shape.layout.thickness) ||
    Number(hasOneType(b)) - Number(hasOneType(a)) ||
    compareDirectionProducts(getCosine(a), getCosine(b))
  );
}

export function isAcuteCorner(pair: EndPair): boolean {
  return getCosine(pair) > ACUTE_CORNER_MINIMUM_COSINE;
}

function getCosine(pair: EndPair): number {
  return dot2(pair[0].direction, pair[1].direction);
}

function hasOneType(pair: EndPair): boolean {
  return pair[0].shape.wall.typeId === pair[1].shape.wall.typeId;
}

function joinPair(model: ModelReader, pair: EndPair): Corner | undefined {
  const isObtuse = compareDirectionProducts(getCosine(pair), 0) < 0;
  const isInLine = isObtuse
    ? isNearlyParallel(pair[0], pair[1])
    : compareDirectionProducts(cross2(pair[0].direction, pair[1].direction), 0) === 0;
  const seam = isInLine ? undefined : traceSeam(pair);
  if (!seam) {
    return isObtuse ? { pair } : undefined;
  }
  // A seam that is longer than one wall would take from the other an area that nothing fills,
  // unless the short wall continues in a third one, as in a small step of a facade.
  const isTooShort = (arm: Arm): boolean =>
    seam.points.some(point => getDepth(arm, point) > arm.length + JOIN_TOLERANCE_MM) &&
    (isAcuteCorner(pair) || !isContinued(model, arm));
  return pair.some(isTooShort) ? undefined : { pair, seam };
}

function isContinued(model: ModelReader, arm: Arm): boolean {
  return findJunction(model, createEndArm(arm.shape, 1 - getEndIndex(arm))).ends.length > 0;
}
