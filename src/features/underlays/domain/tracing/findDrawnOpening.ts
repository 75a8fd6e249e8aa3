import type { RecordReader, Underlay } from '#features/model/domain';
import {
  findArc,
  getCurveLength,
  getCurveMidpoint,
  getCurvePoint,
  projectOntoCurve,
  type Curve,
} from '#shared/domain/geometry';
import { isOnWallLayer, isWallLayer } from './wallLayers';
import { searchUnderlayLines, type UnderlayLine } from './searchUnderlayLines';

const OPENING_WIDTH_MM = { minimum: 300, maximum: 5000 };
/** Half of the length of wall that one search covers. A larger search may omit lines. */
const SEARCH_REACH_MM = 300;
const LINE_TOLERANCE_MM = 10;
/** A frame is drawn up to this far inside its jamb, or in front of a face. */
const FRAME_SIZE_MM = 70;
/** A rebate shortens the line of a jamb to this ratio of the wall's thickness. */
const MINIMUM_JAMB_RATIO = 0.6;
const HINGE_TOLERANCE_MM = 150;
/** Two samples, because a partition may interrupt a face at one of them. */
const SAMPLE_RATIOS = [1 / 3, 2 / 3];

/** A straight wall in an underlay. */
export interface DrawnWall {
  readonly records: RecordReader;
  readonly underlay: Underlay;
  readonly centreLine: Curve;
  readonly thickness: number;
}

/** `start` and `end` are distances along the wall's centre line. */
export interface DrawnOpening {
  readonly start: number;
  readonly end: number;
}

export interface DrawnSwing {
  readonly isHingeAtEnd: boolean;
  /** 1 if the leaf opens to the left of the centre line. */
  readonly side: 1 | -1;
}

/** The extent of a line along the centre line, and to the left of it. */
interface LineExtent {
  readonly line: UnderlayLine;
  readonly start: number;
  readonly end: number;
  readonly rightOffset: number;
  readonly leftOffset: number;
}

/** Returns the door, window or passage that `wall` has between the jambs around `distanceAlong`. */
export function findDrawnOpening(wall: DrawnWall, distanceAlong: number): DrawnOpening | undefined {
  const start = findJamb(wall, distanceAlong, -1);
  const end = start === undefined ? undefined : findJamb(wall, distanceAlong, 1);
  return start !== undefined && end !== undefined && isOpening(wall, { start, end })
    ? { start, end }
    : undefined;
}

export function listDrawnOpenings(wall: DrawnWall): DrawnOpening[] {
  const searchCount = Math.ceil(getCurveLength(wall.centreLine) / (2 * SEARCH_REACH_MM)) + 1;
  const jambs = Array.from({ length: searchCount }, (_value, index) =>
    listJambs(wall, index * 2 * SEARCH_REACH_MM),
  )
    .flat()
    .sort((a, b) => a - b);
  return jambs
    .slice(1)
    .map((end, index) => ({ start: jambs[index], end }))
    .filter(interval => isOpening(wall, interval))
    .flatMap(({ start, end }) => findDrawnOpening(wall, (start + end) / 2) ?? []);
}

function isOpening(wall: DrawnWall, { start, end }: DrawnOpening): boolean {
  const width = end - start;
  return (
    width >= OPENING_WIDTH_MM.minimum &&
    width <= OPENING_WIDTH_MM.maximum &&
    (findDrawnSwing(wall, { start, end }) !== undefined ||
      SAMPLE_RATIOS.every(ratio => !isSolidAt(wall, start + ratio * width)))
  );
}

export function hasJambAt(wall: DrawnWall, distanceAlong: number): boolean {
  return listJambs(wall, distanceAlong).some(
    jamb => Math.abs(jamb - distanceAlong) <= FRAME_SIZE_MM,
  );
}

/** The swing of a single leaf is an arc about one jamb that ends at the other. */
export function findDrawnSwing(wall: DrawnWall, opening: DrawnOpening): DrawnSwing | undefined {
  const { centreLine, thickness } = wall;
  const { start, end } = opening;
  const swings = [false, true].flatMap(isHingeAtEnd =>
    searchLinesAt(wall, isHingeAtEnd ? start : end).flatMap(({ curve }): DrawnSwing[] => {
      const arc = findArc(curve);
      if (!arc || Math.abs(arc.radius - (end - start)) > HINGE_TOLERANCE_MM) {
        return [];
      }
      const hinge = projectOntoCurve(centreLine, arc.centre);
      const middle = projectOntoCurve(centreLine, getCurveMidpoint(curve));
      const isSwing =
        Math.abs(hinge.distanceAlong - (isHingeAtEnd ? end : start)) <= HINGE_TOLERANCE_MM &&
        Math.abs(hinge.leftOffset) <= thickness / 2 + FRAME_SIZE_MM;
      return isSwing ? [{ isHingeAtEnd, side: middle.leftOffset > 0 ? 1 : -1 }] : [];
    }),
  );
  return swings[0];
}

/** Returns the first jamb from `origin` in `direction`, or the one behind it if that is a frame. */
function findJamb(wall: DrawnWall, origin: number, direction: 1 | -1): number | undefined {
  for (let reach = 0; reach <= OPENING_WIDTH_MM.maximum; reach += 2 * SEARCH_REACH_MM) {
    const gaps = listJambs(wall, origin + direction * reach)
      .map(jamb => direction * (jamb - origin))
      .filter(gap => gap > 0);
    const firstGap = Math.min(...gaps);
    if (firstGap <= reach + SEARCH_REACH_MM) {
      return origin + direction * Math.max(...gaps.filter(gap => gap <= firstGap + FRAME_SIZE_MM));
    }
  }
  return undefined;
}

/** A jamb crosses the wall and ends at its faces, unlike a partition or a dimension line. */
function listJambs(wall: DrawnWall, distanceAlong: number): number[] {
  const { thickness } = wall;
  return listExtentsAt(wall, distanceAlong)
    .filter(
      ({ start, end, leftOffset, rightOffset }) =>
        end - start <= LINE_TOLERANCE_MM &&
        leftOffset - rightOffset >= MINIMUM_JAMB_RATIO * thickness &&
        Math.max(leftOffset, -rightOffset) <= thickness / 2 + FRAME_SIZE_MM,
    )
    .map(({ start, end }) => (start + end) / 2);
}

/**
 * True if both faces are drawn there. Sills and lintels continue the faces across an opening, and are
 * told apart by their layer or, if no layer is named for walls, by the glass between them.
 */
function isSolidAt(wall: DrawnWall, distanceAlong: number): boolean {
  const faceOffset = wall.thickness / 2;
  const extents = listExtentsAt(wall, distanceAlong).filter(
    ({ start, end, leftOffset, rightOffset }) =>
      start < distanceAlong && end > distanceAlong && leftOffset - rightOffset <= LINE_TOLERANCE_MM,
  );
  const faces = [faceOffset, -faceOffset].map(offset =>
    extents.filter(({ leftOffset }) => Math.abs(leftOffset - offset) <= LINE_TOLERANCE_MM),
  );
  if (wall.underlay.layers.some(isWallLayer)) {
    return faces.every(face => face.some(({ line }) => isOnWallLayer(line)));
  }
  const hasInnerLine = extents.some(
    ({ leftOffset }) => Math.abs(leftOffset) < faceOffset - LINE_TOLERANCE_MM,
  );
  return !hasInnerLine && faces.every(face => face.length > 0);
}

function listExtentsAt(wall: DrawnWall, distanceAlong: number): LineExtent[] {
  return searchLinesAt(wall, distanceAlong)
    .filter(({ curve }) => !curve.bulge)
    .map(line => {
      const a = projectOntoCurve(wall.centreLine, line.curve.start);
      const b = projectOntoCurve(wall.centreLine, line.curve.end);
      return {
        line,
        start: Math.min(a.distanceAlong, b.distanceAlong),
        end: Math.max(a.distanceAlong, b.distanceAlong),
        rightOffset: Math.min(a.leftOffset, b.leftOffset),
        leftOffset: Math.max(a.leftOffset, b.leftOffset),
      };
    });
}

function searchLinesAt(wall: DrawnWall, distanceAlong: number): UnderlayLine[] {
  return searchUnderlayLines(wall.records, wall.underlay, {
    point: getCurvePoint(wall.centreLine, distanceAlong),
    radius: SEARCH_REACH_MM + FRAME_SIZE_MM + wall.thickness / 2,
  });
}
