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
import { buildScheduleTable } from '../table/buildScheduleTable';
import type { ScheduleColumn } from '../table/ScheduleTable';

const TITLE_HEIGHT_MM = 9;
const ROW_HEIGHT_MM = 6;
const CELL_PADDING_MM = 2;
const GRID_STROKE: Stroke = { colour: 'ink', width: 0.13 };
const FRAME_STROKE: Stroke = { colour: 'ink', width: 0.35 };
const BATCH_SIZE = 10;

interface ColumnLayout {
  readonly columns: readonly ScheduleColumn[];
  /** The x of each column's left side, followed by `width`. */
  readonly edges: readonly number[];
  readonly width: number;
}

/** The columns share the extra width that a long title needs. */
function layOutColumns(columns: readonly ScheduleColumn[], titleWidth: number): ColumnLayout {
  const edges = [0];
  columns.forEach(({ textWidth }, index) =>
    edges.push(edges[index] + textWidth * TEXT_SIZES.normal + 2 * CELL_PADDING_MM),
  );
  const contentWidth = edges[columns.length];
  const width = Math.max(contentWidth, titleWidth + 2 * CELL_PADDING_MM);
  const extraWidth = (width - contentWidth) / Math.max(1, columns.length);
  return { columns, width, edges: edges.map((x, index) => x + index * extraWidth) };
}

function drawFrame(width: number, minY: number, maxY: number): Primitive {
  return createPolygon([getBoundsCorners({ minX: 0, maxX: width, minY, maxY })], {
    stroke: FRAME_STROKE,
  });
}

function getRowTop(rowIndex: number): number {
  return -TITLE_HEIGHT_MM - rowIndex * ROW_HEIGHT_MM;
}

/** Row 0 has the headings. */
function drawRow(
  { columns, edges, width }: ColumnLayout,
  rowIndex: number,
  texts: readonly string[],
  isEmphasized = false,
): DisplayGroup {
  const top = getRowTop(rowIndex);
  const bottom = top - ROW_HEIGHT_MM;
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
        x: isNumeric ? edges[index + 1] - CELL_PADDING_MM : edges[index] + CELL_PADDING_MM,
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

/** Draws the table in paper mm, with its top left corner at the origin. */
export function* drawSchedule(
  model: ModelReader,
  schedule: Schedule,
  text: TextContext,
): Job<DisplayList> {
  const { columns, rows } = yield* scaleProgress(buildScheduleTable(model, schedule, text), 0, 0.5);
  const layout = layOutColumns(
    columns,
    text.measureText(schedule.name, 'Inter-SemiBold') * TEXT_SIZES.large,
  );
  const groups = [
    drawRow(
      layout,
      0,
      columns.map(column => column.heading),
      true,
    ),
  ];
  const rowJob = runInBatches(
    rows,
    ({ cells }) =>
      groups.push(
        drawRow(
          layout,
          groups.length,
          columns.map(({ key }) => cells[key].text),
        ),
      ),
    BATCH_SIZE,
  );
  yield* scaleProgress(rowJob, 0.5, 1);
  if (schedule.hasTotals) {
    groups.push(
      drawRow(
        layout,
        groups.length,
        columns.map(column => column.totalText),
        true,
      ),
    );
  }
  const title = layOutText({
    text: schedule.name,
    position: { x: CELL_PADDING_MM, y: -TITLE_HEIGHT_MM / 2 },
    size: TEXT_SIZES.large,
    scale: 1,
    verticalAlignment: 'middle',
    weight: 'semiBold',
  });
  const frame = drawFrame(layout.width, getRowTop(groups.length), 0);
  return createDisplayList(
    [createDisplayGroup(PAINT_ORDER.symbol, [frame, ...title], 1), ...groups],
    1,
  );
}
