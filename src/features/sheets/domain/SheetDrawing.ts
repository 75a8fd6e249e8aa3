import type { RecordReader, Sheet } from '#features/model/domain';
import { createDisplayList, transformGroup } from '#shared/domain/display-list';
import type { DisplayGroup, DisplayList } from '#shared/domain/display-list';
import { hasBoundsOverlap2 } from '#shared/domain/geometry';
import { getPaperBounds, type Paper } from './paperSizes';
import type { PlacementLayout } from './placement/PlacementLayout';
import { getTitleBlockBounds, type SheetFormat } from './titleBlock/titleBlockLayouts';

/** View mm per paper mm in a sheet's display list. It suits the zoom range of the canvas. */
export const SHEET_SCALE = 100;

export interface SheetDrawing {
  readonly sheet: Sheet;
  readonly format: SheetFormat;
  readonly displayList: DisplayList;
  /** The pages that follow `displayList`, with the rows of schedules that it has no room for. */
  readonly continuationPages: readonly DisplayList[];
  readonly layouts: readonly PlacementLayout[];
}

export function getSheetFormat(
  records: RecordReader,
  { size, orientation, titleBlockId }: Sheet,
): SheetFormat {
  return { size, orientation, layout: records.getRecord('titleBlocks', titleBlockId).layout };
}

/** Tells whether `layout` overlaps another placement or the title block. */
export function hasPlacementOverlap(
  { format, layouts }: SheetDrawing,
  layout: PlacementLayout,
): boolean {
  return layouts
    .flatMap(other => (other === layout ? [] : other.partBounds))
    .concat(getTitleBlockBounds(format))
    .some(bounds => hasBoundsOverlap2(bounds, layout.bounds));
}

/** Converts `group` from paper mm to the coordinates of a sheet's display list. */
export function convertPaperGroup(group: DisplayGroup): DisplayGroup {
  return transformGroup(group, { factor: SHEET_SCALE, offset: { x: 0, y: 0 } });
}

export function createSheetDisplayList(paper: Paper, groups: readonly DisplayGroup[]): DisplayList {
  const { maxX, maxY } = getPaperBounds(paper);
  return {
    ...createDisplayList(groups, SHEET_SCALE),
    bounds: { minX: 0, minY: 0, maxX: maxX * SHEET_SCALE, maxY: maxY * SHEET_SCALE },
    isOnPaper: true,
    isWholePage: true,
  };
}
