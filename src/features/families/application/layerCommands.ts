import type { Command, Id, Layer } from '#features/model/domain';
import { getUnitSystem } from '#shared/domain/units';
import { updateType } from './typeCommands';

const NEW_LAYER_THICKNESS_MM = { metric: 15, imperial: 12.7 };

interface LayerAddress {
  readonly typeId: Id;
  readonly index: number;
}

function updateLayers(typeId: Id, recipe: (layers: Layer[]) => void): Command {
  return updateType(typeId, draft => {
    if (draft.kind === 'layered') {
      recipe(draft.layers);
    }
  });
}

/** Appends a thin finish on the interior or bottom side. */
export function addLayer({ typeId, materialId }: { typeId: Id; materialId: Id }): Command {
  return transaction => {
    const { units } = transaction.model.getProject();
    const thickness = NEW_LAYER_THICKNESS_MM[getUnitSystem(units)];
    updateLayers(typeId, layers => layers.push({ materialId, thickness, function: 'finish' }))(
      transaction,
    );
  };
}

export function updateLayer({ typeId, index, ...fields }: LayerAddress & Partial<Layer>): Command {
  return updateLayers(typeId, layers => {
    if (index < layers.length) {
      layers[index] = { ...layers[index], ...fields };
    }
  });
}

export function removeLayer({ typeId, index }: LayerAddress): Command {
  return updateLayers(typeId, layers => layers.splice(index, 1));
}

export function moveLayer({
  typeId,
  index,
  targetIndex,
}: LayerAddress & { targetIndex: number }): Command {
  return updateLayers(typeId, layers => {
    const [layer] = layers.splice(index, 1);
    layers.splice(targetIndex, 0, layer);
  });
}
