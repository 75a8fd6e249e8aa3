import { findLevelAbove } from '#features/model/domain';
import type { ParameterDescriptor, RecordReader, Wall } from '#features/model/domain';
import { LEVEL_PARAMETER, listLevelChoices } from '../../parameters';
import { getIdsAboveWall } from '../attachment/wallAttachment';
import { getWallLayout, isTopAttached } from '../getWallLayout';
import { setUnconnectedHeight } from './verticalExtent';

const UNCONNECTED = 'unconnected';
const ATTACHED_CHOICE = { value: 'attached', labelKey: 'roofs:attached' };

function getHeight(wall: Wall, records: RecordReader): number {
  const { baseElevation, topElevation } = getWallLayout(wall, records);
  return topElevation - baseElevation;
}

export const VERTICAL_PARAMETERS: readonly ParameterDescriptor<Wall>[] = [
  {
    ...LEVEL_PARAMETER,
    labelKey: 'walls:parameters.baseLevel',
    kind: 'choice',
    setValue: (draft, levelId, model) => {
      const previousHeight = getHeight(draft, model);
      draft.levelId = levelId;
      if (draft.topConstraint.kind !== 'level' || getHeight(draft, model) > 0) {
        return;
      }
      // The base has reached the top, so the top moves up as well.
      const levelAbove = findLevelAbove(model, levelId);
      if (levelAbove) {
        draft.topConstraint.levelId = levelAbove.id;
      } else {
        setUnconnectedHeight(draft, previousHeight);
      }
    },
  },
  {
    key: 'baseOffset',
    labelKey: 'walls:parameters.baseOffset',
    group: 'constraints',
    kind: 'length',
    isToolOption: true,
    getValue: wall => wall.baseOffset,
    setValue: (draft, baseOffset) => {
      draft.baseOffset = baseOffset;
    },
  },
  {
    key: 'topConstraint',
    labelKey: 'walls:parameters.topConstraint',
    group: 'constraints',
    kind: 'choice',
    isToolOption: true,
    listChoices: (wall, model) => [
      { value: UNCONNECTED, labelKey: 'walls:unconnected' },
      ...listLevelChoices(model),
      ...(model.findRecord('elements', wall.id) ? [ATTACHED_CHOICE] : []),
    ],
    getValue: wall => {
      if (isTopAttached(wall)) {
        return ATTACHED_CHOICE.value;
      }
      return wall.topConstraint.kind === 'level' ? wall.topConstraint.levelId : UNCONNECTED;
    },
    setValue: (draft, value, model) => {
      delete draft.attachedTopIds;
      if (value === ATTACHED_CHOICE.value) {
        draft.attachedTopIds = getIdsAboveWall(model, draft);
        return;
      }
      const height = getHeight(draft, model);
      if (value === UNCONNECTED) {
        setUnconnectedHeight(draft, height);
      } else if (value === draft.levelId) {
        draft.topConstraint = { kind: 'level', levelId: value, offset: draft.baseOffset + height };
      } else if (
        draft.topConstraint.kind === 'level' &&
        draft.topConstraint.levelId !== draft.levelId
      ) {
        draft.topConstraint.levelId = value;
      } else {
        draft.topConstraint = { kind: 'level', levelId: value, offset: 0 };
      }
    },
  },
  {
    key: 'topOffset',
    labelKey: 'walls:parameters.topOffset',
    group: 'constraints',
    kind: 'length',
    isToolOption: true,
    isAvailable: wall => wall.topConstraint.kind === 'level' && !isTopAttached(wall),
    getValue: ({ topConstraint }) => (topConstraint.kind === 'level' ? topConstraint.offset : null),
    setValue: (draft, offset) => {
      if (draft.topConstraint.kind === 'level') {
        draft.topConstraint.offset = offset;
      }
    },
  },
  {
    key: 'height',
    labelKey: 'elements:parameters.height',
    group: 'dimensions',
    kind: 'length',
    isToolOption: true,
    isAvailable: wall => !isTopAttached(wall),
    getValue: getHeight,
    setValue: setUnconnectedHeight,
  },
];
