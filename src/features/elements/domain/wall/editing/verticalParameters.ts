import type { ParameterDescriptor, Wall } from '#features/model/domain';
import {
  BASE_LEVEL_PARAMETER,
  BASE_OFFSET_PARAMETER,
  EXTENT_HEIGHT_PARAMETER,
  TOP_CONSTRAINT_PARAMETER,
  TOP_OFFSET_PARAMETER,
} from '../../verticalExtent';
import { getIdsAboveWall } from '../attachment/wallAttachment';
import { isTopAttached, isTopRaised } from '../getWallLayout';

const ATTACHED_CHOICE = { value: 'attached', labelKey: 'roofs:attached' };

export const VERTICAL_PARAMETERS: readonly ParameterDescriptor<Wall>[] = [
  BASE_LEVEL_PARAMETER,
  BASE_OFFSET_PARAMETER,
  {
    ...TOP_CONSTRAINT_PARAMETER,
    kind: 'choice',
    listChoices: (wall, model) => [
      ...TOP_CONSTRAINT_PARAMETER.listChoices(wall, model),
      ...(model.findRecord('elements', wall.id) ? [ATTACHED_CHOICE] : []),
    ],
    getValue: (wall, model) =>
      isTopAttached(wall) ? ATTACHED_CHOICE.value : TOP_CONSTRAINT_PARAMETER.getValue(wall, model),
    setValue: (draft, value, model) => {
      delete draft.attachedTopIds;
      delete draft.isHeightLimited;
      if (value === ATTACHED_CHOICE.value) {
        draft.attachedTopIds = getIdsAboveWall(model, draft);
      } else {
        TOP_CONSTRAINT_PARAMETER.setValue?.(draft, value, model);
      }
    },
  },
  {
    key: 'isHeightLimited',
    labelKey: 'roofs:parameters.isHeightLimited',
    group: 'constraints',
    kind: 'boolean',
    isAvailable: isTopAttached,
    getValue: wall => wall.isHeightLimited ?? false,
    setValue: (draft, isLimited) => {
      draft.isHeightLimited = isLimited;
    },
  },
  {
    key: 'hasProfile',
    labelKey: 'walls:parameters.hasProfile',
    group: 'constraints',
    kind: 'boolean',
    isAvailable: wall => wall.profile !== undefined,
    getValue: wall => wall.profile !== undefined,
    setValue: (draft, hasProfile) => {
      if (!hasProfile) {
        delete draft.profile;
      }
    },
  },
  {
    ...TOP_OFFSET_PARAMETER,
    isAvailable: wall => wall.topConstraint.kind === 'level' && !isTopRaised(wall),
  },
  { ...EXTENT_HEIGHT_PARAMETER, isAvailable: wall => !isTopRaised(wall) },
];
