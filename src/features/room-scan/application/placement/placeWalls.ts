import { createWall, provideWallType } from '#features/elements/application';
import { getElement, getLayeredType, getTotalThickness, type Id } from '#features/model/domain';
import { findArc, type Curve } from '#shared/domain/geometry';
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
    const typeId = provideScannedType(context, thickness);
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
      : { typeId: provideScannedType(context, thickness) }),
  })(transaction);
}

/** False for a rounded edge whose back face would pass the centre of its arc. */
function canThicken(curve: Curve, thickness: number): boolean {
  const arc = findArc(curve);
  return !arc || arc.radius >= MINIMUM_FACE_LENGTH_MM + (arc.sweepAngle > 0 ? thickness : 0);
}

function provideScannedType(
  { transaction, wallTypeId, text }: StoreyContext,
  thickness: number,
): Id {
  const newTypeName = text.translate('roomScan:wallTypeName', {
    thickness: text.formatLength(thickness),
  });
  return provideWallType({ chosenTypeId: wallTypeId, thickness, newTypeName })(transaction);
}
