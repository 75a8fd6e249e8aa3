import isEqual from 'fast-deep-equal';
import { getElement } from '#features/model/domain';
import type {
  Ceiling,
  Component,
  Floor,
  Id,
  Roof,
  Transaction,
  Wall,
} from '#features/model/domain';
import { groupBy } from '#shared/domain/collections';
import { expandBounds3, JOIN_TOLERANCE_MM } from '#shared/domain/geometry';
import { moveComponentWithWall } from '../component/placement/findWallPlacement';
import { canFollowEdit } from '../phasing/canFollowEdit';
import { getWallLayout } from '../wall';
import { calculateWallBounds } from '../wall/joins';
import { moveSketchWithWalls, type WallMove } from './moveSketchWithWalls';

type Follower = Floor | Ceiling | Roof | Component;

/** Drags along the outlines that lay on the edited walls, and the components that backed onto them. */
export function moveWallFollowers(
  previousWalls: readonly Wall[],
  transaction: Transaction,
  editedIds: ReadonlySet<Id>,
): void {
  const { model } = transaction;
  const pairs = previousWalls.flatMap(previousWall => {
    const wall = getElement(model, 'wall', previousWall.id);
    const move = { before: getWallLayout(previousWall, model), after: getWallLayout(wall, model) };
    const bounds = expandBounds3(calculateWallBounds(move.before), JOIN_TOLERANCE_MM);
    return model
      .searchAllScopes(bounds, ['floor', 'ceiling', 'roof', 'component'])
      .filter(element => isFollowerOf(element, wall) && !editedIds.has(element.id))
      .filter(element => canFollowEdit(model, element, wall))
      .map(follower => ({ follower, move }));
  });
  groupBy(pairs, pair => pair.follower).forEach((group, follower) => {
    const moved = moveFollower(
      follower,
      group.map(pair => pair.move),
    );
    if (!isEqual(moved, follower)) {
      transaction.putRecord('elements', moved);
    }
  });
}

/** A roof belongs to the walls that are attached to it, and the others to those of their level. */
function isFollowerOf(element: Follower, wall: Wall): boolean {
  const isEnabled = 'shouldFollowWalls' in element && element.shouldFollowWalls && !element.pinned;
  const isRelated =
    element.category === 'roof'
      ? wall.attachedTopIds?.includes(element.id)
      : element.levelId === wall.levelId;
  return Boolean(isEnabled && isRelated);
}

function moveFollower(follower: Follower, moves: readonly WallMove[]): Follower {
  if (follower.category === 'component') {
    const [moved] = moves.flatMap(
      ({ before, after }) => moveComponentWithWall(follower, before, after) ?? [],
    );
    return moved ?? follower;
  }
  return 'boundary' in follower
    ? { ...follower, boundary: moveSketchWithWalls(follower.boundary, moves) ?? follower.boundary }
    : follower;
}
