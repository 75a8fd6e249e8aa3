import {
  expandBounds2,
  getLongestSide,
  hasBoundsOverlap2,
  type Bounds2,
} from '#shared/domain/geometry';
import { mergePrimitiveBounds, type FlatPrimitive } from './FlatPrimitive';

/** The share of the primitives, on each side, that can be outliers. */
const OUTLIER_SHARE = 0.02;

/** An outlier is this many times further from the rest than the rest is large. */
const OUTLIER_GAP_RATIO = 20;

const MINIMUM_PRIMITIVE_COUNT = 5;

interface MainBounds {
  readonly mainBounds: Bounds2;
  readonly outlierCount: number;
}

/** Grows the bounds from the middle of the drawing until only distant primitives are left. */
export function findMainBounds(primitives: readonly FlatPrimitive[]): MainBounds {
  let mainBounds = findCoreBounds(primitives) ?? mergePrimitiveBounds(primitives);
  let includedCount = 0;
  for (;;) {
    const searchBounds = expandBounds2(mainBounds, getLongestSide(mainBounds) * OUTLIER_GAP_RATIO);
    const included = primitives.filter(({ bounds }) => hasBoundsOverlap2(bounds, searchBounds));
    if (included.length <= includedCount) {
      return { mainBounds, outlierCount: primitives.length - includedCount };
    }
    includedCount = included.length;
    mainBounds = mergePrimitiveBounds(included);
  }
}

/** Ignores pattern lines, since one small hatch can have most of the primitives. */
function findCoreBounds(primitives: readonly FlatPrimitive[]): Bounds2 | undefined {
  const candidates = primitives.filter(({ style }) => !style.isPattern);
  if (candidates.length < MINIMUM_PRIMITIVE_COUNT) {
    return undefined;
  }
  const lowRank = Math.ceil(candidates.length * OUTLIER_SHARE);
  const highRank = candidates.length - 1 - lowRank;
  const getRankedValue = (side: keyof Bounds2, rank: number): number =>
    new Float64Array(candidates.map(({ bounds }) => bounds[side])).sort()[rank];
  const coreBounds = {
    minX: getRankedValue('minX', lowRank),
    minY: getRankedValue('minY', lowRank),
    maxX: getRankedValue('maxX', highRank),
    maxY: getRankedValue('maxY', highRank),
  };
  return getLongestSide(coreBounds) > 0 ? coreBounds : undefined;
}
