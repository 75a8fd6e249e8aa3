import {
  clamp,
  createRegion,
  findArc,
  FULL_TURN,
  getCurvePoint,
  offsetCurve,
  tessellatePath,
} from '#shared/domain/geometry';
import type { Point2, Region } from '#shared/domain/geometry';
import { getRangeLength, listRangeCurves, listRiserDistances } from '../curveRanges';
import type { Flight, WalkwayLayout } from '../WalkwayLayout';
import { getLandingRegion, listLandingEdges } from '../walkwayOutline';

/** A flight, a landing, or a flight on one side of the break line. */
export interface PlanPart {
  readonly region: Region;
  readonly lines: readonly (readonly Point2[])[];
}

/** A line across a flight, by its distances along the right and left edges. */
interface CrossLine {
  readonly right: number;
  readonly left: number;
}

/** Half of the break line's extent along the flight, in widths. */
const BREAK_SKEW_RATIO = 0.25;

/** Each point is a ratio of the width, and a deviation from the straight line in ratios of its skew. */
const ZIGZAG = [
  [0, 0],
  [0.42, 0],
  [0.46, 0.2],
  [0.54, -0.2],
  [0.58, 0],
  [1, 0],
];

/** Divides the plan of a stair or ramp at a diagonal break line where it reaches `cutElevation`. */
export function splitAtCut(
  layout: WalkwayLayout,
  cutElevation: number,
): { lower: PlanPart[]; upper: PlanPart[] } {
  const { flights, landings, width, riserHeight, gradient } = layout;
  const lower: PlanPart[] = [];
  const upper: PlanPart[] = [];
  for (const flight of flights) {
    const { startDistance, endDistance, baseElevation, topElevation } = flight;
    const [start, end] = [startDistance, endDistance].map(distance => ({
      right: distance,
      left: distance,
    }));
    if (topElevation <= cutElevation) {
      lower.push(createFlightPart(flight, width, start, end));
    } else if (baseElevation >= cutElevation) {
      upper.push(createFlightPart(flight, width, start, end));
    } else {
      const skew = BREAK_SKEW_RATIO * Math.min(width, getRangeLength(flight));
      const cutDistance = startDistance + (cutElevation - baseElevation - riserHeight) / gradient;
      const distance = clamp(cutDistance, startDistance + skew, endDistance - skew);
      const breakLine = { right: distance - skew, left: distance + skew };
      lower.push(createFlightPart(flight, width, start, breakLine));
      upper.push(createFlightPart(flight, width, breakLine, end));
    }
  }
  for (const landing of landings) {
    const lines = listLandingEdges(landing, width).filter(line => line.length > 1);
    (landing.elevation <= cutElevation ? lower : upper).push({
      region: getLandingRegion(landing, width),
      lines,
    });
  }
  return { lower, upper };
}

function createFlightPart(
  flight: Flight,
  width: number,
  start: CrossLine,
  end: CrossLine,
): PlanPart {
  const { curve } = flight;
  const getPoint = (distance: number, ratio: number): Point2 =>
    getCurvePoint(curve, distance, (ratio - 0.5) * width);
  const traceCrossLine = ({ right, left }: CrossLine): Point2[] =>
    right === left
      ? []
      : ZIGZAG.map(([ratio, deviation]) =>
          getPoint(right + (left - right) * (ratio + deviation), ratio),
        );
  const traceEdge = (side: keyof CrossLine, offset: number): Point2[] =>
    tessellatePath(
      listRangeCurves({ curve, startDistance: start[side], endDistance: end[side] }).map(part =>
        offsetCurve(part, offset),
      ),
    );

  const [rightEdge, leftEdge] = [traceEdge('right', -width / 2), traceEdge('left', width / 2)];
  // The last turn of a spiral covers the risers below it.
  const coveredDistance = end.right - FULL_TURN * (findArc(curve)?.radius ?? Infinity);
  const riserDistances = listRiserDistances(flight).filter(distance => distance > coveredDistance);
  const risers = riserDistances.flatMap(distance => {
    const fromRatio = findCrossingRatio(end, distance) ?? 0;
    const toRatio = findCrossingRatio(start, distance) ?? 1;
    return fromRatio < toRatio
      ? [[getPoint(distance, fromRatio), getPoint(distance, toRatio)]]
      : [];
  });
  const ring = [
    ...rightEdge,
    ...traceCrossLine(end),
    ...[...traceCrossLine(start), ...leftEdge].reverse(),
  ];
  return { region: createRegion(ring), lines: [rightEdge, leftEdge, ...risers] };
}

/** Returns the ratio of the width at which a skewed line crosses the riser at `distance`. */
function findCrossingRatio({ right, left }: CrossLine, distance: number): number | undefined {
  return right === left ? undefined : clamp((distance - right) / (left - right), 0, 1);
}
