import type { Derivation, Id, ModelReader } from '#features/model/domain';
import { buildJoinedLayer, getEndJoin, getWallShape, type LayerCells } from '../joins';

function createDerivation(joinedEnds: readonly boolean[]): Derivation<LayerCells> {
  return (model, wallId) => {
    const joins = joinedEnds.map((isJoined, endIndex) =>
      isJoined ? getEndJoin(model, wallId, endIndex) : [],
    );
    const shape = getWallShape(model, wallId);
    return shape.layout.layers.map((_layer, layerIndex) =>
      buildJoinedLayer(shape, joins, layerIndex),
    );
  };
}

const DERIVATIONS = [false, true].map(isStartJoined =>
  [false, true].map(isEndJoined => createDerivation([isStartJoined, isEndJoined])),
);

/**
 * Cached. The layers with their ends joined, before overlaps and openings are removed. An end that
 * the caller excludes stays square, and the result does not depend on its join.
 */
export function getJoinedLayers(
  model: ModelReader,
  wallId: Id,
  [isStartJoined, isEndJoined]: readonly boolean[] = [true, true],
): LayerCells {
  return model.derive(DERIVATIONS[Number(isStartJoined)][Number(isEndJoined)], wallId);
}
