import { listLevels } from '#features/model/domain';
import type {
  BooleanParameter,
  ChoiceParameter,
  ElementBase,
  ParameterChoice,
  RecordReader,
  TextParameter,
} from '#features/model/domain';

export function listLevelChoices(records: RecordReader): ParameterChoice[] {
  return listLevels(records).map(level => ({ value: level.id, label: level.name }));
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

export const COMMENTS_PARAMETER: TextParameter<Pick<ElementBase, 'params'>> = {
  key: 'comments',
  labelKey: 'elements:parameters.comments',
  group: 'identity',
  kind: 'text',
  getValue: element => String(element.params.comments ?? ''),
  setValue: (draft, comments) => {
    draft.params.comments = comments;
  },
};
