import type { Element, ModelReader, ParameterDescriptor, Schedule } from '#features/model/domain';
import { isRuleSatisfied } from '#features/views/domain';
import { sumBy } from '#shared/domain/collections';
import type { TextContext } from '#shared/domain/display-list';
import { runInBatches, sortInBatches, type Job } from '#shared/domain/job';
import { getLengthSymbol } from '#shared/domain/units';
import { listScheduledElements } from '../items/listScheduleItems';
import { SCHEDULE_PARAMETERS } from '../items/scheduleParameters';
import { createRowReader, listUsedKeys } from './createRowReader';
import { NUMBER_FORMATTERS } from './readCell';
import type { ScheduleCell, ScheduleColumn, ScheduleRow, ScheduleTable } from './ScheduleTable';

/** Small, because one row may have to trace a room or build the solids of a wall. */
const BATCH_SIZE = 4;

/** The sum of other lengths, such as sill heights, has no meaning. */
const SUMMED_LENGTH_KEYS = ['length', 'perimeter'];

function isRowIncluded({ cells }: ScheduleRow, { filter }: Schedule): boolean {
  return filter.every(rule => {
    const { parameter, value } = cells[rule.param];
    return isRuleSatisfied(rule, parameter?.kind ?? 'text', value);
  });
}

/** Empty cells come last in both directions. */
function compareKeys(
  a: ScheduleCell['sortKey'],
  b: ScheduleCell['sortKey'],
  isDescending = false,
): number {
  if (a === b) {
    return 0;
  }
  if (a === null || b === null) {
    return a === null ? 1 : -1;
  }
  return (a < b ? -1 : 1) * (isDescending ? -1 : 1);
}

/** Rows that the sort leaves equal are ordered by their columns, from left to right. */
function compareRows(a: ScheduleRow, b: ScheduleRow, { sort, columns }: Schedule): number {
  let order = sort
    ? compareKeys(a.cells[sort.param].sortKey, b.cells[sort.param].sortKey, sort.isDescending)
    : 0;
  for (let index = 0; order === 0 && index < columns.length; index++) {
    order = compareKeys(a.cells[columns[index]].sortKey, b.cells[columns[index]].sortKey);
  }
  return order || compareKeys(a.key, b.key);
}

function formatTotal(
  { key, kind }: ParameterDescriptor<Element>,
  rows: readonly ScheduleRow[],
  text: TextContext,
): string | undefined {
  if (
    kind === 'area' ||
    kind === 'volume' ||
    (kind === 'length' && SUMMED_LENGTH_KEYS.includes(key))
  ) {
    const total = sumBy(rows, row => Number(row.cells[key].value));
    return NUMBER_FORMATTERS[kind](total, text.format);
  }
  return undefined;
}

/** The total of the first column is the row count, unless it has a sum. */
function buildColumn(
  parameter: ParameterDescriptor<Element>,
  isFirst: boolean,
  rows: readonly ScheduleRow[],
  text: TextContext,
): ScheduleColumn {
  const { key, kind } = parameter;
  const label = text.translate(parameter.labelKey);
  const symbol = kind === 'length' ? getLengthSymbol(text.format) : '';
  const heading = symbol ? `${label} (${symbol})` : label;
  const totalText =
    formatTotal(parameter, rows, text) ??
    (isFirst ? text.translate('schedules:total', { rowCount: rows.length }) : '');
  const textWidth = Math.max(
    rows.reduce((width, row) => Math.max(width, row.cells[key].textWidth), 0),
    text.measureText(heading, 'Inter-SemiBold'),
    text.measureText(totalText, 'Inter-SemiBold'),
  );
  return { key, kind, label, heading, totalText, textWidth, isNumeric: kind in NUMBER_FORMATTERS };
}

/** Pass a cached `readRows` to compute only the rows that have changed since the last table. */
export function* buildScheduleTable(
  records: ModelReader,
  schedule: Schedule,
  text: TextContext,
  readRows = createRowReader(listUsedKeys(schedule), text),
): Job<ScheduleTable> {
  const model = records.selectScope(schedule);
  const includedRows: ScheduleRow[] = [];
  yield* runInBatches(
    listScheduledElements(model, schedule.category),
    ({ id }) =>
      includedRows.push(...readRows(model, id).filter(row => isRowIncluded(row, schedule))),
    BATCH_SIZE,
  );
  const rows = yield* sortInBatches(includedRows, (a, b) => compareRows(a, b, schedule));
  const parameters = schedule.columns.flatMap(
    key => SCHEDULE_PARAMETERS[schedule.category].find(parameter => parameter.key === key) ?? [],
  );
  const columns: ScheduleColumn[] = [];
  for (const parameter of parameters) {
    yield;
    columns.push(buildColumn(parameter, columns.length === 0, rows, text));
  }
  return { columns, rows };
}
