import { createRecordChoice, listLevels } from '#features/model/domain';
import type {
  BooleanParameter,
  ChoiceParameter,
  ElementBase,
  Floor,
  RecordReader,
  TextParameter,
} from '#features/model/domain';

export function listLevelChoices(records: RecordReader): { value: string; label: string }[] {
  return listLevels(records).map(createRecordChoice);
}

export const LEVEL_PARAMETER: ChoiceParameter<Pick<ElementBase, 'levelId'>> = {
  key: 'level',
  labelKey: 'elements:parameters.level',
  group: 'constraints',
  kind: 'choice',
  listChoices: (_element, model) => listLevelChoices(model),
  getValue: element => element.levelId,
  setValue: (draft, levelId) => {
    draft.levelId = levelId;
  },
};

export const PINNED_PARAMETER: BooleanParameter<Pick<ElementBase, 'pinned'>> = {
  key: 'pinned',
  labelKey: 'elements:parameters.pinned',
  group: 'constraints',
  kind: 'boolean',
  getValue: record => record.pinned,
  setValue: (draft, isPinned) => {
    draft.pinned = isPinned;
  },
};

export const FOLLOW_WALLS_PARAMETER: BooleanParameter<Pick<Floor, 'id' | 'shouldFollowWalls'>> = {
  key: 'shouldFollowWalls',
  labelKey: 'elements:parameters.shouldFollowWalls',
  group: 'constraints',
  kind: 'boolean',
  getValue: element => element.shouldFollowWalls ?? false,
  setValue: (draft, shouldFollow) => {
    draft.shouldFollowWalls = shouldFollow;
  },
};

/** Describes an optional text, which is stored in the element's `params`. */
function createOptionalTextParameter(key: string): TextParameter<Pick<ElementBase, 'params'>> {
  return {
    key,
    labelKey: `elements:parameters.${key}`,
    group: 'identity',
    kind: 'text',
    getValue: element => String(element.params[key] ?? ''),
    setValue: (draft, text) => {
      draft.params[key] = text;
    },
  };
}

export const COMMENTS_PARAMETER = createOptionalTextParameter('comments');
export const FIRE_RATING_PARAMETER = createOptionalTextParameter('fireRating');
/** For the categories that have no `mark` field. */
export const MARK_PARAMETER = createOptionalTextParameter('mark');
export const FINISH_PARAMETERS = ['floorFinish', 'wallFinish', 'ceilingFinish'].map(
  createOptionalTextParameter,
);
