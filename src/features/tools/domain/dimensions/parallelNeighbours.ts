import { getWallLayout } from '#features/elements/domain';
import type { ModelReader } from '#features/model/domain';
import { findMinimumBy } from '#shared/domain/collections';
import {
  calculateBounds2,
  extrudeBounds,
  getCurveLength,
  JOIN_TOLERANCE_MM,
  offsetCurve,
  projectOntoCurve,
  type Curve,
} from '#shared/domain/geometry';
import type { WallSide } from '../walls/wallPositions';

const SEARCH_DISTANCE_MM = 15_000;

/** A straight line with a face on each side. The offsets are to the left, and 0 for a datum. */
export interface Band {
  readonly curve: Curve;
  readonly leftOffset: number;
  readonly rightOffset: number;
}

export interface ParallelNeighbour {
  readonly side: WallSide;
  /** Between the two faces. */
  readonly clearDistance: number;
  /** The interval along the subject that the neighbour faces. */
  readonly start: number;
  readonly end: number;
}

/** Returns the closest of `candidates` that faces `subject` on `side`. */
export function findParallelNeighbour(
  subject: Band,
  candidates: readonly Band[],
  side: WallSide,
): ParallelNeighbour | undefined {
  const neighbours = candidates.flatMap(
    candidate => measureNeighbour(subject, candidate, side) ?? [],
  );
  return findMinimumBy(neighbours, neighbour => neighbour.clearDistance);
}

/** Returns the straight walls beside `curve` that reach between the two elevations. */
export function listWallBands(
  model: ModelReader,
  curve: Curve,
  minZ: number,
  maxZ: number,
): Band[] {
  const corners = [-SEARCH_DISTANCE_MM, SEARCH_DISTANCE_MM]
    .map(offset => offsetCurve(curve, offset))
    .flatMap(({ start, end }) => [start, end]);
  return model
    .searchElements(extrudeBounds(calculateBounds2(corners), minZ, maxZ), ['wall'])
    .filter(({ bulge, baseLine: [start, end] }) => !bulge && isParallelLine(curve, { start, end }))
    .map(wall => getWallLayout(wall, model));
}

export function listDatumBands(model: ModelReader): Band[] {
  return [...model.listRecords('grids'), ...model.listRecords('referencePlanes')].map(
    createLineBand,
  );
}

export function createLineBand({ start, end }: Curve): Band {
  return { curve: { start, end }, leftOffset: 0, rightOffset: 0 };
}

export function isParallelLine(line: Curve, { start, end }: Curve): boolean {
  const offsetDifference =
    projectOntoCurve(line, start).leftOffset - projectOntoCurve(line, end).leftOffset;
  return Math.abs(offsetDifference) < JOIN_TOLERANCE_MM;
}

function measureNeighbour(
  subject: Band,
  candidate: Band,
  side: WallSide,
): ParallelNeighbour | undefined {
  const { curve } = subject;
  const corners = [candidate.leftOffset, candidate.rightOffset]
    .map(offset => offsetCurve(candidate.curve, offset))
    .flatMap(face => [projectOntoCurve(curve, face.start), projectOntoCurve(curve, face.end)]);
  const faceOffset = side === 1 ? subject.leftOffset : subject.rightOffset;
  const clearDistance = Math.min(...corners.map(corner => side * (corner.leftOffset - faceOffset)));
  const distances = corners.map(corner => corner.distanceAlong);
  const start = Math.max(0, Math.min(...distances));
  const end = Math.min(getCurveLength(curve), Math.max(...distances));
  const isFacing = clearDistance > JOIN_TOLERANCE_MM && end - start > JOIN_TOLERANCE_MM;
  return isFacing && isParallelLine(curve, candidate.curve)
    ? { side, clearDistance, start, end }
    : undefined;
}
