import type { TitleBlock } from '#features/model/domain';
import type { Bounds2 } from '#shared/domain/geometry';
import { getFrameBounds, type Paper } from '../paperSizes';
import type { TitleField } from './getTitleValues';

/** The paper and its title block. */
export interface SheetFormat extends Paper {
  readonly layout: TitleBlock['layout'];
}

export interface TitleCell {
  readonly field: TitleField;
  readonly bounds: Bounds2;
}

/** Lengths are in paper mm. */
interface Layout {
  readonly width: number;
  /** True if the first row grows until the block is as high as the frame. */
  readonly isFullHeight?: boolean;
  /** From the top. `cellWidths` is ordered from the left. */
  readonly rows: readonly { height: number; cellWidths: Partial<Record<TitleField, number>> }[];
}

const LAYOUTS: Record<TitleBlock['layout'], Layout> = {
  corner: {
    width: 180,
    rows: [
      { height: 13, cellWidths: { owner: 60, project: 120 } },
      { height: 10, cellWidths: { client: 60, address: 120 } },
      {
        height: 10,
        cellWidths: {
          creator: 30,
          approver: 30,
          documentType: 40,
          status: 40,
          date: 24,
          sheet: 16,
        },
      },
      { height: 15, cellWidths: { scale: 30, size: 15, revision: 15, title: 80, number: 40 } },
    ],
  },
  compact: {
    width: 180,
    rows: [
      { height: 9, cellWidths: { owner: 50, project: 45, client: 35, address: 50 } },
      {
        height: 9,
        cellWidths: {
          creator: 25,
          approver: 25,
          documentType: 45,
          status: 35,
          date: 30,
          sheet: 20,
        },
      },
      { height: 12, cellWidths: { scale: 25, size: 12, revision: 13, title: 80, number: 50 } },
    ],
  },
  strip: {
    width: 60,
    isFullHeight: true,
    rows: [
      { height: 26, cellWidths: { owner: 60 } },
      { height: 22, cellWidths: { project: 60 } },
      { height: 15, cellWidths: { client: 60 } },
      { height: 18, cellWidths: { address: 60 } },
      { height: 22, cellWidths: { title: 60 } },
      { height: 10, cellWidths: { documentType: 60 } },
      { height: 10, cellWidths: { status: 60 } },
      { height: 10, cellWidths: { creator: 30, approver: 30 } },
      { height: 10, cellWidths: { date: 30, scale: 30 } },
      { height: 10, cellWidths: { size: 20, sheet: 20, revision: 20 } },
      { height: 18, cellWidths: { number: 60 } },
    ],
  },
};

export function getTitleBlockBounds(format: SheetFormat): Bounds2 {
  const frame = getFrameBounds(format);
  const { width, isFullHeight, rows } = LAYOUTS[format.layout];
  const maxY = isFullHeight ? frame.maxY : rows.reduce((y, row) => y + row.height, frame.minY);
  return { ...frame, minX: frame.maxX - width, maxY };
}

/** Returns the frame, less a title block that takes the whole of one side. */
export function getDrawingArea(format: SheetFormat): Bounds2 {
  const frame = getFrameBounds(format);
  const { width, isFullHeight } = LAYOUTS[format.layout];
  return isFullHeight ? { ...frame, maxX: frame.maxX - width } : frame;
}

export function listTitleCells(format: SheetFormat): TitleCell[] {
  const block = getTitleBlockBounds(format);
  const { rows } = LAYOUTS[format.layout];
  const cells: TitleCell[] = [];
  let minY = block.minY;
  for (const row of [...rows].reverse()) {
    const maxY = row === rows[0] ? block.maxY : minY + row.height;
    let minX = block.minX;
    for (const [field, width] of Object.entries(row.cellWidths)) {
      cells.push({ field: field as TitleField, bounds: { minX, minY, maxX: minX + width, maxY } });
      minX += width;
    }
    minY = maxY;
  }
  return cells;
}
