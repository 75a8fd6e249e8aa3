import { PINNED_PARAMETER } from '#features/elements/domain';
import type { RecordDefinition, ReferencePlane } from '#features/model/domain';
import { NAME_PARAMETER, validateUniqueName } from '#features/views/domain';
import { datumLineDefinition, validateDatumLength } from './datumLineDefinition';

/** Most reference planes are construction lines, so the name is optional. */
export const referencePlaneDefinition: RecordDefinition<ReferencePlane> = {
  ...datumLineDefinition,
  labelKey: 'datums:referencePlane',
  parameters: [NAME_PARAMETER, PINNED_PARAMETER],
  validate: (plane, model) => {
    validateDatumLength(plane);
    if (plane.name !== '') {
      validateUniqueName(plane, model.listRecords('referencePlanes'));
    }
  },
  initializeCopy: draft => {
    draft.name = '';
  },
};
