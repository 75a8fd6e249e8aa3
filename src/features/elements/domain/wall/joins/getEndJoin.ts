import type { Derivation, Id, ModelReader } from '#features/model/domain';
import { hasSpanOverlap, listElevations, type Span } from '../cells';
import { createEndArm, type Arm } from './arm';
import { compareLengths } from './compareWalls';
import { cutBranch } from './cutBranch';
import { cutCorner } from './cutCorner';
import { findCorner } from './findCorner';
import { findJunction, type Junction } from './findJunction';
import type { LayerCut } from './layerCut';
import { rankEnds } from './rankEnds';
import { getWallShape, type WallShape } from './wallShape';

/** A range of heights over which a wall end meets the same walls. */
export interface JoinBand {
  readonly span: Span;
  readonly cuts: readonly LayerCut[];
  /** The other wall, if the end is one of a corner. */
  readonly cornerPartner?: WallShape;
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
    return joinBand(model, end, junction, span);
  });
}

/**
 * Two ends of a junction form a corner, unless a wall at least as thick passes through it. Every
 * other end is a branch, which runs into the walls that precede it.
 */
function joinBand(
  model: ModelReader,
  end: Arm,
  { ends, hostArms }: Junction,
  span: Span,
): JoinBand {
  const rankedEnds = rankEnds(ends.concat(end));
  const corner = hasPassingWall(hostArms, rankedEnds[0].shape.layout.thickness)
    ? undefined
    : findCorner(model, rankedEnds);
  if (corner?.pair.includes(end)) {
    const cornerPartner = corner.pair.find(arm => arm !== end)?.shape;
    return { span, cuts: cutCorner(end, corner), cornerPartner };
  }
  const cornerArms: readonly Arm[] = corner?.pair ?? [];
  const rank = rankedEnds.indexOf(end);
  const precedingEnds = rankedEnds.filter(
    (other, index) => index < rank || cornerArms.includes(other),
  );
  return { span, cuts: cutBranch(end, hostArms.concat(precedingEnds), cornerArms) };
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
