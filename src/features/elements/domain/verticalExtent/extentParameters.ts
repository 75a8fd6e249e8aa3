import { findLevelAbove } from '#features/model/domain';
import type { ChoiceParameter, NumberParameter, ParameterDescriptor } from '#features/model/domain';
import { createLengthFieldParameter, LEVEL_PARAMETER, listLevelChoices } from '../parameters';
import { getExtentHeight, setUnconnectedHeight } from './verticalExtent';
import type { TopRecord, VerticalRecord } from './verticalExtent';

const UNCONNECTED = 'unconnected';

export const BASE_LEVEL_PARAMETER: ChoiceParameter<TopRecord> = {
  ...LEVEL_PARAMETER,
  labelKey: 'walls:parameters.baseLevel',
  setValue: (draft, levelId, model) => {
    const previousHeight = getExtentHeight(draft, model);
    draft.levelId = levelId;
    if (draft.topConstraint.kind !== 'level' || getExtentHeight(draft, model) > 0) {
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
};

export const BASE_OFFSET_PARAMETER: NumberParameter<VerticalRecord> = {
  ...createLengthFieldParameter('baseOffset', 'constraints'),
  labelKey: 'walls:parameters.baseOffset',
};

export const TOP_CONSTRAINT_PARAMETER: ChoiceParameter<TopRecord> = {
  key: 'topConstraint',
  labelKey: 'walls:parameters.topConstraint',
  group: 'constraints',
  kind: 'choice',
  isToolOption: true,
  listChoices: (_element, model) => [
    { value: UNCONNECTED, labelKey: 'walls:unconnected' },
    ...listLevelChoices(model),
  ],
  getValue: ({ topConstraint }) =>
    topConstraint.kind === 'level' ? topConstraint.levelId : UNCONNECTED,
  setValue: (draft, value, model) => {
    const height = getExtentHeight(draft, model);
    const { topConstraint, baseOffset = 0 } = draft;
    if (value === UNCONNECTED) {
      setUnconnectedHeight(draft, height);
    } else if (value === draft.levelId) {
      draft.topConstraint = { kind: 'level', levelId: value, offset: baseOffset + height };
    } else if (topConstraint.kind === 'level' && topConstraint.levelId !== draft.levelId) {
      topConstraint.levelId = value;
    } else {
      draft.topConstraint = { kind: 'level', levelId: value, offset: 0 };
    }
  },
};

export const TOP_OFFSET_PARAMETER: NumberParameter<TopRecord> = {
  key: 'topOffset',
  labelKey: 'walls:parameters.topOffset',
  group: 'constraints',
  kind: 'length',
  isToolOption: true,
  isAvailable: element => element.topConstraint.kind === 'level',
  getValue: ({ topConstraint }) => (topConstraint.kind === 'level' ? topConstraint.offset : null),
  setValue: (draft, offset) => {
    if (draft.topConstraint.kind === 'level') {
      draft.topConstraint.offset = offset;
    }
  },
};

export const EXTENT_HEIGHT_PARAMETER: NumberParameter<TopRecord> = {
  key: 'height',
  labelKey: 'elements:parameters.height',
  group: 'dimensions',
  kind: 'length',
  isToolOption: true,
  getValue: getExtentHeight,
  setValue: setUnconnectedHeight,
};

export const EXTENT_PARAMETERS: readonly ParameterDescriptor<VerticalRecord>[] = [
  BASE_LEVEL_PARAMETER,
  BASE_OFFSET_PARAMETER,
  TOP_CONSTRAINT_PARAMETER,
  TOP_OFFSET_PARAMETER,
  EXTENT_HEIGHT_PARAMETER,
];
