import type { Column, ModelReader } from '#features/model/domain';
import {
  ARC_TOLERANCE_MM,
  extrudeRegion,
  getCurveMidpoint,
  getDistance2,
  type Point2,
} from '#shared/domain/geometry';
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
  // The edge of a floor leaves a flat face within a round outline.
  const isCurvedEdge = (start: Point2, end: Point2): boolean =>
    profile.isRound &&
    getDistance2(getCurveMidpoint({ start, end }), column.point) >=
      profile.width / 2 - ARC_TOLERANCE_MM;
  return subtractFloors(model, { region: [outline], ...span }).map(({ region, minZ, maxZ }) => ({
    solid: extrudeRegion(region, { minZ, maxZ, isCurvedEdge }),
    materialId: profile.materialId,
  }));
}
