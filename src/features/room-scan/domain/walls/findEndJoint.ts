import {
  convertToRadians,
  cross2,
  dot2,
  findNearestIntersection,
  getCurveDistance,
  getDistance2,
  getNearestEndName,
  getNearestTangent,
  interpolate2,
  offsetCurve,
  scale2,
  type Curve,
  type CurveEndName,
  type Point2,
  type Vector2,
} from '#shared/domain/geometry';
import { MAXIMUM_PARTITION_THICKNESS_MM, SCAN_JOIN_TOLERANCE_MM } from '../scanTolerances';
import { getBandDistance, type WallBand } from './ScannedWall';

/** Noise moves the intersection of walls at a smaller angle too far along them. */
const MINIMUM_CORNER_SINE = Math.sin(convertToRadians(12));

/** The base line of a neighbour can be on its far side. */
const MAXIMUM_STRETCH_MM = SCAN_JOIN_TOLERANCE_MM + MAXIMUM_PARTITION_THICKNESS_MM;

interface EndJoint {
  /** The end moves to the projection of this point onto its own base line. */
  readonly point: Point2;
  /** The wall whose base line crosses at `point`. */
  readonly neighbour?: WallBand;
}

/** Prefers the nearest wall that crosses, then the nearest that continues in line. */
export function findEndJoint(
  band: WallBand,
  endName: CurveEndName,
  movableBands: readonly WallBand[],
  fixedBands: readonly WallBand[],
): EndJoint {
  const { curve } = band;
  const point = curve[endName];
  const neighbours = listNeighbours(band, endName, [...fixedBands, ...movableBands]);
  for (const neighbour of neighbours) {
    const corner = findCorner(curve, endName, neighbour.curve);
    if (corner) {
      return { point: corner, neighbour };
    }
  }
  for (const neighbour of neighbours) {
    const facingEnd = findFacingEnd(curve, endName, neighbour.curve);
    if (facingEnd) {
      return { point: interpolate2(point, facingEnd, fixedBands.includes(neighbour) ? 1 : 0.5) };
    }
  }
  return { point };
}

/** Sorted from the nearest. */
function listNeighbours(
  band: WallBand,
  endName: CurveEndName,
  bands: readonly WallBand[],
): WallBand[] {
  const corners = [band.curve[endName], offsetCurve(band.curve, band.leftOffset)[endName]];
  const getGap = (other: WallBand): number =>
    Math.min(...corners.map(corner => getBandDistance(other, corner)));
  return bands
    .filter(other => other !== band && getGap(other) <= SCAN_JOIN_TOLERANCE_MM)
    .sort((a, b) => getGap(a) - getGap(b));
}

function getOutwardDirection(curve: Curve, endName: CurveEndName): Vector2 {
  return scale2(getNearestTangent(curve, curve[endName]), endName === 'end' ? 1 : -1);
}

function isWithinReach(curve: Curve, endName: CurveEndName, point: Point2): boolean {
  return (
    getNearestEndName(curve, point) === endName &&
    getDistance2(curve[endName], point) <= MAXIMUM_STRETCH_MM
  );
}

function findCorner(curve: Curve, endName: CurveEndName, other: Curve): Point2 | undefined {
  const point = curve[endName];
  const sine = cross2(getNearestTangent(curve, point), getNearestTangent(other, point));
  const corner = findNearestIntersection(curve, other, point);
  const isCorner =
    corner &&
    Math.abs(sine) >= MINIMUM_CORNER_SINE &&
    isWithinReach(curve, endName, corner) &&
    getCurveDistance(other, corner) <= MAXIMUM_STRETCH_MM;
  return isCorner ? corner : undefined;
}

function findFacingEnd(curve: Curve, endName: CurveEndName, other: Curve): Point2 | undefined {
  const otherName = getNearestEndName(other, curve[endName]);
  const isFacing =
    dot2(getOutwardDirection(curve, endName), getOutwardDirection(other, otherName)) < 0;
  return isFacing && isWithinReach(curve, endName, other[otherName]) ? other[otherName] : undefined;
}
