import { getRepresentedCategory, listParametersWithType } from '#features/elements/domain';
import type { Element, Filter, Id, ModelReader } from '#features/model/domain';
import { ignoreRuleError } from '#shared/domain/errors';
import { isRuleSatisfied } from './filterRules';

/** An element that does not have the rule's parameter does not match. */
export function isFilterMatched(
  model: ModelReader,
  { categories, rule }: Filter,
  element: Element,
): boolean {
  if (!categories.includes(getRepresentedCategory(element))) {
    return false;
  }
  const parameter = listParametersWithType(element.category).find(
    candidate => candidate.key === rule.param && (candidate.isAvailable?.(element, model) ?? true),
  );
  return (
    parameter !== undefined &&
    isRuleSatisfied(
      rule,
      parameter.kind,
      ignoreRuleError(() => parameter.getValue(element, model)) ?? null,
    )
  );
}

/** Returns the first of the filters that `element` matches. */
export function findMatchingFilter(
  model: ModelReader,
  filterIds: readonly Id[],
  element: Element,
): Filter | undefined {
  for (let index = 0; index < filterIds.length; index++) {
    const filter = model.findRecord('filters', filterIds[index]);
    if (filter && isFilterMatched(model, filter, element)) {
      return filter;
    }
  }
  return undefined;
}
