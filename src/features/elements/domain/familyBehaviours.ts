import type { Category } from '#features/model/domain';
import { getTypeNumber, type FamilyBehaviour } from './family';
import { drawFillingElevation } from './filling/drawFillingElevation';

const FILLING_FAMILY_BEHAVIOUR: FamilyBehaviour = {
  drawType: drawFillingElevation,
  listTypeSizes: (type, records) =>
    ['width', 'height'].map(name => getTypeNumber(type, records, name)),
};

export const FAMILY_BEHAVIOURS: Partial<Record<Category, FamilyBehaviour>> = {
  door: FILLING_FAMILY_BEHAVIOUR,
  window: FILLING_FAMILY_BEHAVIOUR,
};
