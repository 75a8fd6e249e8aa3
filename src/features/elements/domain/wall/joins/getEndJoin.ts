import type { Derivation, Id, ModelReader } from '#features/model/domain';
import { hasSpanOverlap, listElevations, type Span } from '../cells';
import { createEndArm, getEndIndex, isJoinable, type Arm } from './arm';
import { compareLengths } from './compareWalls';
import { cutBranch } from './cutBranch';
import { cutCorner } from './cutCorner';
import { findCorner } from './findCorner';
import { findJunction, type Junction } from './findJunction';
import { createSkewedCut, type LayerCut } from './layerCut';
import { rankEnds } from './rankEnds';
import { getWallShape, type WallShape } from './wallShape';

/** A range of heights over which a wall end meets the same walls. */
export interface JoinBand {
  readonly span: Span;
  readonly cuts: readonly LayerCut[];
  /** The other wall, if the end is one of a corner. */
  readonly cornerNeighbour?: WallShape;
}

function buildEndJoin(model: ModelReader, end: Arm): JoinBand[] {
  const { minZ, maxZ } = end.shape.bounds;
  const skew = end.shape.wall.endSkews?.[getEndIndex(end)];
  if (skew && !isJoinable(end)) {
    return [{ span: { minZ, maxZ }, cuts: [createSkewedCut(end, skew)] }];
  }
  const { ends, hostArms, passingWalls } = findJunction(model, end);
  const shapes = ends.concat(hostArms, end).map(arm => arm.shape);
  const elevations = listElevations(shapes.concat(passingWalls).map(shape => shape.bounds)).filter(
    elevation => elevation >= minZ && elevation <= maxZ,
  );
  return elevations.slice(1).map((top, index) => {
    const span = { minZ: elevations[index], maxZ: top };
    const isPresent = (shape: WallShape): boolean => hasSpanOverlap(shape.bounds, span);
    const junction = {
      ends: ends.filter(arm => isPresent(arm.shape)),
      hostArms: hostArms.filter(arm => isPresent(arm.shape)),
      passingWalls: passingWalls.filter(isPresent),
    };
    return joinBand(model, end, junction, span);
  });
}

/**
 * Two ends of a junction form a corner, unless a wall at least as thick passes through it. Every
 * other end is a branch, which runs into the walls that precede it.
 */
function joinBand(model: ModelReader, end: Arm, junction: Junction, span: Span): JoinBand {
  const rankedEnds = rankEnds(junction.ends.concat(end));
  const { thickness } = rankedEnds[0].shape.layout;
  const corner = junction.passingWalls.some(
    ({ layout }) => compareLengths(layout.thickness, thickness) >= 0,
  )
    ? undefined
    : findCorner(model, rankedEnds);
  if (corner?.pair.includes(end)) {
    const cornerNeighbour = corner.pair.find(arm => arm !== end)?.shape;
    return { span, cuts: cutCorner(end, corner), cornerNeighbour };
  }
  const cornerArms: readonly Arm[] = corner?.pair ?? [];
  const rank = rankedEnds.indexOf(end);
  const precedingEnds = rankedEnds.filter(
    (other, index) => index < rank || cornerArms.includes(other),
  );
  return { span, cuts: cutBranch(end, junction.hostArms.concat(precedingEnds), cornerArms) };
}

// Each end is cached by itself, so that an edit at one end does not spread through the other.
const END_JOIN_DERIVATIONS = [0, 1].map(
  (endIndex): Derivation<JoinBand[]> =>
    (model, wallId) =>
      buildEndJoin(model, createEndArm(getWallShape(model, wallId), endIndex)),
);

/** Returns how the start (`endIndex` 0) or the end (1) of a wall is cut, from its base upward. */
export function getEndJoin(model: ModelReader, wallId: Id, endIndex: number): readonly JoinBand[] {
  return model.derive(END_JOIN_DERIVATIONS[endIndex], wallId);
}
