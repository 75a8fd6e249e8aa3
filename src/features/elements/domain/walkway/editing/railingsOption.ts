import {
  WALKWAY_SIDES,
  type ChoiceParameter,
  type Walkway,
  type WalkwaySide,
} from '#features/model/domain';

const CHOICES = ['both', ...WALKWAY_SIDES, 'none'];

/** Only a tool's draft has it. Once placed, each railing is an element of its own. */
export const RAILINGS_OPTION: ChoiceParameter<Walkway> = {
  key: 'railings',
  labelKey: 'stairs:parameters.railings',
  group: 'constraints',
  kind: 'choice',
  isToolOption: true,
  isAvailable: (walkway, model) => !model.findRecord('elements', walkway.id),
  listChoices: () => CHOICES.map(value => ({ value, labelKey: `stairs:sides.${value}` })),
  getValue: getChoice,
  setValue: (draft, choice) => {
    draft.params.railings = choice;
  },
};

export function listDraftRailingSides(draft: Walkway): WalkwaySide[] {
  return WALKWAY_SIDES.filter(side => [side, 'both'].includes(getChoice(draft)));
}

function getChoice(draft: Walkway): string {
  return String(draft.params.railings ?? 'both');
}
