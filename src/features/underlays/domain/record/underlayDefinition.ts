import { getAxisRotation, importDefinition, LEVEL_PARAMETER } from '#features/elements/domain';
import type {
  NumberParameter,
  RecordDefinition,
  TextParameter,
  Underlay,
} from '#features/model/domain';
import {
  convertToRadians,
  createUnitVector,
  getLongestSide,
  isReflection,
  transformPoint,
} from '#shared/domain/geometry';
import { createUnderlayError } from './underlayErrors';
import { getUnderlayCorners } from './underlayPlacement';

const MAXIMUM_SIDE_KM = 50;
const MM_PER_KM = 1e6;

const NAME_PARAMETER: TextParameter<Underlay> = {
  key: 'name',
  labelKey: 'common:name',
  group: 'general',
  kind: 'text',
  getValue: ({ fileName }) => fileName,
  setValue: (draft, name) => {
    draft.fileName = name.trim() || draft.fileName;
  },
};

const WIDTH_PARAMETER: NumberParameter<Underlay> = {
  key: 'underlayWidth',
  labelKey: 'elements:parameters.width',
  group: 'constraints',
  kind: 'length',
  isAvailable: ({ extents }) => extents.maxX > extents.minX,
  getValue: ({ extents, mmPerUnit }) => (extents.maxX - extents.minX) * mmPerUnit,
  setValue: (draft, width) => {
    draft.mmPerUnit = width / (draft.extents.maxX - draft.extents.minX);
  },
};

export const underlayDefinition: RecordDefinition<Underlay> = {
  labelKey: 'underlays:name',
  parameters: [NAME_PARAMETER, LEVEL_PARAMETER, ...importDefinition.parameters, WIDTH_PARAMETER],
  validate: ({ extents, mmPerUnit }) => {
    const sideKm = (getLongestSide(extents) * mmPerUnit) / MM_PER_KM;
    if (sideKm > MAXIMUM_SIDE_KM) {
      throw createUnderlayError('tooLarge', `side of ${sideKm} km exceeds ${MAXIMUM_SIDE_KM} km`, {
        maximum: MAXIMUM_SIDE_KM,
      });
    }
  },
  updateFromDependencies: ({ id, levelId }, { model, deleteRecord }) => {
    if (!model.findRecord('levels', levelId)) {
      deleteRecord(id);
    }
  },
  // A copy shares the chunks of its original.
  completeDeletion: ({ geometry }, { model, deleteRecord }) =>
    geometry.chunkIds
      .filter(id => model.listDependents(id).length === 0)
      .forEach(id => deleteRecord(id)),
  getPinnedPoints: getUnderlayCorners,
  transform: (draft, { plan }) => {
    if (isReflection(plan)) {
      throw createUnderlayError('cannotMirror', `underlay "${draft.id}" cannot be reflected`);
    }
    const angle = convertToRadians(draft.rotation) + Math.atan2(plan.b, plan.a);
    draft.origin = transformPoint(plan, draft.origin);
    draft.rotation = getAxisRotation(createUnitVector(angle));
    draft.mmPerUnit *= Math.hypot(plan.a, plan.b);
  },
};
