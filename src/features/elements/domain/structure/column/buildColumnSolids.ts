import type { Column, ModelReader } from '#features/model/domain';
import type { ElementSolid } from '../../ElementDefinition';
import { extrudeProfile } from '../profile/readProfile';
import { isJoinedWithFloors, subtractFloors } from '../subtractFloors';
import { getColumnLayout } from './getColumnLayout';

export function buildColumnSolids(column: Column, model: ModelReader): ElementSolid[] {
  const { profile, frame, outline, baseElevation, topElevation } = getColumnLayout(column, model);
  const span = { minZ: baseElevation, maxZ: topElevation };
  if (!isJoinedWithFloors(column, profile, model)) {
    return [extrudeProfile(profile, { frame, ...span })];
  }
  return subtractFloors(model, { region: [outline], ...span }).map(({ region, minZ, maxZ }) =>
    extrudeProfile({ ...profile, region }, { minZ, maxZ }),
  );
}
