import type { ParameterDescriptor, Wall } from '#features/model/domain';
import {
  BASE_LEVEL_PARAMETER,
  BASE_OFFSET_PARAMETER,
  EXTENT_HEIGHT_PARAMETER,
  TOP_CONSTRAINT_PARAMETER,
  TOP_OFFSET_PARAMETER,
} from '../../verticalExtent';
import { getIdsAboveWall } from '../attachment/wallAttachment';
import { isTopAttached } from '../getWallLayout';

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
      if (value === ATTACHED_CHOICE.value) {
        draft.attachedTopIds = getIdsAboveWall(model, draft);
      } else {
        TOP_CONSTRAINT_PARAMETER.setValue?.(draft, value, model);
      }
    },
  },
  {
    ...TOP_OFFSET_PARAMETER,
    isAvailable: wall => wall.topConstraint.kind === 'level' && !isTopAttached(wall),
  },
  { ...EXTENT_HEIGHT_PARAMETER, isAvailable: wall => !isTopAttached(wall) },
];
