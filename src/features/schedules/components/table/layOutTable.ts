import type { ScheduleColumn } from '../../domain';

/** In points. */
/** A touch target of 44 pt and its border. */
export const ROW_HEIGHT = 45;
const ACTION_WIDTH = 44;
const FONT_SIZE = 14;
/** The padding, the border and the sort arrow. */
const CELL_INSET = 48;
const MINIMUM_COLUMN_WIDTH = 88;
const MAXIMUM_COLUMN_WIDTH = 320;

export interface ColumnLayout extends Pick<ScheduleColumn, 'key' | 'label' | 'isNumeric'> {
  readonly x: number;
  readonly width: number;
}

export interface TableLayout {
  readonly columns: readonly ColumnLayout[];
  readonly width: number;
}

/** Sizes the columns to their text, and widens them equally to fill `availableWidth`. */
export function layOutTable(
  columns: readonly ScheduleColumn[],
  availableWidth: number,
  fontScale: number,
): TableLayout {
  const widths = columns.map(
    ({ textWidth }) =>
      Math.min(
        Math.max(Math.ceil(textWidth * FONT_SIZE) + CELL_INSET, MINIMUM_COLUMN_WIDTH),
        MAXIMUM_COLUMN_WIDTH,
      ) * fontScale,
  );
  const contentWidth = widths.reduce((sum, width) => sum + width, ACTION_WIDTH);
  const extraWidth = Math.max(0, availableWidth - contentWidth) / columns.length;
  let x = ACTION_WIDTH;
  return {
    width: Math.max(contentWidth, availableWidth),
    columns: columns.map(({ key, label, isNumeric }, index) => {
      const column = { key, label, isNumeric, x, width: widths[index] + extraWidth };
      x += column.width;
      return column;
    }),
  };
}
