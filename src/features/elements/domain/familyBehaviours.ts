import type { Category } from '#features/model/domain';
import { CIRCULATION_FAMILY_BEHAVIOUR } from './circulation/circulationFamilyBehaviour';
import { COMPONENT_FAMILY_BEHAVIOUR } from './component/componentFamilyBehaviour';
import { PANEL_FAMILY_BEHAVIOUR } from './curtainWall/panels/panelFamilyBehaviour';
import { getTypeNumber, type FamilyBehaviour } from './family';
import { drawFillingElevation } from './filling/drawFillingElevation';
import { FOOTING_FAMILY_BEHAVIOUR } from './structure/footing/footingFamilies';
import { PROFILE_FAMILY_BEHAVIOUR } from './structure/profile/profileFamilyBehaviour';
import { REBAR_FAMILY_BEHAVIOUR } from './structure/rebar/rebarFamilyBehaviour';

const FILLING_FAMILY_BEHAVIOUR: FamilyBehaviour = {
  drawType: drawFillingElevation,
  listTypeSizes: (type, records) =>
    ['width', 'height'].map(name => getTypeNumber(type, records, name)),
};

export const FAMILY_BEHAVIOURS: Partial<Record<Category, FamilyBehaviour>> = {
  door: FILLING_FAMILY_BEHAVIOUR,
  window: FILLING_FAMILY_BEHAVIOUR,
  stair: CIRCULATION_FAMILY_BEHAVIOUR,
  ramp: CIRCULATION_FAMILY_BEHAVIOUR,
  railing: CIRCULATION_FAMILY_BEHAVIOUR,
  curtainPanel: PANEL_FAMILY_BEHAVIOUR,
  mullion: PROFILE_FAMILY_BEHAVIOUR,
  column: PROFILE_FAMILY_BEHAVIOUR,
  beam: PROFILE_FAMILY_BEHAVIOUR,
  footing: FOOTING_FAMILY_BEHAVIOUR,
  rebar: REBAR_FAMILY_BEHAVIOUR,
  component: COMPONENT_FAMILY_BEHAVIOUR,
};
