import type { ModelReader, Schedule } from '#features/model/domain';
import { TEXT_SIZES, type TextContext } from '#shared/domain/display-list';
import type { Job } from '#shared/domain/job';
import { buildScheduleTable } from '../table/buildScheduleTable';
import type { ScheduleTable } from '../table/ScheduleTable';

/** In paper mm. */
export const SCHEDULE_SIZES = { titleHeight: 9, rowHeight: 6, cellPadding: 2 };

/** Lengths are in paper mm. */
export interface ScheduleLayout extends ScheduleTable {
  readonly title: string;
  /** The x of each column's left side, followed by `width`. */
  readonly edges: readonly number[];
  readonly width: number;
  /** Includes the row of totals, which follows `rows`. */
  readonly rowCount: number;
}

/** The columns share the extra width that a long title needs. */
export function* layOutSchedule(
  model: ModelReader,
  schedule: Schedule,
  text: TextContext,
): Job<ScheduleLayout> {
  const { columns, rows } = yield* buildScheduleTable(model, schedule, text);
  const padding = 2 * SCHEDULE_SIZES.cellPadding;
  const edges = [0];
  columns.forEach(({ textWidth }, index) =>
    edges.push(edges[index] + textWidth * TEXT_SIZES.normal + padding),
  );
  const contentWidth = edges[columns.length];
  const titleWidth = text.measureText(schedule.name, 'Inter-SemiBold') * TEXT_SIZES.large;
  const width = Math.max(contentWidth, titleWidth + padding);
  const extraWidth = (width - contentWidth) / Math.max(1, columns.length);
  return {
    title: schedule.name,
    columns,
    rows,
    edges: edges.map((x, index) => x + index * extraWidth),
    width,
    rowCount: rows.length + (schedule.hasTotals ? 1 : 0),
  };
}

/** Returns the height of the title, the headings and `rowCount` rows. */
export function getScheduleHeight(rowCount: number): number {
  return SCHEDULE_SIZES.titleHeight + (1 + rowCount) * SCHEDULE_SIZES.rowHeight;
}

/** Returns the number of rows that fit in `height` under the title and the headings. */
export function countFittingRows(height: number): number {
  return Math.max(0, Math.floor((height - getScheduleHeight(0)) / SCHEDULE_SIZES.rowHeight));
}
