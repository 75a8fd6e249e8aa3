import type { Id, ModelReader } from '#features/model/domain';
import { buildJoinedLayers, getEndJoin, getWallShape, type LayerCells } from '../joins';

function buildLayers(model: ModelReader, wallId: Id): LayerCells {
  const joins = [getEndJoin(model, wallId, 0), getEndJoin(model, wallId, 1)];
  return buildJoinedLayers(getWallShape(model, wallId), joins);
}

/** Cached. The layers with their ends joined, before overlaps and openings are removed. */
export function getJoinedLayers(model: ModelReader, wallId: Id): LayerCells {
  return model.derive(buildLayers, wallId);
}
