import type { Id, ModelReader } from '#features/model/domain';
import { createBandRegion, JOIN_TOLERANCE_MM, subtractRegions } from '#shared/domain/geometry';
import type { Region } from '#shared/domain/geometry';
import { isSliver } from '../../enclosure/isSliver';
import { isTopAttached } from '../getWallLayout';
import { getWallShape, listJoinableWalls, type WallShape } from '../joins';
import { getWallSolids } from './getWallSolids';

/** Tells whether the wall lies entirely inside other walls, and so adds nothing to the building. */
export function isWallCovered(model: ModelReader, wallId: Id): boolean {
  const shape = getWallShape(model, wallId);
  const { minZ, maxZ } = shape.bounds;
  // Only the solids show whether a wall with a sloped top covers another.
  const coveringRegions = listJoinableWalls(model, shape, shape.bounds)
    .filter(
      ({ wall, bounds }) =>
        !isTopAttached(wall) &&
        !wall.profile &&
        bounds.minZ < minZ + JOIN_TOLERANCE_MM &&
        bounds.maxZ > maxZ - JOIN_TOLERANCE_MM,
    )
    .map(getUnjoinedRegion);
  return (
    subtractRegions([getUnjoinedRegion(shape)], coveringRegions).every(([ring]) =>
      isSliver(ring),
    ) || getWallSolids(model, wallId).length === 0
  );
}

function getUnjoinedRegion({ layout }: WallShape): Region {
  return createBandRegion(layout.curve, layout.leftOffset, layout.rightOffset);
}
