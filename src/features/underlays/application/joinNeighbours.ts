import { getCurveRecord } from '#features/editor/application';
import { getWallLayout, type WallLayout } from '#features/elements/domain';
import type { ModelReader, Transaction, Wall } from '#features/model/domain';
import { findMinimumBy } from '#shared/domain/collections';
import {
  calculateBounds2,
  cross2,
  CURVE_END_NAMES,
  expandBounds2,
  extrudeBounds,
  findNearestIntersection,
  getCurveDistance,
  getCurveLength,
  getDistance2,
  getNearestEndName,
  getNearestTangent,
  isSamePoint2,
  JOIN_TOLERANCE_MM,
  offsetCurve,
  projectOntoCurve,
  sliceCurve,
  tessellateCurve,
  type Curve,
  type CurveEndName,
  type Point2,
} from '#shared/domain/geometry';
import { MAXIMUM_BRIDGED_GAP_MM } from '../domain';

/** The sine of 10°. Walls at a flatter angle meet too far from where they were drawn. */
const MINIMUM_JOIN_SINE = 0.17;

interface Crossing {
  readonly neighbour: Wall;
  readonly layout: WallLayout;
  /** Where the extended base lines cross. */
  readonly point: Point2;
  /** The farthest that an end of either wall is moved. */
  readonly reach: number;
  /** The end of `neighbour` that is within reach and joins no wall yet. */
  readonly freeEnd: CurveEndName | undefined;
}

/**
 * Trims or extends the neighbours of `wall`, and returns the base line with which it joins them. The
 * faces of a survey end where they meet, which is short of or beyond the point at which base lines do.
 */
export function joinNeighbours(transaction: Transaction, wall: Wall): Curve {
  const layout = getWallLayout(wall, transaction.model);
  const crossings = listCrossings(transaction.model, layout);
  const cornerCrossings: Crossing[] = [];
  let { curve } = layout;

  for (const end of CURVE_END_NAMES) {
    const crossing = findEndCrossing(crossings, layout.curve, end);
    if (crossing?.freeEnd) {
      cornerCrossings.push(crossing);
      curve = moveEnd(curve, end, crossing.point);
    } else if (crossing) {
      curve = moveEnd(curve, end, findCentreLinePoint(curve, crossing.layout, crossing.point));
    }
  }

  for (const crossing of crossings) {
    const { point, layout: neighbourLayout } = crossing;
    if (cornerCrossings.includes(crossing)) {
      moveFreeEnd(transaction, crossing, point);
    } else if (getCurveDistance(curve, point) <= JOIN_TOLERANCE_MM) {
      moveFreeEnd(transaction, crossing, findCentreLinePoint(neighbourLayout.curve, layout, point));
    }
  }

  return curve;
}

function listCrossings(model: ModelReader, traced: WallLayout): Crossing[] {
  const margin = MAXIMUM_BRIDGED_GAP_MM + 2 * traced.thickness;
  const area = expandBounds2(calculateBounds2(tessellateCurve(traced.curve)), margin);
  const walls = model
    .searchElements(extrudeBounds(area, traced.baseElevation + 1, traced.topElevation - 1), [
      'wall',
    ])
    .map(neighbour => ({ neighbour, layout: getWallLayout(neighbour, model) }));

  return walls.flatMap(({ neighbour, layout }) => {
    const points = CURVE_END_NAMES.map(end =>
      findNearestIntersection(traced.curve, layout.curve, traced.curve[end]),
    ).filter(point => point !== undefined);
    // Only an arc can cross twice.
    return points
      .filter((point, index) => index === 0 || !isSamePoint2(point, points[0], JOIN_TOLERANCE_MM))
      .filter(point => isSteepCrossing(traced.curve, layout.curve, point))
      .map(point => {
        const reach = Math.max(MAXIMUM_BRIDGED_GAP_MM, traced.thickness + layout.thickness);
        const end = getNearestEndName(layout.curve, point);
        const isFree =
          !neighbour.pinned &&
          getDistance2(layout.curve[end], point) <= reach &&
          !walls.some(
            other => other.layout !== layout && isInWall(layout.curve[end], other.layout),
          );
        return { neighbour, layout, point, reach, freeEnd: isFree ? end : undefined };
      });
  });
}

function findEndCrossing(
  crossings: readonly Crossing[],
  curve: Curve,
  end: CurveEndName,
): Crossing | undefined {
  return findMinimumBy(
    crossings.filter(
      ({ point, reach, freeEnd, layout }) =>
        getNearestEndName(curve, point) === end &&
        getDistance2(curve[end], point) <= reach &&
        (freeEnd !== undefined || getCurveDistance(layout.curve, point) <= JOIN_TOLERANCE_MM),
    ),
    ({ point }) => getDistance2(curve[end], point),
  );
}

function moveFreeEnd(transaction: Transaction, crossing: Crossing, point: Point2): void {
  const { neighbour, freeEnd } = crossing;
  if (freeEnd) {
    const { curve, updateCurve } = getCurveRecord(transaction, { id: neighbour.id, point });
    updateCurve(moveEnd(curve, freeEnd, point));
  }
}

function moveEnd(curve: Curve, end: CurveEndName, point: Point2): Curve {
  const { distanceAlong } = projectOntoCurve(curve, point);
  return end === 'start'
    ? sliceCurve(curve, distanceAlong, getCurveLength(curve))
    : sliceCurve(curve, 0, distanceAlong);
}

/** Returns where `branch` meets the centre line of `host` near `point`. */
function findCentreLinePoint(branch: Curve, host: WallLayout, point: Point2): Point2 {
  return (
    findNearestIntersection(branch, offsetCurve(host.curve, host.centreOffset), point) ?? point
  );
}

function isInWall(point: Point2, { curve, centreOffset, thickness }: WallLayout): boolean {
  const distance = getCurveDistance(offsetCurve(curve, centreOffset), point);
  return distance <= thickness / 2 + JOIN_TOLERANCE_MM;
}

function isSteepCrossing(a: Curve, b: Curve, point: Point2): boolean {
  const sine = cross2(getNearestTangent(a, point), getNearestTangent(b, point));
  return Math.abs(sine) >= MINIMUM_JOIN_SINE;
}
