import type { Id, ModelReader } from '#features/model/domain';
import { buildJoinedLayer, getEndJoin, getWallShape, type LayerCells } from '../joins';

function buildLayers(model: ModelReader, wallId: Id): LayerCells {
  const joins = [getEndJoin(model, wallId, 0), getEndJoin(model, wallId, 1)];
  const shape = getWallShape(model, wallId);
  return shape.layout.layers.map((_layer, layerIndex) =>
    buildJoinedLayer(shape, joins, layerIndex),
  );
}

/** Cached. The layers with their ends joined, before overlaps and openings are removed. */
export function getJoinedLayers(model: ModelReader, wallId: Id): LayerCells {
  return model.derive(buildLayers, wallId);
}
