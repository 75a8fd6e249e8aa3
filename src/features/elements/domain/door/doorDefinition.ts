import type { Door } from '#features/model/domain';
import { createRegion } from '#shared/domain/geometry';
import type { ElementDefinition } from '../ElementDefinition';
import { createFillingGeometry } from '../filling/createFillingGeometry';
import { FILLING_BEHAVIOUR } from '../filling/fillingBehaviour';
import { getFillingHandles } from '../filling/getFillingHandles';
import { getFillingLayout } from '../filling/getFillingLayout';
import { getOpeningRing } from '../hosted/getOpeningPlacement';
import { buildDoorParts } from './buildDoorParts';
import { buildDoorSymbol, getDoorSwings } from './buildDoorSymbol';

export const doorDefinition: ElementDefinition<Door> = {
  ...FILLING_BEHAVIOUR,
  ...createFillingGeometry(buildDoorParts),
  labelKey: 'elements:categories.door',
  getHandles: getFillingHandles,
  buildPlanSymbol: buildDoorSymbol,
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
