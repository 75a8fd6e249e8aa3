import {
  add2,
  addScaled2,
  cross2,
  dot2,
  findArc,
  findNearestIntersection,
  getCurveTangent,
  getDirection2,
  getLeftNormal,
  getNearestTangent,
  isSamePoint2,
  subtract2,
} from '#shared/domain/geometry';
import type { Point2, Vector2 } from '#shared/domain/geometry';
import { getReadingDirection } from '../graphics/createLabel';
import {
  getClosestReferencePoint,
  isPointCurve,
  type ResolvedReference,
} from '../references/resolveReferences';

/** The distance between parallel chains, in paper mm. */
export const CHAIN_SPACING = 8;

/** Closer stations would give a segment that rounds to zero. */
const MINIMUM_SEGMENT_MM = 0.5;

/** The sine of the smallest angle at which a line has a usable crossing with the dimension line. */
const MINIMUM_CROSSING_SINE = 0.17;

/** Where a reference meets the dimension line. */
export interface Station {
  readonly reference: ResolvedReference;
  /** From the origin of the chain. */
  readonly distance: number;
  readonly point: Point2;
}

export interface Chain {
  readonly origin: Point2;
  /** The direction in which the values read. */
  readonly direction: Vector2;
  /** At least two, sorted by distance. */
  readonly stations: readonly Station[];
}

/** The dimension line passes through `origin`. Returns undefined if there is no segment. */
export function layOutChain(
  references: readonly ResolvedReference[],
  origin: Point2,
): Chain | undefined {
  const direction = findChainDirection(references, origin);
  if (!direction) {
    return undefined;
  }
  const stations: Station[] = [];
  for (const reference of references) {
    const distance = findCrossingDistance(reference, origin, direction);
    if (
      distance !== undefined &&
      stations.every(other => Math.abs(other.distance - distance) >= MINIMUM_SEGMENT_MM)
    ) {
      stations.push({ reference, distance, point: addScaled2(origin, direction, distance) });
    }
  }
  stations.sort((a, b) => a.distance - b.distance);
  return stations.length > 1 ? { origin, direction, stations } : undefined;
}

/** A chain is square to its first line. Without lines it is parallel to its first two points. */
function findChainDirection(
  references: readonly ResolvedReference[],
  origin: Point2,
): Vector2 | undefined {
  const curves = references.map(({ curve }) => curve);
  const line = curves.find(curve => !isPointCurve(curve));
  if (line) {
    const tangent = getNearestTangent(line, origin);
    return getReadingDirection(getLeftNormal(tangent));
  }
  const second = curves.find(({ start }) => !isSamePoint2(start, curves[0].start));
  return second && getReadingDirection(getDirection2(curves[0].start, second.start));
}

function findCrossingDistance(
  reference: ResolvedReference,
  origin: Point2,
  direction: Vector2,
): number | undefined {
  const { curve } = reference;
  if (isPointCurve(curve)) {
    return dot2(subtract2(curve.start, origin), direction);
  }
  if (
    !findArc(curve) &&
    Math.abs(cross2(direction, getCurveTangent(curve, 0))) < MINIMUM_CROSSING_SINE
  ) {
    return undefined;
  }
  const line = { start: origin, end: add2(origin, direction) };
  const crossing = findNearestIntersection(
    line,
    curve,
    getClosestReferencePoint(reference, origin),
  );
  return crossing && dot2(subtract2(crossing, origin), direction);
}
