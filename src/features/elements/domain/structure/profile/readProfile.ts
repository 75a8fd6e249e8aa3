import type { FamilyType, Id, RecordReader } from '#features/model/domain';
import { extrudeRegion, getSignedArea, type ExtrusionOptions } from '#shared/domain/geometry';
import type { ElementSolid } from '../../ElementDefinition';
import { getBuilderName, getSlotMaterialId, getTypeNumber } from '../../family';
import { sumSolidVolumes } from '../../sumSolidVolumes';
import { PROFILE_BUILDERS, type ProfileShape } from './profileShapes';

export interface Profile extends ProfileShape {
  readonly materialId: Id;
}

/** Returns the cross section of a column, beam or mullion type. */
export function readProfile(type: FamilyType, records: RecordReader): Profile {
  const buildShape = PROFILE_BUILDERS[getBuilderName(type, records, PROFILE_BUILDERS)];
  return {
    ...buildShape(name => getTypeNumber(type, records, name)),
    materialId: getSlotMaterialId(type, 'body'),
  };
}

export function extrudeProfile(profile: Profile, options: ExtrusionOptions): ElementSolid {
  const solid = extrudeRegion(profile.region, { ...options, isCurvedEdge: () => profile.isRound });
  return { solid, materialId: profile.materialId };
}

/** Returns the volume of extrusions of `profile`, as if its circles were not tessellated. */
export function getMemberVolume(profile: Profile, solids: readonly ElementSolid[]): number {
  const circleArea = (Math.PI * profile.width ** 2) / 4;
  return (
    sumSolidVolumes(solids) * (profile.isRound ? circleArea / getSignedArea(profile.region[0]) : 1)
  );
}
