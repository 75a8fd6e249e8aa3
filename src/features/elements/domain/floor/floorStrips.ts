import { findMinimumBy } from '#shared/domain/collections';
import {
  createRegion,
  dot2,
  getCurvePoint,
  getDistance2,
  intersectExtendedCurves,
  projectOntoCurve,
  subtract2,
} from '#shared/domain/geometry';
import type { Curve, Point2, Region } from '#shared/domain/geometry';
import { isSliver } from '../enclosure/isSliver';

/** A corner longer than this multiple of the floor's depth under its walls is bevelled. */
const MITRE_LIMIT = 10;

/** The part of a floor between the face of a wall and the curve at which the floor ends. */
interface Strip {
  readonly face: Curve;
  readonly limit: Curve;
  readonly outerStart: Point2;
  readonly outerEnd: Point2;
}

/** The floor's outline from the limit of one strip to the limit of the next. */
interface Corner {
  readonly entry: Point2;
  readonly apex: Point2;
  readonly exit: Point2;
}

export function createStrip(face: Curve, limit: Curve): Strip {
  const [outerStart, outerEnd] = [face.start, face.end].map(point =>
    getCurvePoint(limit, projectOntoCurve(limit, point).distanceAlong),
  );
  return { face, limit, outerStart, outerEnd };
}

/** Returns each strip, and the triangles that fill the corner between it and the next. */
export function listStripRegions(strips: readonly Strip[]): Region[] {
  const getNextStrip = (index: number): Strip => strips[(index + 1) % strips.length];
  const corners = strips.map((strip, index) => createCorner(strip, getNextStrip(index)));
  return strips.flatMap(({ face }, index) => {
    const { entry, apex, exit } = corners[index];
    const previousCorner = corners[(index + strips.length - 1) % strips.length];
    const nextStart = getNextStrip(index).face.start;
    return [
      [face.start, previousCorner.exit, entry, face.end],
      [face.end, entry, apex],
      [face.end, apex, nextStart],
      [nextStart, apex, exit],
    ]
      .filter(ring => !isSliver(ring))
      .map(ring => createRegion(ring));
  });
}

/** Two strips end where their limits meet. Without such a point nearby, the corner is bevelled. */
function createCorner(strip: Strip, next: Strip): Corner {
  const innerPoint = strip.face.end;
  const depth = Math.max(
    getDistance2(innerPoint, strip.outerEnd),
    getDistance2(next.face.start, next.outerStart),
  );
  const intersections = intersectExtendedCurves(strip.limit, next.limit).filter(
    point => getDistance2(innerPoint, point) <= MITRE_LIMIT * depth,
  );
  const apex = findMinimumBy(intersections, point => getDistance2(innerPoint, point));
  if (!apex) {
    return { entry: strip.outerEnd, apex: strip.outerEnd, exit: next.outerStart };
  }
  return {
    entry: isWithinStrip(strip, apex) ? apex : strip.outerEnd,
    apex,
    exit: isWithinStrip(next, apex) ? apex : next.outerStart,
  };
}

function isWithinStrip({ outerStart, outerEnd }: Strip, pointOnLimit: Point2): boolean {
  return dot2(subtract2(outerStart, pointOnLimit), subtract2(outerEnd, pointOnLimit)) < 0;
}
