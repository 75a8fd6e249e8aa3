import { getElementDefinition, listParametersWithType } from '#features/elements/domain';
import type { Element, ParameterDescriptor, Schedule } from '#features/model/domain';

/** The parameters of one row: of an element, or of a part of one, such as a dormer's window. */
export type ScheduleItem = readonly ParameterDescriptor<Element>[];

/** Tells a roof window from a window in a wall, and a curtain wall's door from other doors. */
export const CATEGORY_PARAMETER: ParameterDescriptor<Element> = {
  key: 'category',
  labelKey: 'schedules:category',
  group: 'identity',
  kind: 'choice',
  listChoices: ({ category }) => [
    { value: category, labelKey: getElementDefinition(category).labelKey },
  ],
  getValue: element => element.category,
};

/** The columns that a schedule of each category can have. */
export const SCHEDULE_PARAMETERS: Record<Schedule['category'], ScheduleItem> = {
  room: getElementDefinition('room').parameters,
  door: [...listParametersWithType('door'), CATEGORY_PARAMETER],
  window: [...listParametersWithType('window'), CATEGORY_PARAMETER],
  wall: listParametersWithType('wall'),
};
