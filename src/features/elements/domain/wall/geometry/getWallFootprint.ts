import type { Id, ModelReader } from '#features/model/domain';
import type { Region } from '#shared/domain/geometry';
import { uniteCells } from '../cells';
import { getJoinedLayers } from './getJoinedLayers';

function buildWallFootprint(model: ModelReader, wallId: Id): Region[] {
  return uniteCells(getJoinedLayers(model, wallId).flat());
}

/**
 * Cached. The area that the wall covers in plan at any height, with its ends joined. Openings and
 * crossing walls do not interrupt it, so the footprints of two walls can overlap.
 */
export function getWallFootprint(model: ModelReader, wallId: Id): readonly Region[] {
  return model.derive(buildWallFootprint, wallId);
}
