import type { CurtainWall, Id, ModelReader } from '#features/model/domain';
import {
  cross2,
  dot2,
  getBoundsCorners,
  getDirection2,
  isSamePoint2,
  scale2,
} from '#shared/domain/geometry';
import type { Point2, Ring, Vector2 } from '#shared/domain/geometry';
import { convertToPlanRing, createPlanFrame } from '../structure/planFrame';
import type { Profile } from '../structure/profile/readProfile';
import { getCurtainEnd } from './getCurtainEnd';
import { readMullionProfiles } from './getCurtainGrid';

/** A vertical mullion. */
export interface Post {
  readonly ring: Ring;
  readonly materialId: Id;
  /** From the grid line to the side of the post, which is square to the adjacent bay. */
  readonly reach: number;
}

/** Returns a post for each of `points`, the vertical grid lines in plan. */
export function layOutPosts(
  model: ModelReader,
  wall: CurtainWall,
  points: readonly Point2[],
): Post[] {
  const { interior, border } = readMullionProfiles(wall, model);
  return points.map((point, index) => {
    const [first, second] = [points[index - 1], points[index + 1]]
      .filter(Boolean)
      .map(other => getDirection2(point, other));
    if (second) {
      return createInteriorPost(point, [first, second], interior);
    }
    const { corner, setback } = getCurtainEnd(model, wall, point, scale2(first, -1));
    return corner
      ? createHalfPost(point, [first, corner.direction], border, corner.depth)
      : createEndPost(point, first, border, setback);
  });
}

/** The unit directions from a post into its two bays. */
type BayDirections = readonly [Vector2, Vector2];

function createEndPost(
  point: Point2,
  direction: Vector2,
  { width, depth, materialId }: Profile,
  setback: number,
): Post {
  const reach = setback + width;
  const localRing = getBoundsCorners({
    minX: setback,
    minY: -depth / 2,
    maxX: reach,
    maxY: depth / 2,
  });
  return {
    ring: convertToPlanRing(createPlanFrame(point, direction), localRing),
    reach,
    materialId,
  };
}

/** Returns the part of a post from the mitre to the first bay. Two of them make a corner post. */
function createHalfPost(
  point: Point2,
  [direction, otherDirection]: BayDirections,
  profile: Profile,
  otherDepth = 0,
): Post {
  const { width, depth, materialId } = profile;
  const mitreSlope = cross2(direction, otherDirection) / (1 - dot2(direction, otherDirection));
  const reach = Math.max(width, Math.max(depth, otherDepth) * Math.abs(mitreSlope)) / 2;
  const localRing = [
    { x: (-mitreSlope * depth) / 2, y: -depth / 2 },
    { x: reach, y: -depth / 2 },
    { x: reach, y: depth / 2 },
    { x: (mitreSlope * depth) / 2, y: depth / 2 },
  ];
  return {
    ring: removeRepeatedPoints(convertToPlanRing(createPlanFrame(point, direction), localRing)),
    reach,
    materialId,
  };
}

/** On an arc the post is a trapezoid, so that each bay meets it squarely. */
function createInteriorPost(point: Point2, directions: BayDirections, profile: Profile): Post {
  const { reach, materialId } = createHalfPost(point, directions, profile);
  const side = [-1, 1].map(sign => ({ x: reach, y: (sign * profile.depth) / 2 }));
  const ring = directions.flatMap(direction =>
    convertToPlanRing(createPlanFrame(point, direction), side),
  );
  return { ring: removeRepeatedPoints(ring), reach, materialId };
}

function removeRepeatedPoints(ring: Ring): Ring {
  return ring.filter((point, index) => !isSamePoint2(point, ring[(index + 1) % ring.length]));
}
