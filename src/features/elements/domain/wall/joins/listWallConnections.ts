import type { Id, ModelReader } from '#features/model/domain';
import { createEndArm, getEndIndex, isJoinable } from './arm';
import { findJunction } from './findJunction';
import { getWallShape } from './wallShape';

interface WallConnection {
  readonly endIndex: number;
  readonly otherWallId: Id;
  /** Undefined if the end meets the side of the other wall. */
  readonly otherEndIndex?: number;
}

/** Returns the walls that each end of the wall is joined to. */
export function listWallConnections(model: ModelReader, wallId: Id): WallConnection[] {
  return [0, 1].flatMap(endIndex => {
    const arm = createEndArm(getWallShape(model, wallId), endIndex);
    if (!isJoinable(arm)) {
      return [];
    }
    const { ends, hostArms } = findJunction(model, arm);
    const hostIds = Array.from(new Set(hostArms.map(host => host.shape.wall.id)));
    return [
      ...ends.map(end => ({
        endIndex,
        otherWallId: end.shape.wall.id,
        otherEndIndex: getEndIndex(end),
      })),
      ...hostIds.map(otherWallId => ({ endIndex, otherWallId })),
    ];
  });
}
