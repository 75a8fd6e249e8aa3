import type { ParameterChoice } from '#features/model/domain';
import type { Translate } from '#shared/domain/display-list';

export function translateChoices(
  choices: readonly ParameterChoice[],
  translate: Translate,
): { value: string; label: string }[] {
  return choices.map(choice => ({
    value: choice.value,
    label: 'label' in choice ? choice.label : translate(choice.labelKey),
  }));
}
