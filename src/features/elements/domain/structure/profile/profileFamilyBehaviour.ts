import type { FamilyType, RecordReader } from '#features/model/domain';
import { drawTypeRegion, getTypeNumber, validateTypeLength } from '../../family';
import type { FamilyBehaviour } from '../../family';
import { createStructureError } from '../structureErrors';
import { readProfile } from './readProfile';

const SIZE_RANGE_MM = { minimum: 10, maximum: 5000 };

const MINIMUM_THICKNESS_MM = 1;

function validateProfileType(type: FamilyType, records: RecordReader): void {
  const { parameters } = records.getRecord('families', type.familyId);
  const validateLength = (name: string, range: typeof SIZE_RANGE_MM): void => {
    if (parameters.some(parameter => parameter.name === name)) {
      validateTypeLength(type, records, name, range);
    }
  };
  ['width', 'depth', 'diameter'].forEach(name => validateLength(name, SIZE_RANGE_MM));
  const { width, depth } = readProfile(type, records);
  const thicknessLimits = {
    webThickness: width,
    flangeThickness: depth / 2,
    wallThickness: Math.min(width, depth) / 2,
  };
  Object.entries(thicknessLimits).forEach(([name, limit]) => {
    validateLength(name, { ...SIZE_RANGE_MM, minimum: MINIMUM_THICKNESS_MM });
    const thickness = getTypeNumber(type, records, name);
    if (thickness > limit - MINIMUM_THICKNESS_MM) {
      throw createStructureError(
        'profileTooThick',
        `${name} must be less than ${limit}, received ${thickness}`,
      );
    }
  });
}

export const PROFILE_FAMILY_BEHAVIOUR: FamilyBehaviour = {
  drawType: (type, records) => [
    drawTypeRegion(type, records, 'body', readProfile(type, records).region),
  ],
  listTypeSizes: (type, records) => {
    const { width, depth, isRound } = readProfile(type, records);
    return isRound ? [width] : [width, depth];
  },
  validateType: validateProfileType,
};
