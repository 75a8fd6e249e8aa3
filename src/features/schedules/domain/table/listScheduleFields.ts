import type { ModelReader, Schedule } from '#features/model/domain';
import type { FilterField } from '#features/views/domain';
import { groupBy } from '#shared/domain/collections';
import type { TextContext } from '#shared/domain/display-list';
import { listScheduledElements, listScheduleItems } from '../items/listScheduleItems';
import { SCHEDULE_PARAMETERS } from '../items/scheduleParameters';
import { listCellChoices } from './readCell';

function listDistinct<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  return Array.from(groupBy(items, getKey).values(), group => group[0]);
}

/** Returns the parameters that a schedule of `category` can show and filter by. */
export function listScheduleFields(
  model: ModelReader,
  category: Schedule['category'],
  text: TextContext,
): FilterField[] {
  // Elements of one category have the same choices, but each curtain wall has its own door types.
  const elements = listDistinct(listScheduledElements(model, category), element =>
    element.category === 'curtainWall' ? element.id : element.category,
  );
  const choices = elements.flatMap(element =>
    listScheduleItems(element, model)
      .flat()
      .flatMap(parameter =>
        parameter.kind === 'choice'
          ? listCellChoices(parameter, { element, model, text }).map(choice => ({
              ...choice,
              parameterKey: parameter.key,
            }))
          : [],
      ),
  );
  return listDistinct(SCHEDULE_PARAMETERS[category], ({ key }) => key).map(
    ({ key, kind, labelKey }) => ({
      key,
      kind,
      label: text.translate(labelKey),
      choices: listDistinct(
        choices.filter(choice => choice.parameterKey === key),
        choice => choice.value,
      ),
    }),
  );
}
