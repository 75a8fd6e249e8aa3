import type { ModelReader, Schedule } from '#features/model/domain';
import {
  createDisplayGroup,
  createDisplayList,
  createPolygon,
  createPolylines,
  PAINT_ORDER,
  TEXT_SIZES,
} from '#shared/domain/display-list';
import type {
  DisplayGroup,
  DisplayList,
  Primitive,
  Stroke,
  TextContext,
} from '#shared/domain/display-list';
import { getBoundsCorners, type Point2 } from '#shared/domain/geometry';
import { runInBatches, scaleProgress, type Job } from '#shared/domain/job';
import { layOutText } from '#shared/domain/text';
import { layOutSchedule, SCHEDULE_SIZES, type ScheduleLayout } from './layOutSchedule';

const { titleHeight, rowHeight, cellPadding } = SCHEDULE_SIZES;
const GRID_STROKE: Stroke = { colour: 'ink', width: 0.13 };
const FRAME_STROKE: Stroke = { colour: 'ink', width: 0.35 };
const BATCH_SIZE = 10;

export interface RowRange {
  readonly startIndex: number;
  /** Exclusive. */
  readonly endIndex: number;
}

function drawFrame(width: number, minY: number, maxY: number): Primitive {
  return createPolygon([getBoundsCorners({ minX: 0, maxX: width, minY, maxY })], {
    stroke: FRAME_STROKE,
  });
}

function getRowTop(rowIndex: number): number {
  return -titleHeight - rowIndex * rowHeight;
}

/** Row 0 has the headings. */
function drawRow(
  { columns, edges, width }: ScheduleLayout,
  rowIndex: number,
  texts: readonly string[],
  isEmphasized: boolean,
): DisplayGroup {
  const top = getRowTop(rowIndex);
  const bottom = top - rowHeight;
  const lines: Point2[][] = edges.map(x => [
    { x, y: top },
    { x, y: bottom },
  ]);
  lines.push([
    { x: 0, y: bottom },
    { x: width, y: bottom },
  ]);
  const labels = columns.flatMap(({ isNumeric }, index) =>
    layOutText({
      text: texts[index],
      position: {
        x: isNumeric ? edges[index + 1] - cellPadding : edges[index] + cellPadding,
        y: (top + bottom) / 2,
      },
      size: TEXT_SIZES.normal,
      scale: 1,
      alignment: isNumeric ? 'right' : 'left',
      verticalAlignment: 'middle',
      weight: isEmphasized ? 'semiBold' : 'regular',
    }),
  );
  const frames = isEmphasized ? [drawFrame(width, bottom, top)] : [];
  return createDisplayGroup(
    PAINT_ORDER.symbol,
    [createPolylines(lines, GRID_STROKE), ...frames, ...labels],
    1,
  );
}

/** A title that is wider than the table gets a smaller size. */
function drawTitle({ title, width }: ScheduleLayout, text: TextContext): Primitive[] {
  const fittingSize = (width - 2 * cellPadding) / text.measureText(title, 'Inter-SemiBold');
  return layOutText({
    text: title,
    position: { x: cellPadding, y: -titleHeight / 2 },
    size: Math.min(TEXT_SIZES.large, fittingSize),
    scale: 1,
    verticalAlignment: 'middle',
    weight: 'semiBold',
  });
}

/** Draws the title, the headings and some rows in paper mm, with the top left corner at the origin. */
export function* drawScheduleRows(
  layout: ScheduleLayout,
  { startIndex, endIndex }: RowRange,
  text: TextContext,
): Job<DisplayGroup[]> {
  const { columns, rows, width } = layout;
  const groups: DisplayGroup[] = [];
  const addRow = (texts: readonly string[], isEmphasized: boolean): void => {
    groups.push(drawRow(layout, groups.length, texts, isEmphasized));
  };
  const headings = columns.map(column => column.heading);
  const totals = columns.map(column => column.totalText);
  addRow(headings, true);
  yield* runInBatches(
    rows.slice(startIndex, endIndex),
    ({ cells }) =>
      addRow(
        columns.map(({ key }) => cells[key].text),
        false,
      ),
    BATCH_SIZE,
  );
  if (endIndex > rows.length) {
    addRow(totals, true);
  }
  const frame = drawFrame(width, getRowTop(groups.length), 0);
  return [
    createDisplayGroup(PAINT_ORDER.symbol, [frame, ...drawTitle(layout, text)], 1),
    ...groups,
  ];
}

/** Draws the whole table in one piece. */
export function* drawSchedule(
  model: ModelReader,
  schedule: Schedule,
  text: TextContext,
): Job<DisplayList> {
  const layout = yield* scaleProgress(layOutSchedule(model, schedule, text), 0, 0.5);
  const rowJob = drawScheduleRows(layout, { startIndex: 0, endIndex: layout.rowCount }, text);
  return createDisplayList(yield* scaleProgress(rowJob, 0.5, 1), 1);
}
