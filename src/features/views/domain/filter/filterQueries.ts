import { listParametersWithType } from '#features/elements/domain';
import { translateChoices } from '#features/model/domain';
import type { Category, Filter, ModelReader, View } from '#features/model/domain';
import { groupBy } from '#shared/domain/collections';
import type { Translate } from '#shared/domain/display-list';
import { INFINITE_BOUNDS } from '#shared/domain/geometry';
import { runInBatches, type Job } from '#shared/domain/job';
import { findAppearance } from '../appearance/findAppearance';
import { isFilterMatched } from './filterMatching';
import type { FilterField } from './filterRules';

/** Small, because a parameter such as a volume may have to build the element's solids. */
const ELEMENTS_PER_STEP = 4;

/** Returns the parameters of any of `categories`. Choices come from one element of each. */
export function listFilterFields(
  model: ModelReader,
  categories: readonly Category[],
  translate: Translate,
): FilterField[] {
  const elements = model.listRecords('elements');
  const fields = categories.flatMap(category => {
    const candidates = elements.filter(element => element.category === category);
    return listParametersWithType(category).map(parameter => {
      const element = candidates.find(item => parameter.isAvailable?.(item, model) ?? true);
      return {
        key: parameter.key,
        kind: parameter.kind,
        label: translate(parameter.labelKey),
        choices:
          element && parameter.kind === 'choice'
            ? translateChoices(parameter.listChoices(element, model), translate)
            : [],
      };
    });
  });
  return Array.from(groupBy(fields, field => field.key).values(), group => {
    const choicesByValue = groupBy(
      group.flatMap(field => field.choices),
      choice => choice.value,
    );
    return { ...group[0], choices: Array.from(choicesByValue.values(), ([choice]) => choice) };
  });
}

/** Counts the matches on all levels, among the elements of the view's phase and design options. */
export function* countFilterMatches(model: ModelReader, view: View, filter: Filter): Job<number> {
  const unfilteredView = { ...view, filterIds: [] };
  let matchCount = 0;
  yield* runInBatches(
    model.searchAllScopes(INFINITE_BOUNDS, [...filter.categories, 'mesh']),
    element => {
      const appearance = findAppearance(model, unfilteredView, element);
      matchCount += appearance && isFilterMatched(appearance.model, filter, element) ? 1 : 0;
    },
    ELEMENTS_PER_STEP,
  );
  return matchCount;
}
