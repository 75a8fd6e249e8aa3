import { IFC4, IFCMIRROREDPROFILEDEF } from 'web-ifc';
import { parseLines } from '../parseLines';
import type { StepFile } from '../StepFile';
import { PROFILE_REFERRER_TYPE_CODES } from './convertParametricProfiles';
import { replaceEntities } from './replaceEntities';
import { createDirection, createPoint } from './vectorEntities';

/** web-ifc lacks the mirrored profile, which is a derived profile whose operator negates x. */
export function convertMirroredProfiles(file: StepFile): void {
  replaceEntities(file, {
    typeCodes: [IFCMIRROREDPROFILEDEF],
    referrerTypeCodes: PROFILE_REFERRER_TYPE_CODES,
    createReplacement: ({ id }) => {
      const [{ ProfileType, ParentProfile }] = parseLines(file.api, file.modelId, [id]);
      const operator = new IFC4.IfcCartesianTransformationOperator2D(
        createDirection([-1, 0]),
        createDirection([0, 1]),
        createPoint([0, 0]),
        null,
      );
      return new IFC4.IfcDerivedProfileDef(ProfileType, null, ParentProfile, operator, null);
    },
  });
}
