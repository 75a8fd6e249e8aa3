import Papa from 'papaparse';
import { getDecimalUnit, type ModelReader, type Schedule } from '#features/model/domain';
import type { TextContext } from '#shared/domain/display-list';
import { runInBatches, scaleProgress, type Job } from '#shared/domain/job';
import { formatNumber, type UnitFormat } from '#shared/domain/units';
import { buildScheduleTable } from '../table/buildScheduleTable';
import type { ScheduleCell, ScheduleColumn } from '../table/ScheduleTable';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const DECIMAL_COUNT = 4;

const FORMULA_PATTERN = /^\s*[=+\-@]/;
const PLAIN_INTEGER_PATTERN = /^(0|[1-9]\d{0,10})$/;
/** Text that a spreadsheet would convert to a number, date or time, such as 007, 1.10 or 2-1. */
const NUMBER_LIKE_PATTERN = /^\d[\d.,:/e-]*$/i;

/** Papa's own `escapeFormulae` is unsuitable: it would also turn a number such as -0,5 into text. */
function escapeCellText(text: string): string {
  if (FORMULA_PATTERN.test(text)) {
    return `'${text}`;
  }
  return NUMBER_LIKE_PATTERN.test(text) && !PLAIN_INTEGER_PATTERN.test(text) ? `="${text}"` : text;
}

function formatHeading({ label, kind }: ScheduleColumn, { units }: UnitFormat): string {
  const { symbol } = getDecimalUnit(kind, units);
  return symbol ? `${label} (${symbol})` : label;
}

function formatField(
  { value, text }: ScheduleCell,
  { kind }: ScheduleColumn,
  format: UnitFormat,
): string {
  return typeof value === 'number'
    ? formatNumber(value / getDecimalUnit(kind, format.units).size, DECIMAL_COUNT, format)
    : escapeCellText(text);
}

/** Writes the headings, which name the units, and the rows. Totals are left to the spreadsheet. */
export function* writeScheduleCsv(
  model: ModelReader,
  schedule: Schedule,
  text: TextContext,
): Job<string> {
  const { format } = text;
  // Excel splits at semicolons where the comma is the decimal separator.
  const delimiter = format.decimalSeparator === ',' ? ';' : ',';
  const formatLine = (fields: string[]): string => `${Papa.unparse([fields], { delimiter })}\r\n`;
  const { columns, rows } = yield* scaleProgress(buildScheduleTable(model, schedule, text), 0, 0.5);
  const lines = [formatLine(columns.map(column => formatHeading(column, format)))];
  const rowJob = runInBatches(rows, ({ cells }) =>
    lines.push(formatLine(columns.map(column => formatField(cells[column.key], column, format)))),
  );
  yield* scaleProgress(rowJob, 0.5, 1);
  return BYTE_ORDER_MARK + lines.join('');
}
