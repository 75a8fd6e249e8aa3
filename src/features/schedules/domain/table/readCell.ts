import { translateChoices } from '#features/model/domain';
import type {
  ChoiceParameter,
  Element,
  ModelReader,
  ParameterDescriptor,
  ParameterValue,
} from '#features/model/domain';
import type { TextContext } from '#shared/domain/display-list';
import { normalizeSearchText } from '#shared/domain/naming';
import {
  formatAngle,
  formatArea,
  formatLength,
  formatPercentage,
  formatVolume,
} from '#shared/domain/units';
import { ignoreRuleError } from '#shared/domain/errors';
import type { ScheduleCell } from './ScheduleTable';

interface CellContext {
  readonly element: Element;
  readonly model: ModelReader;
  readonly text: TextContext;
}

type CellContent = Pick<ScheduleCell, 'text' | 'sortKey'>;

export const NUMBER_FORMATTERS = {
  length: formatLength,
  area: formatArea,
  volume: formatVolume,
  angle: formatAngle,
  percentage: formatPercentage,
  integer: (value: number) => String(value),
};

const EMPTY_CELL: ScheduleCell = {
  parameter: undefined,
  value: null,
  text: '',
  textWidth: 0,
  sortKey: null,
};
const SORT_DIGIT_COUNT = 15;

/** Numbers are padded in the sort key, so that D2 comes before D10. */
function describeText(text: string): CellContent {
  const sortKey = normalizeSearchText(text).replace(/\d+/g, digits =>
    digits.padStart(SORT_DIGIT_COUNT, '0'),
  );
  return { text, sortKey: text === '' ? null : sortKey };
}

export function listCellChoices(
  parameter: ChoiceParameter<Element>,
  { element, model, text }: CellContext,
): { value: string; label: string }[] {
  // The name of a category takes a count.
  return translateChoices(parameter.listChoices(element, model), key =>
    text.translate(key, { count: 1 }),
  );
}

/** Levels and types are read by id, because listing their choices for every row is slow. */
function describeChoice(
  parameter: ChoiceParameter<Element>,
  value: string,
  context: CellContext,
): CellContent {
  if (parameter.key === 'level') {
    const level = context.model.getRecord('levels', value);
    return { text: level.name, sortKey: level.elevation };
  }
  if (parameter.typeCategory) {
    return describeText(context.model.getRecord('elementTypes', value).name);
  }
  return describeText(
    listCellChoices(parameter, context).find(choice => choice.value === value)?.label ?? '',
  );
}

function describeValue(
  parameter: ParameterDescriptor<Element>,
  value: ParameterValue | null,
  context: CellContext,
): CellContent {
  const { translate, format } = context.text;
  if (value === null) {
    return {
      text: parameter.emptyLabelKey ? translate(parameter.emptyLabelKey) : '',
      sortKey: null,
    };
  }
  switch (parameter.kind) {
    case 'text':
      return describeText(String(value).replace(/\s+/g, ' '));
    case 'boolean':
      return describeText(translate(value ? 'filters:yes' : 'filters:no'));
    case 'choice':
      return describeChoice(parameter, String(value), context);
    default:
      return {
        text: NUMBER_FORMATTERS[parameter.kind](Number(value), format),
        sortKey: Number(value),
      };
  }
}

export function readCell(
  parameter: ParameterDescriptor<Element> | undefined,
  context: CellContext,
): ScheduleCell {
  if (!parameter) {
    return EMPTY_CELL;
  }
  const value = ignoreRuleError(() => parameter.getValue(context.element, context.model)) ?? null;
  const { text, sortKey } = describeValue(parameter, value, context);
  return {
    parameter,
    value,
    text,
    sortKey,
    textWidth: context.text.measureText(text, 'Inter-Regular'),
  };
}
