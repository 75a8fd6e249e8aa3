import { createDisplayGroup, createPolygon, PAINT_ORDER } from '#shared/domain/display-list';
import type { DisplayGroup, Primitive, Translate } from '#shared/domain/display-list';
import { expandBounds2, getBoundsCorners } from '#shared/domain/geometry';
import { getFrameBounds } from '../paperSizes';
import { fitText, type TextStyle } from './fitText';
import type { TitleField, TitleValues } from './getTitleValues';
import { getTitleBlockBounds, listTitleCells } from './titleBlockLayouts';
import type { SheetFormat, TitleCell } from './titleBlockLayouts';

/** Lengths are in paper mm. */
const FRAME_STROKE = { colour: 'ink', width: 0.7 } as const;
const CELL_STROKE = { colour: 'ink', width: 0.18 } as const;
const CELL_PADDING = 1.4;
const LABEL_HEIGHT = 3;

const LABEL_STYLE: TextStyle = { size: 1.8, colour: 'muted' };
const VALUE_STYLE: TextStyle = { size: 3 };
const PROMINENT_STYLES: Partial<Record<TitleField, TextStyle>> = {
  owner: { size: 5, weight: 'semiBold' },
  project: { size: 5, weight: 'semiBold' },
  title: { size: 5, weight: 'semiBold' },
  number: { size: 10, weight: 'semiBold' },
};

/** Returns the frame and the title block in paper mm. The block covers what lies beneath it. */
export function drawTitleBlock(
  format: SheetFormat,
  values: TitleValues,
  translate: Translate,
): DisplayGroup {
  const cells = listTitleCells(format);
  const blockCorners = getBoundsCorners(getTitleBlockBounds(format));
  const primitives = [
    createPolygon([blockCorners], { fill: { colour: 'paper' }, stroke: FRAME_STROKE }),
    createPolygon([getBoundsCorners(getFrameBounds(format))], { stroke: FRAME_STROKE }),
    ...cells.flatMap(cell =>
      drawCell(cell, translate(`sheets:fields.${cell.field}`), values[cell.field] ?? ''),
    ),
  ];
  return createDisplayGroup(PAINT_ORDER.titleBlock, primitives, 1);
}

function drawCell({ field, bounds }: TitleCell, label: string, value: string): Primitive[] {
  const textBounds = expandBounds2(bounds, -CELL_PADDING);
  const valueTop = textBounds.maxY - LABEL_HEIGHT;
  return [
    createPolygon([getBoundsCorners(bounds)], { stroke: CELL_STROKE }),
    ...fitText(label, { ...textBounds, minY: valueTop }, LABEL_STYLE),
    ...fitText(value, { ...textBounds, maxY: valueTop }, PROMINENT_STYLES[field] ?? VALUE_STYLE),
  ];
}
