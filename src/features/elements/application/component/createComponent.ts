import type { Command, Component, Id } from '#features/model/domain';
import { createComponentDraft, isCeilingMounted, mountOnCeiling } from '../../domain';

type ComponentInput = Pick<Component, 'levelId' | 'point'> & Partial<Component>;

/** A ceiling-mounted component finds its ceiling, unless `heightOffset` differs from its type's. */
export function createComponent(input: ComponentInput): Command<Id> {
  return ({ model, createId, putRecord }) => {
    const draft = createComponentDraft(model, input.levelId, input.typeId);
    const component = { ...draft, ...input, id: createId() };
    const hasDefaultElevation =
      component.heightOffset === draft.heightOffset ||
      component.heightOffset + component.height === draft.heightOffset + draft.height;
    const shouldMount = hasDefaultElevation && isCeilingMounted(component, model);
    putRecord('elements', shouldMount ? mountOnCeiling(model, component) : component);
    return component.id;
  };
}
