import type { Id } from '#features/model/domain';
import { findMinimumBy, getMinimumBy } from '#shared/domain/collections';
import {
  getCurveLength,
  offsetCurve,
  reverseCurve,
  sliceCurve,
  type Curve,
} from '#shared/domain/geometry';
import {
  MAXIMUM_PARTITION_THICKNESS_MM,
  SAME_FACE_TOLERANCE_MM,
  SCAN_JOIN_TOLERANCE_MM,
} from '../scanTolerances';
import { findParallelOverlap, listRemainders, type ParallelOverlap } from './parallelOverlap';
import { roundThickness, type ScannedWall, type WallBand } from './ScannedWall';

/** A face this far in front of a wall of the model is a misplaced scan of that wall. */
const MAXIMUM_CLEARANCE_MM = 150;

export interface ModelWall extends WallBand {
  readonly id: Id;
  /** True if an earlier scan measured only the face on the base line. */
  readonly isThicknessAssumed: boolean;
}

interface ModelFit {
  /** The parts of the scanned walls that the model lacks. */
  readonly newWalls: ScannedWall[];
  /** The walls of the model that the scan shows too. */
  readonly sharedIds: ReadonlySet<Id>;
  /** For those of them whose second face the scan has measured. */
  readonly thicknessesById: ReadonlyMap<Id, number>;
}

/** `nearOffset` and `farOffset` locate the faces of `modelWall` behind the scanned face. */
interface WallMatch extends ParallelOverlap {
  readonly modelWall: ModelWall;
  readonly nearOffset: number;
  readonly farOffset: number;
}

export function fitToModelWalls(
  walls: readonly ScannedWall[],
  modelWalls: readonly ModelWall[],
): ModelFit {
  const matchLists = walls.map(({ curve }) =>
    listParallelWalls(curve, modelWalls).filter(match => isSecondFace(match) || isOnWall(match)),
  );
  const matches = matchLists.flat();
  return {
    newWalls: walls
      .flatMap((wall, index) => listMissingParts(wall, matchLists[index]))
      .map(wall => (wall.thickness ? wall : alignWithModel(wall, modelWalls))),
    sharedIds: new Set(matches.map(match => match.modelWall.id)),
    thicknessesById: new Map(
      matches
        .filter(isSecondFace)
        .map(match => [match.modelWall.id, roundThickness(match.farOffset)]),
    ),
  };
}

function listParallelWalls(curve: Curve, modelWalls: readonly ModelWall[]): WallMatch[] {
  return modelWalls.flatMap(modelWall => {
    const overlap = findParallelOverlap(curve, modelWall.curve);
    if (!overlap) {
      return [];
    }
    const offsets = [modelWall.leftOffset, modelWall.rightOffset].map(
      offset => overlap.leftOffset + (overlap.isOpposite ? -offset : offset),
    );
    return [
      { ...overlap, modelWall, nearOffset: Math.min(...offsets), farOffset: Math.max(...offsets) },
    ];
  });
}

function isSecondFace({ modelWall, isOpposite, farOffset }: WallMatch): boolean {
  return (
    modelWall.isThicknessAssumed &&
    isOpposite &&
    farOffset >= -SAME_FACE_TOLERANCE_MM &&
    farOffset <= MAXIMUM_PARTITION_THICKNESS_MM
  );
}

function isOnWall({ nearOffset, farOffset }: WallMatch): boolean {
  return nearOffset <= MAXIMUM_CLEARANCE_MM && farOffset >= -SAME_FACE_TOLERANCE_MM;
}

/** A part that continues a wall of the model takes its direction and is flush with its far face. */
function listMissingParts(wall: ScannedWall, matches: readonly WallMatch[]): ScannedWall[] {
  if (matches.length === 0) {
    return [wall];
  }
  return listRemainders(wall.curve, matches, SAME_FACE_TOLERANCE_MM).map(({ start, end }) => {
    const { farOffset, isOpposite } = getMinimumBy(matches, match =>
      Math.max(match.start - end, start - match.end),
    );
    const face = sliceCurve(wall.curve, start, end);
    const thickness = wall.thickness ?? roundThickness(farOffset);
    const curve = isOpposite ? reverseCurve(offsetCurve(face, thickness)) : face;
    return { ...wall, curve, thickness };
  });
}

/** Removes the step between a face and one of the model that it nearly continues. */
function alignWithModel(wall: ScannedWall, modelWalls: readonly ModelWall[]): ScannedWall {
  const { curve } = wall;
  if (curve.bulge) {
    return wall;
  }
  const reach = MAXIMUM_PARTITION_THICKNESS_MM + SCAN_JOIN_TOLERANCE_MM;
  const extendedCurve = sliceCurve(curve, -reach, getCurveLength(curve) + reach);
  const steps = listParallelWalls(extendedCurve, modelWalls).map(match => match.nearOffset);
  const step = findMinimumBy(steps, Math.abs) ?? Infinity;
  return Math.abs(step) <= SAME_FACE_TOLERANCE_MM
    ? { ...wall, curve: offsetCurve(curve, step) }
    : wall;
}
