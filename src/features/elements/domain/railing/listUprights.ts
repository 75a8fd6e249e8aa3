import {
  getCurveLength,
  getCurveTangent,
  getLength3,
  POINT_TOLERANCE_MM,
  subtract3,
} from '#shared/domain/geometry';
import type { Point3, Vector2 } from '#shared/domain/geometry';
import { getFootElevation, getSpanPoint, type RailingSpan } from './RailingSpan';

/** A post or a baluster. */
export interface Upright {
  /** On the railing's base line. */
  readonly point: Point3;
  readonly direction: Vector2;
  readonly footElevation: number;
}

/** The short spans at a landing would otherwise have a cluster of posts. */
const MINIMUM_POST_DISTANCE_MM = 350;

/** More than any valid railing has. Only a damaged file exceeds it. */
const MAXIMUM_GAP_COUNT = 20_000;

/** Divides each span into equal bays, and each bay equally. The spacings are maxima in plan. */
export function listUprights(
  spans: readonly RailingSpan[],
  postSpacing: number,
  balusterSpacing: number,
): { posts: Upright[]; balusters: Upright[] } {
  const endPost = createUpright(spans[spans.length - 1], 1);
  const posts = [endPost];
  const balusters: Upright[] = [];
  // From the top down, so that the highest post of a cluster is the one that stays.
  for (const span of spans.slice().reverse()) {
    const length = getCurveLength(span.curve) - POINT_TOLERANCE_MM;
    const bayCount = Math.ceil(length / postSpacing);
    const gapsPerBay = Math.ceil(length / bayCount / balusterSpacing);
    const gapCount = bayCount * gapsPerBay;
    if (gapCount > MAXIMUM_GAP_COUNT) {
      throw new RangeError(`gapCount must be at most ${MAXIMUM_GAP_COUNT}, received ${gapCount}`);
    }
    for (let index = gapCount - 1; index >= 0; index--) {
      const upright = createUpright(span, index / gapCount);
      const isStart = span === spans[0] && index === 0;
      const isClear = getDistance(upright, posts[posts.length - 1]) >= MINIMUM_POST_DISTANCE_MM;
      (isStart || (index % gapsPerBay === 0 && isClear) ? posts : balusters).push(upright);
    }
  }
  const isClosed = getDistance(endPost, posts[posts.length - 1]) < POINT_TOLERANCE_MM;
  return { posts: isClosed ? posts.slice(1) : posts, balusters };
}

function getDistance(a: Upright, b: Upright): number {
  return getLength3(subtract3(a.point, b.point));
}

function createUpright(span: RailingSpan, ratio: number): Upright {
  const point = getSpanPoint(span, ratio);
  return {
    point,
    direction: getCurveTangent(span.curve, ratio * getCurveLength(span.curve)),
    footElevation: getFootElevation(span, point.z),
  };
}
