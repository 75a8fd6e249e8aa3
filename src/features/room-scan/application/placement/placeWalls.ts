import { createWall } from '#features/elements/application';
import { getLayeredType, getTotalThickness, listElementTypes } from '#features/model/domain';
import { getElement, type Id } from '#features/model/domain';
import { getMaximumBy } from '#shared/domain/collections';
import { findArc, type Curve } from '#shared/domain/geometry';
import { createUniqueName } from '#shared/domain/naming';
import {
  fitToModelWalls,
  getPlanBounds,
  joinWalls,
  listScannedWalls,
  MINIMUM_FACE_LENGTH_MM,
  type ModelWall,
  type ScannedWall,
} from '../../domain';
import { listModelWalls, type StoreyContext } from './StoreyContext';

export interface PlacedWalls {
  readonly createdIds: readonly Id[];
  /** The walls that the model already had. */
  readonly sharedIds: readonly Id[];
}

export function placeWalls(context: StoreyContext): PlacedWalls {
  const { transaction, plan, levelId } = context;
  const { model } = transaction;
  const listNearWalls = (): ModelWall[] => listModelWalls(model, levelId, getPlanBounds(plan));
  const fit = fitToModelWalls(listScannedWalls(plan), listNearWalls());
  fit.thicknessesById.forEach((thickness, id) => {
    const typeId = provideWallType(context, thickness);
    transaction.updateRecord('elements', getElement(model, 'wall', id), draft => {
      draft.typeId = typeId;
      delete draft.assumedThickness;
    });
  });
  return {
    createdIds: joinWalls(fit.newWalls, listNearWalls()).map(wall => addWall(context, wall)),
    sharedIds: Array.from(fit.sharedIds),
  };
}

/** The base line is the measured face, so the room keeps its size whatever type the wall gets later. */
function addWall(context: StoreyContext, { curve, thickness, bottom, top }: ScannedWall): Id {
  const { transaction, levelId, wallTypeId } = context;
  const assumedThickness = getTotalThickness(getLayeredType(transaction.model, wallTypeId));
  return createWall({
    levelId,
    baseLine: [curve.start, curve.end],
    bulge: canThicken(curve, thickness ?? assumedThickness) ? curve.bulge : undefined,
    locationLine: 'finishInt',
    baseOffset: bottom,
    height: top - bottom,
    ...(thickness === undefined
      ? { typeId: wallTypeId, assumedThickness }
      : { typeId: provideWallType(context, thickness) }),
  })(transaction);
}

/** False for a rounded edge whose back face would pass the centre of its arc. */
function canThicken(curve: Curve, thickness: number): boolean {
  const arc = findArc(curve);
  return !arc || arc.radius >= MINIMUM_FACE_LENGTH_MM + (arc.sweepAngle > 0 ? thickness : 0);
}

/** Returns the chosen type if it has `thickness`, or else one of a single layer of its main material. */
function provideWallType({ transaction, wallTypeId, text }: StoreyContext, thickness: number): Id {
  const { model } = transaction;
  const chosenType = getLayeredType(model, wallTypeId);
  const { materialId } = getMaximumBy(chosenType.layers, layer => layer.thickness);
  const types = listElementTypes(model, 'wall').map(({ id }) => getLayeredType(model, id));
  const plainTypes = types.filter(
    ({ layers }) => layers.length === 1 && layers[0].materialId === materialId,
  );
  const type = [chosenType, ...plainTypes].find(other => getTotalThickness(other) === thickness);
  if (type) {
    return type.id;
  }
  const id = transaction.createId();
  const name = text.translate('roomScan:wallTypeName', { thickness: text.formatLength(thickness) });
  transaction.putRecord('elementTypes', {
    ...chosenType,
    id,
    name: createUniqueName(name, types),
    layers: [{ materialId, thickness, function: 'structure' }],
  });
  return id;
}
