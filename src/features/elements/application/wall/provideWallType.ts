import { getLayeredType, getTotalThickness, listElementTypes } from '#features/model/domain';
import type { Command, Id, LayeredType } from '#features/model/domain';
import { getMaximumBy } from '#shared/domain/collections';
import { createUniqueName } from '#shared/domain/naming';

interface WallTypeRequest {
  readonly chosenTypeId: Id;
  readonly thickness: number;
  /** How much the thickness of an existing type may differ, in mm. The default is 0. */
  readonly tolerance?: number;
  readonly newTypeName: string;
}

/** Returns the chosen type if it has `thickness`, or else one of a single layer of its main material. */
export function provideWallType({
  chosenTypeId,
  thickness,
  tolerance = 0,
  newTypeName,
}: WallTypeRequest): Command<Id> {
  return ({ model, createId, putRecord }) => {
    const chosenType = getLayeredType(model, chosenTypeId);
    const materialId = getMainMaterialId(chosenType);
    const types = listElementTypes(model, 'wall').map(({ id }) => getLayeredType(model, id));
    const plainTypes = types.filter(
      ({ layers }) => layers.length === 1 && layers[0].materialId === materialId,
    );
    const type = [chosenType, ...plainTypes].find(
      other => Math.abs(getTotalThickness(other) - thickness) <= tolerance,
    );
    if (type) {
      return type.id;
    }
    const id = createId();
    putRecord('elementTypes', {
      ...chosenType,
      id,
      name: createUniqueName(newTypeName, types),
      layers: [{ materialId, thickness, function: 'structure' }],
    });
    return id;
  };
}

function getMainMaterialId({ layers }: LayeredType): Id {
  const structuralLayers = layers.filter(layer => layer.function === 'structure');
  const candidates = structuralLayers.length > 0 ? structuralLayers : layers;
  return getMaximumBy(candidates, layer => layer.thickness).materialId;
}
