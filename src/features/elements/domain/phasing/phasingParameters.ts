import { createRecordChoice, listDesignOptions, listPhases } from '#features/model/domain';
import type { ChoiceParameter, ElementBase, RecordReader } from '#features/model/domain';

const NO_ID = 'none';

export function listPhaseChoices(records: RecordReader): { value: string; label: string }[] {
  return listPhases(records).map(createRecordChoice);
}

export const PHASING_PARAMETERS: readonly ChoiceParameter<ElementBase>[] = [
  {
    key: 'phaseCreated',
    labelKey: 'phases:parameters.phaseCreated',
    group: 'phasing',
    kind: 'choice',
    listChoices: (_element, model) => listPhaseChoices(model),
    getValue: element => element.phaseCreatedId,
    setValue: (draft, value) => {
      draft.phaseCreatedId = value;
    },
  },
  {
    key: 'phaseDemolished',
    labelKey: 'phases:parameters.phaseDemolished',
    group: 'phasing',
    kind: 'choice',
    listChoices: (_element, model) => [
      { value: NO_ID, labelKey: 'common:none' },
      ...listPhaseChoices(model),
    ],
    getValue: element => element.phaseDemolishedId ?? NO_ID,
    setValue: (draft, value) => {
      draft.phaseDemolishedId = value === NO_ID ? null : value;
    },
  },
  {
    key: 'designOption',
    labelKey: 'phases:parameters.designOption',
    group: 'phasing',
    kind: 'choice',
    isAvailable: (_element, model) => model.listRecords('designOptions').length > 0,
    listChoices: (_element, model) => [
      { value: NO_ID, labelKey: 'phases:mainModel' },
      ...listDesignOptions(model).map(({ id, set, name }) => ({
        value: id,
        label: `${set}: ${name}`,
      })),
    ],
    getValue: element => element.designOptionId ?? NO_ID,
    setValue: (draft, value) => {
      draft.designOptionId = value === NO_ID ? null : value;
    },
  },
];
