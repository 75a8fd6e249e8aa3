import { getElementDefinition } from '#features/elements/domain';
import { createTestTextContext } from '#test/builders/createTestTextContext';

/** Returns the element's symbol in a fine 1:100 plan of level 1 that is cut at 1200. */
export function buildPlanSymbol({ model }, elementId, { cutElevation = 1200, ...viewFields } = {}) {
  const element = model.getRecord('elements', elementId);
  return getElementDefinition(element.category).buildPlanSymbol(element, {
    model,
    view: { ...model.getRecord('views', 'plan-1'), ...viewFields },
    cutElevation,
    text: createTestTextContext(),
  });
}
