import { getFamilyType, type Door } from '#features/model/domain';
import { createRegion } from '#shared/domain/geometry';
import type { ElementDefinition } from '../ElementDefinition';
import { buildFillingSolids } from '../filling/buildFillingSolids';
import { FILLING_BEHAVIOUR } from '../filling/fillingBehaviour';
import { getFillingHandles } from '../filling/getFillingHandles';
import { getFillingLayout } from '../filling/getFillingLayout';
import { buildImportedSolids } from '../filling/importedFillings';
import { getOpeningRing } from '../hosted/getOpeningPlacement';
import { buildDoorParts } from './buildDoorParts';
import { buildDoorSymbol, getDoorSwings } from './buildDoorSymbol';

export const doorDefinition: ElementDefinition<Door> = {
  ...FILLING_BEHAVIOUR,
  labelKey: 'elements:categories.door',
  getHandles: getFillingHandles,
  buildPlanSymbol: buildDoorSymbol,
  buildSolids: (door, { model }) => {
    const layout = getFillingLayout(door, model);
    return (
      buildImportedSolids(door, layout, model) ??
      buildFillingSolids(layout, buildDoorParts(layout.shape), getFamilyType(model, door.typeId))
    );
  },
  getPlanRegions: (door, model) => {
    const layout = getFillingLayout(door, model);
    const swings = layout.shape.style.isCutInPlan
      ? []
      : getDoorSwings(layout, buildDoorParts(layout.shape));
    return [
      [getOpeningRing(layout.placement)],
      ...swings.map(({ hinge, arc }) => createRegion([hinge, ...arc])),
    ];
  },
};
