import type { Derivation, Id, ModelReader } from '#features/model/domain';
import { hasSpanOverlap, listElevations, type Span } from '../cells';
import { createEndArm, type Arm } from './arm';
import { compareLengths } from './compareWalls';
import { cutBranch } from './cutBranch';
import { cutCorner } from './cutCorner';
import { findJunction, type Junction } from './findJunction';
import type { LayerCut } from './layerCut';
import { findMainPair, rankEnds } from './rankEnds';
import { getWallShape } from './wallShape';

/** A range of heights over which a wall end meets the same walls. */
export interface JoinBand {
  readonly span: Span;
  readonly cuts: readonly LayerCut[];
}

function buildEndJoin(model: ModelReader, end: Arm): JoinBand[] {
  const { ends, hostArms } = findJunction(model, end);
  const { minZ, maxZ } = end.shape.bounds;
  const elevations = listElevations(ends.concat(hostArms, end).map(arm => arm.shape.bounds)).filter(
    elevation => elevation >= minZ && elevation <= maxZ,
  );
  return elevations.slice(1).map((top, index) => {
    const span = { minZ: elevations[index], maxZ: top };
    const isPresent = (arm: Arm): boolean => hasSpanOverlap(arm.shape.bounds, span);
    const junction = { ends: ends.filter(isPresent), hostArms: hostArms.filter(isPresent) };
    return { span, cuts: cutEnd(model, end, junction) };
  });
}

/**
 * Two ends of a junction form a corner, unless a wall at least as thick passes through it. Every
 * other end is a branch, which runs into the walls that precede it.
 */
function cutEnd(model: ModelReader, end: Arm, { ends, hostArms }: Junction): LayerCut[] {
  const rankedEnds = rankEnds(ends.concat(end));
  const pair = hasPassingWall(hostArms, rankedEnds[0].shape.layout.thickness)
    ? undefined
    : findMainPair(rankedEnds);
  if (pair?.includes(end)) {
    return cutCorner(model, end, pair);
  }
  const rank = rankedEnds.indexOf(end);
  const precedingEnds = rankedEnds.filter((other, index) => index < rank || pair?.includes(other));
  return cutBranch(end, hostArms.concat(precedingEnds));
}

function hasPassingWall(hostArms: readonly Arm[], minimumThickness: number): boolean {
  return hostArms.some(
    ({ shape, sign }) =>
      compareLengths(shape.layout.thickness, minimumThickness) >= 0 &&
      hostArms.some(other => other.shape === shape && other.sign !== sign),
  );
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
